import {RATINGS, type Rating} from '@lopin/domain/energy';
import {ZONE_TYPES} from '@lopin/domain/planning';
import type {Db} from './database';
import {idRangeOf, plotIdOf} from './ids';

/** Where the registry publishes no buildings, a plot has neither building trait. */
export const TRAITS = {
  rated: 1,
  building: 2,
  noBuilding: 4,
  pool: 8,
  noPool: 16,
  U: 32,
  AU: 64,
  A: 128,
  N: 256,
};

export const DWELLING_BITS = {house: 1, flat: 2};

/** One of 49 bits, for a pair of classes. */
export const ratingBit = (energy: Rating, ghg: Rating): number =>
  2 ** (RATINGS.indexOf(energy) * RATINGS.length + RATINGS.indexOf(ghg));

/** A municipality is named by its first id. docs/search.md explains the design. */
export const SEARCH_INDEX_SCHEMA = `
  CREATE TABLE search_plots (
    municipality INTEGER NOT NULL,
    traits INTEGER NOT NULL,
    area INTEGER NOT NULL,
    plot_id INTEGER NOT NULL,
    -- These three sum up certificates that may since have expired: they only rule plots out.
    rating_bits INTEGER NOT NULL,
    dwelling_bits INTEGER NOT NULL,
    newest_day INTEGER NOT NULL,
    unbuilt_area INTEGER,
    lon REAL NOT NULL,
    lat REAL NOT NULL,
    PRIMARY KEY (municipality, traits, area DESC, plot_id)
  ) WITHOUT ROWID;

  -- The combinations of traits that occur, so that a search seeks no other.
  CREATE TABLE search_groups (
    municipality INTEGER NOT NULL,
    traits INTEGER NOT NULL,
    PRIMARY KEY (municipality, traits)
  ) WITHOUT ROWID;

  CREATE INDEX certificates_without_plot ON certificates (
    id, energy_class, ghg_class, dwelling_type, issued_at, expires_at,
    is_superseded, lon, lat
  ) WHERE plot_id IS NULL;
`;

/** SQL for a day as a number that sorts alike: 20270107. */
export const dayNumber = (day: string) =>
  `CAST(replace(${day}, '-', '') AS INTEGER)`;

const rank = (rating: string) => `(unicode(${rating}) - unicode('A'))`;

const bitOf = (column: string, bits: [string, number][]) =>
  `CASE ${column} ${bits.map(([name, bit]) => `WHEN '${name}' THEN ${bit}`).join(' ')} ELSE 0 END`;

const insertWhere = (condition: string) => `
  INSERT INTO search_plots
  SELECT :first,
    iif(count(certificates.id), ${TRAITS.rated}, 0)
      + CASE building_count > 0
          WHEN 1 THEN ${TRAITS.building} WHEN 0 THEN ${TRAITS.noBuilding} ELSE 0 END
      + iif(pool_count, ${TRAITS.pool}, ${TRAITS.noPool})
      + ${bitOf(
        'main_zone_type',
        ZONE_TYPES.map(type => [type, TRAITS[type]]),
      )} AS traits,
    area,
    plots.id,
    total(DISTINCT 1 << (${rank('energy_class')} * ${RATINGS.length} + ${rank('ghg_class')})),
    total(DISTINCT ${bitOf('dwelling_type', Object.entries(DWELLING_BITS))}),
    ifnull(${dayNumber('max(issued_at)')}, 0),
    max(area - built_area, 0),
    plots.lon,
    plots.lat
  FROM plots
    LEFT JOIN plot_zones ON plot_zones.plot_id = plots.id
    LEFT JOIN certificates ON certificates.plot_id = plots.id AND NOT is_superseded
  WHERE plots.id ${condition}
  GROUP BY plots.id
  ORDER BY traits, area DESC, plots.id`;

/** Call it last in any transaction that changes a municipality's plots, or only `refs`. */
export const refreshSearchIndex = (
  db: Db,
  communeCode: string,
  refs?: string[],
): void => {
  const changed = refs
    ? 'IN (SELECT value FROM json_each(:ids))'
    : 'BETWEEN :first AND :last';
  const values = {
    ...idRangeOf(communeCode),
    ids: JSON.stringify(refs?.map(plotIdOf)),
  };
  for (const sql of [
    `DELETE FROM search_plots WHERE municipality = :first AND plot_id ${changed}`,
    insertWhere(changed),
    'DELETE FROM search_groups WHERE municipality = :first',
    `INSERT INTO search_groups
     SELECT DISTINCT municipality, traits FROM search_plots WHERE municipality = :first`,
  ]) {
    db.prepare(sql).run(values);
  }
};
