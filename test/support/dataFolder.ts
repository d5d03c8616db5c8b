import {mkdirSync, rmSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {joinRef} from '@lopin/domain/cadastralRef';
import {
  metresPerDegree,
  toPosition,
  type Outline,
  type Point,
  type Position,
} from '@lopin/domain/geo';
import {planningFile} from '../../dev/sources/contextFiles';
import {tempDir} from './stack';

const ORIGIN = {lat: 46.5, lon: 2.5};
const SCALE = metresPerDegree(ORIGIN.lat);

/** The code of a municipality that is given none. */
export const TOWN = '03901';

/** The point so many metres east and north of one origin. */
export const at = (x: number, y: number): Point => ({
  lat: Number((ORIGIN.lat + y / SCALE.lat).toFixed(7)),
  lon: Number((ORIGIN.lon + x / SCALE.lon).toFixed(7)),
});

/** A closed ring through corners given in metres. */
export const ring = (...corners: Position[]) =>
  [...corners, corners[0]!].map(([x, y]) => toPosition(at(x, y)));

/** A rectangle from its south-west corner, in metres. */
export const box = (x: number, y: number, width: number, height = width) => ({
  type: 'Polygon' as const,
  coordinates: [
    ring([x, y], [x + width, y], [x + width, y + height], [x, y + height]),
  ],
});

/** The reference of a municipality's nth plot, from 1. */
export const refOf = (number: number, communeCode = TOWN) =>
  joinRef({communeCode, prefix: '', section: 'A', number: String(number)});

/** The id of a house number on the one street, the Rue Haute. */
export const addressIdOf = (number: number, communeCode = TOWN) =>
  `${communeCode}_0001_${String(number).padStart(5, '0')}`;

export type HandMadeTown = {
  code?: string;
  name?: string;
  /** By default, a square of 2 km around the origin. */
  outline?: Outline;
  plots?: {outline: Outline; ref?: string; areaM2?: number}[];
  buildings?: Outline[];
  pools?: Outline[];
  addresses?: {number: number; point: Point; declares?: string[]}[];
  /** At house `number`, or only on the street. Other fields are the provider's, and replace the defaults. */
  certificates?: ({number?: number; point?: Point} & Record<string, unknown>)[];
  /** Other fields are the provider's here too. */
  zones?: ({outline: Outline; code: string; type: string} & Record<
    string,
    unknown
  >)[];
  isRnu?: boolean;
};

const feature = (geometry: Outline, properties: object) => ({
  type: 'Feature',
  geometry,
  properties,
});

const collection = (features: object[]) =>
  features.length === 0
    ? ''
    : `{"type":"FeatureCollection","features":[\n${features.map(one => JSON.stringify(one)).join(',\n')}]}\n`;

const withDefaults = (town: HandMadeTown) => ({
  code: TOWN,
  name: 'Bourgneuf',
  outline: box(-1000, -1000, 2000),
  plots: [],
  buildings: [],
  pools: [],
  addresses: [],
  certificates: [],
  zones: [],
  isRnu: false,
  ...town,
});
type Town = Required<HandMadeTown>;

const postcodeOf = ({code}: Town) => `${code.slice(0, 2)}990`;

const addressLines = (town: Town) => [
  'id;numero;rep;nom_voie;code_postal;code_insee;nom_commune;lon;lat;cad_parcelles',
  ...town.addresses.map(
    ({number, point, declares = []}) =>
      `${addressIdOf(number, town.code)};${number};;Rue Haute;${postcodeOf(town)};${town.code};${town.name};${point.lon};${point.lat};${declares.join('|')}`,
  ),
];

/** The number of a municipality's nth certificate, from 1. */
export const certificateIdOf = (rank: number, communeCode = TOWN) =>
  `24${communeCode.slice(0, 2)}E${communeCode.slice(2)}${String(rank).padStart(4, '0')}A`;

const certificateRows = (town: Town) =>
  town.certificates.map(({number, point, ...fields}, index) => {
    const address = town.addresses.find(one => one.number === number);
    const {lat, lon} = point ?? address?.point ?? ORIGIN;
    const street = `${number ?? ''} Rue Haute`.trim();
    return JSON.stringify({
      numero_dpe: certificateIdOf(index + 1, town.code),
      etiquette_dpe: 'D',
      etiquette_ges: 'C',
      conso_5_usages_par_m2_ep: 200,
      emission_ges_5_usages_par_m2: 20,
      date_etablissement_dpe: '2024-03-12',
      date_fin_validite_dpe: '2099-12-31',
      type_batiment: 'appartement',
      code_insee_ban: town.code,
      identifiant_ban: number
        ? addressIdOf(number, town.code)
        : `${town.code}_0001`,
      adresse_ban: `${street} ${postcodeOf(town)} ${town.name}`,
      adresse_brut: street,
      _geopoint: `${lat},${lon}`,
      ...fields,
    });
  });

const ownFiles = (town: Town) => {
  const {code, plots, buildings, pools} = town;
  return Object.entries({
    [`addresses/adresses-${code}.csv.gz`]: `${addressLines(town).join('\n')}\n`,
    [`cadastre/cadastre-${code}-parcelles.json.gz`]: collection(
      plots.map(({outline, ref, areaM2}, index) =>
        feature(outline, {
          id: ref ?? refOf(index + 1, code),
          contenance: areaM2,
        }),
      ),
    ),
    [`cadastre/cadastre-${code}-batiments.json.gz`]: collection(
      buildings.map(outline => feature(outline, {type: '01'})),
    ),
    [`cadastre/pci-${code}-tsurf.json.gz`]: collection(
      pools.map(outline => feature(outline, {SYM: '65'})),
    ),
  });
};

/**
 * Writes a data folder for `startTestStack({dataDir})`. Writing over the same
 * folder changes what its sources publish, but for planning, which is read once.
 */
export const writeDataFolder = (given: HandMadeTown[], dir = tempDir()) => {
  const towns: Town[] = given.map(withDefaults);
  let gid = 0;
  const files = {
    ...Object.fromEntries(towns.flatMap(ownFiles)),
    'boundaries/communes.geojson.gz': collection(
      towns.map(({outline, code, name}) => feature(outline, {code, nom: name})),
    ),
    'certificates/dpe03existant.ndjson.gz': `${towns.flatMap(certificateRows).join('\n')}\n`,
    [planningFile('municipality')]: collection(
      towns.map(({outline, code, name, isRnu}) =>
        feature(outline, {insee: code, name, is_rnu: isRnu, is_deleted: false}),
      ),
    ),
    [planningFile('zone_urba')]: collection(
      towns.flatMap(town =>
        town.zones.map(({outline, code, type, ...fields}) =>
          feature(outline, {
            gid: ++gid,
            partition: `DU_${town.code}`,
            idurba: `${town.code}_PLU_20210218`,
            libelle: code,
            typezone: type,
            ...fields,
          }),
        ),
      ),
    ),
  };
  for (const [name, text] of Object.entries(files)) {
    const file = join(dir, name);
    mkdirSync(dirname(file), {recursive: true});
    // As with the providers, a layer with nothing in it has no file.
    rmSync(file, {force: true});
    if (text) {
      writeFileSync(file, gzipSync(text));
    }
  }
  return dir;
};
