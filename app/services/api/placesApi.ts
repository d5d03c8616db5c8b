import type {Places, PlacesQuery} from '@lopin/domain/places';
import {api} from './api';

export const placesApi = api.injectEndpoints({
  endpoints: build => ({
    places: build.query<Places, PlacesQuery>({
      query: params => ({url: '/places', params}),
    }),
  }),
});
