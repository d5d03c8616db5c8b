import type {SourceUrls} from './baseUrls';

export const createCoreSources = (_urls: SourceUrls) => ({});
