import {join} from 'node:path';
import Sqlite, {type Database} from 'better-sqlite3';
import {UsageError} from '../commands/runCommand';
import type {Clock} from '../runtime';
import {MIGRATIONS} from './migrations';

export const accountsFileIn = (stateDir: string) =>
  join(stateDir, 'accounts.db');

export const toInstant = (ms: number) => new Date(ms).toISOString();

/** A time that a phone gives. Its clock may be ahead, and must not outrank later writes. */
export const notAfterNow = (instant: string | undefined, clock: Clock) =>
  Math.min(instant ? Date.parse(instant) : Infinity, +clock.now());

const migrate = (db: Database, steps: string[]) => {
  const applied = db.pragma('user_version', {simple: true}) as number;
  if (applied > steps.length) {
    throw new UsageError(`${db.name} was written by a later release of Lopin.`);
  }
  steps.slice(applied).forEach(step => db.exec(step));
  db.pragma(`user_version = ${steps.length}`);
};

export const openDatabase = (file: string, steps = MIGRATIONS): Database => {
  const db = new Sqlite(file);
  db.pragma('journal_mode = WAL');
  // This is the one file that cannot be rebuilt: a write is on disk before it is acknowledged.
  db.pragma('synchronous = FULL');
  db.pragma('foreign_keys = ON');
  db.pragma('secure_delete = ON');
  db.transaction(migrate).immediate(db, steps);
  return db;
};
