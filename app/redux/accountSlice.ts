import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const accountStateSchema = z.object({});
const initialState: z.infer<typeof accountStateSchema> = {};
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {},
});
