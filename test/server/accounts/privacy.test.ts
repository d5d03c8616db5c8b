import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import Sqlite from 'better-sqlite3';
import {accountsFileIn} from '../../../server/accounts/database';
import {openAccounts} from '../../../server/accounts/openAccounts';
import {
  accountServerForSuite,
  DAY,
  MINUTE,
  newUser,
  plotRef,
} from '../../support/accountServer';

describe('privacy', () => {
  const stack = accountServerForSuite(() => ({
    now: new Date('2030-05-01T08:00:00Z'),
  }));
  const rows = (sql: string) => {
    const db = new Sqlite(accountsFileIn(stack.stateDir), {readonly: true});
    const found = db.prepare(sql).all() as any[];
    db.close();
    return found;
  };
  const isOnDisk = (text: string) =>
    ['', '-wal'].some(suffix =>
      readFileSync(accountsFileIn(stack.stateDir) + suffix).includes(text),
    );
  const userWithEverything = async (secret: string) => {
    const user = await newUser(stack);
    await user.call('PUT', '/me/consent', {analytics: true});
    await user.call('POST', '/saved/plots', {
      plotRef: plotRef(1),
      note: secret,
    });
    await user.call('POST', '/saved/searches', {
      name: secret,
      areaMode: 'municipalities',
      communeCodes: ['75118'],
    });
    await stack.post('/dev/pass', {
      email: user.email,
      passUntil: stack.clock.now(),
    });
    return user;
  };

  test('usage is kept as daily totals, and nothing may come with a name', async () => {
    const event = {name: 'sheet_opened'};
    await stack.post('/events', event);
    await stack.post('/events', event);
    for (const refused of [{...event, plot: plotRef(1)}, {name: plotRef(1)}]) {
      assert.equal((await stack.post('/events', refused)).status, 400);
    }
    assert.deepEqual(rows('SELECT * FROM usage_totals'), [
      {day: '2030-05-01', name: 'sheet_opened', total: 2},
    ]);
  });

  test('a code is stored hashed, without its address', async () => {
    const email = 'never-signed-in@example.com';
    await stack.post('/auth/code', {email});
    const stored = rows('SELECT * FROM sign_in_codes').flatMap(Object.values);
    assert.ok(stored.length > 0);
    assert.ok(!stored.map(String).includes(await stack.mailedCode(email)));
    assert.equal(isOnDisk(email), false);
  });

  test('the latest consent stands, and a clock set ahead cannot pin it', async () => {
    const user = await newUser(stack);
    const decide = async (analytics: boolean, leadMs: number) => {
      const decidedAt = new Date(+stack.clock.now() + leadMs);
      await user.call('PUT', '/me/consent', {analytics, decidedAt});
      return (await user.read('/me')).consent.analytics;
    };
    assert.equal((await user.read('/me')).consent, null);
    assert.equal(await decide(true, DAY), true);
    assert.equal(await decide(false, 0), false);
    assert.equal(await decide(true, -MINUTE), false);
  });

  test('the export holds all of a user’s data and nobody else’s', async () => {
    await userWithEverything('theirs');
    const user = await userWithEverything('mine');
    const data = await user.read('/me/export');
    assert.equal(data.user.authSubject, user.email);
    assert.equal(data.user.consent.analytics, true);
    assert.match(data.sessions.map(Object.values).join(), /^2030-05-01[^,]*$/);
    for (const list of [data.savedPlots, data.savedSearches, data.purchases]) {
      assert.deepEqual(
        list.map((item: any) => item.userId),
        [user.id],
      );
    }
  });

  test('deletion leaves no trace on disk but what was paid, detached, for ten years', async () => {
    const user = await userWithEverything('offer 310k');
    await stack.call('PUT', '/dev/store', {body: {answer: 'pending'}});
    const neverPaid = {product: 'pass_24h', accountId: user.id};
    const {body} = await stack.post('/dev/store/orders', neverPaid);
    await user.verify('apple', 'pass_24h', body.order.id);
    const traces = [user.email, user.id, 'offer 310k'];
    assert.deepEqual(traces.filter(isOnDisk), traces);
    await user.call('DELETE', '/me');
    assert.deepEqual(traces.filter(isOnDisk), []);

    for (const [days, kept] of [
      [3640, 1],
      [20, 0],
    ] as const) {
      stack.clock.advance(days * DAY);
      openAccounts(stack.services).close();
      assert.equal(
        rows('SELECT 1 FROM purchases WHERE user_id IS NULL').length,
        kept,
      );
    }
    assert.deepEqual(
      rows('SELECT id FROM sign_in_codes UNION SELECT id FROM sessions'),
      [],
    );
  });
});
