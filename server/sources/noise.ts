import {
  distanceM,
  metresPerDegree,
  polygonsOf,
  toPoint,
  type Outline,
  type Point,
} from '@lopin/domain/geo';
import type {NoiseZone} from '@lopin/domain/noise';
import type {Plot} from '@lopin/domain/plot';
import {z} from 'zod';
import {overlapAreaM2} from '../geometry/overlap';
import {dayIn, optionalLink, optionalText} from './contextFields';
import {createHttpClient} from './httpClient';
import {readOutline} from './readOutline';

export type Noise = Omit<NoiseZone, 'plotRef'>;

const LAYER = 'dgac_peb_plan_wmsv';
const LOUDEST_FIRST = ['A', 'B', 'C', 'D'] as const;
const QUIET: Noise = {
  zone: 'none',
  airport: null,
  orderDate: null,
  orderUrl: null,
};

const FRAME_PIXELS = 101;
/** About 1:40,000. Finer than 1:25,000 the provider answers "no zone" everywhere. */
const FINEST_PIXEL_DEGREES = 1e-4;
/** A reply holds the zones within this many pixels, simplified to the pixel's size. */
const REACH_PIXELS = 3;
const MAX_EDGE_PROBES = 24;

const ORDER_DAY = /^(?<year>\d{4})-(?<month>\d\d)-(?<day>\d\d)/;
const FILE_DAY = /(?<day>\d\d)_(?<month>\d\d)_(?<year>\d{4})\.pdf$/;

const zoneSchema = z.object({
  geometry: z.unknown().transform(readOutline).pipe(z.custom<Outline>(Boolean)),
  properties: z.object({
    zone: z.string().nullable(),
    nom: optionalText,
    date_arret: optionalText,
    ref_doc: optionalLink,
  }),
});
const replySchema = z.object({features: z.array(zoneSchema)});

/** A reissued plan may keep its first date, while its file is named after the new one. */
const orderDateOf = (row: z.infer<typeof zoneSchema>['properties']) =>
  [dayIn(row.date_arret, ORDER_DAY), dayIn(row.ref_doc, FILE_DAY)]
    .filter(day => day !== null)
    .sort()
    .at(-1) ?? null;

/** Points along the plot's edge, `spacingM` apart, or further on a very large plot. */
const pointsAlong = (outline: Outline, spacingM: number): Point[] => {
  const sides = polygonsOf(outline).flatMap(([outer = []]) =>
    outer.slice(1).map((end, index) => {
      const [from, to] = [toPoint(outer[index]!), toPoint(end)];
      return {from, to, lengthM: distanceM(from, to)};
    }),
  );
  const perimeterM = sides.reduce((sum, side) => sum + side.lengthM, 0);
  const stepM = Math.max(spacingM, perimeterM / MAX_EDGE_PROBES);
  const points: Point[] = [];
  let aheadM = 0;
  for (const {from, to, lengthM} of sides) {
    for (; aheadM < lengthM; aheadM += stepM) {
      const part = aheadM / lengthM;
      points.push({
        lat: from.lat + (to.lat - from.lat) * part,
        lon: from.lon + (to.lon - from.lon) * part,
      });
    }
    aheadM -= lengthM;
  }
  return points;
};

/** The aircraft noise plans, which only a WMS serves, one point at a time. */
export const createNoise = (baseUrl: string) => {
  const http = createHttpClient({
    source: 'noise',
    limit: {calls: 50, perMs: 1000},
    concurrency: 16,
  });

  const zonesNear = async (
    {lat, lon}: Point,
    pixelDegrees: number,
    signal?: AbortSignal,
  ) => {
    const half = (FRAME_PIXELS * pixelDegrees) / 2;
    const {features} = await http.json(baseUrl, replySchema, {
      signal,
      query: {
        SERVICE: 'WMS',
        VERSION: '1.3.0',
        REQUEST: 'GetFeatureInfo',
        LAYERS: LAYER,
        QUERY_LAYERS: LAYER,
        CRS: 'EPSG:4326',
        // In this system, latitude comes first.
        BBOX: [lat - half, lon - half, lat + half, lon + half]
          .map(degrees => degrees.toFixed(6))
          .join(),
        WIDTH: FRAME_PIXELS,
        HEIGHT: FRAME_PIXELS,
        I: (FRAME_PIXELS - 1) / 2,
        J: (FRAME_PIXELS - 1) / 2,
        INFO_FORMAT: 'application/json',
        FEATURE_COUNT: 24,
      },
    });
    return features;
  };

  /** One look takes in the whole plot. If it is coarse and finds zones, fine ones follow. */
  const zonesAround = async (
    {centroid, geometry}: Pick<Plot, 'centroid' | 'geometry'>,
    signal?: AbortSignal,
  ) => {
    const reachM =
      REACH_PIXELS * FINEST_PIXEL_DEGREES * metresPerDegree(centroid.lat).lon;
    const coarseness = polygonsOf(geometry)
      .flat(2)
      .reduce(
        (most, at) => Math.max(most, distanceM(centroid, toPoint(at)) / reachM),
        1,
      );
    const pixelDegrees = FINEST_PIXEL_DEGREES * coarseness;
    const zones = await zonesNear(centroid, pixelDegrees, signal);
    if (coarseness === 1 || zones.length === 0) {
      return zones;
    }
    const probes = [centroid, ...pointsAlong(geometry, 2 * reachM)].map(point =>
      zonesNear(point, FINEST_PIXEL_DEGREES, signal),
    );
    return (await Promise.all(probes)).flat();
  };

  return {
    /** The loudest zone that touches the plot. */
    zoneOf: async (
      plot: Pick<Plot, 'centroid' | 'geometry'>,
      signal?: AbortSignal,
    ): Promise<Noise> => {
      const nearby = await zonesAround(plot, signal);
      for (const zone of LOUDEST_FIRST) {
        const touching = nearby.find(
          ({geometry, properties}) =>
            properties.zone === zone &&
            overlapAreaM2(plot.geometry, geometry) > 0,
        )?.properties;
        if (touching) {
          return {
            zone,
            airport: touching.nom,
            orderDate: orderDateOf(touching),
            orderUrl: touching.ref_doc,
          };
        }
      }
      return QUIET;
    },
  };
};
