import {z} from 'zod';
import {energyCertSchema} from './energy';
import {outlineSchema, pointSchema} from './geo';
import {zoneTypeSchema} from './planning';
import {PLOT_FILTERS} from './search';
import {daySchema} from './wire';

const certificateSchema = energyCertSchema.pick({
  id: true,
  energyClass: true,
  ghgClass: true,
  issuedAt: true,
  dwellingType: true,
  livingAreaM2: true,
});

const rowSchema = z.object({
  communeCode: z.string(),
  communeName: z.string(),
  address: z.string().nullable(),
  /** In a straight line from a zone's origin. */
  distanceM: z.number().nullable(),
});

const plotRowSchema = rowSchema.extend({
  status: z.literal('resolved'),
  cadastralRef: z.string(),
  centroid: pointSchema,
  geometry: outlineSchema,
  areaM2: z.number(),
  buildingCount: z.int().nullable(),
  builtAreaM2: z.number().nullable(),
  poolCount: z.int(),
  zoneType: zoneTypeSchema.nullable(),
  /** The newest current certificate that meets the filters. */
  certificate: certificateSchema.nullable(),
});
export type PlotRow = z.infer<typeof plotRowSchema>;

/** A matching certificate whose plot could not be found. */
const unresolvedRowSchema = rowSchema.extend({
  status: z.literal('unresolved'),
  cadastralRef: z.null(),
  /** The certificate's own point, which may be only its street's or its town's. */
  centroid: pointSchema.nullable(),
  certificate: certificateSchema,
  uncheckedFilters: z.array(z.enum(PLOT_FILTERS)),
});

export type SearchRow = PlotRow | z.infer<typeof unresolvedRowSchema>;

/** Counts municipalities, or the arrondissements of Paris, Lyon and Marseille. */
const coverageSchema = z.object({
  ready: z.int(),
  total: z.int(),
  failed: z.array(z.object({communeCode: z.string(), name: z.string()})),
  /** False while work goes on: send the same request again. */
  final: z.boolean(),
  /** No municipality left out could change the rows. If one could, asking again searches further. */
  complete: z.boolean(),
  /** Every row's address and ratings were looked up; if not, `?load=details` loads them. */
  detailed: z.boolean(),
});
export type Coverage = z.infer<typeof coverageSchema>;

export const searchAnswerSchema = z.object({
  items: z.array(
    z.discriminatedUnion('status', [plotRowSchema, unresolvedRowSchema]),
  ),
  count: z.int(),
  cap: z.int(),
  /** More matched than the cap lets through. */
  truncated: z.boolean(),
  /** When the oldest data behind the rows was last checked against its source. */
  dataDate: daySchema,
  coverage: coverageSchema,
  zone: outlineSchema.optional(),
});
export type SearchAnswer = z.infer<typeof searchAnswerSchema>;
