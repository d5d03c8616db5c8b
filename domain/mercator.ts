import type {Bounds, Position} from './geo';

/** Web Mercator on a unit square: 0,0 is the north-west corner of the world. */
export const toWorld = ([lon, lat]: Position): Position => [
  lon / 360 + 0.5,
  0.5 - Math.atanh(Math.sin((lat * Math.PI) / 180)) / (2 * Math.PI),
];

export const fromWorld = ([x, y]: Position): Position => [
  (x - 0.5) * 360,
  (Math.atan(Math.sinh(Math.PI * (1 - 2 * y))) * 180) / Math.PI,
];

export type Tile = {z: number; x: number; y: number};

export const tileBounds = ({z, x, y}: Tile): Bounds => {
  const count = 2 ** z;
  const [west, north] = fromWorld([x / count, y / count]);
  const [east, south] = fromWorld([(x + 1) / count, (y + 1) / count]);
  return {west, south, east, north};
};
