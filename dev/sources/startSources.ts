import Fastify, {type FastifyInstance} from 'fastify';
import {
  mapSources,
  SOURCE_NAMES,
  type SourceName,
} from '../../server/sources/baseUrls';
import {contextProviders} from './contextProviders';
import {coreProviders} from './coreProviders';
import {createFaults} from './faults';

/** Adds one provider's routes, below that source's base address. */
export type Provider = (routes: FastifyInstance) => void;
export type Providers = Partial<Record<SourceName, Provider>>;

/** One loopback server that serves a data folder in the providers' own protocols. */
export const startSources = async (dataDir: string) => {
  const server = Fastify({forceCloseConnections: true});
  const faults = createFaults();
  const providers: Providers = {
    ...coreProviders(dataDir),
    ...contextProviders(dataDir),
  };
  for (const source of SOURCE_NAMES) {
    server.register(
      async routes => {
        faults.applyTo(routes, source);
        providers[source]?.(routes);
      },
      {prefix: `/${source}`},
    );
  }
  const origin = await server.listen({host: '127.0.0.1', port: 0});
  return {
    urls: mapSources(source => `${origin}/${source}`),
    faults,
    close: () => server.close(),
  };
};

export type StandInSources = Awaited<ReturnType<typeof startSources>>;
