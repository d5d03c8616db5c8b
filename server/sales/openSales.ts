import {setTimeout as sleep} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import PQueue from 'p-queue';
import type {Runtime} from '../runtime';
import type {CoreSources} from '../sources/coreSources';
import {buildAside, whileOnlyBuilder} from './buildAside';
import type {SalesProgress} from './buildSales';
import {createPlotSales} from './plotSales';
import {openSalesStore} from './salesStore';
import {versionOf} from './schema';

type Needs = Runtime & {sources: Pick<CoreSources, 'salesFiles' | 'salesApi'>};
type OnProgress = (progress: SalesProgress) => void;

// Releases come twice a year, and asking costs one small call.
const CHECK_EVERY_MS = 6 * 60 * 60_000;
const FIRST_RETRY_MS = 2000;

export const openSales = ({
  stateDir,
  sourceUrls,
  sources,
  clock,
  log,
}: Needs) => {
  const store = openSalesStore(stateDir);
  const refreshes = new PQueue({concurrency: 1});
  const closing = new AbortController();
  const {signal} = closing;

  const loadIfNew = async (onProgress?: OnProgress): Promise<boolean> => {
    const files = await sources.salesFiles.list({signal});
    const loaded = store.current()?.release.versions;
    // A list with no file never replaces the sales that we hold.
    if (files.length === 0 || isDeepStrictEqual(files.map(versionOf), loaded)) {
      return false;
    }
    const order = {stateDir, baseUrl: sourceUrls.salesFiles, files};
    await buildAside(order, signal, onProgress);
    return true;
  };

  /** Resolves once sales.db is the published release; `editionDate` is null if there is none. */
  const refresh = (onProgress?: OnProgress) =>
    refreshes.add(async () => {
      const isNew = await whileOnlyBuilder(stateDir, signal, () =>
        loadIfNew(onProgress),
      );
      const {
        editionDate = null,
        rows = 0,
        skipped = 0,
      } = store.current()?.release ?? {};
      return {isNew, editionDate, rows, skipped};
    });

  const refreshForever = async () => {
    let retryMs = FIRST_RETRY_MS;
    while (!signal.aborted) {
      let waitMs = CHECK_EVERY_MS;
      try {
        log.info(
          await refresh(progress => log.info(progress, 'Loading sales')),
          'Sales checked',
        );
        retryMs = FIRST_RETRY_MS;
      } catch (error) {
        if (signal.aborted) {
          return;
        }
        log.warn(`Sales could not be loaded. ${error}`);
        waitMs = retryMs;
        retryMs = Math.min(retryMs * 2, CHECK_EVERY_MS);
      }
      await sleep(waitMs, null, {ref: false});
    }
  };

  return {
    ofPlot: createPlotSales(store, sources.salesApi, clock),
    refresh,
    /** Loads the sales in the background, now and at each new release. */
    keepFresh: () => {
      void refreshForever();
    },
    close: async () => {
      closing.abort();
      await refreshes.onIdle();
      store.close();
    },
  };
};
