import {z} from 'zod';
import {daySchema} from './wire';

export const noiseZoneSchema = z.object({
  plotRef: z.string(),
  /** The loudest zone that touches the plot. */
  zone: z.enum(['A', 'B', 'C', 'D', 'none']),
  airport: z.string().nullable(),
  orderDate: daySchema.nullable(),
  orderUrl: z.string().nullable(),
});
export type NoiseZone = z.infer<typeof noiseZoneSchema>;
