import {z} from 'zod';
import {daySchema} from './wire';

export const GEOHAZARD_LINES = [
  'clay',
  'radon',
  'seismic',
  'flood',
  'cavities',
  'preventionPlans',
  'disasters',
  'sevesoSites',
  'pollutedSites',
] as const;
export type GeohazardLine = (typeof GEOHAZARD_LINES)[number];

/** How far around the plot's centre each inventory is read, in metres. */
export const NEARBY_RADIUS_M = {
  cavities: 500,
  sevesoSites: 3000,
  pollutedSites: 500,
} as const;

const siteSchema = z.object({
  name: z.string().nullable(),
  distanceM: z.number().nullable(),
  url: z.string().nullable(),
});

/** A field is null when its source failed (see `failed`) or does not map the place. */
export const geohazardReportSchema = z.object({
  plotRef: z.string(),
  clayShrinkSwell: z.enum(['none', 'low', 'medium', 'high']).nullable(),
  radonClass: z.int().min(1).max(3).nullable(),
  seismicZone: z.int().min(1).max(5).nullable(),
  /** False means "no mapped flood zone", never "safe". */
  floodZone: z.boolean().nullable(),
  /** The most frequent mapped flood that reaches the plot's centre. */
  floodFrequency: z.enum(['frequent', 'medium', 'rare']).nullable(),
  cavityNearby: z.boolean().nullable(),
  /** Sites are listed nearest first. */
  cavities: z
    .array(siteSchema.extend({type: z.string().nullable()}))
    .nullable(),
  sevesoSites: z
    .array(siteSchema.extend({tier: z.enum(['upper', 'lower'])}))
    .nullable(),
  pollutedSites: z
    .array(siteSchema.extend({kind: z.enum(['polluted', 'formerActivity'])}))
    .nullable(),
  /** The municipality's plans, which may not reach the plot. */
  preventionPlans: z
    .array(
      z.object({
        name: z.string(),
        kind: z.enum(['natural', 'technological', 'mining']),
      }),
    )
    .nullable(),
  /** The municipality's natural disaster orders, newest first, dated by the event's first day. */
  disasters: z
    .array(z.object({label: z.string(), date: daySchema.nullable()}))
    .nullable(),
  failed: z.array(z.enum(GEOHAZARD_LINES)),
});
export type GeohazardReport = z.infer<typeof geohazardReportSchema>;

export type FloodFrequency = NonNullable<GeohazardReport['floodFrequency']>;
export type Cavity = NonNullable<GeohazardReport['cavities']>[number];
export type SevesoSite = NonNullable<GeohazardReport['sevesoSites']>[number];
export type PollutedSite = NonNullable<
  GeohazardReport['pollutedSites']
>[number];
export type PreventionPlan = NonNullable<
  GeohazardReport['preventionPlans']
>[number];
export type Disaster = NonNullable<GeohazardReport['disasters']>[number];
