import {z} from 'zod';
import {cadastralRefSchema} from './cadastralRef';
import {outlineSchema, pointSchema} from './geo';
import {daySchema, instantSchema, queryNumber} from './wire';

const postalAddressSchema = z.object({
  /** Number and street: "8 Avenue de Saint-Ouen". */
  street: z.string(),
  /** The same with postcode and town. */
  label: z.string(),
  point: pointSchema,
});
export type PostalAddress = z.infer<typeof postalAddressSchema>;

export const plotSchema = z.object({
  cadastralRef: cadastralRefSchema,
  communeCode: z.string(),
  communeName: z.string(),
  /** The registered area, or the measured one when none is registered. */
  areaM2: z.number(),
  areaIsMeasured: z.boolean(),
  geometry: outlineSchema,
  /** Always inside the plot. */
  centroid: pointSchema,
  /** Both are null where the registry publishes no buildings. */
  buildingCount: z.int().nullable(),
  builtAreaM2: z.number().nullable(),
  poolCount: z.int(),
  /** Null until the municipality's addresses are loaded. */
  addresses: z.array(postalAddressSchema).nullable(),
  /** The land registry's edition. */
  editionDate: daySchema,
  fetchedAt: instantSchema,
});
export type Plot = z.infer<typeof plotSchema>;

export const plotAtQuerySchema = z.object({
  lat: queryNumber(-90, 90),
  lon: queryNumber(-180, 180),
});
