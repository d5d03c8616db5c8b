/// <reference path="./polylabel.d.ts" />
import {
  metresPerDegree,
  polygonsOf,
  projectAround,
  toPoint,
  toPosition,
  type Outline,
  type Point,
  type Ring,
} from '@lopin/domain/geo';
import pointInPolygon from 'point-in-polygon-hao';
import polylabel from 'polylabel';

const FINEST_PRECISION_M = 0.005;

/** Holes are outside; the edge itself is inside. */
export const containsPoint = (outline: Outline, point: Point): boolean =>
  polygonsOf(outline).some(
    rings => pointInPolygon(toPosition(point), rings) !== false,
  );

const squaredDistanceToRing = (ring: Ring, point: Point, scale: Point) => {
  let least = Infinity;
  let [fromX, fromY] = [NaN, NaN];
  for (const position of ring) {
    const x = (position[0] - point.lon) * scale.lon;
    const y = (position[1] - point.lat) * scale.lat;
    const dx = fromX - x || 0;
    const dy = fromY - y || 0;
    const along = -(x * dx + y * dy) / (dx * dx + dy * dy) || 0;
    const onEdge = Math.min(1, Math.max(0, along));
    least = Math.min(least, (x + onEdge * dx) ** 2 + (y + onEdge * dy) ** 2);
    fromX = x;
    fromY = y;
  }
  return least;
};

/** 0 for a point inside. */
export const distanceToOutlineM = (outline: Outline, point: Point): number => {
  if (containsPoint(outline, point)) {
    return 0;
  }
  const scale = metresPerDegree(point.lat);
  let least = Infinity;
  for (const rings of polygonsOf(outline)) {
    for (const ring of rings) {
      least = Math.min(least, squaredDistanceToRing(ring, point, scale));
    }
  }
  return Math.sqrt(least);
};

/** A polygon in metres around its first corner, with its area and perimeter. */
const flatten = (polygon: Ring[]) => {
  const origin = toPoint(polygon[0]![0]!);
  const project = projectAround(origin);
  const rings = polygon.map(ring => ring.map(project));
  let [area, perimeter] = [0, 0];
  for (const ring of rings) {
    let doubled = 0;
    for (let index = 1; index < ring.length; index++) {
      const from = ring[index - 1]!;
      const to = ring[index]!;
      doubled += from[0] * to[1] - to[0] * from[1];
      perimeter += Math.sqrt((to[0] - from[0]) ** 2 + (to[1] - from[1]) ** 2);
    }
    area += (ring === rings[0] ? 0.5 : -0.5) * Math.abs(doubled);
  }
  return {origin, rings, area, perimeter};
};

export const areaM2 = (outline: Outline): number =>
  polygonsOf(outline).reduce((sum, rings) => sum + flatten(rings).area, 0);

/** A point well inside the largest part, and its distance to the nearest edge. */
export const innerPoint = (outline: Outline): Point & {clearanceM: number} => {
  const {origin, rings, area, perimeter} = polygonsOf(outline)
    .map(flatten)
    .reduce((largest, part) => (part.area > largest.area ? part : largest));
  // A shape holds a disc of radius area / perimeter, so this precision stays inside.
  const precision = Math.max(area / perimeter / 2 || 0, FINEST_PRECISION_M);
  const pole = polylabel(rings, precision);
  const scale = metresPerDegree(origin.lat);
  return {
    lat: origin.lat + pole[1] / scale.lat,
    lon: origin.lon + pole[0] / scale.lon,
    clearanceM: pole.distance,
  };
};
