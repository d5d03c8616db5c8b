import type {Position, Ring} from '@lopin/domain/geo';
import type {LandUse, Street} from './model';

export const SCENERY_FILE = 'scenery.json.gz';

/** What a base map shows of the sample town and no public source holds, in degrees. */
export type Scenery = {
  land: {use: LandUse; ring: Ring}[];
  buildings: {ring: Ring; hasTiledRoof: boolean}[];
  pools: Ring[];
  streets: Street[];
  river: {name: string; widthM: number; line: Position[]};
  /** The runway and its apron. */
  tarmac: Ring[];
  places: {name: string; at: Position}[];
};
