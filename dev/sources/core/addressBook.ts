import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {constants, gunzipSync} from 'node:zlib';
import {foldText} from '@lopin/domain/text';
import {csvRows, namesIn} from './dataFiles';

export type AddressRow = Record<
  | 'id'
  | 'numero'
  | 'rep'
  | 'nom_voie'
  | 'code_postal'
  | 'code_insee'
  | 'nom_commune'
  | 'lon'
  | 'lat',
  string
>;
export type Street = {words: string[]; numbers: [AddressRow, ...AddressRow[]]};
/** Known by its first address alone, until its streets are asked for. */
export type Town = {file: string; first: AddressRow; words: string[]};

const HEAD_BYTES = 1024;
const MAX_OPEN_TOWNS = 40;
const ABBREVIATIONS = new Map([
  ['av', 'avenue'],
  ['bd', 'boulevard'],
  ['st', 'saint'],
  ['ste', 'sainte'],
]);
const SMALL_WORDS = /^(l|d|le|la|les|de|du|des|arrondissement)$/;

export const wordsOf = (text: string): string[] =>
  (foldText(text).match(/[a-z]+|\d+(?:er?\b)?/g) ?? [])
    .map(word => ABBREVIATIONS.get(word) ?? word)
    .filter(word => !SMALL_WORDS.test(word));

const rowsIn = (gzip: Buffer) =>
  csvRows<AddressRow>(
    String(gunzipSync(gzip, {finishFlush: constants.Z_SYNC_FLUSH})),
    ';',
  ).filter(({lat}) => lat);

const readTown = (file: string): Town[] => {
  const [first] = rowsIn(readFileSync(file).subarray(0, HEAD_BYTES));
  return first ? [{file, first, words: wordsOf(first.nom_commune)}] : [];
};

const readStreets = ({file}: Town): Street[] => {
  const streets = new Map<string, Street>();
  for (const row of rowsIn(readFileSync(file))) {
    const street = streets.get(row.nom_voie);
    if (street) {
      street.numbers.push(row);
    } else {
      streets.set(row.nom_voie, {words: wordsOf(row.nom_voie), numbers: [row]});
    }
  }
  return [...streets.values()];
};

/** A data folder's address files, each read when it is first searched. */
export const openAddressBook = (dataDir: string) => {
  const folder = join(dataDir, 'addresses');
  const open = new Map<Town, Street[]>();
  let towns: Town[] | undefined;

  return {
    towns: () =>
      (towns ??= namesIn(folder).flatMap(name => readTown(join(folder, name)))),
    streetsOf: (town: Town) => {
      const streets = open.get(town) ?? readStreets(town);
      if (open.size > MAX_OPEN_TOWNS) {
        open.clear();
      }
      open.set(town, streets);
      return streets;
    },
  };
};
