import {cityCodeOf, registryCodesOf} from '@lopin/domain/commune';
import type {Point} from '@lopin/domain/geo';
import type {Gazetteer} from '../places/gazetteer';
import type {Services} from '../services';
import type {Clues, TownMention} from './clues';
import {unanimous} from './text/scan';
import {readTownMentions} from './text/towns';

const POSTCODE = /\b\d{5}\b/;

const mentionsIn = (clues: Clues): TownMention[] => {
  const {communeCode, town = '', department, towns = []} = clues;
  const postcode = POSTCODE.exec(town)?.[0] ?? clues.postcode;
  return [
    {names: [communeCode ?? '']},
    {names: [town.replace(POSTCODE, '')], postcode, department},
    {names: [], postcode},
    ...readTownMentions(clues.address ?? ''),
    ...towns,
  ];
};

/** A later clue may narrow the field, but never move it. */
const narrow = (codes: string[], others: string[]) => {
  const common = codes.filter(code => others.includes(code));
  return [common, codes].find(list => list.length > 0) ?? others;
};

/** The first two digits, which postcodes share with municipality codes but for Corsica's letters. */
const areaOf = (code: string) => code.slice(0, 2).replace(/[AB]/, '0');

const codesOf = (mention: TownMention, gazetteer: Gazetteer): string[] => {
  const {names, postcode = '', department = postcode} = mention;
  if (names.length === 0) {
    return gazetteer.withPostcode(postcode).map(({code}) => code);
  }
  const find = (text: string) =>
    gazetteer.find(text).flatMap(({town}) => registryCodesOf(town.code));
  const coded = find(postcode);
  // "lyon-69000" has a postcode that no address uses, but its department holds.
  const fits = (code: string) =>
    !department || coded.includes(code) || areaOf(code) === areaOf(department);
  const named = names
    .map(name => find(name).filter(fits))
    .find(codes => codes.length > 0);
  return named ? narrow(named, coded) : [];
};

/** The municipalities that a listing may be in, and their name when they have only one. */
export const findTown = async (
  layers: Clues[],
  pin: Point | undefined,
  {atlas, towns}: Services,
) => {
  await atlas.ensureMunicipalities();
  const gazetteer = await towns();
  const pinned = pin ? atlas.municipalitiesNear(pin) : [];
  const codes = layers
    .flatMap(mentionsIn)
    .map(mention => codesOf(mention, gazetteer))
    .concat([pinned.map(({code}) => code)])
    .reduce(narrow);

  const communeCode = unanimous(codes);
  const name = gazetteer.town(
    communeCode ?? unanimous(codes.map(cityCodeOf)) ?? '',
  )?.name;
  return {
    communeCodes: codes.filter(code => atlas.municipality(code)),
    communeCode,
    ...(name && {town: name}),
  };
};
