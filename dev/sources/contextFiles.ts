import type {Outline, Point, Position} from '@lopin/domain/geo';

// A data folder's files for planning, risks and noise: gzipped JSON, each optional.

export type Geometry =
  | Outline
  | {type: 'LineString'; coordinates: Position[]}
  | {type: 'Point'; coordinates: Position};

export type Feature<Properties, Shape extends Geometry = Outline> = {
  type: 'Feature';
  geometry: Shape;
  properties: Properties;
};

/** Ties a feature to its row of the `document` layer. */
type InDocument = {
  gid: number;
  /** `DU_<INSEE>`, or `DU_<SIREN>` for a PLUi. */
  partition: string;
  gpu_doc_id?: string;
};
type Worded = InDocument & {libelle: string; nomfic?: string; urlfic?: string};
type Prescription = Worded & {typepsc: string; stypepsc?: string};
type Notice = Worded & {typeinf: string; stypeinf?: string};
type Easement = InDocument & {
  /** In lower case: `ac1`, `pm1`. */
  suptype: string;
  nomsuplitt?: string;
  typeass?: string;
  fichier?: string;
};

/** The properties of each planning layer, under the provider's names. */
export type PlanningLayers = {
  municipality: {
    insee: string;
    name: string;
    is_rnu: boolean;
    is_deleted: boolean;
  };
  /** `name` ends with the approval date: `25267_PLU_20210218`. */
  document: InDocument & {
    name: string;
    du_type: 'PLU' | 'PLUi' | 'POS' | 'PSMV' | 'CC';
  };
  zone_urba: Worded & {typezone: string; libelong?: string; datvalid?: string};
  secteur_cc: Worded & {typesect: string; libelong?: string};
} & Record<`prescription_${'surf' | 'lin' | 'pct'}`, Prescription> &
  Record<`info_${'surf' | 'lin' | 'pct'}`, Notice> &
  Record<`assiette_sup_${'s' | 'l' | 'p'}`, Easement>;

/** A FeatureCollection of that layer. */
export const planningFile = (layer: keyof PlanningLayers) =>
  `planning/${layer}.geojson.gz`;

export type MunicipalityRisks = {
  code: string;
  name: string;
  postcode: string;
  outline: Outline;
  radonClass: 1 | 2 | 3;
  seismicZone: 1 | 2 | 3 | 4 | 5;
  /** Listed for the municipality, beyond those that the other files imply. */
  otherRisks: (
    | 'remonteeNappe'
    | 'feuForet'
    | 'ruptureBarrage'
    | 'canalisationsMatieresDangereuses'
  )[];
  plans: {kind: 'pprn' | 'pprt' | 'pprm'; name: string}[];
  /** Such as "Inondations et/ou Coulées de Boue" or "Sécheresse", on `YYYY-MM-DD`. */
  disasters: {label: string; date: string}[];
};

export type RiskSite = {name: string; communeCode: string; point: Point} & (
  | {kind: 'cavity'; type: 'carrière' | 'cave' | 'naturelle' | 'ouvrage civil'}
  | {kind: 'sevesoUpper' | 'sevesoLower' | 'polluted' | 'formerActivity'}
);

export type FloodArea = {scenario: '01For' | '02Moy' | '04Fai'; river: string};
export type ClayArea = {exposure: 1 | 2 | 3};
export type NoiseArea = {
  zone: 'A' | 'B' | 'C' | 'D';
  /** The aerodrome, in capitals. */
  nom: string;
  code_oaci: string;
  /** As the provider writes it: `2012-06-21Z`. */
  date_arret: string;
  ref_doc: string | null;
};

export const CONTEXT_FILES = {
  /** An array of `MunicipalityRisks`. */
  municipalityRisks: 'risks/municipalities.json.gz',
  /** An array of `RiskSite`. */
  riskSites: 'risks/sites.json.gz',
  /** FeatureCollections of `FloodArea`, `ClayArea` and `NoiseArea`. Areas may overlap. */
  flood: 'risks/flood.geojson.gz',
  clay: 'risks/clay.geojson.gz',
  noise: 'noise/zones.geojson.gz',
};
