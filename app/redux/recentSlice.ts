import {plotSchema} from '@lopin/domain/plot';
import {instantSchema, listOf} from '@lopin/domain/wire';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {signedOut} from './events';

export const MAX_RECENT_PLOTS = 50;

const recentPlotSchema = z.object({plot: plotSchema, viewedAt: instantSchema});
export type RecentPlot = z.infer<typeof recentPlotSchema>;

/** Last viewed first. */
export const recentStateSchema = listOf(recentPlotSchema);

const nothingViewed = (): z.infer<typeof recentStateSchema> => ({items: []});

export const recentSlice = createSlice({
  name: 'recent',
  initialState: nothingViewed,
  reducers: {
    plotViewed: ({items}, {payload}: PayloadAction<RecentPlot>) => ({
      items: [
        payload,
        ...items.filter(
          ({plot}) => plot.cadastralRef !== payload.plot.cadastralRef,
        ),
      ].slice(0, MAX_RECENT_PLOTS),
    }),
    recentCleared: nothingViewed,
  },
  extraReducers: builder => builder.addCase(signedOut, nothingViewed),
});

export const {plotViewed, recentCleared} = recentSlice.actions;
