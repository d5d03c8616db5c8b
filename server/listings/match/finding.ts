import type {ListingFacts, Reason} from '@lopin/domain/listing';
import type {Prospect} from './gather';
import {ELECTRICITY_FACTORS, TOLERANCE, type Grade} from './thresholds';

export type Finding = {grade: Grade; reason?: Reason};

/** Holds one fact against one record. Undefined when either lacks it. */
export type Comparison = (
  facts: ListingFacts,
  prospect: Prospect,
) => Finding | undefined;

export const isSameWhole = (one: number, other: number) =>
  Math.abs(one - other) < TOLERANCE.wholeUnit;

/** The factors under which a certificate has been read since its issue, the first one first. */
export const factorsSince = (issuedAt: string): number[] =>
  ELECTRICITY_FACTORS.filter(({until}) => issuedAt < until).map(
    ({factor}) => factor,
  );
