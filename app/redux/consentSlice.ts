import {createSlice} from '@reduxjs/toolkit';
import {z} from 'zod';

export const consentStateSchema = z.object({
  record: z.object({analytics: z.boolean(), decidedAt: z.string()}).nullable(),
});
const initialState: z.infer<typeof consentStateSchema> = {record: null};
export const consentSlice = createSlice({
  name: 'consent',
  initialState,
  reducers: {},
});
