import {randomUUID} from 'node:crypto';
import {SESSION_IDLE_DAYS} from '@lopin/domain/account';
import type {Database} from 'better-sqlite3';
import {subDays} from 'date-fns/subDays';
import type {Clock} from '../runtime';
import {toInstant} from './database';

/** `generation` counts the rotations of its refresh token. */
export type Session = {id: string; userId: string; generation: number};

export const createSessions = (db: Database, clock: Clock) => {
  const upsert = db.prepare(
    `REPLACE INTO sessions (id, user_id, generation, refreshed_at)
     VALUES (@id, @userId, @generation, @now)`,
  );
  const select = db.prepare<[string, number], Session>(
    `SELECT id, user_id AS userId, generation FROM sessions
     WHERE id = ? AND refreshed_at > ?`,
  );
  const selectRefreshes = db
    .prepare<[string], number>(
      'SELECT refreshed_at FROM sessions WHERE user_id = ?',
    )
    .pluck();
  const remove = db.prepare('DELETE FROM sessions WHERE id = ?');
  const removeIdle = db.prepare('DELETE FROM sessions WHERE refreshed_at <= ?');

  const idleSince = () => +subDays(clock.now(), SESSION_IDLE_DAYS);
  const find = (id: string) => select.get(id, idleSince());
  const store = (session: Session) => {
    upsert.run({...session, now: +clock.now()});
    return session;
  };

  return {
    find,
    listOf: (userId: string) =>
      selectRefreshes.all(userId).map(at => ({refreshedAt: toInstant(at)})),
    open: (userId: string) => store({id: randomUUID(), userId, generation: 0}),

    /**
     * The token just before the newest still works, since its reply may have been
     * lost. An older one can only be a copy, and ends the session.
     */
    rotate: (id: string, generation: number): Session | undefined => {
      const session = find(id);
      if (session && generation >= session.generation - 1) {
        return store({...session, generation: generation + 1});
      }
      remove.run(id);
    },

    end: (id: string) => remove.run(id),
    prune: () => removeIdle.run(idleSince()),
  };
};
