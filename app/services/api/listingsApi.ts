import type {ListingAnswer, ListingRequest} from '@lopin/domain/listing';
import {api} from './api';

/** The server may wait for the portal, then for the town's records. */
const TIMEOUT_MS = 45_000;

export const listingsApi = api.injectEndpoints({
  endpoints: build => ({
    resolveListing: build.mutation<ListingAnswer, ListingRequest>({
      query: data => ({
        method: 'POST',
        url: '/share/resolve',
        data,
        timeout: TIMEOUT_MS,
      }),
    }),
  }),
});
