import Database from 'better-sqlite3';

type StoredEntry = {bytes: Buffer; storedAt: number};

/** A read rewrites its entry's last use at most this often. */
const TOUCH_INTERVAL_MS = 10 * 60_000;
const EVICTION_BATCH = 16;

/** Bytes by key in one SQLite file, which drops the least recently used past `maxBytes`. */
export const openEntries = (file: string, maxBytes: number) => {
  const db = new Database(file);
  db.pragma('auto_vacuum = FULL');
  db.pragma('journal_mode = WAL');
  db.pragma('synchronous = NORMAL');
  db.exec(`
    CREATE TABLE IF NOT EXISTS entries (
      key TEXT PRIMARY KEY,
      stored_at INTEGER NOT NULL,
      used_at INTEGER NOT NULL,
      bytes BLOB NOT NULL
    ) STRICT;
    CREATE INDEX IF NOT EXISTS entries_by_use ON entries (used_at);
  `);

  const select = db.prepare<[string], StoredEntry & {usedAt: number}>(
    'SELECT bytes, stored_at AS storedAt, used_at AS usedAt FROM entries WHERE key = ?',
  );
  const touch = db.prepare('UPDATE entries SET used_at = ? WHERE key = ?');
  const replace = db.prepare(
    'INSERT OR REPLACE INTO entries VALUES (:key, :storedAt, :storedAt, :bytes)',
  );
  const evict = db.prepare(`
    DELETE FROM entries WHERE rowid IN
      (SELECT rowid FROM entries ORDER BY used_at LIMIT ${EVICTION_BATCH})
  `);
  const isOverLimit = db.prepare(`
    SELECT 1 FROM pragma_page_count, pragma_page_size
    WHERE page_count * page_size > ?
  `);

  const trim = () => {
    let hasEntries = true;
    while (hasEntries && isOverLimit.get(maxBytes)) {
      hasEntries = evict.run().changes > 0;
    }
  };
  // The limit may be lower than at the last start.
  trim();

  // A source may answer after the server has closed, hence the checks of `db.open`.
  return {
    read: (key: string, now: number): StoredEntry | undefined => {
      const entry = db.open ? select.get(key) : undefined;
      if (entry && now - entry.usedAt > TOUCH_INTERVAL_MS) {
        touch.run(now, key);
      }
      return entry;
    },
    write: (key: string, entry: StoredEntry) => {
      if (db.open) {
        replace.run({key, ...entry});
        trim();
      }
    },
    close: () => {
      db.close();
    },
  };
};
