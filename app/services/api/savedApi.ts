import type {
  NewSavedPlot,
  NewSavedSearch,
  SavedPlot,
  SavedSearch,
} from '@lopin/domain/saved';
import {api} from './api';

const PLOTS = '/saved/plots';
const SEARCHES = '/saved/searches';

const deletion = (url: string) => ({
  method: 'DELETE',
  url,
  // Already deleted from another phone is as good as deleted.
  validateStatus: (status: number) => status === 204 || status === 404,
});

/** Screens read the saved slice, which these answers fill and which outlives a restart. */
export const savedApi = api.injectEndpoints({
  endpoints: build => ({
    savedPlots: build.query<{items: SavedPlot[]}, void>({
      query: () => ({url: PLOTS}),
      providesTags: ['SavedPlots'],
    }),
    savePlot: build.mutation<SavedPlot, NewSavedPlot>({
      query: data => ({method: 'POST', url: PLOTS, data}),
      invalidatesTags: ['SavedPlots'],
    }),
    editNote: build.mutation<SavedPlot, Pick<SavedPlot, 'id' | 'note'>>({
      query: ({id, ...data}) => ({
        method: 'PATCH',
        url: `${PLOTS}/${id}`,
        data,
      }),
      invalidatesTags: ['SavedPlots'],
    }),
    deletePlot: build.mutation<unknown, string>({
      query: id => deletion(`${PLOTS}/${id}`),
      invalidatesTags: ['SavedPlots'],
    }),

    savedSearches: build.query<{items: SavedSearch[]}, void>({
      query: () => ({url: SEARCHES}),
      providesTags: ['SavedSearches'],
    }),
    saveSearch: build.mutation<SavedSearch, NewSavedSearch>({
      query: data => ({method: 'POST', url: SEARCHES, data}),
      invalidatesTags: ['SavedSearches'],
    }),
    renameSearch: build.mutation<SavedSearch, Pick<SavedSearch, 'id' | 'name'>>(
      {
        query: ({id, ...data}) => ({
          method: 'PATCH',
          url: `${SEARCHES}/${id}`,
          data,
        }),
        invalidatesTags: ['SavedSearches'],
      },
    ),
    deleteSearch: build.mutation<unknown, string>({
      query: id => deletion(`${SEARCHES}/${id}`),
      invalidatesTags: ['SavedSearches'],
    }),
  }),
});
