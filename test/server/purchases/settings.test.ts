import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {createStoreVerifiers} from '../../../server/purchases/storeVerifiers';
import {createAppleSigner} from '../../support/appleSigner';
import {tempDir} from '../../support/stack';

const fileWith = (content: string | Buffer) => {
  const file = join(tempDir(), 'file');
  writeFileSync(file, content);
  return file;
};

const storesWith = async (settings: Record<string, string>) => {
  const {env} = process;
  process.env = settings;
  try {
    return Object.keys(await createStoreVerifiers());
  } finally {
    process.env = env;
  }
};

const APPLE = {
  LOPIN_APPLE_APP_ID: '1234',
  LOPIN_APPLE_ROOT_CERTIFICATES: fileWith((await createAppleSigner()).root),
};
const GOOGLE = {
  LOPIN_GOOGLE_KEY_FILE: fileWith(
    '{"client_email": "play@example.com", "private_key": "key"}',
  ),
  LOPIN_GOOGLE_PUSH_AUDIENCE: 'lopin-push',
  LOPIN_GOOGLE_PUSH_ACCOUNT: 'push@example.com',
};

test('each store is set up by its own settings', async () => {
  assert.deepEqual(await storesWith({}), []);
  assert.deepEqual(await storesWith(APPLE), ['apple']);
  assert.deepEqual(await storesWith(GOOGLE), ['google']);
});

test('a store that is half or wrongly set up stops the start, naming the setting', async () => {
  for (const [name, value] of [
    ['LOPIN_APPLE_APP_ID', ''],
    ['LOPIN_APPLE_ROOT_CERTIFICATES', join(tempDir(), 'missing.cer')],
    ['LOPIN_APPLE_ROOT_CERTIFICATES', fileWith('<html>')],
    ['LOPIN_GOOGLE_PUSH_AUDIENCE', ''],
    ['LOPIN_GOOGLE_KEY_FILE', fileWith('{}')],
  ] as const) {
    await assert.rejects(
      storesWith({...APPLE, ...GOOGLE, [name]: value}),
      new RegExp(name),
    );
  }
});
