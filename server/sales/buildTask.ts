import type {MessagePort} from 'node:worker_threads';
import {createSalesFiles, type SalesFile} from '../sources/salesFiles';
import {SourceError} from '../sources/SourceError';
import {buildSales} from './buildSales';

export type BuildOrder = {
  stateDir: string;
  baseUrl: string;
  files: SalesFile[];
};

/**
 * Sends its progress through `port`, and stops when that closes. Answers the
 * problem of a `SourceError`, whose class cannot cross threads, or null.
 */
export default async function buildTask({
  baseUrl,
  port,
  ...order
}: BuildOrder & {port: MessagePort}): Promise<string | null> {
  const source = createSalesFiles(baseUrl);
  const stop = new AbortController();
  port.once('close', () => stop.abort());
  try {
    await buildSales({
      ...order,
      rowsOf: file => source.rowsOf(file, {signal: stop.signal}),
      onProgress: progress => port.postMessage(progress),
      signal: stop.signal,
    });
    return null;
  } catch (error) {
    if (error instanceof SourceError) {
      return error.problem;
    }
    // SQLite's errors would reach the other thread without their message.
    throw new Error(String(error));
  } finally {
    port.close();
  }
}
