import type {Api} from '../../server/http/createApi';
import {
  createPageFetcher,
  type PageFetcher,
} from '../../server/listings/pageFetcher';
import type {Services} from '../../server/services';
import type {DevContext} from '../startStack';
import {writeSamples} from './writeSamples';

/** Portals that serve the sample listings and refuse everything else. */
export const createListingStandIns = ({dataDir}: DevContext) => {
  /** By link. Tests and the benchmark add their own. */
  const pages = new Map<string, string>();
  const fetchSamplePage: PageFetcher = async ({href}) =>
    pages.get(href) ?? null;

  return {
    pages,
    fetchListingPage: dataDir === null ? createPageFetcher() : fetchSamplePage,
    addRoutes: (app: Api, {atlas}: Services) => {
      app.get('/dev/listings', async () => {
        const samples =
          dataDir === null ? [] : await writeSamples(dataDir, atlas);
        const items = samples.map(({page, ...sample}) => {
          if (page) {
            pages.set(sample.listing.url!, page);
          }
          return sample;
        });
        return {items};
      });
    },
  };
};
