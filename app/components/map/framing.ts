import {
  boundsAround,
  boundsOfPositions,
  centreOf,
  distanceM,
  polygonsOf,
  type Bounds,
  type Outline,
  type Point,
  type Position,
} from '@lopin/domain/geo';

export const FRANCE: Bounds = {west: -5.3, south: 41.2, east: 9.8, north: 51.2};

// Near enough to read plot numbers.
const STREET_RADIUS_M = 90;
// As far out as plots still show.
const TOWN_RADIUS_M = 450;
// Room for a pin on the edge.
const MARGIN = 1.25;

export const streetAround = (point: Point) =>
  boundsAround(point, STREET_RADIUS_M);

export const townAround = (point: Point) => boundsAround(point, TOWN_RADIUS_M);

export const cornersOf = (outline: Outline) => polygonsOf(outline).flat(2);

/** Shows all these positions with a margin, and at least `minRadiusM` around their middle. */
export const frameAround = (
  positions: Position[],
  minRadiusM = STREET_RADIUS_M,
): Bounds => {
  if (positions.length === 0) {
    return FRANCE;
  }
  const bounds = boundsOfPositions(positions);
  const centre = centreOf(bounds);
  const reachM = Math.max(
    distanceM(centre, {...centre, lat: bounds.north}),
    distanceM(centre, {...centre, lon: bounds.east}),
  );
  return boundsAround(centre, Math.max(minRadiusM, MARGIN * reachM));
};
