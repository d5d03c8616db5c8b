import {createHmac, randomInt} from 'node:crypto';
import {CODE_LENGTH, CODE_LIFE_MINUTES} from '@lopin/domain/account';
import type {Database} from 'better-sqlite3';
import {millisecondsInDay, millisecondsInMinute} from 'date-fns/constants';
import {ApiError} from '../http/ApiError';
import type {Clock} from '../runtime';

const MAX_TRIES = 5;

/** Per address. The daily one caps guessing at a hundred codes in a million. */
const SENDING_LIMITS = [
  {max: 5, windowMs: 15 * millisecondsInMinute},
  {max: 20, windowMs: millisecondsInDay},
];

type CodeRow = {
  id: number;
  code_hash: string;
  tries_left: number;
  sent_at: number;
};

export const createSignInCodes = (
  db: Database,
  clock: Clock,
  secret: string,
) => {
  // Keyed, since a plain hash of six digits is reversed in an instant.
  const hash = (...parts: string[]) =>
    createHmac('sha256', secret).update(JSON.stringify(parts)).digest('hex');

  const newestFirst = db.prepare<[string], CodeRow>(
    'SELECT * FROM sign_in_codes WHERE address_hash = ? ORDER BY id DESC',
  );
  const insert = db.prepare(
    `INSERT INTO sign_in_codes (address_hash, code_hash, tries_left, sent_at)
     VALUES (?, ?, 0, ?)`,
  );
  const remove = db.prepare('DELETE FROM sign_in_codes WHERE id = ?');
  const setTriesLeft = db.prepare(
    'UPDATE sign_in_codes SET tries_left = ? WHERE id = ?',
  );
  const removeOlder = db.prepare('DELETE FROM sign_in_codes WHERE sent_at < ?');

  const refuseFlood = (email: string) => {
    const sent = newestFirst.all(hash(email));
    const allowedAt = Math.max(
      ...SENDING_LIMITS.map(
        ({max, windowMs}) => (sent[max - 1]?.sent_at ?? 0) + windowMs,
      ),
    );
    const retryAfterS = Math.ceil((allowedAt - +clock.now()) / 1000);
    if (retryAfterS > 0) {
      const message = 'Too many codes were asked for this address.';
      throw new ApiError(429, 'too_many_codes', message, {retryAfterS});
    }
  };

  return {
    /** A new code replaces the address's last one, unless it cannot be delivered. */
    send: async (email: string, deliver: (code: string) => Promise<void>) => {
      refuseFlood(email);
      const code = `${randomInt(10 ** CODE_LENGTH)}`.padStart(CODE_LENGTH, '0');
      const row = insert.run(hash(email), hash(email, code), +clock.now());
      try {
        await deliver(code);
      } catch (error) {
        remove.run(row.lastInsertRowid);
        throw error;
      }
      // Only now: a failed mail is not counted, and so must allow no guess.
      setTriesLeft.run(MAX_TRIES, row.lastInsertRowid);
    },

    redeem: (email: string, code: string): boolean => {
      const row = newestFirst.get(hash(email));
      const oldest = +clock.now() - CODE_LIFE_MINUTES * millisecondsInMinute;
      if (!row || row.tries_left === 0 || row.sent_at <= oldest) {
        return false;
      }
      const isRight = row.code_hash === hash(email, code);
      setTriesLeft.run(isRight ? 0 : row.tries_left - 1, row.id);
      return isRight;
    },

    prune: () => removeOlder.run(+clock.now() - millisecondsInDay),
  };
};
