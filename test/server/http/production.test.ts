import assert from 'node:assert/strict';
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {existsSync, statSync} from 'node:fs';
import {text} from 'node:stream/consumers';
import {after, describe, test, type TestContext} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {startSources} from '../../../dev/sources/startSources';
import {accountsFileIn} from '../../../server/accounts/database';
import {SOURCE_NAMES, sourceVariable} from '../../../server/sources/baseUrls';
import {clientFor, eventually, tempDir} from '../../support/stack';

const sources = await startSources(tempDir());
const mails: string[] = [];
// Like a relay on the same machine, it offers TLS under its own signature.
const smtp = new SMTPServer({
  logger: false,
  disableReverseLookup: true,
  onAuth: ({username}: any, _session: any, done: any) =>
    done(null, {user: username}),
  onData: async (stream: any, _session: any, done: any) => {
    mails.push(await text(stream));
    done();
  },
});
await once(smtp.listen(0, '127.0.0.1'), 'listening');

const start = (t: TestContext, command: string, settings?: object) => {
  const stateDir = tempDir();
  const [program, ...args] = command.split(' ');
  const child = spawn(program!, args, {
    env: {
      PATH: process.env.PATH,
      ...Object.fromEntries(
        SOURCE_NAMES.map(name => [sourceVariable(name), sources.urls[name]]),
      ),
      LOPIN_STATE_DIR: stateDir,
      LOPIN_PORT: '0',
      LOPIN_TOKEN_SECRET: 's'.repeat(32),
      LOPIN_SMTP_URL: `smtp://codes%40example.com:x@127.0.0.1:${smtp.server.address().port}`,
      ...settings,
    },
  });
  t.after(() => child.kill());
  let log = '';
  child.stdout.on('data', chunk => (log += chunk));
  return {
    child,
    accountsFile: accountsFileIn(stateDir),
    errors: text(child.stderr),
    /** Settles once every process that shares the output has ended. */
    closed: once(child, 'close'),
    api: () => eventually(() => clientFor(log.match(/http:[^"]+/)![0])),
  };
};

describe('the production entry', () => {
  const DIRECTLY = 'node --import tsx server/main.ts';
  after(() => Promise.all([sources.close(), smtp.close()]));

  test('names every setting that is missing or wrong, and does not start', async t => {
    const settings = {
      LOPIN_TOKEN_SECRET: '',
      LOPIN_SMTP_URL: 'smtp://',
      LOPIN_MAIL_FROM: 'Lopin',
      LOPIN_TRUSTED_PROXIES: 'true',
    };
    const {errors, closed} = start(t, DIRECTLY, settings);
    assert.deepEqual((await errors).match(/LOPIN_\w+/g), Object.keys(settings));
    assert.deepEqual(await closed, [1, null]);
  });

  test('mails as its SMTP account, keeps its files private, and stops cleanly', async t => {
    const server = start(t, DIRECTLY);
    const api = await server.api();
    assert.equal((await api.get('/dev/mail')).status, 404);
    await api.post('/auth/code', {email: 'jo@example.com'});
    assert.match(mails.join(), /^From: Lopin <codes@example.com>/m);
    assert.match(mails.join(), /^Auto-Submitted: auto-generated/m);
    assert.match(statSync(server.accountsFile).mode.toString(8), /600$/);
    server.child.kill();
    assert.deepEqual(await server.closed, [0, null]);
  });

  test('closes its files and ends when npm is stopped', async t => {
    const server = start(t, 'npm run --no-update-notifier server');
    await server.api();
    server.child.kill();
    await eventually(() => assert.ok(server.child.stdout.closed));
    assert.equal(existsSync(`${server.accountsFile}-wal`), false);
  });
});
