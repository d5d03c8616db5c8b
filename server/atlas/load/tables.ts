import {
  boundsOf,
  polygonsOf,
  type Bounds,
  type Outline,
} from '@lopin/domain/geo';
import {decodeOutline, encodeOutline} from '../../geometry/twkb';
import type {Db} from '../database';
import type {IdRange} from '../ids';

export type Shape = {outline: Buffer; bounds: Bounds};

/** A tenth of the memory of GeoJSON, which is what lets a city wait whole for the lock. */
export const toShape = (outline: Outline): Shape => ({
  outline: encodeOutline(outline),
  bounds: boundsOf(outline),
});

export const mergeOutlines = (shapes: Shape[]): Outline => ({
  type: 'MultiPolygon',
  coordinates: shapes.flatMap(({outline}) =>
    polygonsOf(decodeOutline(outline)),
  ),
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
    const columns = db
      .prepare<[string], keyof object>('SELECT name FROM pragma_table_info(?)')
      .pluck()
      .all(table);
    const insert = db.prepare(
      `REPLACE INTO ${table} VALUES (${columns.map(() => '?')})`,
    );
    for (const row of rows) {
      insert.run(...columns.map(column => row[column]));
    }
  };

  const read = <Row>(table: Table): Row[] =>
    db.prepare<IdRange, Row>(`SELECT * FROM ${rowsIn(table)}`).all(range);

  const replace = (table: Table, rows: object[]) => {
    db.prepare(`DELETE FROM ${rowsIn(table)}`).run(range);
    put(table, rows);
  };

  /** An R*Tree is slow to change and most outlines outlive an edition, so those keep their entry. */
  const replaceShapes = (table: ShapeTable, rows: (Shape & {id: number})[]) => {
    const tree = BOUNDS_TABLES[table];
    const insert = db.prepare(`REPLACE INTO ${tree} VALUES (?, ?, ?, ?, ?)`);
    const remove = db.prepare(`DELETE FROM ${tree} WHERE id = ?`);
    const old = new Map(
      read<{id: number; outline?: Buffer}>(table).map(({id, outline}) => [
        id,
        outline,
      ]),
    );
    for (const {id, outline, bounds} of rows) {
      if (!old.get(id)?.equals(outline)) {
        insert.run(id, bounds.west, bounds.east, bounds.south, bounds.north);
      }
      old.delete(id);
    }
    for (const id of old.keys()) {
      remove.run(id);
    }
    replace(table, rows);
  };

  return {put, read, replace, replaceShapes};
};
