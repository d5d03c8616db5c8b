import assert from 'node:assert/strict';
import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';

// The package in `from '…'`, `import '…'`, `import('…')`, `require('…')` or `.resolve('…')`.
const IMPORTED =
  /(?:\bfrom (?=')|^import |\b(?:import|require|(?:meta|require|url\))\.resolve)\(\s*)['`]((?:@[\w-]+\/)?\w[\w.-]*)[/'`]/gm;

const importedIn = (folder: string) =>
  readdirSync(folder, {recursive: true, encoding: 'utf8'})
    .filter(file => file.endsWith('.ts') && !file.includes('node_modules'))
    .flatMap(file => [
      ...readFileSync(join(folder, file), 'utf8').matchAll(IMPORTED),
    ])
    .map(([, name]) => name!);

// Here every package is at hand; a server that is installed alone has only its own.
for (const folder of ['domain', 'server']) {
  test(`${folder}/ declares every package that it imports`, () => {
    const {dependencies} = JSON.parse(
      readFileSync(join(folder, 'package.json'), 'utf8'),
    );
    const imported = importedIn(folder);
    assert.ok(imported.includes('zod'));
    assert.deepEqual(
      imported.filter(name => !(name in dependencies)),
      [],
    );
  });
}
