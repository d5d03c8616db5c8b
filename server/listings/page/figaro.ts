import {toNumber} from '../clues';
import {dig, parseJson, toLetter, toPin, type PageReader} from './embedded';

const ROOT = 'data.classifiedDetailResponse.classified';

/** Nuxt flattens its data into one array, whose values are indexes into itself. */
const followIndexes = (table: unknown[], path: string): unknown => {
  const at = (index: unknown) =>
    typeof index === 'number' ? table[index] : undefined;
  // A wrapper reads ["ShallowReactive", index].
  const unwrap = (value: unknown) =>
    Array.isArray(value) && typeof value[0] === 'string' ? at(value[1]) : value;
  return path
    .split('.')
    .reduce((value, key) => unwrap(at(dig(value, key))), unwrap(table[0]));
};

export const readFigaro: PageReader = $ => {
  const table = parseJson($('script#__NUXT_DATA__').text());
  if (!Array.isArray(table) || !followIndexes(table, ROOT)) {
    return undefined;
  }
  const field = (path: string) => followIndexes(table, `${ROOT}.${path}`);
  return {
    facts: {
      town: field('location.city'),
      postcode: field('location.postalCode'),
      address: !field('location.cityOnly') && field('location.address'),
      pin:
        !field('location.cityOnly') &&
        toPin(field('location.latitude'), field('location.longitude'), null),
      livingAreaM2: toNumber(field('area')),
      landAreaM2: toNumber(field('areaGround')),
      energyClass: toLetter(field('dpe.energyCategory')),
      ghgClass: toLetter(field('dpe.gesCategory')),
      consumptionKwhM2Year: toNumber(field('dpe.energy')),
      emissionsKgCo2M2Year: toNumber(field('dpe.ges')),
    },
  };
};
