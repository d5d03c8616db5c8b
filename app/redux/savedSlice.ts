import {savedPlotSchema, savedSearchSchema} from '@lopin/domain/saved';
import {createSlice, isAnyOf} from '@reduxjs/toolkit';
import {z} from 'zod';
import {savedApi} from '../services/api/savedApi';
import {signedOut} from './events';

/** The server's lists as last heard, newest first. */
export const savedStateSchema = z.object({
  plots: z.array(savedPlotSchema),
  searches: z.array(savedSearchSchema),
});

const nothingSaved = (): z.infer<typeof savedStateSchema> => ({
  plots: [],
  searches: [],
});

const without = <Item extends {id: string}>(items: Item[], id: string) =>
  items.filter(item => item.id !== id);

const including = <Item extends {id: string}>(
  items: Item[],
  item: Item,
  dateOf: (item: Item) => string,
) =>
  [item, ...without(items, item.id)].sort(
    (a, b) => Date.parse(dateOf(b)) - Date.parse(dateOf(a)),
  );

const {savedPlots, savePlot, editNote, deletePlot} = savedApi.endpoints;
const {savedSearches, saveSearch, renameSearch, deleteSearch} =
  savedApi.endpoints;

export const savedSlice = createSlice({
  name: 'saved',
  initialState: nothingSaved,
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(signedOut, nothingSaved)
      .addMatcher(savedPlots.matchFulfilled, (state, {payload}) => {
        state.plots = payload.items;
      })
      .addMatcher(
        isAnyOf(savePlot.matchFulfilled, editNote.matchFulfilled),
        (state, {payload}) => {
          state.plots = including(state.plots, payload, item => item.savedAt);
        },
      )
      .addMatcher(deletePlot.matchFulfilled, (state, {meta}) => {
        state.plots = without(state.plots, meta.arg.originalArgs);
      })
      .addMatcher(savedSearches.matchFulfilled, (state, {payload}) => {
        state.searches = payload.items;
      })
      .addMatcher(
        isAnyOf(saveSearch.matchFulfilled, renameSearch.matchFulfilled),
        (state, {payload}) => {
          state.searches = including(
            state.searches,
            payload,
            item => item.createdAt,
          );
        },
      )
      .addMatcher(deleteSearch.matchFulfilled, (state, {meta}) => {
        state.searches = without(state.searches, meta.arg.originalArgs);
      }),
});
