import {
  metresPerDegree,
  toPoint,
  type Outline,
  type Point,
  type Position,
  type Ring,
} from '@lopin/domain/geo';
import {closed} from '../layout/plane';

const toSevenDecimals = (degrees: number) => Math.round(degrees * 1e7) / 1e7;

/** Sets a plan drawn in metres down around a real point. */
export const placeOnEarth = (origin: Point) => {
  const scale = metresPerDegree(origin.lat);
  const position = ([x, y]: Position): Position => [
    toSevenDecimals(origin.lon + x / scale.lon),
    toSevenDecimals(origin.lat + y / scale.lat),
  ];
  const ring = (corners: Ring) => closed(corners.map(position));
  return {
    position,
    ring,
    point: (at: Position) => toPoint(position(at)),
    polygon: (...rings: Ring[]): Outline => ({
      type: 'Polygon',
      coordinates: rings.map(ring),
    }),
    multiPolygon: (...polygons: Ring[][]): Outline => ({
      type: 'MultiPolygon',
      coordinates: polygons.map(rings => rings.map(ring)),
    }),
  };
};

export type Earth = ReturnType<typeof placeOnEarth>;

export const feature = <Properties, Shape>(
  geometry: Shape,
  properties: Properties,
) => ({type: 'Feature' as const, geometry, properties});
