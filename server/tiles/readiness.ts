import {centreOf, distanceM, type Bounds} from '@lopin/domain/geo';
import type {AtlasLayer, TileState} from '@lopin/domain/layers';
import type {Atlas} from '../atlas/openAtlas';
import {FRANCE, type Part, type PartState} from '../atlas/parts';

const PARTS_DRAWN_BY: Record<AtlasLayer, Part[]> = {
  registry: ['plots'],
  energy: ['plots', 'certificates'],
  planning: ['zoning'],
};
/** More than a tablet shows at the farthest zoom; one request loads no wider. */
const WIDEST_RADIUS_M = 5000;

/** Starts loading what these layers draw in an area, and says where each part stands. */
export const requestParts = (
  atlas: Atlas,
  layers: AtlasLayer[],
  bounds: Bounds,
): PartState[] => {
  const boundaries = atlas.request(FRANCE, 'boundaries', 'area');
  if (boundaries.status !== 'ready') {
    return [boundaries];
  }
  const parts = [...new Set(layers.flatMap(layer => PARTS_DRAWN_BY[layer]))];
  const centre = centreOf(bounds);
  const radiusM = distanceM(centre, {lat: bounds.north, lon: bounds.east});
  return atlas
    .municipalitiesNear(centre, Math.min(radiusM, WIDEST_RADIUS_M))
    .flatMap(({code}) => parts.map(part => atlas.request(code, part, 'area')));
};

/** When each part was loaded; 0 for one that is not. */
export const revisionsOf = (parts: PartState[]) =>
  parts.map(part => (part.status === 'ready' ? part.loadedAt : 0));

/** A failure is told only once nothing else is on its way. */
export const stateOf = (parts: PartState[]): TileState['state'] => {
  const lacking = parts.filter(({status}) => status !== 'ready');
  if (lacking.length === 0) {
    return 'ready';
  }
  return lacking.every(({status}) => status === 'failed')
    ? 'unavailable'
    : 'loading';
};
