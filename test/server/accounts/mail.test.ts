import assert from 'node:assert/strict';
import {once} from 'node:events';
import {text} from 'node:stream/consumers';
import {after, describe, test} from 'node:test';
import {SMTPServer} from 'smtp-server';
import {createSmtpMailer} from '../../../server/accounts/mailer';
import {accountServerForSuite} from '../../support/accountServer';

describe('mail over SMTP', () => {
  const inbox = new Map<string, string>();
  const logged: string[] = [];
  let isRefusing = false;
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({username, password}: any, _session: any, done: any) =>
      done(null, {user: password === 'p@ss' && username}),
    onRcptTo: ({address}: any, _session: any, done: any) =>
      done(isRefusing ? new Error(`${address} is over quota`) : null),
    onData: async (stream: any, {envelope}: any, done: any) => {
      inbox.set(envelope.rcptTo[0].address, await text(stream));
      done();
    },
  });
  const stack = accountServerForSuite(async () => {
    await once(smtp.listen(0, '127.0.0.1'), 'listening');
    const url = `smtp://lopin:p%40ss@127.0.0.1:${smtp.server.address().port}`;
    return {
      overrides: {
        mailer: createSmtpMailer(url, 'Lopin <codes@example.com>'),
        logger: {level: 'info', stream: {write: line => logged.push(line)}},
      },
    };
  });
  after(() => smtp.close());
  const codeFor = (email: string) => inbox.get(email)?.match(/^\d{6}\b/m)?.[0];

  test('the mailed code signs in', async () => {
    const email = 'jo@example.com';
    await stack.post('/auth/code', {email});
    assert.match(inbox.get(email)!, /^From: Lopin <codes@example.com>/m);
    const {status} = await stack.post('/auth/session', {
      email,
      code: codeFor(email),
    });
    assert.equal(status, 200);
  });

  test('the mail is in the chosen language, else in the client’s', async () => {
    const email = 'lou@example.com';
    const headers = {'accept-language': 'fr-FR,fr;q=0.9'};
    await stack.call('POST', '/auth/code', {body: {email}, headers});
    assert.match(inbox.get(email)!, /^Subject: Votre code de connexion Lopin/m);
    await stack.call('POST', '/auth/code', {
      body: {email, language: 'en'},
      headers,
    });
    assert.match(inbox.get(email)!, /^Subject: Your Lopin sign-in code/m);
  });

  test('a refused mail is a 503 that logs no address and spoils no code', async () => {
    const email = 'max@example.com';
    await stack.post('/auth/code', {email});
    isRefusing = true;
    const {status, body} = await stack.post('/auth/code', {email});
    assert.deepEqual([status, body.error.code], [503, 'mail_failed']);
    const session = await stack.post('/auth/session', {
      email,
      code: codeFor(email),
    });
    assert.equal(session.status, 200);
    assert.match(logged.join(), /could not be mailed/);
    assert.doesNotMatch(logged.join(), /example\.com/);
  });
});
