import PQueue from 'p-queue';
import type {SourceName} from './baseUrls';
import {SourceError} from './SourceError';

/** A provider's published limit, for one IP address. */
export type RateLimit = {calls: number; perMs: number};

/**
 * The HTTP thread, the server's loader and a command's loader may all call one
 * provider at once, so each keeps to its part: `requests + 2 × loader = 1`.
 */
export const LIMIT_SHARES = {requests: 0.4, loader: 0.3};

export const shareOf = (limit: RateLimit, share: number): RateLimit => ({
  ...limit,
  calls: Math.floor(limit.calls * share),
});

export type QueueSettings = {
  source: SourceName;
  /** None for file hosts, which publish none. */
  limit?: RateLimit;
  concurrency?: number;
  /** Further calls are refused at once. */
  maxQueued?: number;
};

export type Turn = {
  /** Drops the call, queued or running; it then rejects with the signal's reason. */
  signal?: AbortSignal;
  /** Waits behind every call that a user waits for. */
  isBackground?: boolean;
};

// Calls that leave a second apart can arrive closer together.
const JITTER_MARGIN_MS = 150;
// Past this, failing at once serves a caller better than waiting.
const LONGEST_PAUSE_MS = 10_000;

export const createProviderQueue = ({
  source,
  limit,
  concurrency = 8,
  maxQueued = 200,
}: QueueSettings) => {
  const queue = new PQueue({
    concurrency,
    ...(limit && {
      intervalCap: limit.calls,
      interval: limit.perMs + JITTER_MARGIN_MS,
      strict: true,
    }),
  });
  let quietUntil = 0;
  let resume: NodeJS.Timeout | undefined;

  const refuseWhileQuiet = () => {
    if (!queue.isPaused && performance.now() < quietUntil) {
      throw new SourceError(source, 'asked us to wait');
    }
  };

  return {
    add: async <Value>(
      call: () => Promise<Value>,
      {signal, isBackground}: Turn,
    ): Promise<Value> => {
      const priority = isBackground ? 0 : 1;
      signal?.throwIfAborted();
      refuseWhileQuiet();
      if (queue.sizeBy({priority}) >= maxQueued) {
        throw new SourceError(source, 'too many calls are waiting');
      }
      // The queue hears of an abort only while the call waits; then the call answers for itself.
      const waiting = new AbortController();
      const leave = () => waiting.abort(signal?.reason);
      signal?.addEventListener('abort', leave, {once: true});
      return queue.add(
        () => {
          signal?.removeEventListener('abort', leave);
          refuseWhileQuiet();
          return call();
        },
        {priority, signal: waiting.signal},
      );
    },

    /** Sends nothing for this long, as a 429 asks. */
    keepQuiet: (ms: number) => {
      if (performance.now() + ms <= quietUntil) {
        return;
      }
      quietUntil = performance.now() + ms;
      clearTimeout(resume);
      if (ms > LONGEST_PAUSE_MS) {
        queue.start();
        return;
      }
      queue.pause();
      resume = setTimeout(() => {
        quietUntil = 0;
        queue.start();
      }, ms);
    },
  };
};
