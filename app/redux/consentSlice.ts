import {consentSchema, type Consent} from '@lopin/domain/account';
import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {signedOut} from './events';
import type {AppThunk} from './store';

/** There is no record until onboarding is over. */
export const consentStateSchema = z.object({record: consentSchema.nullable()});

const initialState: z.infer<typeof consentStateSchema> = {record: null};

export const consentSlice = createSlice({
  name: 'consent',
  initialState,
  reducers: {
    decided: (state, {payload}: PayloadAction<Consent>) => {
      state.record = payload;
    },
  },
  // One person's consent does not hold for the next who uses the phone.
  extraReducers: builder =>
    builder.addCase(signedOut, ({record}) => ({
      record: record && {...record, analytics: false},
    })),
});

export const decideConsent =
  (analytics: boolean): AppThunk =>
  (dispatch, _getState, {device}) => {
    const decidedAt = device.clock.now().toISOString();
    dispatch(consentSlice.actions.decided({analytics, decidedAt}));
  };
