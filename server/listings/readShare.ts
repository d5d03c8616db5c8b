import {createHash} from 'node:crypto';
import type {ListingAnswer, ListingRequest} from '@lopin/domain/listing';
import {LRUCache} from 'lru-cache';
import type {Services} from '../services';
import {keepValid, mergeClues, type Clues} from './clues';
import type readTask from './readTask';

type Reading = Pick<ReturnType<typeof readTask>, 'data' | 'prose'>;
type Share = Pick<ListingAnswer, 'unreadPage'> & {
  /** Most trusted first. */
  layers: Clues[];
};

/** The app asks again while a town loads, and the portal should still be asked once. */
const RECENT_READINGS = {max: 500, ttl: 10 * 60_000, ttlAutopurge: true};

export const createShareReader = ({workers, fetchListingPage}: Services) => {
  const read = (input: ListingRequest) =>
    workers.run<typeof readTask>(
      new URL('./readTask.ts', import.meta.url),
      input,
    );

  // Holds figures under a hash: neither the page nor its link.
  const readings = new LRUCache<string, Reading, string>({
    ...RECENT_READINGS,
    ignoreFetchAbort: true,
    fetchMethod: async (_hash, _stale, {context: url}) =>
      read({html: (await fetchListingPage(new URL(url))) ?? ''}),
  });
  const readLinked = (url: string) =>
    readings.forceFetch(createHash('sha256').update(url).digest('hex'), {
      context: url,
    });

  return async ({facts = {}, ...shared}: ListingRequest): Promise<Share> => {
    const {data, prose, listingUrl, isOnlyALink} = await read(shared);
    if (shared.html || !listingUrl) {
      return {
        layers: [facts, ...data, ...prose],
        unreadPage: !shared.html && isOnlyALink ? 'unsupported' : undefined,
      };
    }
    const page = await readLinked(listingUrl);
    // A challenge page can come with a 200, and tells nothing either.
    const told = keepValid(mergeClues([...page.data, ...page.prose]));
    return {
      layers: [facts, ...page.data, ...data, ...prose, ...page.prose],
      unreadPage: Object.keys(told).length > 0 ? undefined : 'refused',
    };
  };
};
