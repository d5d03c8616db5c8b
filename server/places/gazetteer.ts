import {cityCodeOf, departmentOf, registryCodesOf} from '@lopin/domain/commune';
import {placeKey} from '@lopin/domain/placeName';
import {TYPED_CODE} from '@lopin/domain/typedRef';
import {readDepartmentNames, readFrenchTowns, type Town} from './frenchTowns';

/** `former` is set when the text means a municipality since merged into `town`. */
export type TownMatch = {town: Town; former?: Town['former'][number]};

const FIVE_DIGITS = new RegExp(`\\b${TYPED_CODE}\\b`);
const LEADING_ARTICLE = /^(?:l|le|la|les) /;

const CORSICA = ['2A', '2B'];

/** "Commune de Gennes", "F-91 200 Athis-Mons" and "Mans (Le)", as the official list has them. */
const asListed = (key: string) =>
  key
    .replace(/^(?:commune(?: de| d)?|f(?= \d)) /, '')
    .replace(/^(\d\d|2[ab]) (?=\d{3}\b)/, '$1')
    .replace(/^(.+) (le|la|les|l)$/, '$2 $1');

const compact = (key: string) => key.replaceAll(' ', '');

const byImportance = (a: TownMatch, b: TownMatch) =>
  Number(!!a.former) - Number(!!b.former) ||
  b.town.population - a.town.population;

/** Otherwise "mar" would offer nothing but parts of Marseille. */
const isUnnamedArrondissement = (key: string, typed: string) =>
  /\d$/.test(key) && typed.length < key.lastIndexOf(' ');

const eachTownOnce = (matches: TownMatch[]): TownMatch[] => {
  const seen = new Set<Town>();
  return matches.filter(({town}) => !seen.has(town) && seen.add(town));
};

const createIndex = () => {
  const matches = new Map<string, TownMatch[]>();
  const get = (key: string) => matches.get(key) ?? [];
  return {
    get,
    add: (key: string, match: TownMatch) =>
      matches.set(key, [...get(key), match]),
  };
};

/** Finds municipalities by name, postcode or code. Costly to build, so build it once. */
export const createGazetteer = () => {
  const departmentNames = readDepartmentNames();
  const towns = new Map<string, Town>();
  const names: {key: string; match: TownMatch}[] = [];
  const [byName, byShortName] = [createIndex(), createIndex()];
  const [byPostcode, byCode] = [createIndex(), createIndex()];

  const addMatch = (match: TownMatch) => {
    const {code, name} = match.former ?? match.town;
    byCode.add(code, match);
    if (name) {
      const key = placeKey(name);
      names.push({key: ` ${key}`, match});
      byName.add(compact(key), match);
      if (LEADING_ARTICLE.test(key)) {
        byShortName.add(compact(key.replace(LEADING_ARTICLE, '')), match);
      }
    }
  };

  const add = (town: Town) => {
    towns.set(town.code, town);
    addMatch({town});
    town.former.forEach(former => addMatch({town, former}));
    // A postcode of Paris, Lyon or Marseille means the arrondissement.
    if (registryCodesOf(town.code).includes(town.code)) {
      town.postcodes.forEach(postcode => byPostcode.add(postcode, {town}));
    }
  };
  readFrenchTowns().forEach(add);

  const departments = new Map([
    ['20', CORSICA],
    ['corse', CORSICA],
    ['france', [...departmentNames.keys()]],
  ]);
  for (const [code, name] of departmentNames) {
    for (const text of [code, name, `${name} ${code}`, `de ${name}`]) {
      const key = placeKey(text);
      departments.set(key, [code]);
      departments.set(key.replace(LEADING_ARTICLE, ''), [code]);
    }
  }
  const inDepartment =
    (text: string) =>
    ({town}: TownMatch) =>
      departments.get(placeKey(text))?.includes(departmentOf(town.code));

  const named = (key: string): TownMatch[] =>
    [byName, byShortName].flatMap(index =>
      index.get(compact(key)).toSorted(byImportance),
    );

  /** "Saint-Denis 93", "93 Saint-Denis", "Saint-Denis (La Réunion)" or "Annecy (Pringy)". */
  const namedInTwoParts = (key: string): TownMatch[] =>
    [...key.matchAll(/ /g)].flatMap(({index}) => {
      const [start, end] = [key.slice(0, index), key.slice(index + 1)];
      const isPartOfStart = ({town, former}: TownMatch) =>
        former && named(start).some(match => match.town === town);
      return [
        ...named(start).filter(inDepartment(end)),
        ...named(end).filter(
          /^\d/.test(start) ? inDepartment(start) : isPartOfStart,
        ),
      ];
    });

  const find = (key: string): TownMatch[] => {
    const code = FIVE_DIGITS.exec(key)?.[0].toUpperCase();
    const name = key.replace(FIVE_DIGITS, '').trim();
    const withName = [...named(name), ...namedInTwoParts(name)];
    if (!code) {
      return withName;
    }
    const withCode = [
      ...byPostcode.get(code).toSorted(byImportance),
      ...byCode.get(code),
    ];
    const agreeing = withCode.flatMap(match => {
      const codes = [match.town.code, cityCodeOf(match.town.code)];
      const same = withName.find(({town}) => codes.includes(town.code));
      return same || !name ? {former: same?.former, ...match} : [];
    });
    // A business postcode is in no list, but still tells the department.
    return agreeing.length > 0
      ? agreeing
      : withName.filter(inDepartment(departmentOf(code)));
  };

  return {
    town: (code: string): Town | null => towns.get(code) ?? null,

    /** "Loire (42)". */
    departmentLabel: (communeCode: string): string => {
      const code = departmentOf(communeCode);
      const name = departmentNames.get(code);
      return name ? `${name} (${code})` : code;
    },

    withPostcode: (postcode: string): Town[] =>
      byPostcode.get(postcode).map(({town}) => town),

    /** Adds those that the official list does not hold yet. */
    learn: (municipalities: Pick<Town, 'code' | 'name'>[]) => {
      for (const {code, name} of municipalities) {
        if (!towns.has(code)) {
          add({code, name, postcodes: [], population: 0, former: []});
        }
      }
    },

    /**
     * What a finished text means: a whole name, with or without its department or
     * postcode, or five digits, which may be a postcode as well as a commune code.
     */
    find: (text: string): TownMatch[] =>
      eachTownOnce(find(asListed(placeKey(text)))),

    /** Names that start with the text, then those with a later word that does. */
    complete: (text: string): TownMatch[] => {
      const start = ` ${placeKey(text)}`;
      const [starting, containing]: [TownMatch[], TownMatch[]] = [[], []];
      for (const {key, match} of start.trim() ? names : []) {
        const at = key.indexOf(start);
        if (at >= 0 && !isUnnamedArrondissement(key, start)) {
          (at === 0 ? starting : containing).push(match);
        }
      }
      return eachTownOnce(
        [starting, containing].flatMap(group => group.sort(byImportance)),
      );
    },
  };
};

export type Gazetteer = ReturnType<typeof createGazetteer>;
