import assert from 'node:assert/strict';
import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {readdirSync, statSync, writeFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {describe, test} from 'node:test';
import {promisify} from 'node:util';
import {backUp, restore} from '../../../server/accounts/backups';
import {accountsFileIn, openDatabase} from '../../../server/accounts/database';
import {MIGRATIONS} from '../../../server/accounts/migrations';
import {
  DAY,
  newUser,
  plotRef,
  startAccountServer,
  type TestUser,
} from '../../support/accountServer';
import {clientFor, eventually, tempDir} from '../../support/stack';

const ADD_USER = "INSERT INTO users VALUES ('1', 'a@example.com', 0)";

const assertKept = async (user: TestUser, acknowledged: string[]) => {
  const {savedPlots, purchases} = await user.read('/me/export');
  const kept = [...savedPlots, ...purchases].map(({id}) => id);
  assert.deepEqual(
    acknowledged.filter(id => !kept.includes(id)),
    [],
  );
};

describe('migrations', () => {
  const schemaOf = (db: any) =>
    db.prepare('SELECT sql FROM sqlite_schema').all();

  test('a file of any earlier version opens whole', () => {
    for (let version = 1; version <= MIGRATIONS.length; version++) {
      const file = accountsFileIn(tempDir());
      openDatabase(file, MIGRATIONS.slice(0, version)).exec(ADD_USER).close();
      const db = openDatabase(file);
      assert.deepEqual(schemaOf(db), schemaOf(openDatabase(':memory:')));
      assert.equal(
        db.prepare('SELECT email FROM users').pluck().get(),
        'a@example.com',
      );
    }
  });

  test('a step that fails changes nothing', () => {
    const file = accountsFileIn(tempDir());
    const before = schemaOf(openDatabase(file));
    assert.throws(
      () => openDatabase(file, [...MIGRATIONS, 'DROP TABLE consents; oops']),
      /syntax/,
    );
    assert.deepEqual(schemaOf(openDatabase(file)), before);
  });

  test('a file from a later release is refused', () => {
    const file = accountsFileIn(tempDir());
    openDatabase(file, [...MIGRATIONS, 'CREATE TABLE later (id)']).close();
    assert.throws(() => openDatabase(file), /later release/);
  });
});

test('a server killed amid saves and purchases loses none that it acknowledged', async t => {
  const stateDir = tempDir();
  const flags = [
    '--api-only',
    '--port',
    '0',
    '--data',
    tempDir(),
    '--state',
    stateDir,
  ];
  const server = spawn(process.execPath, [
    '--import',
    'tsx',
    'dev/main.ts',
    ...flags,
  ]);
  const exit = once(server, 'exit');
  t.after(() => server.kill('SIGKILL'));
  let output = '';
  server.stdout.on('data', chunk => (output += chunk));
  const api = clientFor(
    await eventually(() => output.match(/API: (\S+)\n/)![1]!),
  );

  const email = 'busy@example.com';
  const {accessToken, user}: any = await api.signIn(email);
  const acknowledged: string[] = [];
  let plots = 0;
  const save = () =>
    api.post('/saved/plots', {plotRef: plotRef(++plots)}, accessToken);
  const buy = async () => {
    const product = 'pass_24h';
    const {body} = await api.post('/dev/store/orders', {
      product,
      accountId: user.id,
    });
    return api.post(
      '/purchases/verify',
      {store: 'apple', product, receipt: body.order.id},
      accessToken,
    );
  };
  await Promise.allSettled(
    [save, save, save, buy, buy, buy].map(async write => {
      for (;;) {
        const {body} = await write();
        if (acknowledged.push((body.purchase ?? body).id) === 60) {
          server.kill('SIGKILL');
        }
      }
    }),
  );
  assert.ok(acknowledged.length >= 60);
  await exit;

  const restarted = await startAccountServer({stateDir});
  t.after(restarted.close);
  const returning = await newUser(restarted, email);
  await assertKept(returning, acknowledged);
  const {purchases} = await returning.read('/me/export');
  const lengths = purchases.map(
    ({startsAt, endsAt}: any) => Date.parse(endsAt) - Date.parse(startsAt),
  );
  assert.deepEqual(
    new Set(lengths),
    new Set([DAY]),
    'no pass is half recorded',
  );
});

describe('backups', () => {
  const command = (stateDir: string, ...args: string[]) =>
    promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', 'server/commands/backup.ts', ...args],
      {env: {...process.env, LOPIN_STATE_DIR: stateDir}},
    );

  test('a copy made while the server writes restores over a ruined file', async t => {
    const live = await startAccountServer();
    t.after(live.close);
    const user = await newUser(live);
    const save = (note: string) =>
      user.call('POST', '/saved/plots', {plotRef: plotRef(1), note});
    const {body: item} = await save('first');

    let isCopying = true;
    const copying = command(live.stateDir, tempDir()).finally(
      () => (isCopying = false),
    );
    for (let n = 0; isCopying; n++) {
      assert.equal((await save(`note ${n}`)).status, 200);
    }
    const backup = (await copying).stdout.trim();
    assert.match(statSync(backup).mode.toString(8), /600$/);
    await assert.rejects(
      command(live.stateDir, '--restore', backup),
      /Stop the server/,
    );

    const stateDir = tempDir();
    writeFileSync(accountsFileIn(stateDir), 'ruined'.repeat(1000));
    await command(stateDir, '--restore', backup);
    const restored = await startAccountServer({stateDir});
    t.after(restored.close);
    await assertKept(await newUser(restored, user.email), [item.id]);
  });

  test('a missing, empty or foreign file is not restored, and harms nothing', () => {
    const stateDir = tempDir();
    openDatabase(accountsFileIn(stateDir)).exec(ADD_USER).close();
    for (const content of [null, '', 'not a database'.repeat(100)]) {
      const file = join(tempDir(), 'backup.db');
      if (content !== null) {
        writeFileSync(file, content);
      }
      assert.throws(() => restore(stateDir, file, new Date()), /Cannot copy/);
    }
    assert.deepEqual(readdirSync(stateDir), ['accounts.db']);
    assert.ok(
      openDatabase(accountsFileIn(stateDir))
        .prepare('SELECT 1 FROM users')
        .get(),
    );
  });

  test('copies older than 28 days are removed, and no other file', () => {
    const [stateDir, folder] = [tempDir(), tempDir()];
    openDatabase(accountsFileIn(stateDir)).close();
    writeFileSync(join(folder, 'accounts-1969.db'), '');
    const [, ...kept] = [0, 2, 29].map(day =>
      basename(backUp(stateDir, folder, new Date(day * DAY))),
    );
    assert.deepEqual(readdirSync(folder), ['accounts-1969.db', ...kept]);
  });
});
