import {Piscina} from 'piscina';
import {tryAgainLater} from '../http/ApiError';
import type {Runtime} from '../runtime';
import {LIMIT_SHARES} from '../sources/providerQueue';
import {SourceError} from '../sources/SourceError';
import type {LoaderData, Outcome, Tasks} from './load/worker';
import type {Priority} from './parts';

export type LoaderOptions = Runtime & {
  /** The loader's part of each provider's rate limit; above 1 only for a mirror of one's own. */
  loaderLimitShare?: number;
};

/** Far more than the scheduler ever starts; the rest is room for requests' own tasks. */
const MAX_TASKS = 500;
/** Room for several large cities at once. Without a limit, garbage piles up to several times that. */
const MAX_HEAP_MB = 900;

const loadFailed = () =>
  tryAgainLater('load_failed', 'The data could not be loaded.');

/** The one thread that writes the atlas. It is replaced if it dies. */
export const startLoader = ({
  stateDir,
  sourceUrls,
  clock,
  log,
  loaderLimitShare: limitShare = LIMIT_SHARES.loader,
}: LoaderOptions) => {
  const thread = new Piscina({
    filename: new URL('./load/worker.ts', import.meta.url).href,
    workerData: {stateDir, sourceUrls, limitShare} satisfies LoaderData,
    minThreads: 1,
    maxThreads: 1,
    concurrentTasksPerWorker: MAX_TASKS,
    maxQueue: MAX_TASKS,
    resourceLimits: {maxOldGenerationSizeMb: MAX_HEAP_MB},
    // Otherwise an idle thread is frozen, its timers and open connections with it.
    atomics: 'disabled',
  });
  let isClosing = false;
  const report = (error: Error) => {
    if (!isClosing) {
      log.error({stack: error.stack}, 'The atlas loader failed');
    }
  };
  thread.on('error', report);

  return {
    run: async <Name extends keyof Tasks>(
      task: Name,
      communeCode: string,
      priority: Priority,
      input: Parameters<Tasks[Name]>[1],
    ) => {
      // The pool would start a new thread for it.
      if (isClosing) {
        throw loadFailed();
      }
      const outcome: Outcome<Awaited<ReturnType<Tasks[Name]>>> = await thread
        .run({task, input, communeCode, priority, sentAt: clock.now()})
        .catch((error: Error) => {
          report(error);
          throw loadFailed();
        });
      if ('failure' in outcome) {
        throw new SourceError(outcome.failure.source, outcome.failure.problem);
      }
      return outcome.value;
    },

    close: async () => {
      isClosing = true;
      // Ending a thread in the middle of a call to SQLite can abort the process.
      await thread.run(null, {name: 'close'}).catch(report);
      await thread.destroy();
    },
  };
};

export type Loader = ReturnType<typeof startLoader>;
