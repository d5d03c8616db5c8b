import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, test} from 'node:test';
import {requestOf} from '@lopin/domain/saved';
import {searchRequestSchema} from '@lopin/domain/search';
import Sqlite, {type Database} from 'better-sqlite3';
import {SignJWT} from 'jose';
import {accountsFileIn, openDatabase} from '../../../server/accounts/database';
import {MIGRATIONS} from '../../../server/accounts/migrations';
import {accountServerForSuite} from '../../support/accountServer';
import {tempDir} from '../../support/stack';

const tokenSecret = 's'.repeat(32);
const userId = 'first';
const on = (day: string) => `2027-${day}T09:00:00.000Z`;
const frozen = (file = ':memory:') =>
  new Sqlite(file).exec(readFileSync('test/frozen/accounts-1.0.0.sql', 'utf8'));
const column = (db: Database, sql: string) =>
  db.prepare(sql).pluck().all() as string[];

describe('an accounts.db of release 1.0.0', () => {
  const stack = accountServerForSuite(() => {
    const stateDir = tempDir();
    frozen(accountsFileIn(stateDir)).close();
    return {stateDir, now: new Date(on('01-07')), overrides: {tokenSecret}};
  });

  test('is what its migrations still make, since none was edited', () => {
    const schemaOf = (db: Database) =>
      column(db, 'SELECT sql FROM sqlite_schema WHERE sql NOT NULL').map(sql =>
        sql.replace(/\s+/g, ' '),
      );
    const version = frozen().pragma('user_version', {simple: true}) as number;
    assert.deepEqual(
      schemaOf(openDatabase(':memory:', MIGRATIONS.slice(0, version))),
      schemaOf(frozen()),
    );
  });

  test('keeps its session open, and all of its user’s data', async () => {
    const refreshToken = await new SignJWT({
      aud: 'refresh',
      sid: 'phone',
      gen: 3,
    })
      .setProtectedHeader({alg: 'HS256'})
      .sign(Buffer.from(tokenSecret));
    const {body: tokens} = await stack.post('/auth/refresh', {refreshToken});
    const {body} = await stack.get('/me/export', tokens.accessToken);

    assert.deepEqual(body.user, {
      id: userId,
      authSubject: 'first@example.com',
      createdAt: on('01-02'),
      plan: 'pro',
      proUntil: on('02-18'),
      passUntil: on('01-09'),
      consent: {analytics: true, decidedAt: on('01-03')},
    });
    assert.deepEqual(body.savedPlots, [
      {
        id: 'plot',
        userId,
        plotRef: '2A2470000A0537',
        note: 'Visite à 10 h\n🏡',
        savedAt: on('01-04'),
      },
    ]);
    assert.deepEqual(
      body.purchases.map(
        ({store, providerRef, status, startsAt, endsAt}: any) => [
          store,
          providerRef,
          status,
          startsAt,
          endsAt,
        ],
      ),
      [
        ['google', 'token', 'active', on('01-06'), on('01-09')],
        ['apple', '2000002', 'refunded', on('01-03'), on('01-04')],
        ['apple', '2000001', 'active', on('01-02'), on('02-18')],
      ],
    );

    const request = JSON.parse(
      column(frozen(), 'SELECT request FROM saved_searches')[0]!,
    );
    assert.deepEqual(body.savedSearches, [
      {
        ...request,
        id: 'search',
        userId,
        name: 'Jardins',
        createdAt: on('01-05'),
      },
    ]);
    assert.deepEqual(
      searchRequestSchema.parse(requestOf(body.savedSearches[0])),
      request,
      'the search can still be run',
    );
  });

  test('accepts a code that was mailed just before the update', async () => {
    const credentials = {email: 'first@example.com', code: '042137'};
    const {body} = await stack.post('/auth/session', credentials);
    assert.equal(body.user.id, userId);
  });

  test('keeps what belongs to nobody', () => {
    const db = new Sqlite(accountsFileIn(stack.stateDir), {readonly: true});
    assert.deepEqual(column(db, 'SELECT total FROM usage_totals'), [41]);
    assert.deepEqual(
      column(db, 'SELECT id FROM purchases WHERE user_id IS NULL'),
      ['detached'],
    );
    db.close();
  });
});
