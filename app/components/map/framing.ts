import {
  boundsAround,
  boundsOf,
  centreOf,
  distanceM,
  type Bounds,
  type Outline,
  type Point,
} from '@lopin/domain/geo';

export const FRANCE: Bounds = {west: -5.3, south: 41.2, east: 9.8, north: 51.2};

// Near enough to read plot numbers.
const STREET_RADIUS_M = 90;
// As far out as plots still show.
const TOWN_RADIUS_M = 450;

export const streetAround = (point: Point) =>
  boundsAround(point, STREET_RADIUS_M);

export const townAround = (point: Point) => boundsAround(point, TOWN_RADIUS_M);

export const plotInItsStreet = (outline: Outline): Bounds => {
  const bounds = boundsOf(outline);
  const centre = centreOf(bounds);
  const reachM = distanceM(centre, {lat: bounds.north, lon: bounds.east});
  return boundsAround(centre, Math.max(STREET_RADIUS_M, reachM));
};
