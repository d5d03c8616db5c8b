import {SEARCH_INDEX_SCHEMA} from './searchIndex';

/** Raise it with any change below: an atlas of another version is emptied and loads again. */
export const SCHEMA_VERSION = 1;

/** Ids are explained in ids.ts. Every `outline` is TWKB, every day `YYYY-MM-DD`. */
export const SCHEMA = `
  -- What is loaded. A part's row is written in the same transaction as its data.
  CREATE TABLE parts (
    commune TEXT NOT NULL,
    part TEXT NOT NULL,
    edition_date TEXT,
    loaded_at INTEGER NOT NULL,
    checked_at INTEGER NOT NULL,
    row_count INTEGER NOT NULL,
    PRIMARY KEY (commune, part)
  ) WITHOUT ROWID;
  CREATE INDEX parts_by_time ON parts (loaded_at);

  CREATE TABLE municipalities (
    id INTEGER PRIMARY KEY,
    code TEXT NOT NULL,
    name TEXT NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL
  );
  CREATE VIRTUAL TABLE municipality_bounds USING rtree (id, west, east, south, north);
  CREATE TABLE municipality_outlines (id INTEGER PRIMARY KEY, outline BLOB NOT NULL);

  CREATE TABLE plots (
    id INTEGER PRIMARY KEY,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    clearance_dm INTEGER NOT NULL, -- from that point to the nearest edge
    area INTEGER NOT NULL,
    area_is_measured INTEGER NOT NULL,
    building_count INTEGER,
    built_area INTEGER,
    pool_count INTEGER NOT NULL,
    outline BLOB NOT NULL
  );
  CREATE VIRTUAL TABLE plot_bounds USING rtree (id, west, east, south, north);

  -- Buildings and pools, for drawing. A row holds several neighbours.
  CREATE TABLE structures (
    id INTEGER PRIMARY KEY,
    is_pool INTEGER NOT NULL,
    outline BLOB NOT NULL
  );
  CREATE VIRTUAL TABLE structure_bounds USING rtree (id, west, east, south, north);

  -- Numbered in street order, so a plot's first address has its lowest id.
  CREATE TABLE addresses (
    id INTEGER PRIMARY KEY,
    ban_id TEXT NOT NULL,
    street TEXT NOT NULL,
    label TEXT NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    declared_refs TEXT NOT NULL, -- a JSON array
    plot_id INTEGER,
    link_method TEXT
  );
  CREATE INDEX addresses_by_ban_id ON addresses (ban_id);
  CREATE TABLE plot_addresses (
    plot_id INTEGER NOT NULL,
    address_id INTEGER NOT NULL,
    PRIMARY KEY (plot_id, address_id)
  ) WITHOUT ROWID;

  -- Numbered newest first. Current means: NOT is_superseded AND expires_at >= today.
  CREATE TABLE certificates (
    id INTEGER PRIMARY KEY,
    number TEXT NOT NULL,
    plot_id INTEGER,
    link_method TEXT,
    is_superseded INTEGER NOT NULL, -- replaced, or not the newest of a house
    is_replaced INTEGER NOT NULL,
    energy_class TEXT NOT NULL,
    ghg_class TEXT NOT NULL,
    dwelling_type TEXT,
    issued_at TEXT NOT NULL,
    expires_at TEXT NOT NULL,
    visited_at TEXT,
    living_area REAL,
    consumption REAL,
    emissions REAL,
    heating_energy TEXT,
    yearly_cost REAL,
    address_key TEXT NOT NULL, -- the same for all certificates of one address
    address TEXT,
    ban_id TEXT, -- of a house number only
    lon REAL,
    lat REAL
  );
  CREATE INDEX certificates_by_number ON certificates (number);
  CREATE INDEX certificates_by_plot ON certificates (plot_id);

  -- The geocoder's definite answers, kept across reloads. No ban_id: no such house number.
  CREATE TABLE placements (
    commune TEXT NOT NULL,
    address_key TEXT NOT NULL,
    ban_id TEXT,
    lon REAL,
    lat REAL,
    PRIMARY KEY (commune, address_key)
  ) WITHOUT ROWID;

  CREATE TABLE zones (
    id INTEGER PRIMARY KEY,
    facts TEXT NOT NULL, -- JSON
    outline BLOB NOT NULL
  );
  CREATE VIRTUAL TABLE zone_bounds USING rtree (id, west, east, south, north);
  CREATE TABLE plot_zones (
    plot_id INTEGER PRIMARY KEY,
    main_zone_type TEXT,
    shares TEXT NOT NULL -- JSON pairs of zone and share, largest first
  );
  CREATE TABLE rnu_municipalities (commune TEXT PRIMARY KEY) WITHOUT ROWID;

  ${SEARCH_INDEX_SCHEMA}
`;
