import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const recentStateSchema = z.object({});
const initialState: z.infer<typeof recentStateSchema> = {};
export const recentSlice = createSlice({
  name: 'recent',
  initialState,
  reducers: {},
});
