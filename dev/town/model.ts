import type {Position, Ring} from '@lopin/domain/geo';

// Positions are metres east and north of an origin. Rings are open and anticlockwise.

export const STREET_WIDTHS_M = {
  main: 13,
  lane: 9,
  street: 8,
  alley: 5,
  track: 5,
};
export type StreetKind = keyof typeof STREET_WIDTHS_M;
export type Street = {
  code: string;
  name: string;
  kind: StreetKind;
  line: Position[];
};

export type LandUse =
  | 'townhouse'
  | 'tenement'
  | 'house'
  | 'flats'
  | 'farm'
  | 'business'
  | 'church'
  | 'garden'
  | 'field'
  | 'meadow'
  | 'vineyard'
  | 'wood'
  | 'airfield';

export type Building = {ring: Ring; isLight: boolean};

export type Address = {
  street: Street;
  number: number;
  at: Position;
  declaresPlot: boolean;
};

export type Home = {
  type: 'house' | 'flat';
  areaM2: number;
  rooms: number;
  builtYear: number;
};

export type Heating = 'electricity' | 'gas' | 'oil' | 'wood' | 'district';

export type Certificate = {
  id: string;
  home: Home;
  isNewHome: boolean;
  issuedOn: Date;
  visitedOn: Date;
  heating: Heating;
  kwhPerM2: number;
  kgCo2PerM2: number;
  yearlyCostEur: number;
  replaces?: string;
  /** The register placed it on its street, not at its number. */
  isStreetOnly?: boolean;
  /** Nor did the assessor type a number. */
  lacksNumber?: boolean;
};

export type Unit = {
  type: Home['type'] | 'outbuilding' | 'business';
  areaM2?: number;
  rooms?: number;
  /** Its number in a co-owned building. */
  lot?: number;
};

export type Deed = {
  signedOn: Date;
  nature: 'sale' | 'offPlan' | 'buildingLand' | 'auction' | 'exchange';
  price: number | null;
  parts: {plot: Plot; units: Unit[]}[];
};

export type Plot = {
  ref: string;
  ring: Ring;
  centre: Position;
  areaM2: number;
  use: LandUse;
  buildings: Building[];
  pool: Ring | null;
  address: Address | null;
  homes: Home[];
  certificates: Certificate[];
};

export const ZONES = {
  UA: {type: 'U', label: 'Centre ancien'},
  UB: {type: 'U', label: 'Faubourgs et habitat groupé'},
  UC: {type: 'U', label: 'Quartiers pavillonnaires'},
  UX: {type: 'U', label: 'Activités économiques'},
  '1AU': {type: 'AUc', label: 'À urbaniser à court terme'},
  '2AU': {type: 'AUs', label: 'À urbaniser à long terme'},
  A: {type: 'A', label: 'Zone agricole'},
  N: {type: 'N', label: 'Zone naturelle et forestière'},
  Nj: {type: 'N', label: 'Jardins en cœur d’îlot'},
  UZ: {type: 'U', label: 'Aérodrome'},
};
export type ZoneCode = keyof typeof ZONES;
/** `rings` is the outline, then its holes. */
export type Zone = {code: ZoneCode; rings: Ring[]};

export type Identity = {code: string; name: string; postcode: string};

export type Municipality = Identity & {
  centre: Position;
  outline: Ring;
  streets: Street[];
  plots: Plot[];
  deeds: Deed[];
  zones: Zone[];
};
