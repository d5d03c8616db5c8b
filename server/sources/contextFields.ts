import {daySchema} from '@lopin/domain/wire';
import {z} from 'zod';

/** Providers write a missing value as null, as an empty text, or not at all. */
export const optionalText = z
  .string()
  .nullish()
  .transform(text => text?.trim() || null);

const webAddress = z.url({protocol: /^https?$/, normalize: true});

/** The phone opens these, so anything but a web address is dropped. */
export const optionalLink = optionalText.transform(
  text => webAddress.safeParse(text).data ?? null,
);

/** The day that `pattern` finds as groups `year`, `month` and `day`, if it is a real one. */
export const dayIn = (text: string | null, pattern: RegExp): string | null => {
  const {year, month, day} = text?.match(pattern)?.groups ?? {};
  return daySchema.safeParse(`${year}-${month}-${day}`).data ?? null;
};

/** Keeps the first item of each key. */
export const uniqueBy = <Item>(
  items: Item[],
  keyOf: (item: Item) => unknown,
): Item[] => {
  const seen = new Set();
  return items.filter(item => !seen.has(keyOf(item)) && seen.add(keyOf(item)));
};
