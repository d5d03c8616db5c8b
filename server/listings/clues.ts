import {listingFactsSchema, type ListingFacts} from '@lopin/domain/listing';
import {readTypedNumber} from '@lopin/domain/typedNumber';
import type {TypedRef} from '@lopin/domain/typedRef';

/** The first of `names` that fits the rest counts. With none, the postcode stands alone. */
export type TownMention = {
  names: string[];
  postcode?: string;
  department?: string;
};

/** What one reader found: facts, and what is too loose to be one. */
export type Clues = ListingFacts & {
  department?: string;
  towns?: TownMention[];
  /** An address that nothing ties to the property or to the agency. */
  looseAddress?: string;
  refs?: TypedRef[];
};

export type RawFacts = Partial<Record<keyof ListingFacts, unknown>>;

/** Pages give a figure as a number or as French text. */
export const toNumber = (value: unknown): number | undefined =>
  typeof value === 'number'
    ? value
    : readTypedNumber(typeof value === 'string' ? value.slice(0, 40) : '', 'm²')
        .value;

/** Keeps the values that are valid facts, so that one bad value costs only itself. */
export const keepValid = (raw: RawFacts): ListingFacts =>
  Object.fromEntries(
    Object.entries(listingFactsSchema.shape).flatMap(([name, schema]) => {
      const {data} = schema.safeParse(raw[name as keyof ListingFacts]);
      return data === undefined ? [] : [[name, data]];
    }),
  );

const isKnown = (value: unknown) =>
  Array.isArray(value) ? value.length > 0 : value !== undefined;

/** The first layer that knows a fact gives it. */
export const mergeClues = (layers: Clues[]): Clues =>
  Object.fromEntries(
    layers
      .toReversed()
      .flatMap(Object.entries)
      .filter(([, value]) => isKnown(value)),
  );
