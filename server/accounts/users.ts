import {randomUUID} from 'node:crypto';
import type {User} from '@lopin/domain/account';
import {runsAt, type Entitlement} from '@lopin/domain/entitlement';
import type {Database} from 'better-sqlite3';
import type {Clock} from '../runtime';
import {notAfterNow, toInstant} from './database';
import {unauthorized} from './viewers';

type UserRow = {
  email: string;
  created_at: number;
  analytics: number | null;
  decided_at: number | null;
};

export const createUsers = (
  db: Database,
  clock: Clock,
  entitlementOf: (userId: string) => Entitlement,
) => {
  const upsert = db
    .prepare(
      `INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)
       ON CONFLICT (email) DO UPDATE SET email = email RETURNING id`,
    )
    .pluck();
  const select = db.prepare<[string], UserRow>(
    `SELECT email, created_at, analytics, decided_at
     FROM users LEFT JOIN consents ON user_id = id WHERE id = ?`,
  );
  const upsertConsent = db.prepare(
    `INSERT INTO consents (user_id, analytics, decided_at) VALUES (?, ?, ?)
     ON CONFLICT DO UPDATE
     SET analytics = excluded.analytics, decided_at = excluded.decided_at
     WHERE excluded.decided_at >= decided_at`,
  );
  const remove = db.prepare('DELETE FROM users WHERE id = ?');

  return {
    /** The id of the address's account, which is created on first use. */
    ensure: (email: string) =>
      upsert.get(randomUUID(), email, +clock.now()) as string,

    get: (id: string): User => {
      const row = select.get(id);
      if (!row) {
        throw unauthorized();
      }
      const entitlement = entitlementOf(id);
      return {
        id,
        authSubject: row.email,
        createdAt: toInstant(row.created_at),
        plan: runsAt(entitlement.proUntil, clock.now()) ? 'pro' : 'free',
        ...entitlement,
        consent:
          row.decided_at === null
            ? null
            : {
                analytics: !!row.analytics,
                decidedAt: toInstant(row.decided_at),
              },
      };
    },

    /** Of a user's phones, the one that decided last stands. */
    recordConsent: (id: string, analytics: boolean, decidedAt?: string) => {
      upsertConsent.run(id, Number(analytics), notAfterNow(decidedAt, clock));
    },

    /** Foreign keys take everything else with it, and detach the purchases. */
    remove: (id: string) => {
      remove.run(id);
      // Otherwise the rows would stay readable in the write-ahead log.
      db.pragma('wal_checkpoint(TRUNCATE)');
    },
  };
};
