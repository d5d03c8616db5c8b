import type {Providers} from './startSources';

export const contextProviders = (_dataDir: string): Providers => ({});
