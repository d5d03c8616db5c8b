import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {MessageChannel} from 'node:worker_threads';
import Database from 'better-sqlite3';
import {Piscina} from 'piscina';
import {SourceError} from '../sources/SourceError';
import type {SalesProgress} from './buildSales';
import type {BuildOrder} from './buildTask';
import {salesPaths} from './schema';

const LOCK_RETRY_MS = 250;

const tryToLock = (lock: Database.Database): boolean => {
  try {
    return lock.exec('BEGIN EXCLUSIVE').inTransaction;
  } catch (error) {
    if (error instanceof Database.SqliteError && error.code === 'SQLITE_BUSY') {
      return false;
    }
    throw error;
  }
};

/** One process builds at a time. The lock is SQLite's, which a kill releases. */
export const whileOnlyBuilder = async <Value>(
  stateDir: string,
  signal: AbortSignal,
  work: () => Promise<Value>,
): Promise<Value> => {
  const lock = new Database(salesPaths(stateDir).lock, {timeout: 0});
  try {
    while (!tryToLock(lock)) {
      await sleep(LOCK_RETRY_MS, null, {signal});
    }
    return await work();
  } finally {
    lock.close();
  }
};

/** Runs the build in a thread of its own, which ends with it. */
export const buildAside = async (
  order: BuildOrder,
  signal: AbortSignal,
  onProgress?: (progress: SalesProgress) => void,
): Promise<void> => {
  signal.throwIfAborted();
  const thread = new Piscina({
    filename: new URL('./buildTask.ts', import.meta.url).href,
    minThreads: 1,
    maxThreads: 1,
    // Otherwise the thread freezes after its task, before it has closed the port.
    atomics: 'disabled',
  });
  const {port1: news, port2: port} = new MessageChannel();
  const stop = () => news.close();
  news.on('message', progress => onProgress?.(progress));
  signal.addEventListener('abort', stop);
  try {
    const [problem] = await Promise.all([
      thread.run({...order, port}, {transferList: [port]}),
      once(news, 'close'),
    ]);
    if (problem) {
      throw new SourceError('salesFiles', problem);
    }
  } finally {
    signal.removeEventListener('abort', stop);
    await thread.destroy();
  }
};
