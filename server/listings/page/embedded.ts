import type {CheerioAPI} from 'cheerio/slim';
import type {RawFacts} from '../clues';

/** What a page holds as data, and the prose among it. Undefined when the page is not of its kind. */
export type PageReader = (
  $: CheerioAPI,
) => {facts: RawFacts; texts?: unknown[]} | undefined;

// Portals change their data without notice, so none of these helpers throws.

export const parseJson = (text: unknown): unknown => {
  try {
    return typeof text === 'string' ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
};

/** The value at a dotted path. */
export const dig = (root: unknown, path: string): unknown =>
  path
    .split('.')
    .reduce(
      (value, key) => (value as Record<string, unknown> | undefined)?.[key],
      root,
    );

/** A list, from a value that may be one, a single item or missing. */
export const toList = (value: unknown): unknown[] => [value ?? []].flat();

export const findBy = (list: unknown, key: string, wanted: string): unknown =>
  toList(list).find(item => dig(item, key) === wanted);

export const toText = (value: unknown): string =>
  typeof value === 'string' || typeof value === 'number' ? `${value}` : '';

export const toLetter = (value: unknown) => toText(value).trim().toUpperCase();

export const toPin = (lat: unknown, lon: unknown, radiusM: number | null) => ({
  lat: parseFloat(toText(lat)) || undefined,
  lon: parseFloat(toText(lon)),
  radiusM,
});
