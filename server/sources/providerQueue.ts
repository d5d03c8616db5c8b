import PQueue from 'p-queue';
import type {SourceName} from './baseUrls';
import {SourceError} from './SourceError';

/** A provider's published limit, for one IP address. */
type RateLimit = {calls: number; perMs: number};

/**
 * The HTTP thread, the server's loader and a command's loader may all call one
 * provider at once, so each keeps to its part: `requests + 2 × loader = 1`.
 */
export const LIMIT_SHARES = {requests: 0.4, loader: 0.3};

const partOf = (count: number, share: number) =>
  Math.max(1, Math.floor(count * share));

export const shareOf = (limit: RateLimit, share: number): RateLimit => ({
  ...limit,
  calls: partOf(limit.calls, share),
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
// The rest of a limit is kept for users, who would otherwise wait out a spent minute.
const BACKGROUND_SHARE = 0.75;

const pacedQueue = (concurrency: number, limit?: RateLimit) =>
  new PQueue({
    concurrency,
    ...(limit && {
      intervalCap: limit.calls,
      interval: limit.perMs + JITTER_MARGIN_MS,
      strict: true,
    }),
  });

export const createProviderQueue = ({
  source,
  limit,
  concurrency = 8,
  maxQueued = 200,
}: QueueSettings) => {
  const queue = pacedQueue(concurrency, limit);
  const backgroundLane = pacedQueue(
    partOf(concurrency, BACKGROUND_SHARE),
    limit && shareOf(limit, BACKGROUND_SHARE),
  );
  let quietUntil = 0;
  let resume: NodeJS.Timeout | undefined;

  const refuseWhileQuiet = () => {
    if (!queue.isPaused && performance.now() < quietUntil) {
      throw new SourceError(source, 'asked us to wait');
    }
  };

  const enqueue = async <Value>(
    lane: PQueue,
    call: () => Promise<Value>,
    {signal, isBackground}: Turn,
  ): Promise<Value> => {
    const priority = isBackground ? 0 : 1;
    signal?.throwIfAborted();
    refuseWhileQuiet();
    if (lane.sizeBy({priority}) >= maxQueued) {
      throw new SourceError(source, 'too many calls are waiting');
    }
    // The queue hears of an abort only while the call waits; then the call answers for itself.
    const waiting = new AbortController();
    const leave = () => waiting.abort(signal?.reason);
    signal?.addEventListener('abort', leave, {once: true});
    return lane.add(
      () => {
        signal?.removeEventListener('abort', leave);
        refuseWhileQuiet();
        return call();
      },
      {priority, signal: waiting.signal},
    );
  };

  return {
    add: <Value>(call: () => Promise<Value>, turn: Turn): Promise<Value> => {
      const takeTurn = () => enqueue(queue, call, turn);
      return turn.isBackground
        ? enqueue(backgroundLane, takeTurn, turn)
        : takeTurn();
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
