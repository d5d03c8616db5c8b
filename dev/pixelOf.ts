import {toPosition, type Bounds, type Point} from '@lopin/domain/geo';
import {TILE_POINTS} from '@lopin/domain/layers';
import {toWorld} from '@lopin/domain/mercator';

/** Where to click on the preview's map, given the viewport that it publishes. */
export const pixelOf = (
  point: Point,
  {bounds, zoom}: {bounds: Bounds; zoom: number},
) => {
  const [x, y] = toWorld(toPosition(point));
  const [left, top] = toWorld([bounds.west, bounds.north]);
  const worldWidth = TILE_POINTS * 2 ** zoom;
  return {x: (x - left) * worldWidth, y: (y - top) * worldWidth};
};
