import {rmSync} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {SCHEMA, SCHEMA_VERSION} from './schema';

export type Db = Database.Database;

/** Longer than another process takes to write the largest municipality. */
const LOCK_TIMEOUT_MS = 120_000;
const WRITER_CACHE_KB = 64 * 1024;
const MAX_IDLE_WAL_BYTES = 64 * 1024 * 1024;

const fileIn = (stateDir: string) => join(stateDir, 'atlas.db');

export const openForReading = (stateDir: string): Db =>
  new Database(fileIn(stateDir), {readonly: true});

export const openForWriting = (stateDir: string): Db => {
  const db = new Database(fileIn(stateDir), {timeout: LOCK_TIMEOUT_MS});
  db.pragma('journal_mode = WAL');
  // A power cut may undo the last loads, which load again; it cannot corrupt the file.
  db.pragma('synchronous = NORMAL');
  db.pragma(`cache_size = -${WRITER_CACHE_KB}`);
  db.pragma(`journal_size_limit = ${MAX_IDLE_WAL_BYTES}`);
  return db;
};

/** Leaves an atlas of today's schema in the folder, in place of any other. */
export const createAtlasFile = (stateDir: string): void => {
  const db = openForWriting(stateDir);
  const version = () => db.pragma('user_version', {simple: true});
  const create = db.transaction(() => {
    // Another process may have created it while this one waited for the lock.
    if (version() === 0) {
      db.exec(SCHEMA).pragma(`user_version = ${SCHEMA_VERSION}`);
    }
  });
  if (version() === 0) {
    create.immediate();
  }
  const isCurrent = version() === SCHEMA_VERSION;
  db.close();
  if (!isCurrent) {
    for (const suffix of ['-wal', '-shm', '']) {
      rmSync(fileIn(stateDir) + suffix, {force: true});
    }
    createAtlasFile(stateDir);
  }
};

/** The condition on an R*Tree's row for meeting the bounds given as parameters. */
export const MEETS_BOUNDS =
  'west <= :east AND east >= :west AND south <= :north AND north >= :south';
