import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import Papa from 'papaparse';
import {SALE_COLUMNS} from '../../server/sources/saleRow';
import {at, refOf} from './dataFolder';

export type SaleCells = Partial<
  Record<(typeof SALE_COLUMNS)[number], string | number>
>;

/** A house of 100 m² on the first plot, sold for 200,000 €, unless `cells` say otherwise. */
export const saleCells = (cells: SaleCells = {}) =>
  ({
    ...Object.fromEntries(SALE_COLUMNS.map(column => [column, ''])),
    id_mutation: '2025-1',
    date_mutation: '2025-03-10',
    nature_mutation: 'Vente',
    valeur_fonciere: 200_000,
    id_parcelle: refOf(1),
    code_type_local: 1,
    surface_reelle_bati: 100,
    nombre_pieces_principales: 4,
    latitude: at(10, 10).lat,
    longitude: at(10, 10).lon,
    ...cells,
  }) as Required<SaleCells>;

/** Publishes a national file, such as that of `2025` or `2026-s1`, in a data folder. */
export const writeSalesFile = (
  dataDir: string,
  period: string,
  rows: SaleCells[],
) => {
  mkdirSync(join(dataDir, 'sales'), {recursive: true});
  writeFileSync(
    join(dataDir, 'sales', `full-${period}.csv.gz`),
    gzipSync(Papa.unparse(rows.map(saleCells))),
  );
};
