import {CADASTRAL_REF} from '@lopin/domain/cadastralRef';
import type {Point} from '@lopin/domain/geo';
import type {Sale, UnitType} from '@lopin/domain/sale';
import {z} from 'zod';

export const SALE_COLUMNS = [
  'id_mutation',
  'date_mutation',
  'numero_disposition',
  'nature_mutation',
  'valeur_fonciere',
  'id_parcelle',
  'ancien_id_parcelle',
  'numero_volume',
  'lot1_numero',
  'code_type_local',
  'surface_reelle_bati',
  'nombre_pieces_principales',
  'code_nature_culture',
  'code_nature_culture_speciale',
  'surface_terrain',
  'longitude',
  'latitude',
] as const;

/** The files hold text; the API holds numbers and nulls too. */
type Cell = string | number | null;
type Cells = Record<(typeof SALE_COLUMNS)[number], Cell>;

/** One for each clause, plot, unit and land use of a deed. */
export type SaleRow = {
  /** Not stable between releases. */
  deedId: string;
  date: string;
  nature: Sale['nature'];
  /** Every row repeats the whole deed's. */
  price: number | null;
  clause: number;
  plotRef: string;
  /** The reference in the deed, when the plot has changed since. */
  formerPlotRef: string | null;
  /** The co-ownership lot or volume, when only a part of the plot is sold. */
  lot: string;
  unitType: UnitType | null;
  builtAreaM2: number | null;
  rooms: number | null;
  landUse: string;
  landAreaM2: number | null;
  point: Point | null;
};

const UNIT_TYPES: Record<number, UnitType> = {
  1: 'house',
  2: 'flat',
  3: 'outbuilding',
  4: 'business',
};

const NATURES: [RegExp, Sale['nature']][] = [
  [/^vente$/i, 'sale'],
  [/futur/i, 'offPlan'],
  [/terrain/i, 'buildingLand'],
  [/adjudication/i, 'auction'],
  [/change/i, 'exchange'],
  [/expropriation/i, 'expropriation'],
];

const positive = (cell: Cell): number | null => {
  const value = Number(cell);
  return value > 0 && value < Infinity ? value : null;
};

/** A figure in another notation, which must not read as "not published". */
const isGarbled = (cell: Cell) =>
  Number.isNaN(Number(cell)) && /\p{N}/u.test(String(cell));

const refIn = (cell: Cell): string | null =>
  typeof cell === 'string' && CADASTRAL_REF.test(cell) ? cell : null;

const natureOf = (label: string): Sale['nature'] =>
  NATURES.find(([pattern]) => pattern.test(label))?.[1] ?? 'other';

const pointOf = ({latitude, longitude}: Cells): Point | null => {
  const [lat, lon] = [Number(latitude), Number(longitude)];
  return lat && lon ? {lat, lon} : null;
};

export const readSaleRow = (cells: Cells | null): SaleRow | null => {
  const plotRef = cells && refIn(cells.id_parcelle);
  const date = String(cells?.date_mutation);
  if (
    !plotRef ||
    !cells.id_mutation ||
    !z.regexes.date.test(date) ||
    isGarbled(cells.valeur_fonciere)
  ) {
    return null;
  }
  return {
    deedId: String(cells.id_mutation),
    date,
    nature: natureOf(String(cells.nature_mutation)),
    price: positive(cells.valeur_fonciere),
    clause: positive(cells.numero_disposition) ?? 1,
    plotRef,
    formerPlotRef: refIn(cells.ancien_id_parcelle),
    lot: String(cells.lot1_numero || cells.numero_volume || ''),
    unitType: UNIT_TYPES[Number(cells.code_type_local)] ?? null,
    builtAreaM2: positive(cells.surface_reelle_bati),
    rooms: positive(cells.nombre_pieces_principales),
    landUse: `${cells.code_nature_culture ?? ''}${cells.code_nature_culture_speciale ?? ''}`,
    landAreaM2: positive(cells.surface_terrain),
    point: pointOf(cells),
  };
};
