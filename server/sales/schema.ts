import {join} from 'node:path';
import type {Period} from '@lopin/domain/sale';
import type {SalesFile} from '../sources/salesFiles';
import type {DeedRow} from './deed';

/** Raise it with any change to what is stored: the file is then built again. */
export const SALES_FORMAT = 1;

export const salesPaths = (stateDir: string) => ({
  live: join(stateDir, 'sales.db'),
  building: join(stateDir, 'sales.building.db'),
  lock: join(stateDir, 'sales.lock'),
});

export const TABLES = `
  CREATE TABLE files (
    version TEXT PRIMARY KEY,
    published_at TEXT NOT NULL,
    first_day TEXT NOT NULL,
    last_day TEXT NOT NULL,
    row_count INTEGER NOT NULL,
    skipped INTEGER NOT NULL
  ) STRICT;

  -- A deed's consecutive rows. Published deeds have one run, but nothing relies on it.
  CREATE TABLE runs (
    deed_id TEXT NOT NULL,
    date TEXT NOT NULL,
    nature TEXT NOT NULL,
    price REAL,
    packed_rows TEXT NOT NULL
  ) STRICT;

  CREATE TABLE plot_deeds (plot_ref TEXT NOT NULL, deed_id TEXT NOT NULL) STRICT;

  -- Homes sold alone on the market, by band of latitude.
  CREATE TABLE home_prices (
    property_type TEXT NOT NULL,
    band INTEGER NOT NULL,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    date TEXT NOT NULL,
    price_per_m2 INTEGER NOT NULL,
    deed_id TEXT NOT NULL
  ) STRICT;

  PRAGMA user_version = ${SALES_FORMAT};
`;

/** Run once every file is in: sorting at the end beats keeping indexes up to date. */
export const FINISHING_STEPS = [
  'CREATE INDEX IF NOT EXISTS runs_by_deed ON runs (deed_id)',
  'CREATE INDEX IF NOT EXISTS deeds_by_plot ON plot_deeds (plot_ref, deed_id)',
  `DELETE FROM home_prices WHERE deed_id IN
     (SELECT deed_id FROM runs GROUP BY deed_id HAVING count(*) > 1)`,
  `CREATE INDEX IF NOT EXISTS home_prices_by_place
     ON home_prices (property_type, band, lon, lat, date, price_per_m2)`,
];

const BANDS_PER_DEGREE = 500;
export const bandOf = (lat: number): number =>
  Math.floor(lat * BANDS_PER_DEGREE);

// Not the URL, whose host is a setting.
export const versionOf = ({name, publishedAt}: SalesFile): string =>
  `${name}@${publishedAt}`;

/** What a whole sales.db holds. */
export type Release = {
  versions: string[];
  editionDate: string;
  period: Period;
  rows: number;
  skipped: number;
};

type Run = Pick<DeedRow, 'deedId' | 'date' | 'nature' | 'price'>;
export type StoredRun = Run & {packedRows: string};

const packRow = (row: DeedRow) =>
  [
    row.clause,
    row.plotRef,
    row.formerPlotRef,
    row.lot,
    row.unitType,
    row.builtAreaM2,
    row.rooms,
    row.landUse,
    row.landAreaM2,
  ] as const;

export const packRows = (rows: DeedRow[]): string =>
  JSON.stringify(rows.map(packRow));

export const unpackRows = (run: StoredRun): DeedRow[] => {
  const packed: ReturnType<typeof packRow>[] = JSON.parse(run.packedRows);
  return packed.map(row => ({
    deedId: run.deedId,
    date: run.date,
    nature: run.nature,
    price: run.price,
    clause: row[0],
    plotRef: row[1],
    formerPlotRef: row[2],
    lot: row[3],
    unitType: row[4],
    builtAreaM2: row[5],
    rooms: row[6],
    landUse: row[7],
    landAreaM2: row[8],
  }));
};
