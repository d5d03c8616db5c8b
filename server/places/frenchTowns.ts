import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {departmentOf} from '@lopin/domain/commune';

export type Town = {
  code: string;
  name: string;
  postcodes: string[];
  population: number;
  /** The municipalities merged into it; the oldest mergers have lost their name. */
  former: {code: string; name?: string}[];
};

type Commune = {
  code: string;
  nom: string;
  /** On a former municipality: the one that it is now part of. */
  chefLieu?: string;
  codesPostaux?: string[];
  population?: number;
  anciensCodes?: string[];
};

// Not imported, so that its 8 MB are parsed only when needed and then let go.
const readTable = <Row>(name: string): Row[] =>
  JSON.parse(
    readFileSync(
      createRequire(import.meta.url).resolve(
        `@etalab/decoupage-administratif/data/${name}.json`,
      ),
      'utf8',
    ),
  );

export const readDepartmentNames = (): Map<string, string> =>
  new Map(
    readTable<{code: string; nom: string}>('departements').map(
      ({code, nom}) => [code, nom],
    ),
  );

/** Every municipality and city arrondissement of INSEE's official geography. */
export const readFrenchTowns = (): Town[] => {
  const communes = readTable<Commune>('communes');
  const towns = new Map<string, Town>();
  for (const commune of communes.filter(({chefLieu}) => !chefLieu)) {
    towns.set(commune.code, {
      code: commune.code,
      name: commune.nom.replace(' Arrondissement', ''),
      postcodes: commune.codesPostaux ?? [],
      population: commune.population ?? 0,
      // The suburbs' codes from the old Seine department are now postcodes of Paris.
      former: (commune.anciensCodes ?? [])
        .filter(code => departmentOf(code) === departmentOf(commune.code))
        .map(code => ({code})),
    });
  }
  for (const {chefLieu, code, nom} of communes) {
    const town = towns.get(chefLieu ?? '');
    if (town) {
      const others = town.former.filter(former => former.code !== code);
      town.former = [...others, {code, name: nom}];
    }
  }
  return [...towns.values()];
};
