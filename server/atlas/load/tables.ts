import {boundsOf, type Bounds, type Outline} from '@lopin/domain/geo';
import {encodeOutline} from '../../geometry/twkb';
import type {Db} from '../database';
import type {IdRange} from '../ids';

export type Shape = {outline: Buffer; bounds: Bounds};

/** A tenth of the memory of GeoJSON, which is what lets a city wait whole for the lock. */
export const toShape = (outline: Outline): Shape => ({
  outline: encodeOutline(outline),
  bounds: boundsOf(outline),
});

const BOUNDS_TABLES = {
  municipalities: 'municipality_bounds',
  plots: 'plot_bounds',
  structures: 'structure_bounds',
  zones: 'zone_bounds',
};

export const LINK_TABLES = [
  'addresses',
  'plot_addresses',
  'certificates',
  'plot_zones',
] as const;

type ShapeTable = keyof typeof BOUNDS_TABLES;
type Table =
  ShapeTable | (typeof LINK_TABLES)[number] | 'municipality_outlines';

const rowsIn = (table: Table) =>
  `${table} WHERE ${table.startsWith('plot_') ? 'plot_id' : 'id'} BETWEEN :first AND :last`;

/** One range of ids in each table. A row's fields are named as its table's columns. */
export const tablesIn = (db: Db, range: IdRange) => {
  const put = (table: Table | 'placements', rows: object[]) => {
    const columns = db.pragma(`table_info(${table})`) as {name: string}[];
    const insert = db.prepare(
      `REPLACE INTO ${table} VALUES (${columns.map(({name}) => `:${name}`)})`,
    );
    for (const row of rows) {
      insert.run(row);
    }
  };

  const replace = (table: Table, rows: object[]) => {
    db.prepare(`DELETE FROM ${rowsIn(table)}`).run(range);
    put(table, rows);
  };

  return {
    put,
    replace,

    read: <Row>(table: Table): Row[] =>
      db.prepare<IdRange, Row>(`SELECT * FROM ${rowsIn(table)}`).all(range),

    replaceShapes: (
      table: ShapeTable,
      rows: {id: number; bounds: Bounds}[],
    ) => {
      const tree = BOUNDS_TABLES[table];
      db.prepare(
        `DELETE FROM ${tree} WHERE id IN (SELECT id FROM ${rowsIn(table)})`,
      ).run(range);
      replace(table, rows);
      const insert = db.prepare(`INSERT INTO ${tree} VALUES (?, ?, ?, ?, ?)`);
      for (const {id, bounds} of rows) {
        insert.run(id, bounds.west, bounds.east, bounds.south, bounds.north);
      }
    },
  };
};
