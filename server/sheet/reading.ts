import type {Plot} from '@lopin/domain/plot';
import type {
  Section,
  SectionData,
  SectionName,
  SectionStatus,
  Source,
} from '@lopin/domain/sheet';
import {toDay} from '@lopin/domain/wire';
import type {Cache} from '../cache/openCache';
import {ApiError} from '../http/ApiError';
import type {Log} from '../runtime';
import type {ContextSources} from '../sources/contextSources';

/** A section before it is credited; `url` replaces the section's usual link. */
export type Reading<Name extends SectionName> = {
  status: SectionStatus;
  data: SectionData<Name> | null;
  reason?: Section['reason'];
  url?: string | null;
} & Pick<Source, 'date' | 'dateKind'>;

/** Resolves without waiting when all is on disk, and ends promptly once `signal` aborts. */
export type Reader<Name extends SectionName> = (
  plot: Plot,
  signal: AbortSignal,
) => Promise<Reading<Name>>;

export type ContextStores = {cache: Cache; sources: ContextSources; log: Log};

export const editionOf = (date: string) =>
  ({date, dateKind: 'edition'}) as const;

/** A section made of several answers is as old as the oldest. */
export const retrievedAt = (...times: (Date | number)[]) =>
  ({
    date: toDay(new Date(Math.min(...times.map(Number)))),
    dateKind: 'retrieved',
  }) as const;

export const statusOfList = (items: unknown[]) =>
  items.length > 0 ? 'ok' : 'empty';

/** For `catch`: logs why an answer is missing, unless it was only given up on. */
export const asMissing = (log: Log) => (error: Error) => {
  if (error instanceof ApiError) {
    log.warn(error.message);
  } else if (error.name !== 'AbortError') {
    log.error({stack: error.stack});
  }
  return null;
};

export const UNAVAILABLE = {
  status: 'unavailable',
  data: null,
  date: null,
  dateKind: 'retrieved',
} as const;
