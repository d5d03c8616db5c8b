import {z} from 'zod';

/** A calendar day, `YYYY-MM-DD`. Such strings sort as their dates do. */
export const daySchema = z.iso.date();
export const instantSchema = z.iso.datetime({offset: true});

export const toDay = (instant: Date): string =>
  instant.toISOString().slice(0, 10);

/** A number in a query string. Plain coercion would read an empty value as 0. */
export const queryNumber = (min: number, max: number) =>
  z.string().trim().min(1).pipe(z.coerce.number<string>().min(min).max(max));

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({items: z.array(item)});

export const errorSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** The path of the input at fault, on a 400. */
    field: z.string().optional(),
  }),
});
export type ErrorBody = z.infer<typeof errorSchema>;
