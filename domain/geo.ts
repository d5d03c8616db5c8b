import {z} from 'zod';

export const pointSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Point = z.infer<typeof pointSchema>;

const positionSchema = z.tuple([z.number(), z.number()]);
const ringsSchema = z.array(z.array(positionSchema));

/** Longitude then latitude, or metres east then north once projected. */
export type Position = z.infer<typeof positionSchema>;
export type Ring = Position[];

export const outlineSchema = z.discriminatedUnion('type', [
  z.object({type: z.literal('Polygon'), coordinates: ringsSchema}),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(ringsSchema),
  }),
]);
export type Outline = z.infer<typeof outlineSchema>;

export type Bounds = {west: number; south: number; east: number; north: number};

export const toPoint = ([lon, lat]: Position): Point => ({lat, lon});
export const toPosition = ({lat, lon}: Point): Position => [lon, lat];

/** Each part of an outline: its outer ring, then its holes. */
export const polygonsOf = (outline: Outline): Ring[][] =>
  outline.type === 'Polygon' ? [outline.coordinates] : outline.coordinates;

export const boundsOfPositions = (positions: Iterable<Position>): Bounds => {
  let [west, south, east, north] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const position of positions) {
    west = Math.min(west, position[0]);
    east = Math.max(east, position[0]);
    south = Math.min(south, position[1]);
    north = Math.max(north, position[1]);
  }
  return {west, south, east, north};
};

export const boundsOf = (outline: Outline): Bounds =>
  boundsOfPositions(
    // Nearly every outline has one part, and `flatMap` costs more than the rest.
    outline.type === 'Polygon'
      ? (outline.coordinates[0] ?? [])
      : outline.coordinates.flatMap(([outer]) => outer ?? []),
  );

export const outlineOf = ({west, south, east, north}: Bounds): Outline => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});

export const centreOf = ({west, south, east, north}: Bounds): Point => ({
  lat: (south + north) / 2,
  lon: (west + east) / 2,
});

const EQUATOR_M_PER_DEGREE = 111_319.49;
const ECCENTRICITY_SQUARED = 0.00669438;

/** The length of a degree on the WGS 84 ellipsoid; a sphere is 0.3% off in France. */
export const metresPerDegree = (lat: number): Point => {
  const radians = (lat * Math.PI) / 180;
  const flattening = 1 - ECCENTRICITY_SQUARED * Math.sin(radians) ** 2;
  const scale = EQUATOR_M_PER_DEGREE / Math.sqrt(flattening);
  return {
    lat: (scale * (1 - ECCENTRICITY_SQUARED)) / flattening,
    lon: scale * Math.cos(radians),
  };
};

/** Maps positions to metres east and north of a nearby origin. */
export const projectAround = (origin: Point) => {
  const scale = metresPerDegree(origin.lat);
  return ([lon, lat]: Position): Position => [
    (lon - origin.lon) * scale.lon,
    (lat - origin.lat) * scale.lat,
  ];
};

/** Straight-line distance, for points within a region of each other. */
export const distanceM = (from: Point, to: Point): number => {
  const scale = metresPerDegree((from.lat + to.lat) / 2);
  return Math.hypot(
    (to.lon - from.lon) * scale.lon,
    (to.lat - from.lat) * scale.lat,
  );
};

export const boundsAround = ({lat, lon}: Point, radiusM: number): Bounds => {
  const scale = metresPerDegree(lat);
  return {
    west: lon - radiusM / scale.lon,
    south: lat - radiusM / scale.lat,
    east: lon + radiusM / scale.lon,
    north: lat + radiusM / scale.lat,
  };
};
