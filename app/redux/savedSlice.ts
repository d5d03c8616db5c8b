import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const savedStateSchema = z.object({});
const initialState: z.infer<typeof savedStateSchema> = {};
export const savedSlice = createSlice({
  name: 'saved',
  initialState,
  reducers: {},
});
