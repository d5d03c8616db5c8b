import {z} from 'zod';
import {daySchema} from './wire';

/** A smaller overlap is a sliver between two plans drawn apart. */
export const MIN_ZONE_SHARE = 0.01;

export const ZONE_TYPES = ['U', 'AU', 'A', 'N'] as const;
export const zoneTypeSchema = z.enum(ZONE_TYPES);
export type ZoneType = z.infer<typeof zoneTypeSchema>;

const documentTypeSchema = z.enum([
  'PLU',
  'PLUi',
  'POS',
  'PSMV',
  'carte',
  'RNU',
]);
export type DocumentType = z.infer<typeof documentTypeSchema>;

const planningZoneSchema = z.object({
  plotRef: z.string(),
  zoneCode: z.string(),
  /** Null under a carte communale or the RNU. */
  zoneType: zoneTypeSchema.nullable(),
  /** The source's own type: `AUc`, `AUs`, `Nh`, or a carte communale's `01` to `03`. */
  sourceType: z.string().nullable(),
  description: z.string().nullable(),
  share: z.number().min(0).max(1),
  documentType: documentTypeSchema.nullable(),
  documentDate: daySchema.nullable(),
  regulationUrl: z.string().nullable(),
});
export type PlanningZone = z.infer<typeof planningZoneSchema>;

/** Otherwise its zones are strips, often of a neighbour's plan spilling over the border. */
export const isMostlyZoned = (zones: PlanningZone[]) =>
  zones.reduce((sum, {share}) => sum + share, 0) >= 0.5;

export const planningDataSchema = z.object({
  /** Largest share first. */
  items: z.array(planningZoneSchema),
});
export type PlanningData = z.infer<typeof planningDataSchema>;

export const PLANNING_RULE_KINDS = [
  'prescription',
  'easement',
  'notice',
] as const;
const ruleKindSchema = z.enum(PLANNING_RULE_KINDS);
export type PlanningRuleKind = z.infer<typeof ruleKindSchema>;

const planningRuleSchema = z.object({
  kind: ruleKindSchema,
  /** The national code: `typepsc`, `suptype` in lower case, or `typeinf`. */
  code: z.string(),
  subCode: z.string().nullable(),
  /** The plan's own wording. */
  label: z.string().nullable(),
  documentUrl: z.string().nullable(),
});
export type PlanningRule = z.infer<typeof planningRuleSchema>;

export const planningDetailSchema = z.object({
  items: z.array(planningRuleSchema),
  /** Kinds whose source failed, so that `items` may lack some. */
  failed: z.array(ruleKindSchema),
});
export type PlanningDetail = z.infer<typeof planningDetailSchema>;
