import {languageSchema, type Language} from '@lopin/domain/language';
import {LAYERS, type Layer} from '@lopin/domain/layers';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import type {MapType} from '../services/device/MapView';

export const preferencesSchema = z.object({
  /** Null follows the phone. */
  language: languageSchema.nullable(),
  layers: z.array(z.enum(LAYERS)),
  mapType: z.enum(['plain', 'aerial']),
  /** The newest map data heard of; tile addresses carry it. */
  tileRevision: z.number(),
});

const initialState: z.infer<typeof preferencesSchema> = {
  language: null,
  layers: ['registry'],
  mapType: 'plain',
  tileRevision: 0,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageChosen: (state, {payload}: PayloadAction<Language | null>) => {
      state.language = payload;
    },
    layerToggled: (state, {payload}: PayloadAction<Layer>) => {
      state.layers = LAYERS.filter(
        layer => state.layers.includes(layer) !== (layer === payload),
      );
    },
    mapTypeChosen: (state, {payload}: PayloadAction<MapType>) => {
      state.mapType = payload;
    },
    tilesRevised: (state, {payload}: PayloadAction<number>) => {
      state.tileRevision = Math.max(state.tileRevision, payload);
    },
  },
});

export const {languageChosen, layerToggled, mapTypeChosen, tilesRevised} =
  preferencesSlice.actions;
