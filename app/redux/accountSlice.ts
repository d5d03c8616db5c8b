import {userSchema, type User} from '@lopin/domain/account';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {accountApi} from '../services/api/accountApi';
import type {ClockLead} from '../services/api/api';
import {signedOut} from './events';

/** The user as the server last described them, so that Pro is known offline. */
export const accountStateSchema = z.object({
  user: userSchema.nullable(),
  /** The phone's clock minus the server's: a wrong clock must not shorten a pass. */
  clockLeadMs: z.number(),
});
type AccountState = z.infer<typeof accountStateSchema>;

const CLOCK_TOLERANCE_MS = 60_000;

const guest = (): AccountState => ({user: null, clockLeadMs: 0});

const update = (state: AccountState, user: User, queryMeta: unknown) => {
  // An answer that arrives after signing out must sign nobody back in.
  if (state.user?.id !== user.id) {
    return;
  }
  state.user = user;
  const {minMs, maxMs} = queryMeta as ClockLead;
  if (
    state.clockLeadMs < minMs - CLOCK_TOLERANCE_MS ||
    state.clockLeadMs > maxMs + CLOCK_TOLERANCE_MS
  ) {
    state.clockLeadMs = minMs;
  }
};

const {me, recordConsent, verifyPurchase} = accountApi.endpoints;

export const accountSlice = createSlice({
  name: 'account',
  initialState: guest,
  reducers: {
    signedIn: (state, {payload}: PayloadAction<User>) => {
      state.user = payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, guest)
      .addMatcher(
        isAnyOf(me.matchFulfilled, recordConsent.matchFulfilled),
        (state, {payload, meta}) => update(state, payload, meta.baseQueryMeta),
      )
      .addMatcher(verifyPurchase.matchFulfilled, (state, {payload, meta}) =>
        update(state, payload.user, meta.baseQueryMeta),
      ),
  selectors: {selectUser: state => state.user},
});

export const {signedIn} = accountSlice.actions;
export const {selectUser} = accountSlice.selectors;
