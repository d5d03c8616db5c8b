import {setMaxListeners} from 'node:events';
import {join} from 'node:path';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Runtime} from '../runtime';
import {shareInFlight} from '../sources/shareInFlight';
import {openEntries} from './openEntries';

type Call<Value> = (signal: AbortSignal) => Promise<Value>;

export type Cached<Value> = {value: Value; fetchedAt: Date};

/**
 * The stored value, or else what `load` gives, which is then stored. A stale
 * value is returned at once and refreshed behind. A failure is never stored.
 */
type Shelf<Value> = (
  key: string,
  load: Call<Value>,
  signal: AbortSignal,
) => Promise<Cached<Value>>;

type Codec<Value> = {
  encode: (value: Value) => Buffer;
  decode: (bytes: Buffer) => Value;
};

/** A refresh gives up its place in a busy queue, since its reader has an answer. */
const REFRESH_PATIENCE_MS = 5000;

export const openCache = ({
  stateDir,
  clock,
  cacheMaxBytes,
}: Pick<Runtime, 'stateDir' | 'clock'> & {cacheMaxBytes: number}) => {
  const entries = openEntries(join(stateDir, 'cache.db'), cacheMaxBytes);

  const shelf = <Value>(
    name: string,
    maxAgeMs: number,
    {encode, decode}: Codec<Value>,
  ): Shelf<Value> => {
    const share = shareInFlight<Cached<Value>>();
    return async (ownKey, load, signal) => {
      const key = `${name}/${ownKey}`;
      const loadAndStore: Call<Cached<Value>> = async wanted => {
        // One answer can take dozens of calls, which all listen.
        setMaxListeners(0, wanted);
        // Lets a sheet send what it has before a dozen calls are prepared.
        await nextTurn();
        wanted.throwIfAborted();
        const value = await load(wanted);
        const fetchedAt = clock.now();
        entries.write(key, {bytes: encode(value), storedAt: +fetchedAt});
        return {value, fetchedAt};
      };

      const now = +clock.now();
      const stored = entries.read(key, now);
      if (!stored) {
        return share(key, loadAndStore, signal);
      }
      if (now - stored.storedAt > maxAgeMs) {
        const patience = AbortSignal.timeout(REFRESH_PATIENCE_MS);
        // After a failure the stale value stays, and the next read tries again.
        share(key, loadAndStore, patience).catch(() => {});
      }
      return {
        value: decode(stored.bytes),
        fetchedAt: new Date(stored.storedAt),
      };
    };
  };

  return {
    /** Entries outlive a release: rename a shelf when the shape of its values changes. */
    answers: <Value>(name: string, maxAgeMs: number) =>
      shelf<Value>(name, maxAgeMs, {
        encode: value => Buffer.from(JSON.stringify(value)),
        decode: bytes => JSON.parse(bytes.toString()),
      }),
    images: (name: string, maxAgeMs: number) =>
      shelf<Buffer>(name, maxAgeMs, {
        encode: bytes => bytes,
        decode: bytes => bytes,
      }),
    close: entries.close,
  };
};

export type Cache = ReturnType<typeof openCache>;
