import {z} from 'zod';

export const communeCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^(\d{2}|2[AB])\d{3}$/, 'Expected a five-character INSEE code');

export const departmentOf = (communeCode: string): string =>
  communeCode.slice(0, communeCode.startsWith('97') ? 3 : 2);

const codesFrom = (first: number, count: number) =>
  Array.from({length: count}, (_, index) => String(first + index));

/** Paris, Lyon and Marseille file their plots by arrondissement. */
const ARRONDISSEMENTS = new Map([
  ['75056', codesFrom(75101, 20)],
  ['69123', codesFrom(69381, 9)],
  ['13055', codesFrom(13201, 16)],
]);

const CITIES = new Map(
  [...ARRONDISSEMENTS].flatMap(([city, codes]) =>
    codes.map(code => [code, city] as const),
  ),
);

/** The codes under which the land registry files a municipality's plots. */
export const registryCodesOf = (communeCode: string): string[] =>
  ARRONDISSEMENTS.get(communeCode) ?? [communeCode];

/** The city of an arrondissement; any other code is its own city. */
export const cityCodeOf = (communeCode: string): string =>
  CITIES.get(communeCode) ?? communeCode;
