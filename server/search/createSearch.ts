import {setTimeout as sleep} from 'node:timers/promises';
import {
  hasCertificateFilter,
  sortOf,
  type SearchRequest,
} from '@lopin/domain/search';
import type {SearchAnswer} from '@lopin/domain/searchAnswer';
import {toDay} from '@lopin/domain/wire';
import {LRUCache} from 'lru-cache';
import type {Part} from '../atlas/parts';
import type {Services} from '../services';
import type {SearchArea} from './query/searchJob';
import type searchTask from './query/searchTask';
import type {Findings} from './query/searchTask';
import {
  createSearchRun,
  MAX_NEW_MUNICIPALITIES,
  type SearchRun,
} from './searchRun';

type Search = {
  request: SearchRequest;
  area: SearchArea;
  cap: number;
  /** Loads the addresses and ratings of the rows, rather than more municipalities. */
  loadsDetails: boolean;
};

const SEARCH_TASK = new URL('./query/searchTask.ts', import.meta.url);
// How long a request waits for loads and the geocoder before it answers with the rows so far.
const PATIENCE_MS = 1000;
const MAX_RUNS = 1000;
const ABANDONED_AFTER_MS = 60_000;

const partsFor = (request: SearchRequest): Part[] => {
  const parts: Part[] = ['plots'];
  if (hasCertificateFilter(request.filters) || sortOf(request) === 'newest') {
    parts.push('certificates');
  }
  if (request.filters.zoneTypes?.length) {
    parts.push('zoning');
  }
  return parts;
};

/** Answers a search, loading and resolving what it lacks for as long as a request can wait. */
export const createSearch = (services: Services) => {
  const {atlas, workers, clock} = services;
  const runs = new LRUCache<string, SearchRun>({
    max: MAX_RUNS,
    ttl: ABANDONED_AFTER_MS,
    updateAgeOnGet: true,
    memoMethod: () => createSearchRun(services),
  });

  const advance = async (search: Search, run: SearchRun) => {
    const {request, area, cap, loadsDetails} = search;
    const parts = partsFor(request);
    const job = {...area, filters: request.filters, sort: sortOf(request)};
    const mayStopEarly = job.sort === 'distance' || job.sort === 'reference';
    const deadline = performance.now() + PATIENCE_MS;
    for (;;) {
      // Addresses placed while the worker reads would be missing from its rows.
      const mayBeOutdated = run.isResolving();
      const found = await workers.run<typeof searchTask>(SEARCH_TASK, {
        ...job,
        cap,
        parts,
        now: clock.now(),
      });
      const progress = loadsDetails
        ? run.load(found.undetailed, ['certificates'])
        : (run.load(found.missing, parts, mayStopEarly) ??
          run.resolve(found.unplaced));
      if (!progress && !mayBeOutdated) {
        return {found, final: true};
      }
      const leftMs = Math.max(0, deadline - performance.now());
      const outcome = await Promise.race([
        progress,
        sleep(leftMs, 'late', {ref: false}),
      ]);
      if (outcome === 'late' || leftMs === 0) {
        return {found, final: false};
      }
    }
  };

  const refreshStale = ({stale}: Findings) => {
    for (const {code, part} of stale.slice(0, MAX_NEW_MUNICIPALITIES)) {
      atlas.request(code, part, 'background');
    }
  };

  return async (search: Search) => {
    const {request, area, cap, loadsDetails} = search;
    const key = JSON.stringify([{...request, labels: null}, cap, loadsDetails]);
    const run = runs.memo(key);
    const {found, final} = await advance(search, run);
    if (final) {
      runs.delete(key);
      refreshStale(found);
    }
    const summary: Omit<SearchAnswer, 'items' | 'zone'> = {
      count: found.count,
      cap,
      truncated: found.truncated,
      dataDate: toDay(new Date(found.checkedAt)),
      coverage: {
        ready: found.readyCount,
        total: area.codes.length,
        failed: found.missing
          .filter(code => run.failed.has(code))
          .map(communeCode => ({
            communeCode,
            name: atlas.municipality(communeCode)?.name ?? communeCode,
          })),
        final,
        complete: found.missing.length === 0,
        detailed: found.undetailed.length === 0,
      },
    };
    return {itemsJson: found.itemsJson, summary};
  };
};
