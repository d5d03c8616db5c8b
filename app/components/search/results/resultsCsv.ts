import {splitRef} from '@lopin/domain/cadastralRef';
import type {SearchRow} from '@lopin/domain/searchAnswer';
import type {TFunction} from 'i18next';

type Cell = string | number | null | undefined;

// Without it Excel reads accents as Windows-1252.
const BYTE_ORDER_MARK = '\ufeff';
const FORMULA_START = /^\s*[=+\-@＝＋－＠]|^[\t\r\n]/;

const writeCell = (cell: Cell): string => {
  if (typeof cell === 'number') {
    return String(Number(cell.toFixed(6))).replace('.', ',');
  }
  const text = cell && FORMULA_START.test(cell) ? `'${cell}` : cell;
  return text ? `"${text.replace(/"/g, '""')}"` : '';
};

const cellsOf = (row: SearchRow, t: TFunction<'search'>) => {
  const plot = row.status === 'resolved' ? row : undefined;
  const unchecked = row.status === 'unresolved' ? row.uncheckedFilters : [];
  const {certificate} = row;
  const dwelling = certificate?.dwellingType;
  return {
    // Excel would read 01004000520366 as a number, and round it.
    reference: plot
      ? Object.values(splitRef(plot.cadastralRef)).join('-')
      : t('row.unresolved'),
    address: row.address,
    municipality: row.communeName,
    area: plot?.areaM2,
    buildings: plot?.buildingCount,
    footprint: plot?.builtAreaM2,
    pools: plot?.poolCount,
    zone: plot?.zoneType,
    energy: certificate?.energyClass,
    ghg: certificate?.ghgClass,
    dwellingType: dwelling && t(`dwellings.${dwelling}`),
    livingArea: certificate?.livingAreaM2,
    issuedAt: certificate?.issuedAt,
    certificate: certificate?.id,
    distance: row.distanceM,
    lat: row.centroid?.lat,
    lon: row.centroid?.lon,
    unchecked: unchecked.map(name => t(`plotFilters.${name}`)).join(', '),
  } satisfies Record<string, Cell>;
};

type Column = keyof ReturnType<typeof cellsOf>;

/** As French Excel expects it: semicolons and decimal commas. */
export const resultsCsv = (rows: SearchRow[], t: TFunction<'search'>) => {
  const records = rows.map(row => cellsOf(row, t));
  const columns = Object.keys(records[0] ?? {}) as Column[];
  const lines: Cell[][] = [
    columns.map(column => t(`csv.${column}`)),
    ...records.map(record => Object.values(record)),
  ];
  return (
    BYTE_ORDER_MARK +
    lines.map(cells => `${cells.map(writeCell).join(';')}\r\n`).join('')
  );
};
