import {mkdirSync} from 'node:fs';
import type {FastifyServerOptions} from 'fastify';
import {openAccounts} from './accounts/openAccounts';
import type {Mailer} from './accounts/mailer';
import {openAtlas} from './atlas/openAtlas';
import {openCache} from './cache/openCache';
import type {PageFetcher} from './listings/pageFetcher';
import {createTownLookup} from './places/townLookup';
import type {StoreVerifiers} from './purchases/storeVerifiers';
import type {Log, Runtime} from './runtime';
import {openSales} from './sales/openSales';
import {createSheets} from './sheet/createSheets';
import {createContextSources} from './sources/contextSources';
import {createCoreSources} from './sources/coreSources';
import {startWorkers} from './workers/startWorkers';

/** What an entry point hands in. */
export type ServerOptions = Omit<Runtime, 'log'> & {
  tokenSecret: string;
  mailer: Mailer;
  storeVerifiers: StoreVerifiers;
  fetchListingPage: PageFetcher;
  cacheMaxBytes: number;
  /** Addresses or ranges, comma-separated, whose `X-Forwarded-For` is believed. */
  trustedProxies?: string;
  isExemptFromRateLimits?: () => boolean;
  logger: FastifyServerOptions['logger'];
};

export const openServices = async (options: ServerOptions, log: Log) => {
  mkdirSync(options.stateDir, {recursive: true, mode: 0o700});
  const base = {
    ...options,
    log,
    sources: {
      ...createCoreSources(options.sourceUrls),
      ...createContextSources(options.sourceUrls),
    },
  };
  const stores = {
    ...base,
    accounts: await openAccounts(base),
    atlas: await openAtlas(base),
    sales: await openSales(base),
    cache: await openCache(base),
    workers: startWorkers(base),
  };
  const {accounts, atlas, sales, cache, workers} = stores;
  return {
    ...stores,
    sheets: createSheets(stores),
    towns: createTownLookup(atlas),
    close: async () => {
      await workers.close();
      await Promise.all(
        [atlas, sales, cache, accounts].map(store => store.close()),
      );
    },
  };
};

export type Services = Awaited<ReturnType<typeof openServices>>;
