import {LRUCache} from 'lru-cache';
import {tryAgainLater} from '../http/ApiError';
import type {Runtime} from '../runtime';
import {createLoadQueue} from './loadQueue';
import {
  isStale,
  PREREQUISITES,
  PRIORITIES,
  type Loadable,
  type PartState,
  type Priority,
} from './parts';
import type {AtlasReader} from './reader';
import type {Loader} from './startLoader';

/** Under the app's own timeout, so that it hears `still_loading` and asks again. */
const LONGEST_WAIT_MS = 12_000;
/** After a failure only a tap asks the source again at once. */
const PAUSE_AFTER_FAILURE_MS = 5000;
/** Longer where there is older data to serve meanwhile. */
const PAUSE_WHILE_STALE_MS = 60_000;
/** Unprompted retries, each after twice the pause of the last: about five minutes in all. */
const MAX_RETRIES = 6;
const FAILURE_MEMORY = {max: 5000, ttl: 10 * 60_000};

type Load = {priority: Priority; done: Promise<{skippedRows: number}>};
type Failure = {
  error: unknown;
  at: number;
  count: number;
  retry?: NodeJS.Timeout;
};

const ignore = () => {};

const waitAWhile = (loads: Promise<unknown>[]) =>
  new Promise<void>((resolve, reject) => {
    const timer = setTimeout(
      () =>
        reject(tryAgainLater('still_loading', 'The data is on its way.', 2)),
      LONGEST_WAIT_MS,
    );
    Promise.all(loads)
      .finally(() => clearTimeout(timer))
      .then(() => resolve(), reject);
  });

/**
 * Decides what loads and when. What is loaded is always read from the file, so
 * that the work of another process counts at once.
 */
export const createLoading = (
  {clock, log}: Runtime,
  {storedPart}: AtlasReader,
  loader: Loader,
) => {
  const queue = createLoadQueue();
  const loads = new Map<string, Load>();
  const failures = new LRUCache<string, Failure>({
    ...FAILURE_MEMORY,
    dispose: ({retry}) => clearTimeout(retry),
  });
  let isStopped = false;

  const noteFailure = (code: string, part: Loadable, error: Error) => {
    if (isStopped) {
      return;
    }
    log.warn({part, problem: error.message}, 'A load failed');
    const count = (failures.get(code + part)?.count ?? 0) + 1;
    const failure: Failure = {error, count, at: clock.now().getTime()};
    if (count <= MAX_RETRIES) {
      failure.retry = setTimeout(
        () => load(code, part, 'background'),
        PAUSE_AFTER_FAILURE_MS * 2 ** (count - 1),
      ).unref();
    }
    failures.set(code + part, failure);
  };

  /** Starts a load or joins the one under way, raising its priority and its prerequisite's. */
  const load = (
    code: string,
    part: Loadable,
    priority: Priority,
    isForced = false,
  ): Load['done'] => {
    const key = code + part;
    const first = PREREQUISITES[part];
    const prerequisite =
      first && !storedPart(code, first) && load(code, first, priority);

    const underWay = loads.get(key);
    if (underWay) {
      if (
        PRIORITIES.indexOf(priority) < PRIORITIES.indexOf(underWay.priority)
      ) {
        underWay.priority = priority;
        queue.move(key, priority);
      }
      return underWay.done;
    }

    const run = async () => {
      try {
        await prerequisite;
        const report = await queue.add(key, part, started.priority, () =>
          loader.run('load', code, started.priority, {part, isForced}),
        );
        failures.delete(key);
        log.info({part, ...report}, 'Loaded');
        return report;
      } catch (error) {
        noteFailure(code, part, error as Error);
        throw error;
      } finally {
        loads.delete(key);
      }
    };
    const started: Load = {priority, done: run()};
    started.done.catch(ignore);
    loads.set(key, started);
    return started.done;
  };

  const failedWithin = (code: string, part: Loadable, ms: number) => {
    const failure = failures.get(code + part);
    return failure && clock.now().getTime() - failure.at < ms ? failure : null;
  };

  /** Null when the part can be served now, in which case it refreshes if stale. */
  const need = (
    code: string,
    part: Loadable,
    priority: Priority,
  ): Promise<unknown> | null => {
    const stored = storedPart(code, part);
    if (!stored) {
      const failure = failedWithin(code, part, PAUSE_AFTER_FAILURE_MS);
      return failure && priority !== 'tap'
        ? Promise.reject(failure.error)
        : load(code, part, priority);
    }
    if (
      isStale(part, stored, clock.now()) &&
      !failedWithin(code, part, PAUSE_WHILE_STALE_MS)
    ) {
      const first = PREREQUISITES[part];
      if (first) {
        request(code, first, 'background');
      }
      void load(code, part, 'background');
    }
    return null;
  };

  /** A part stays `failed` through unprompted retries, so that a search can end. */
  const state = (code: string, part: Loadable): PartState => {
    const stored = storedPart(code, part);
    if (stored) {
      return {status: 'ready', ...stored};
    }
    const underWay = loads.get(code + part);
    if (failures.has(code + part) && underWay?.priority !== 'tap') {
      return {status: 'failed'};
    }
    return {status: underWay ? 'loading' : 'missing'};
  };

  /** Starts what is missing or stale, without waiting. */
  const request = (
    code: string,
    part: Loadable,
    priority: Priority,
  ): PartState => {
    need(code, part, priority)?.catch(ignore);
    return state(code, part);
  };

  return {
    state,
    request,

    /** Resolves once the parts can be served. Rejects with a 503 if they fail or take long. */
    ensure: async (
      code: string,
      parts: readonly Loadable[],
      priority: Priority,
    ): Promise<void> => {
      const pending = parts.flatMap(part => need(code, part, priority) ?? []);
      if (pending.length > 0) {
        await waitAWhile(pending);
      }
    },

    /** The same for a sheet's section, which has a longer patience of its own. */
    whenReady: async (code: string, part: Loadable): Promise<void> => {
      await need(code, part, 'tap');
    },

    /** Asks the source now, however long it takes. `isForced` reloads an unchanged edition too. */
    refresh: (code: string, part: Loadable, isForced = false) =>
      load(code, part, 'tap', isForced),

    stopRetrying: () => {
      isStopped = true;
      failures.clear();
    },
  };
};

export type Loading = Omit<ReturnType<typeof createLoading>, 'stopRetrying'>;
