import {createApi, type BaseQueryFn} from '@reduxjs/toolkit/query/react';
import type {AxiosRequestConfig} from 'axios';
import type {ThunkServices} from '../../redux/store';
import {toFailure, type ApiFailure} from './failure';

/** How far the phone's clock may be ahead of the server's, judging by one answer. */
export type ClockLead = {minMs: number; maxMs: number};

const overAxios: BaseQueryFn<
  AxiosRequestConfig,
  unknown,
  ApiFailure,
  object,
  ClockLead
> = async (request, {extra, signal}) => {
  const {
    http,
    device: {clock},
  } = extra as ThunkServices;
  const sentAt = +clock.now();
  try {
    const {data, headers} = await http({...request, signal});
    const servedAt = Date.parse(headers.date);
    return {
      data,
      meta: {minMs: sentAt - servedAt, maxMs: +clock.now() - servedAt},
    };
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
