import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {decodeJwt, SignJWT, UnsecuredJWT} from 'jose';
import {newEmail} from '../../support/account';
import {
  accountServerForSuite,
  DAY,
  MINUTE,
  startAccountServer,
} from '../../support/accountServer';

describe('sign-in codes', () => {
  const stack = accountServerForSuite();
  const askCode = async (email: string) => {
    await stack.post('/auth/code', {email});
    return stack.mailedCode(email);
  };
  const tryCode = async (email: string, code: string) =>
    (await stack.post('/auth/session', {email, code})).status;

  test('capitals, spaces and a spaced code reach the same account', async () => {
    const first: any = await stack.signIn('lea@example.com');
    const email = ' Lea@Example.COM\u00a0';
    const code = (await askCode(email)).replace(/^\d{3}/, '$& ');
    const {body} = await stack.post('/auth/session', {email, code});
    assert.equal(body.user.id, first.user.id);
  });

  test('a code works once, and only for its address', async () => {
    const [email, other] = [newEmail(), newEmail()];
    const code = await askCode(email);
    assert.equal(await tryCode(other, code), 401);
    assert.equal(await tryCode(email, code), 200);
    assert.equal(await tryCode(email, code), 401);
  });

  test('a code lasts ten minutes', async () => {
    for (const [minutes, status] of [
      [9, 200],
      [10, 401],
    ] as const) {
      const email = newEmail();
      const code = await askCode(email);
      stack.clock.advance(minutes * MINUTE);
      assert.equal(await tryCode(email, code), status);
    }
  });

  test('a code allows five tries, even when they come together', async () => {
    for (const [length, status] of [
      [4, 200],
      [5, 401],
    ] as const) {
      const email = newEmail();
      const code = await askCode(email);
      const wrong = code === '000000' ? '000001' : '000000';
      await Promise.all(Array.from({length}, () => tryCode(email, wrong)));
      assert.equal(await tryCode(email, code), status);
    }
  });

  test('only the newest code works', async () => {
    const email = newEmail();
    const [older, newest] = [await askCode(email), await askCode(email)];
    assert.equal(await tryCode(email, older), 401);
    assert.equal(await tryCode(email, newest), 200);
  });

  test('a code cannot be tried before it is mailed, since a failed mail is not counted', async () => {
    const {codes} = stack.services.accounts;
    const email = newEmail();
    let mailed = '';
    await codes.send(email, async code => {
      mailed = code;
      assert.equal(await tryCode(email, code), 401);
    });
    assert.equal(await tryCode(email, mailed), 200);
  });

  test('known and unknown addresses get the same answers', async () => {
    const known = newEmail();
    await stack.signIn(known);
    const answersTo = async (email: string) =>
      [
        await stack.post('/auth/session', {email, code: '123456'}),
        await stack.post('/auth/code', {email}),
      ].map(({status, body}) => ({status, body}));
    assert.deepEqual(await answersTo(known), await answersTo(newEmail()));
  });

  test('an address gets five codes a quarter of an hour, and twenty a day', async () => {
    const email = newEmail();
    const sentByQuarter = [];
    for (let quarter = 0; quarter < 5; quarter++) {
      const answers = await Promise.all(
        Array.from({length: 6}, () => stack.post('/auth/code', {email})),
      );
      const refusal = answers.find(({status}) => status === 429);
      assert.ok(Number(refusal?.headers.get('retry-after')) > 0);
      sentByQuarter.push(answers.filter(({status}) => status === 200).length);
      stack.clock.advance(15 * MINUTE);
    }
    assert.deepEqual(sentByQuarter, [5, 5, 5, 5, 0]);
  });

  test('a client is limited whatever addresses it gives', async t => {
    const overrides = {isExemptFromRateLimits: undefined};
    const limited = await startAccountServer({overrides});
    t.after(limited.close);
    const answers = await Promise.all(
      Array.from({length: 12}, () =>
        limited.post('/auth/code', {email: newEmail()}),
      ),
    );
    assert.equal(answers.filter(({status}) => status === 429).length, 2);
  });

  test('what is not one address is refused, naming the field', async () => {
    for (const email of [
      '',
      'lea',
      'a@example.com,b@example.com',
      'a@example.com\r\nBcc: b@example.com',
    ]) {
      const {status, body} = await stack.post('/auth/code', {email});
      assert.deepEqual([status, body.error.field], [400, 'email']);
    }
  });
});

