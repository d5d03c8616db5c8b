/**
 * The steps from an empty file to today's accounts.db, whose `user_version` counts
 * those applied. Append; never edit a step that has shipped. Instants are
 * milliseconds since 1970.
 */
export const MIGRATIONS = [
  `CREATE TABLE users (
     id TEXT PRIMARY KEY,
     email TEXT NOT NULL UNIQUE,
     created_at INTEGER NOT NULL
   ) STRICT;

   CREATE TABLE consents (
     user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
     analytics INTEGER NOT NULL,
     decided_at INTEGER NOT NULL
   ) STRICT;

   CREATE TABLE sign_in_codes (
     id INTEGER PRIMARY KEY,
     address_hash TEXT NOT NULL,
     code_hash TEXT NOT NULL,
     tries_left INTEGER NOT NULL,
     sent_at INTEGER NOT NULL
   ) STRICT;
   CREATE INDEX codes_by_address ON sign_in_codes (address_hash);

   CREATE TABLE sessions (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
     generation INTEGER NOT NULL,
     refreshed_at INTEGER NOT NULL
   ) STRICT;
   CREATE INDEX sessions_by_user ON sessions (user_id);

   CREATE TABLE usage_totals (
     day TEXT NOT NULL,
     name TEXT NOT NULL,
     total INTEGER NOT NULL,
     PRIMARY KEY (day, name)
   ) STRICT;`,

  `CREATE TABLE purchases (
     id TEXT PRIMARY KEY,
     user_id TEXT REFERENCES users ON DELETE SET NULL,
     store TEXT NOT NULL,
     provider_ref TEXT NOT NULL,
     chain_ref TEXT NOT NULL,
     product TEXT NOT NULL,
     quantity INTEGER NOT NULL,
     state TEXT NOT NULL,
     stated_at INTEGER NOT NULL,
     verified_at INTEGER,
     starts_at INTEGER NOT NULL,
     ends_at INTEGER NOT NULL,
     grace_ends_at INTEGER NOT NULL,
     UNIQUE (store, provider_ref)
   ) STRICT;
   CREATE INDEX purchases_by_user ON purchases (user_id, product);
   CREATE INDEX purchases_by_chain ON purchases (store, chain_ref);`,

  `CREATE TABLE saved_plots (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
     plot_ref TEXT NOT NULL,
     note TEXT NOT NULL,
     saved_at INTEGER NOT NULL,
     UNIQUE (user_id, plot_ref)
   ) STRICT;

   CREATE TABLE saved_searches (
     id TEXT PRIMARY KEY,
     user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
     name TEXT NOT NULL,
     request TEXT NOT NULL,
     saved_at INTEGER NOT NULL,
     UNIQUE (user_id, name, request)
   ) STRICT;`,

  'ALTER TABLE purchases ADD COLUMN grace_stated_at INTEGER NOT NULL DEFAULT 0;',
];
