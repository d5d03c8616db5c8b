import assert from 'node:assert/strict';
import {spawnSync} from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import {basename, join} from 'node:path';
import {test} from 'node:test';
import xcode from 'xcode';
import {tempDir} from '../support/stack';

const {objects} = xcode
  .project('ios/Lopin.xcodeproj/project.pbxproj')
  .parseSync().hash.project;
const byId = new Map<string, any>(
  Object.values<object>(objects)
    .flatMap(Object.entries)
    .filter(([id]) => !id.endsWith('_comment')),
);
const follow = (list: {value: string}[]) =>
  list.map(({value}) => byId.get(value));
const pathOf = (file): string => file.path.replaceAll('"', '');
const target = (name: string) =>
  [...byId.values()].find(
    each => each.isa === 'PBXNativeTarget' && each.name === name,
  );

const filesOf = (name: string, phase: string): string[] =>
  follow(target(name).buildPhases)
    .filter(({isa}) => isa === `PBX${phase}BuildPhase`)
    .flatMap(({files}) => follow(files))
    .map(({fileRef}) => byId.get(fileRef))
    .flatMap(file => (file.children ? follow(file.children) : [file]))
    .map(pathOf)
    .sort();

const onDisk = (pattern: RegExp, ...folders: string[]) =>
  folders
    .flatMap(folder =>
      readdirSync(join('ios', folder), {recursive: true}).map(
        file => `${folder}/${file}`,
      ),
    )
    .filter(file => pattern.test(file))
    .sort();

test('the Xcode project and its scheme name no object that is missing', () => {
  const scheme = readFileSync(
    'ios/Lopin.xcodeproj/xcshareddata/xcschemes/Lopin.xcscheme',
  );
  const ids = (JSON.stringify(objects) + scheme).match(/\b[0-9A-F]{24}\b/g)!;
  assert.ok(ids.length > 100);
  assert.deepEqual(
    ids.filter(id => !byId.has(id)),
    [],
  );
});

for (const name of ['Lopin', 'LopinShare']) {
  test(`the ${name} target holds exactly its own and the shared files`, () => {
    assert.deepEqual(
      filesOf(name, 'Sources'),
      onDisk(/\.(swift|mm)$/, name, 'Shared'),
    );
    assert.deepEqual(
      filesOf(name, 'Resources').filter(file => !file.endsWith('.ttf')),
      onDisk(/\.(strings|js|storyboard|xcassets|xcprivacy)$/, name),
    );
  });
}

test('the app builds and embeds its share extension', () => {
  const [dependency] = follow(target('Lopin').dependencies);
  assert.equal(byId.get(dependency.target), target('LopinShare'));
  assert.deepEqual(filesOf('Lopin', 'CopyFiles'), ['LopinShare.appex']);
});

test('each bundled font exists and is declared', () => {
  const fonts = filesOf('Lopin', 'Resources').filter(file =>
    file.endsWith('.ttf'),
  );
  const declared = readFileSync('ios/Lopin/Info.plist', 'utf8');
  assert.equal(fonts.length, 4);
  for (const font of fonts) {
    assert.ok(existsSync(join('ios', font)), font);
    assert.ok(declared.includes(`<string>${basename(font)}</string>`), font);
  }
});

test('each purpose string exists in both languages', () => {
  const keysIn = (file: string) =>
    readFileSync(`ios/Lopin/${file}`, 'utf8')
      .match(/NS\w+UsageDescription/g)!
      .sort();
  assert.deepEqual(keysIn('en.lproj/InfoPlist.strings'), keysIn('Info.plist'));
  assert.deepEqual(keysIn('fr.lproj/InfoPlist.strings'), keysIn('Info.plist'));
});

test('a release stops building without an https server address', () => {
  const {shellScript} = follow(target('Lopin').buildPhases).find(
    ({name}) => name === '"Check the server address"',
  );
  const root = tempDir();
  const SRCROOT = join(root, 'ios');
  mkdirSync(SRCROOT);
  const builds = (CONFIGURATION: string, LOPIN_API_URL = '') =>
    spawnSync('/bin/sh', ['-c', JSON.parse(shellScript)], {
      env: {...process.env, SRCROOT, CONFIGURATION, LOPIN_API_URL},
    }).status === 0;

  assert.equal(builds('Debug'), true);
  assert.equal(builds('Release'), false);
  assert.equal(builds('Release', 'https://api.test'), true);
  writeFileSync(join(root, '.env'), readFileSync('.env.example'));
  assert.equal(builds('Release'), false);
  writeFileSync(join(root, '.env'), 'LOPIN_API_URL="https://api.test"');
  assert.equal(builds('Release'), true);
  assert.equal(builds('Release', 'http://api.test'), false);
});
