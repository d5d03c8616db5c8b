import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import type {ThunkServices} from '../../redux/store';
import {toFailure, type ApiFailure} from './failure';

const overAxios: BaseQueryFn<AxiosRequestConfig, unknown, ApiFailure> = async (
  request,
  {extra, signal},
) => {
  try {
    const {data} = await (extra as ThunkServices).http({...request, signal});
    return {data};
  } catch (error) {
    return {error: toFailure(error)};
  }
};

/** Each feature injects its own endpoints. */
export const api = createApi({
  baseQuery: overAxios,
  refetchOnReconnect: true,
  // `Entitlement` marks answers that change when the user gains or loses Pro.
  tagTypes: ['Entitlement', 'Me', 'SavedPlots', 'SavedSearches'],
  endpoints: () => ({}),
});
