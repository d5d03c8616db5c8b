import type {Part} from '../atlas/parts';
import {ApiError} from '../http/ApiError';
import type {Services} from '../services';
import type {Unplaced} from './query/readRows';
import {resolveAddresses} from './resolveAddresses';

/** What one search may ask of the public sources; asking again searches further. */
export const MAX_NEW_MUNICIPALITIES = 40;
const MAX_LOADS_AT_ONCE = 4;
// A second of the geocoder's allowance, after which the rows are read again.
const ADDRESSES_AT_ONCE = 50;

const isStillLoading = (error: unknown) =>
  error instanceof ApiError && error.code === 'still_loading';

/**
 * The slow work of one search, which outlives a request. Each step starts what
 * it can, and returns a promise of the next progress, or null when it has no more to do.
 */
export const createSearchRun = (services: Services) => {
  const started = new Set<string>();
  const failed = new Set<string>();
  const loading = new Map<string, Promise<unknown>>();
  const asked = new Set<string>();
  let resolving: Promise<unknown> | null = null;

  const startLoading = (code: string, parts: Part[]) => {
    started.add(code);
    loading.set(
      code,
      services.atlas
        .ensure(code, parts, 'area')
        .catch(error => isStillLoading(error) || failed.add(code))
        .finally(() => loading.delete(code)),
    );
  };

  /** When the first codes may settle the answer, loads start one at a time. */
  const load = (codes: string[], parts: Part[], mayStopEarly = false) => {
    const finished = mayStopEarly ? started.size - loading.size : Infinity;
    const room = Math.min(MAX_LOADS_AT_ONCE, 1 + finished);
    for (const code of codes) {
      const isAllowed =
        started.has(code) || started.size < MAX_NEW_MUNICIPALITIES;
      const isIdle = !failed.has(code) && !loading.has(code);
      if (isAllowed && isIdle && loading.size < room) {
        startLoading(code, parts);
      }
    }
    return loading.size > 0 && codes.some(code => !failed.has(code))
      ? Promise.race(loading.values())
      : null;
  };

  const resolve = (unplaced: Unplaced[]) => {
    const keyOf = (address: Unplaced) =>
      address.communeCode + address.addressKey;
    const next = unplaced
      .filter(address => !asked.has(keyOf(address)))
      .slice(0, ADDRESSES_AT_ONCE);
    if (!resolving && next.length > 0) {
      next.forEach(address => asked.add(keyOf(address)));
      resolving = resolveAddresses(services, next)
        .catch((error: Error) => services.log.error({stack: error.stack}))
        .finally(() => (resolving = null));
    }
    return resolving;
  };

  return {load, resolve, failed, isResolving: () => resolving !== null};
};

export type SearchRun = ReturnType<typeof createSearchRun>;
