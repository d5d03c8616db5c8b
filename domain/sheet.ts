import {z} from 'zod';
import {energyDataSchema} from './energy';
import {geohazardReportSchema} from './geohazard';
import {noiseZoneSchema} from './noise';
import {planningDataSchema, planningDetailSchema} from './planning';
import {plotSchema} from './plot';
import {risksDataSchema} from './risk';
import {salesDataSchema} from './sale';
import {daySchema} from './wire';

const sourceSchema = z.object({
  name: z.string(),
  url: z.string(),
  /** Null while there is no answer to date. */
  date: daySchema.nullable(),
  /** `retrieved` where the source gives no date of its own. */
  dateKind: z.enum(['edition', 'retrieved']),
});
export type Source = z.infer<typeof sourceSchema>;

const statusSchema = z.enum([
  'ok',
  'loading',
  'empty',
  'notCovered',
  'unavailable',
  'locked',
]);
export type SectionStatus = z.infer<typeof statusSchema>;

const sectionOf = <Data extends z.ZodType>(data: Data) =>
  z.object({
    status: statusSchema,
    source: sourceSchema,
    /** Set when `ok`. An `empty` list section keeps it, with no items. */
    data: data.nullable(),
    /** Why there is nothing, when the source says more than "nothing". */
    reason: z.enum(['salesNotPublished', 'planNotPublished']).optional(),
  });

export const sectionsSchema = z.object({
  identity: sectionOf(plotSchema),
  sales: sectionOf(salesDataSchema),
  energy: sectionOf(energyDataSchema),
  risks: sectionOf(risksDataSchema),
  noise: sectionOf(noiseZoneSchema),
  planning: sectionOf(planningDataSchema),
  geohazard: sectionOf(geohazardReportSchema),
  planningDetail: sectionOf(planningDetailSchema),
});
export type Sections = z.infer<typeof sectionsSchema>;
export type SectionName = keyof Sections;
export type Section<Name extends SectionName = SectionName> = Sections[Name];
export type SectionData<Name extends SectionName> = NonNullable<
  Sections[Name]['data']
>;

export const sectionNameSchema = sectionsSchema.keyof();
/** In the order that the sheet and the report show them. */
export const SECTION_NAMES = sectionNameSchema.options;

export const isProSection = (name: SectionName): boolean =>
  name === 'geohazard' || name === 'planningDetail';

export const sheetSchema = z.object({
  plot: plotSchema,
  sections: sectionsSchema,
});
export type Sheet = z.infer<typeof sheetSchema>;
