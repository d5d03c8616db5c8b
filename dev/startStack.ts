import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {buildServer} from '../server/buildServer';
import {buildRoads} from '../server/search/routing/buildRoads';
import type {ServerOptions} from '../server/services';
import {PUBLIC_SOURCE_URLS} from '../server/sources/baseUrls';
import {createAccountStandIns} from './accounts/standIns';
import {basemapRoutes} from './basemap/routes';
import {createMovableClock, type MovableClock} from './clock';
import {controlRoutes} from './controlRoutes';
import {createListingStandIns} from './listings/standIns';
import {searchStandInRoutes} from './search/routes';
import type {Faults} from './sources/faults';
import {startSources} from './sources/startSources';
import {tokenSecretIn} from './tokenSecret';

export type StackOptions = {
  /** What the stand-in sources serve; null for the real public sources. */
  dataDir: string | null;
  stateDir: string;
  host?: string;
  port?: number;
  clock?: MovableClock;
  /** What is loaded before the server answers; both by default. */
  preload?: ('roads' | 'sales')[];
  overrides?: Partial<ServerOptions>;
};

/** What the stand-ins may use. Both are null on the real public sources. */
export type DevContext = {
  dataDir: string | null;
  faults: Faults | null;
  clock: MovableClock;
};

export const roadFilesIn = (dataDir: string) => {
  const folder = join(dataDir, 'roads');
  return (existsSync(folder) ? readdirSync(folder) : [])
    .filter(name => /\.osm(\.pbf)?$/.test(name))
    .map(name => join(folder, name));
};

/** The real server, with stand-ins handed in for all that lies outside it. */
export const startStack = async ({
  dataDir,
  stateDir,
  host = '127.0.0.1',
  port = 0,
  clock = createMovableClock(),
  preload = ['roads', 'sales'],
  overrides,
}: StackOptions) => {
  const sources = dataDir === null ? null : await startSources(dataDir);
  const context: DevContext = {dataDir, faults: sources?.faults ?? null, clock};
  const accounts = createAccountStandIns(context);
  const listings = createListingStandIns(context);

  const {app, services} = await buildServer({
    stateDir,
    sourceUrls: sources?.urls ?? PUBLIC_SOURCE_URLS,
    clock,
    tokenSecret: tokenSecretIn(stateDir),
    mailer: accounts.mailer,
    storeVerifiers: accounts.storeVerifiers,
    fetchListingPage: listings.fetchListingPage,
    cacheMaxBytes: 512 * 1024 * 1024,
    isExemptFromRateLimits: () => true,
    logger: {level: 'error'},
    ...overrides,
  });
  controlRoutes(app, context);
  basemapRoutes(app, context);
  searchStandInRoutes(app, services, context);
  accounts.addRoutes(app, services);
  listings.addRoutes(app, services);

  if (dataDir !== null) {
    const roads = preload.includes('roads') ? roadFilesIn(dataDir) : [];
    await Promise.all([
      preload.includes('sales') && services.sales.refresh(),
      roads.length > 0 &&
        buildRoads(roads, stateDir).catch((error: Error) =>
          console.warn(`Travel zones are off. ${error.message}`),
        ),
    ]);
  }

  return {
    url: await app.listen({host, port}),
    app,
    services,
    sources,
    accounts,
    listings,
    clock,
    close: async () => {
      app.server.closeAllConnections();
      await app.close();
      await sources?.close();
    },
  };
};

export type Stack = Awaited<ReturnType<typeof startStack>>;
