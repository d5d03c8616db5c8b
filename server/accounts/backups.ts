import {existsSync, mkdirSync, readdirSync, renameSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {subDays} from 'date-fns/subDays';
import {UsageError} from '../commands/runCommand';
import {accountsFileIn} from './database';

// With a daily run, a deleted account has left every backup within the promised 30 days.
const KEPT_DAYS = 28;
const BACKUP_NAME = /^accounts-\d{8}T\d{9}Z\.db/;

const stampOf = (instant: Date) => instant.toISOString().replace(/[-:.]/g, '');
const nameAt = (instant: Date) => `accounts-${stampOf(instant)}.db`;

const isSound = (db: Sqlite.Database) =>
  db.pragma('integrity_check', {simple: true}) === 'ok' &&
  db.pragma('table_info(purchases)', {simple: true}) !== undefined;

/** A consistent copy, even while the source is written to. It gets its name only once checked. */
const copyChecked = (from: string, to: string) => {
  const partial = `${to}.partial`;
  try {
    const source = new Sqlite(from, {readonly: true});
    source.prepare('VACUUM INTO ?').run(partial);
    source.close();
    const copy = new Sqlite(partial);
    const isWhole = isSound(copy);
    copy.close();
    if (!isWhole) {
      throw new Error('it is not a sound accounts database');
    }
  } catch (error) {
    rmSync(partial, {force: true});
    throw new UsageError(`Cannot copy ${from}: ${(error as Error).message}.`);
  }
  renameSync(partial, to);
};

/** SQLite refuses to leave write-ahead mode while another connection is open. */
const isInUse = (file: string) => {
  const db = new Sqlite(file, {timeout: 0});
  try {
    db.pragma('journal_mode = DELETE');
    return false;
  } catch (error) {
    return (error as {code?: string}).code === 'SQLITE_BUSY';
  } finally {
    db.close();
  }
};

/** Writes a dated copy in `folder`, removes the old ones, and gives the new one's path. */
export const backUp = (stateDir: string, folder: string, now: Date) => {
  const file = join(folder, nameAt(now));
  mkdirSync(folder, {recursive: true});
  copyChecked(accountsFileIn(stateDir), file);

  const oldestKept = nameAt(subDays(now, KEPT_DAYS));
  readdirSync(folder)
    .filter(name => BACKUP_NAME.test(name) && name < oldestKept)
    .forEach(name => rmSync(join(folder, name)));
  return file;
};

/** Puts a backup in place, and gives the path to which the replaced database was moved. */
export const restore = (stateDir: string, backup: string, now: Date) => {
  const file = accountsFileIn(stateDir);
  const aside = existsSync(file) ? `${file}.before-${stampOf(now)}` : null;
  if (aside && isInUse(file)) {
    throw new UsageError('Stop the server before restoring.');
  }
  const incoming = `${file}.incoming`;
  mkdirSync(stateDir, {recursive: true});
  copyChecked(backup, incoming);

  if (aside) {
    renameSync(file, aside);
  }
  // A log left by a crash would be replayed over the restored file.
  ['-wal', '-shm'].forEach(suffix => rmSync(file + suffix, {force: true}));
  renameSync(incoming, file);
  return aside;
};
