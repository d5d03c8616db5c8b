import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join, relative} from 'node:path';
import {test} from 'node:test';
import {tempDir} from '../support/stack';

const HERMES = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
const HERMES_MAGIC = 'c61fbc03';

const read = (file: string) => readFileSync(file, 'utf8');
const {dependencies, codegenConfig} = JSON.parse(read('package.json'));

const reactNative = (command: string, flags: Record<string, string> = {}) =>
  execFileSync(
    'node_modules/.bin/react-native',
    [
      command,
      ...Object.entries(flags).map(([flag, value]) => `--${flag}=${value}`),
    ],
    {encoding: 'utf8'},
  );

const bundle = (entry: string, platform: string) => {
  const file = join(tempDir(), 'main.js');
  reactNative('bundle', {
    'entry-file': entry,
    platform,
    dev: 'false',
    minify: 'false',
    'bundle-output': file,
    'sourcemap-output': `${file}.map`,
  });
  const sources: string[] = JSON.parse(read(`${file}.map`)).sources;
  return {file, sources: sources.map(source => relative('.', source))};
};

const isTooling = (source: string) =>
  /^(dev|test|bench|server|node_modules\/@lopin\/server)\//.test(source);

for (const platform of ['ios', 'android']) {
  test(`the ${platform} release holds only the app, and Hermes compiles it`, () => {
    const {file, sources} = bundle('index.js', platform);
    assert.ok(
      sources.includes('App.tsx') && sources.includes('domain/sheet.ts'),
    );
    assert.deepEqual(sources.filter(isTooling), []);

    execFileSync(HERMES, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      `${file}.hbc`,
      file,
    ]);
    assert.equal(
      readFileSync(`${file}.hbc`).toString('hex', 0, 4),
      HERMES_MAGIC,
    );
  });
}

test('the debug entry adds stand-in billing to the real app', () => {
  const {sources} = bundle('dev/phone/index.tsx', 'android');
  assert.ok(sources.includes('app/services/device/phone/mapView.tsx'));
  assert.ok(sources.filter(isTooling).includes('dev/phone/standInBilling.ts'));
});

test('every library with native code is autolinked on both platforms', () => {
  const config = JSON.parse(reactNative('config'));
  const linked = Object.values<any>(config.dependencies)
    .filter(({platforms}) => platforms.ios && platforms.android)
    .map(({name}) => name);
  const native = Object.keys(dependencies).filter(name =>
    existsSync(`node_modules/${name}/android`),
  );
  assert.ok(native.includes('react-native-maps'));
  assert.deepEqual(linked.sort(), native.sort());
  assert.equal(config.project.android.packageName, 'fr.lopin.app');
});

const KOTLIN_TYPES = {boolean: 'Boolean', double: 'Double'};
const squeeze = (code: string) =>
  code.replace(/\s+/g, '').replaceAll(',)', ')');

test('the native modules have the signatures that codegen asks for', async t => {
  const outputPath = tempDir();
  reactNative('codegen', {platform: 'all', outputPath});
  const files = readdirSync(outputPath, {recursive: true, encoding: 'utf8'});
  const generated = (ending: string) =>
    read(
      join(
        outputPath,
        files.find(file => file.endsWith(ending))!,
      ),
    );

  for (const [module, provider] of Object.entries(
    codegenConfig.ios.modulesProvider,
  )) {
    await t.test(`${module} on iOS`, () => {
      const protocol = generated('LopinSpecs/LopinSpecs.h')
        .split(`@protocol Native${module}Spec`)[1]
        .split('@end')[0];
      const code = squeeze(read(`ios/Lopin/Modules/${provider}.mm`));
      for (const method of protocol.match(/^- [^;]+/gm)!) {
        assert.ok(code.includes(`${squeeze(method)}{`), method);
      }
    });

    await t.test(`${module} on Android`, () => {
      const code = squeeze(
        read(
          `android/app/src/main/java/fr/lopin/app/${module.replace('Lopin', '')}Module.kt`,
        ),
      );
      const methods = generated(`Native${module}Spec.java`).match(
        /(?<=abstract void )[^;]+/g,
      )!;
      for (const method of methods) {
        const inKotlin = method.replace(
          /(\w+) (\w+)/g,
          (_, type, name) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
        );
        assert.ok(code.includes(squeeze(`override fun ${inKotlin}`)), inKotlin);
      }
      assert.ok(
        code.includes(
          `import${codegenConfig.android.javaPackageName}.Native${module}Spec`,
        ),
      );
    });
  }
});
