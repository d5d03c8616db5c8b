import type {Point} from '@lopin/domain/geo';
import type {AreaMode, SearchFilters, TravelMode} from '@lopin/domain/search';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {signedOut} from './events';

export type Origin = {point: Point} & (
  {kind: 'place'; label: string} | {kind: 'position' | 'point'}
);

export type TypedField =
  'minutes' | 'distanceKm' | 'areaMin' | 'areaMax' | 'unbuiltAreaMin';

/** The search form. It outlives its screen, so that a purchase or another tab loses nothing. */
export type SearchDraft = Omit<SearchFilters, TypedField> & {
  areaMode: AreaMode;
  municipalities: {code: string; name: string}[];
  origin: Origin | null;
  travelMode: TravelMode;
  typed: Record<TypedField, string>;
};

const initialState: SearchDraft = {
  areaMode: 'municipalities',
  municipalities: [],
  origin: null,
  travelMode: 'drive',
  typed: {
    minutes: '15',
    distanceKm: '5',
    areaMin: '',
    areaMax: '',
    unbuiltAreaMin: '',
  },
};

export const searchDraftSlice = createSlice({
  name: 'searchDraft',
  initialState,
  reducers: {
    draftChanged: (draft, {payload}: PayloadAction<Partial<SearchDraft>>) => ({
      ...draft,
      ...payload,
    }),
    draftReset: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const {draftChanged, draftReset} = searchDraftSlice.actions;
