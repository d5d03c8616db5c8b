import {z} from 'zod';
import {cadastralRefSchema} from './cadastralRef';
import {MAX_NOTE_LENGTH, MAX_SEARCH_NAME_LENGTH} from './limits';
import {searchRequestSchema} from './search';
import {instantSchema} from './wire';

export const noteSchema = z.string().trim().max(MAX_NOTE_LENGTH);
export const searchNameSchema = z
  .string()
  .trim()
  .min(1)
  .max(MAX_SEARCH_NAME_LENGTH);

const OWNED = {id: z.uuid(), userId: z.uuid()};

export const newSavedPlotSchema = z.object({
  plotRef: cadastralRefSchema,
  note: noteSchema.optional(),
  /** Given when a deletion is undone, so that the item returns to its place. */
  savedAt: instantSchema.optional(),
});
export type NewSavedPlot = z.infer<typeof newSavedPlotSchema>;

export const savedPlotSchema = newSavedPlotSchema.required().extend(OWNED);
export type SavedPlot = z.infer<typeof savedPlotSchema>;

export const newSavedSearchSchema = searchRequestSchema.safeExtend({
  name: searchNameSchema,
  /** Given when a deletion is undone. */
  createdAt: instantSchema.optional(),
});
export type NewSavedSearch = z.infer<typeof newSavedSearchSchema>;

export const savedSearchSchema = newSavedSearchSchema.safeExtend({
  ...OWNED,
  createdAt: instantSchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;
