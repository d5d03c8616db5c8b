import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';
import {Worker} from 'node:worker_threads';
import Database from 'better-sqlite3';
import {SourceError} from '../sources/SourceError';
import type {SalesProgress} from './buildSales';
import type {BuildNews, BuildOrder} from './buildWorker';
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
  const worker = new Worker(new URL('./buildWorker.ts', import.meta.url), {
    workerData: order,
  });
  let failure: SourceError | undefined;
  worker.on('message', (news: BuildNews) => {
    if ('problem' in news) {
      failure = new SourceError('salesFiles', news.problem);
    } else {
      onProgress?.(news.progress);
    }
  });
  const stop = () => worker.postMessage('stop');
  signal.addEventListener('abort', stop);
  await once(worker, 'exit').finally(() =>
    signal.removeEventListener('abort', stop),
  );
  if (failure) {
    throw failure;
  }
};
