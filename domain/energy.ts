import {z} from 'zod';
import {daySchema} from './wire';

export const RATINGS = ['A', 'B', 'C', 'D', 'E', 'F', 'G'] as const;
export const ratingSchema = z.enum(RATINGS);
export type Rating = z.infer<typeof ratingSchema>;

const dwellingTypeSchema = z.enum(['house', 'flat', 'building']);
export type DwellingType = z.infer<typeof dwellingTypeSchema>;

const heatingEnergySchema = z.enum([
  'electricity',
  'gas',
  'oil',
  'wood',
  'district',
  'other',
]);
export type HeatingEnergy = z.infer<typeof heatingEnergySchema>;

/** How a certificate was tied to its plot; `nearest` is approximate. */
const linkMethodSchema = z.enum(['declared', 'point', 'nearest']);
export type LinkMethod = z.infer<typeof linkMethodSchema>;

export const energyCertSchema = z.object({
  id: z.string(),
  plotRef: z.string(),
  energyClass: ratingSchema,
  ghgClass: ratingSchema,
  consumptionKwhM2Year: z.number().nullable(),
  emissionsKgCo2M2Year: z.number().nullable(),
  issuedAt: daySchema,
  visitedAt: daySchema.nullable(),
  expiresAt: daySchema,
  dwellingType: dwellingTypeSchema.nullable(),
  livingAreaM2: z.number().nullable(),
  heatingEnergy: heatingEnergySchema.nullable(),
  yearlyCostEur: z.number().nullable(),
  address: z.string().nullable(),
  linkMethod: linkMethodSchema,
});
export type EnergyCert = z.infer<typeof energyCertSchema>;

export const energyDataSchema = z.object({
  /** The plot's current certificates, newest first. */
  items: z.array(energyCertSchema),
});
export type EnergyData = z.infer<typeof energyDataSchema>;
