import type {SearchRequest} from '@lopin/domain/search';
import type {SearchAnswer} from '@lopin/domain/searchAnswer';
import {api} from './api';

export type Question = {
  request: SearchRequest;
  load?: 'details';
  /** Not sent: it keeps a Pro answer from outliving the pass. */
  isPro: boolean;
};

export const searchApi = api.injectEndpoints({
  endpoints: build => ({
    search: build.query<SearchAnswer, Question>({
      query: ({request, load}) => ({
        method: 'POST',
        url: '/search',
        params: {load},
        data: {...request, labels: undefined},
      }),
      providesTags: ['Entitlement'],
      // Running a search again must ask again, to retry what was unresolved.
      keepUnusedDataFor: 0,
    }),
  }),
});