describe('sessions', () => {
  const stack = accountServerForSuite();
  const refresh = ({refreshToken}: {refreshToken: string}) =>
    stack.post('/auth/refresh', {refreshToken});
  const assertRefused = async (token: string) => {
    for (const path of ['/me', '/plots/at?lat=48&lon=2']) {
      assert.equal((await stack.get(path, token)).status, 401, path);
    }
  };

  test('a forged token is refused, on reading routes too', async () => {
    const {accessToken} = await stack.signIn(newEmail());
    const claims = decodeJwt(accessToken);
    const signer = new SignJWT(claims).setProtectedHeader({alg: 'HS256'});
    await assertRefused(await signer.sign(Buffer.alloc(32, 'x')));
    await assertRefused(new UnsecuredJWT(claims).encode());
    await assertRefused('nonsense');
  });

  test('neither kind of token stands for the other', async () => {
    const {accessToken, refreshToken} = await stack.signIn(newEmail());
    await assertRefused(refreshToken);
    assert.equal((await refresh({refreshToken: accessToken})).status, 401);
  });

  test('an expired token is refused, but does not hinder its refresh', async () => {
    const session = await stack.signIn(newEmail());
    stack.clock.advance(15 * MINUTE);
    await assertRefused(session.accessToken);
    const {body} = await stack.post(
      '/auth/refresh',
      session,
      session.accessToken,
    );
    assert.equal((await stack.get('/me', body.accessToken)).status, 200);
  });

  test('a refresh whose reply was lost can be repeated, even days later', async () => {
    const first = await stack.signIn(newEmail());
    await refresh(first);
    stack.clock.advance(3 * DAY);
    const {body: second} = await refresh(first);
    assert.equal((await refresh(second)).status, 200);
  });

  test('a refresh token used after its successor ends the session', async () => {
    const first = await stack.signIn(newEmail());
    const {body: third} = await refresh((await refresh(first)).body);
    assert.equal((await refresh(first)).status, 401);
    await assertRefused(third.accessToken);
  });

  test('a session ends after 180 idle days, and use keeps it going', async () => {
    const [idle, used] = [
      await stack.signIn(newEmail()),
      await stack.signIn(newEmail()),
    ];
    stack.clock.advance(100 * DAY);
    const {body: renewed} = await refresh(used);
    stack.clock.advance(81 * DAY);
    assert.equal((await refresh(idle)).status, 401);
    assert.equal((await refresh(renewed)).status, 200);
  });

  test('signing out, by either token, ends that session alone', async () => {
    const email = newEmail();
    const [a, b, c] = [
      await stack.signIn(email),
      await stack.signIn(email),
      await stack.signIn(email),
    ];
    await stack.call('DELETE', '/auth/session', {token: a.accessToken});
    await stack.call('DELETE', '/auth/session', {body: b});
    for (const ended of [a, b]) {
      await assertRefused(ended.accessToken);
      assert.equal((await refresh(ended)).status, 401);
    }
    assert.equal((await stack.get('/me', c.accessToken)).status, 200);
  });

  test('a call with no body may still name a content type', async () => {
    const {accessToken: token} = await stack.signIn(newEmail());
    const headers = {'content-type': 'application/json'};
    const {status} = await stack.call('DELETE', '/me', {token, headers});
    assert.equal(status, 204);
  });

  test('deleting the account ends every session, for good', async () => {
    const email = newEmail();
    const [phone, tablet] = [
      await stack.signIn(email),
      await stack.signIn(email),
    ];
    await stack.call('DELETE', '/me', {token: phone.accessToken});
    await stack.signIn(email);
    await assertRefused(tablet.accessToken);
    assert.equal((await refresh(tablet)).status, 401);
  });
});
