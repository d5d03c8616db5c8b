import {z} from 'zod';

const NATURAL_RISKS = [
  'flood',
  'groundwater',
  'coastalFlood',
  'earthquake',
  'groundMovement',
  'coastalErosion',
  'clay',
  'avalanche',
  'wildfire',
  'volcano',
  'storm',
  'radon',
] as const;

const TECHNOLOGICAL_RISKS = [
  'industry',
  'nuclear',
  'pipeline',
  'dangerousGoods',
  'soilPollution',
  'dam',
  'mining',
] as const;

const riskItemSchema = z.object({
  plotRef: z.string(),
  kind: z.enum(['natural', 'technological']),
  /** `other` is a risk that the source has added since: show its own label. */
  code: z.enum([...NATURAL_RISKS, ...TECHNOLOGICAL_RISKS, 'other']),
  label: z.string(),
  level: z.enum(['low', 'medium', 'high', 'unknown']),
  /** `plot`: at the plot's centre. `municipality`: somewhere in the municipality. */
  scope: z.enum(['plot', 'municipality']),
});
export type RiskItem = z.infer<typeof riskItemSchema>;

export const risksDataSchema = z.object({
  /** Those at the plot come first. */
  items: z.array(riskItemSchema),
  /** The report for the point failed, so nothing is known of the plot itself. */
  isMunicipalityOnly: z.boolean(),
});
export type RisksData = z.infer<typeof risksDataSchema>;
