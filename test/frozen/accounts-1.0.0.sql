-- An accounts.db as release 1.0.0 writes it. Never edit it: add a migration instead.
PRAGMA user_version = 4;

CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email TEXT NOT NULL UNIQUE,
  created_at INTEGER NOT NULL
) STRICT;
INSERT INTO users VALUES ('first', 'first@example.com', 1798880400000);

CREATE TABLE consents (
  user_id TEXT PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  analytics INTEGER NOT NULL,
  decided_at INTEGER NOT NULL
) STRICT;
INSERT INTO consents VALUES ('first', 1, 1798966800000);

CREATE TABLE sign_in_codes (
  id INTEGER PRIMARY KEY,
  address_hash TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  tries_left INTEGER NOT NULL,
  sent_at INTEGER NOT NULL
) STRICT;
CREATE INDEX codes_by_address ON sign_in_codes (address_hash);
INSERT INTO sign_in_codes VALUES (1,
  '1760f32c88cd7f737769c6541d72dd7919c71ee7f294c25b426de2829198ddd0',
  '9508a1f9b3c90d5aec91e9d50fc6a5f67bdf866f33449413f4c6ee3c8ba6ebd1', 5, 1799312400000);

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  generation INTEGER NOT NULL,
  refreshed_at INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_id);
INSERT INTO sessions VALUES ('phone', 'first', 3, 1799226000000);

CREATE TABLE usage_totals (
  day TEXT NOT NULL,
  name TEXT NOT NULL,
  total INTEGER NOT NULL,
  PRIMARY KEY (day, name)
) STRICT;
INSERT INTO usage_totals VALUES ('2027-01-06', 'sheet_opened', 41);

CREATE TABLE purchases (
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
  grace_stated_at INTEGER NOT NULL DEFAULT 0,
  UNIQUE (store, provider_ref)
) STRICT;
CREATE INDEX purchases_by_user ON purchases (user_id, product);
CREATE INDEX purchases_by_chain ON purchases (store, chain_ref);
INSERT INTO purchases VALUES
  ('month', 'first', 'apple', '2000001', '2000000', 'pro_month', 1, 'paid',
   1798880400000, 1798880400000, 1798880400000, 1801558800000, 1802941200000, 1798880400000),
  ('refund', 'first', 'apple', '2000002', '2000002', 'pass_24h', 1, 'refunded',
   1799053200000, 1798966800000, 1798966800000, 1799053200000, 0, 0),
  ('passes', 'first', 'google', 'token', 'token', 'pass_24h', 3, 'paid',
   1799226000000, 1799226000000, 1799226000000, 1799485200000, 0, 0),
  ('detached', NULL, 'google', 'GPA.1', 'other', 'pro_month', 1, 'paid',
   1798880400000, 1798880400000, 1798880400000, 1801558800000, 0, 0);

CREATE TABLE saved_plots (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  plot_ref TEXT NOT NULL,
  note TEXT NOT NULL,
  saved_at INTEGER NOT NULL,
  UNIQUE (user_id, plot_ref)
) STRICT;
INSERT INTO saved_plots VALUES ('plot', 'first', '2A2470000A0537', 'Visite à 10 h
🏡', 1799053200000);

CREATE TABLE saved_searches (
  id TEXT PRIMARY KEY,
  user_id TEXT NOT NULL REFERENCES users ON DELETE CASCADE,
  name TEXT NOT NULL,
  request TEXT NOT NULL,
  saved_at INTEGER NOT NULL,
  UNIQUE (user_id, name, request)
) STRICT;
INSERT INTO saved_searches VALUES ('search', 'first', 'Jardins', '{
  "areaMode": "isochrone", "communeCodes": ["2A247"], "origin": {"lat": 41.59, "lon": 9.28},
  "minutes": 60, "travelMode": "bike", "distanceKm": 50, "sort": "distance",
  "labels": {"origin": "3 Rue Haute"},
  "filters": {
    "energyMin": "A", "energyMax": "G", "ghgMin": "B", "ghgMax": null, "dwellingType": "house",
    "issuedWithinMonths": 120, "areaMin": 0, "areaMax": 1200.5, "unbuiltAreaMin": 300,
    "hasBuilding": true, "hasPool": false, "zoneTypes": ["U", "AU", "A", "N"]
  }
}', 1799139600000);
