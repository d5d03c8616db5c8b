import type {Providers} from './startSources';

export const coreProviders = (_dataDir: string): Providers => ({});
