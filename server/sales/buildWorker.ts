import {parentPort, workerData} from 'node:worker_threads';
import {createSalesFiles, type SalesFile} from '../sources/salesFiles';
import {SourceError} from '../sources/SourceError';
import {buildSales, type SalesProgress} from './buildSales';

export type BuildOrder = {
  stateDir: string;
  baseUrl: string;
  files: SalesFile[];
};
/** A `problem` is that of a `SourceError`, whose class cannot cross threads. */
export type BuildNews = {progress: SalesProgress} | {problem: string};

const {stateDir, baseUrl, files}: BuildOrder = workerData;
const source = createSalesFiles(baseUrl);
const tell = (news: BuildNews) => parentPort?.postMessage(news);

// Any message means "stop".
const stop = new AbortController();
parentPort?.once('message', () => stop.abort()).unref();

try {
  await buildSales({
    stateDir,
    files,
    rowsOf: file => source.rowsOf(file, {signal: stop.signal}),
    onProgress: progress => tell({progress}),
    signal: stop.signal,
  });
} catch (error) {
  if (!(error instanceof SourceError)) {
    // SQLite's errors would reach the other thread without their message.
    throw new Error(String(error));
  }
  tell({problem: error.problem});
}
