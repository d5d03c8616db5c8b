import {availableParallelism} from 'node:os';
import {Piscina} from 'piscina';
import {tryAgainLater} from '../http/ApiError';
import type {Runtime} from '../runtime';

/** What a task reads from `workerData`. */
export type WorkerData = Pick<Runtime, 'stateDir'>;

const MAX_QUEUED_TASKS = 2000;
// Two at least, so that a report never holds up every tile.
const THREADS = Math.min(4, Math.max(2, availableParallelism() - 1));
/** Without a limit, V8 sizes each heap by the machine's memory and lets garbage pile up. */
const MAX_HEAP_MB = 512;
/** So that a tap takes a core from a tile at once. Other systems would slow the whole process. */
const NICENESS = process.platform === 'linux' ? 5 : 0;

/** Threads for what would stall the HTTP thread: tiles, searches and reports. */
export const startWorkers = ({stateDir, log}: Runtime) => {
  const pool = new Piscina({
    minThreads: THREADS,
    maxThreads: THREADS,
    niceIncrement: NICENESS,
    resourceLimits: {maxOldGenerationSizeMb: MAX_HEAP_MB},
    workerData: {stateDir} satisfies WorkerData,
  });
  // The pool replaces a thread that dies; unheard, the event would end the process.
  pool.on('error', (error: Error) => log.error({stack: error.stack}));

  return {
    threads: THREADS,
    /** Runs the default export of `file`, whose type is `Task`. */
    run: async <Task extends (input: never) => unknown>(
      file: URL,
      input: Parameters<Task>[0],
    ): Promise<Awaited<ReturnType<Task>>> => {
      if (pool.queueSize >= MAX_QUEUED_TASKS) {
        throw tryAgainLater('busy', 'The server is busy.', 1);
      }
      return pool.run(input, {filename: file.href});
    },
    // Drops queued tasks but lets running ones end: a thread killed mid-query can abort the process.
    close: () => pool.close({force: true}),
  };
};
