import assert from 'node:assert/strict';
import {test} from 'node:test';
import {ESLint} from 'eslint';

const linter = new ESLint();

const isRefused = async (filePath: string, imported: string) => {
  const [{messages}] = await linter.lintText(`import '${imported}';\n`, {
    filePath,
  });
  return messages.some(({ruleId}) => ruleId === 'no-restricted-imports');
};

for (const [file, imported, refused] of [
  ['app/ui/a.ts', '../../server/runtime', true],
  ['app/ui/a.ts', '../../dev/clock', true],
  ['App.tsx', './dev/clock', true],
  ['domain/a.ts', '../app/ui/Text', true],
  ['server/sheet/a.ts', '../../test/support/stack', true],
  ['server/atlas/a.ts', '../sheet/routes', true],
  ['server/sheet/a.ts', '../atlas/openAtlas', false],
  ['dev/a.ts', '../server/runtime', false],
] as const) {
  test(`${file} ${refused ? 'may not' : 'may'} import ${imported}`, async () => {
    assert.equal(await isRefused(file, imported), refused);
  });
}
