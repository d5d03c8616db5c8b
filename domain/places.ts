import {z} from 'zod';
import {pointSchema} from './geo';
import {MAX_QUERY_LENGTH} from './limits';
import {queryNumber} from './wire';

const placeKindSchema = z.enum(['address', 'municipality', 'plot']);

export const placesQuerySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH),
  kind: placeKindSchema.optional(),
  /** Where the user is looking; nearer addresses rank higher. */
  lat: queryNumber(-90, 90).optional(),
  lon: queryNumber(-180, 180).optional(),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;

const placeSchema = z.object({
  kind: placeKindSchema,
  label: z.string(),
  /** What tells namesakes apart: a department, or a plot's municipality. */
  detail: z.string(),
  communeCode: z.string(),
  point: pointSchema,
  /** On a plot, and on an address whose plot is already known. */
  cadastralRef: z.string().optional(),
  /** On a house number: `GET /places/addresses/{addressId}/plot` finds its plot. */
  addressId: z.string().optional(),
});
export type Place = z.infer<typeof placeSchema>;

/** A municipality has no point when the boundaries lack it, or are not loaded yet. */
const suggestionSchema = placeSchema.extend({point: pointSchema.nullable()});
export type Suggestion = z.infer<typeof suggestionSchema>;

export const isOnMap = (place: Suggestion): place is Place =>
  place.point !== null;

export const placesSchema = z.object({
  items: z.array(suggestionSchema),
  /** Why something that the user may expect is not among the items. */
  notice: z
    .enum(['refNotOnPlan', 'registryUnavailable', 'geocoderUnavailable'])
    .optional(),
});
export type Places = z.infer<typeof placesSchema>;
