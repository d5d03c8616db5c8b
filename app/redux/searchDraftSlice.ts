import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const searchDraftStateSchema = z.object({});
const initialState: z.infer<typeof searchDraftStateSchema> = {};
export const searchDraftSlice = createSlice({
  name: 'searchDraft',
  initialState,
  reducers: {},
});
