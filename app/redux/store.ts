import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import type {AxiosInstance} from 'axios';
import type {Session} from '../auth/session';
import {api} from '../services/api/api';
import type {Device} from '../services/device/Device';
import {accountSlice} from './accountSlice';
import {consentSlice} from './consentSlice';
import {preferencesSlice} from './preferencesSlice';
import {recentSlice} from './recentSlice';
import {savedSlice} from './savedSlice';
import {searchDraftSlice} from './searchDraftSlice';

const reducer = combineSlices(
  api,
  accountSlice,
  consentSlice,
  preferencesSlice,
  recentSlice,
  savedSlice,
  searchDraftSlice,
);

export type RootState = ReturnType<typeof reducer>;
export type ThunkServices = {
  device: Device;
  http: AxiosInstance;
  session: Session;
};

export const createStore = (
  services: ThunkServices,
  preloadedState: Partial<RootState>,
) =>
  configureStore({
    reducer,
    preloadedState,
    middleware: defaults =>
      defaults({
        thunk: {extraArgument: services},
        // Both checks would walk 500 plot outlines on every action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(api.middleware),
  });

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkServices,
  UnknownAction
>;
