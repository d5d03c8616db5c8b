export type PageFetcher = (url: URL) => Promise<string | null>;
export const createPageFetcher = (): PageFetcher => async () => null;
