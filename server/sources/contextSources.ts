import type {SourceUrls} from './baseUrls';

export const createContextSources = (_urls: SourceUrls) => ({});
