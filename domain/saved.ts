import {z} from 'zod';
import {cadastralRefSchema} from './cadastralRef';
import {MAX_NOTE_LENGTH, MAX_SEARCH_NAME_LENGTH} from './limits';
import {searchRequestSchema, type SearchRequest} from './search';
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

/** What is already saved is not judged again, so that it outlives a tighter rule. */
export const savedPlotSchema = z.object({
  ...OWNED,
  plotRef: z.string(),
  note: z.string(),
  savedAt: instantSchema,
});
export type SavedPlot = z.infer<typeof savedPlotSchema>;

export const newSavedSearchSchema = searchRequestSchema.safeExtend({
  name: searchNameSchema,
  /** Given when a deletion is undone. */
  createdAt: instantSchema.optional(),
});
export type NewSavedSearch = z.infer<typeof newSavedSearchSchema>;

/** Likewise: a search's fields, without its rules. */
export const savedSearchSchema = z.object({
  ...searchRequestSchema.shape,
  ...OWNED,
  // Another of the user's phones may run a later release, with more filters.
  filters: searchRequestSchema.shape.filters.unwrap().loose(),
  name: z.string(),
  createdAt: instantSchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const requestOf = (saved: SavedSearch) =>
  Object.fromEntries(
    Object.entries(saved).filter(([key]) => key in searchRequestSchema.shape),
  ) as SearchRequest;
