import type {Point} from '@lopin/domain/geo';
import type {Places, PlacesQuery} from '@lopin/domain/places';
import type {Plot} from '@lopin/domain/plot';
import {api} from './api';

export const placesApi = api.injectEndpoints({
  endpoints: build => ({
    places: build.query<Places, PlacesQuery>({
      query: params => ({url: '/places', params}),
    }),
    plotAt: build.query<Plot, Point>({
      query: params => ({url: '/plots/at', params}),
    }),
    plotOfAddress: build.query<Plot, string>({
      query: id => ({url: `/places/addresses/${encodeURIComponent(id)}/plot`}),
    }),
  }),
});
