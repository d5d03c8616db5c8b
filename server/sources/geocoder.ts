import {toPoint, type Point} from '@lopin/domain/geo';
import {z} from 'zod';
import {normaliseAddressId} from './addressId';
import {readAll} from './batches';
import {createHttpClient, type CallOptions} from './httpClient';

const precisionSchema = z.enum([
  'housenumber',
  'street',
  'locality',
  'municipality',
]);

export type GeocodedAddress = {
  id: string;
  type: z.infer<typeof precisionSchema>;
  /** With postcode and town. */
  label: string;
  /** Without them: "8 Avenue de Saint-Ouen". */
  name: string;
  postcode: string | null;
  communeCode: string;
  city: string;
  point: Point;
  /** From 0 to 1. Nonsense still gets answers, which score under 0.5. */
  score: number;
};

export type GeocoderQuery = {
  text: string;
  /** The last word may be unfinished. */
  isBeingTyped?: boolean;
  type?: GeocodedAddress['type'];
  /** An arrondissement's code in Paris, Lyon and Marseille. */
  communeCode?: string;
  postcode?: string;
  /** Only biases the ranking, and lowers the scores of what is far from it. */
  near?: Point;
  limit?: number;
};

// Only the HTTP thread geocodes, so it has the whole limit.
const LIMIT = {calls: 50, perMs: 1000};
const TEXT_LENGTH = {min: 3, max: 200};

const replySchema = z.object({features: z.array(z.unknown())});
const featureSchema = z
  .object({
    geometry: z.object({coordinates: z.tuple([z.number(), z.number()])}),
    properties: z.object({
      id: z.string().transform(normaliseAddressId),
      type: precisionSchema,
      label: z.string(),
      name: z.string(),
      postcode: z.string().nullable().default(null),
      citycode: z.string(),
      city: z.string(),
      score: z.number(),
    }),
  })
  .transform(
    ({geometry, properties: {citycode, ...rest}}): GeocodedAddress => ({
      ...rest,
      communeCode: citycode,
      point: toPoint(geometry.coordinates),
    }),
  );

/** The geocoder refuses a text that does not start with a letter or a digit. */
const acceptedText = (text: string): string =>
  text
    .normalize('NFC')
    .replace(/[\s\p{C}]+/gu, ' ')
    .replace(/^[^\p{Lu}\p{Ll}\d]+/u, '')
    .slice(0, TEXT_LENGTH.max)
    .trimEnd();

export const createGeocoder = (baseUrl: string) => {
  const http = createHttpClient({
    source: 'geocoder',
    limit: LIMIT,
    concurrency: 16,
    maxQueued: 600,
    timeoutMs: 5000,
  });

  return {
    /** Best first. A text too short for the geocoder finds nothing, without a call. */
    search: async (
      query: GeocoderQuery,
      options?: CallOptions,
    ): Promise<GeocodedAddress[]> => {
      const q = acceptedText(query.text);
      if (q.length < TEXT_LENGTH.min) {
        return [];
      }
      const {features} = await http.json(`${baseUrl}/search`, replySchema, {
        ...options,
        query: {
          q,
          autocomplete: query.isBeingTyped ? 1 : 0,
          limit: query.limit ?? 5,
          type: query.type,
          citycode: query.communeCode,
          postcode: query.postcode,
          // To the nearest kilometre or so: enough to rank by, and it tells IGN less.
          lat: query.near?.lat.toFixed(2),
          lon: query.near?.lon.toFixed(2),
        },
      });
      const {items} = await readAll(
        'geocoder',
        features,
        feature => featureSchema.safeParse(feature).data ?? null,
      );
      return items;
    },
  };
};
