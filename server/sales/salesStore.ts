import {statSync} from 'node:fs';
import {boundsAround, metresPerDegree, type Point} from '@lopin/domain/geo';
import Database from 'better-sqlite3';
import type {PriceFinder} from './neighbourhood';
import {
  bandOf,
  SALES_FORMAT,
  salesPaths,
  unpackRows,
  type Release,
  type StoredRun,
} from './schema';

type Totals = Omit<Release, 'versions' | 'period'> &
  Release['period'] & {versions: string};

/** While a release is being uploaded a year can be missing: its period then starts after the gap. */
const readRelease = (db: Database.Database): Release => {
  const {versions, from, to, ...totals} = db
    .prepare(
      `SELECT json_group_array(version ORDER BY first_day) AS versions,
         substr(max(published_at), 1, 10) AS editionDate,
         max(first_day) FILTER (
           WHERE date(first_day, '-1 day') NOT IN (SELECT last_day FROM files)) AS "from",
         max(last_day) AS "to",
         sum(row_count) AS rows, sum(skipped) AS skipped
       FROM files`,
    )
    .get() as Totals;
  return {...totals, versions: JSON.parse(versions), period: {from, to}};
};

const queriesOn = (db: Database.Database) => {
  const runsOfPlot = db.prepare<[string, string], StoredRun>(
    `SELECT deed_id AS deedId, date, nature, price, packed_rows AS packedRows
     FROM runs
     WHERE deed_id IN (SELECT deed_id FROM plot_deeds WHERE plot_ref = ?)
       AND date >= ?`,
  );
  const pricesInCircle = db
    .prepare<object, number>(
      `WITH RECURSIVE bands (band) AS (
         VALUES (:firstBand) UNION ALL
         SELECT band + 1 FROM bands WHERE band < :lastBand
       )
       SELECT price_per_m2 FROM bands CROSS JOIN home_prices USING (band)
       WHERE property_type = :propertyType AND lon BETWEEN :west AND :east
         AND date >= :since
         AND pow((lon - :lon) * :lonScale, 2) + pow((lat - :lat) * :latScale, 2)
           <= :radiusM * :radiusM`,
    )
    .pluck();

  return {
    release: readRelease(db),

    /** Every row of every deed that names the plot. */
    rowsOf: (plotRef: string, since: string) =>
      runsOfPlot.all(plotRef, since).flatMap(unpackRows),

    pricesAround:
      ({lat, lon}: Point, since: string): PriceFinder =>
      (propertyType, radiusM) => {
        const {west, south, east, north} = boundsAround({lat, lon}, radiusM);
        const scale = metresPerDegree(lat);
        return pricesInCircle.all({
          propertyType,
          since,
          radiusM,
          lat,
          lon,
          west,
          east,
          firstBand: bandOf(south),
          lastBand: bandOf(north),
          latScale: scale.lat,
          lonScale: scale.lon,
        });
      },
  };
};

/** Reads sales.db, and follows it when any process swaps in a new one. */
export const openSalesStore = (stateDir: string) => {
  const path = salesPaths(stateDir).live;
  let db: Database.Database | undefined;
  let openedInode: number | undefined;
  let queries: ReturnType<typeof queriesOn> | null = null;

  return {
    /** Null until a whole release has been loaded. */
    current: () => {
      const inode = statSync(path, {throwIfNoEntry: false})?.ino;
      if (inode !== undefined && inode !== openedInode) {
        db?.close();
        db = new Database(path, {readonly: true});
        const format = db.pragma('user_version', {simple: true});
        queries = format === SALES_FORMAT ? queriesOn(db) : null;
        openedInode = inode;
      }
      return queries;
    },
    close: () => db?.close(),
  };
};

export type SalesStore = ReturnType<typeof openSalesStore>;
