import {subYears} from 'date-fns/subYears';
import {z} from 'zod';
import {daySchema, toDay} from './wire';

const SALES_WINDOW_YEARS = 5;

/** The first day whose sales a sheet still shows. */
export const salesWindowStart = (now: Date): string =>
  toDay(subYears(now, SALES_WINDOW_YEARS));

const unitTypeSchema = z.enum(['house', 'flat', 'outbuilding', 'business']);
export type UnitType = z.infer<typeof unitTypeSchema>;

/** One deed, however many rows and plots it spans. */
const saleSchema = z.object({
  plotRef: z.string(),
  /** The reference in the deed, when the plot has changed since. */
  formerPlotRef: z.string().optional(),
  date: daySchema,
  /** The whole deed's price in euros; null when it is not published. */
  price: z.number().nullable(),
  nature: z.enum([
    'sale',
    'offPlan',
    'buildingLand',
    'auction',
    'exchange',
    'expropriation',
    'other',
  ]),
  propertyType: z.enum([...unitTypeSchema.options, 'land', 'mixed', 'unknown']),
  units: z.array(z.object({type: unitTypeSchema, count: z.int()})),
  plotCount: z.int(),
  /** These three are set only for a market sale of one house, flat or business unit. */
  builtAreaM2: z.number().nullable(),
  rooms: z.int().nullable(),
  pricePerM2: z.number().nullable(),
  landAreaM2: z.number().nullable(),
  /** Set for bare land only. */
  landPricePerM2: z.number().nullable(),
});
export type Sale = z.infer<typeof saleSchema>;

const periodSchema = z.object({from: daySchema, to: daySchema});
export type Period = z.infer<typeof periodSchema>;

const neighbourhoodPricesSchema = z.object({
  propertyType: z.enum(['house', 'flat']),
  count: z.int(),
  radiusM: z.number(),
  period: periodSchema,
  lowerQuartile: z.number(),
  median: z.number(),
  upperQuartile: z.number(),
});
export type NeighbourhoodPrices = z.infer<typeof neighbourhoodPricesSchema>;

export const salesDataSchema = z.object({
  /** Newest first. */
  items: z.array(saleSchema),
  /** The part of the five years that the source covers; null when it does not say. */
  period: periodSchema.nullable(),
  /** From the per-section source, which may hold only part of a deed. */
  isProvisional: z.boolean(),
  neighbourhood: z.array(neighbourhoodPricesSchema),
});
export type SalesData = z.infer<typeof salesDataSchema>;
