/**
 * Rows are numbered within their municipality's own range of ids, so that its
 * rows lie together on disk and need no index. A plot's id is its reference,
 * packed so that both sort alike.
 */
const NUMBERS = 10_000;
const SECTIONS = 36 * 36;
export const IDS_PER_PREFIX = SECTIONS * NUMBERS;
export const IDS_PER_MUNICIPALITY = 1000 * IDS_PER_PREFIX;
/** Digits, then the A and B of Corsica. */
const DEPARTMENT_RADIX = 12;

/** For `id BETWEEN :first AND :last`. */
export type IdRange = {first: number; last: number};

export const idRangeOf = (communeCode: string): IdRange => {
  const department = parseInt(communeCode.slice(0, 2), DEPARTMENT_RADIX);
  const municipality = department * 1000 + Number(communeCode.slice(2, 5));
  const first = municipality * IDS_PER_MUNICIPALITY;
  return {first, last: first + IDS_PER_MUNICIPALITY - 1};
};

export const plotIdOf = (ref: string): number => {
  const prefix = Number(ref.slice(5, 8));
  const section = prefix * SECTIONS + parseInt(ref.slice(8, 10), 36);
  return idRangeOf(ref).first + section * NUMBERS + Number(ref.slice(10));
};

const digits = (value: number, radix: number, length: number) =>
  (Math.floor(value) % radix ** length).toString(radix).padStart(length, '0');

export const refOfPlotId = (id: number): string =>
  (
    digits(id / (1000 * IDS_PER_MUNICIPALITY), DEPARTMENT_RADIX, 2) +
    digits(id / IDS_PER_PREFIX, 10, 6) +
    digits(id / NUMBERS, 36, 2) +
    digits(id, 10, 4)
  ).toUpperCase();
