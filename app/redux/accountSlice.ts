import {userSchema, type User} from '@lopin/domain/account';
import {createSlice, isAnyOf, type PayloadAction} from '@reduxjs/toolkit';
import {z} from 'zod';
import {accountApi} from '../services/api/accountApi';
import {signedOut} from './events';

/** The user as the server last described them, so that Pro is known offline. */
export const accountStateSchema = z.object({user: userSchema.nullable()});
type AccountState = z.infer<typeof accountStateSchema>;

const guest = (): AccountState => ({user: null});

// An answer that arrives after signing out must sign nobody back in.
const updated = (state: AccountState, user: User) =>
  state.user?.id === user.id ? {user} : state;

const {me, recordConsent, verifyPurchase} = accountApi.endpoints;

export const accountSlice = createSlice({
  name: 'account',
  initialState: guest,
  reducers: {
    signedIn: (_state, {payload}: PayloadAction<User>) => ({user: payload}),
  },
  extraReducers: builder =>
    builder
      .addCase(signedOut, guest)
      .addMatcher(
        isAnyOf(me.matchFulfilled, recordConsent.matchFulfilled),
        (state, {payload}) => updated(state, payload),
      )
      .addMatcher(verifyPurchase.matchFulfilled, (state, {payload}) =>
        updated(state, payload.user),
      ),
  selectors: {selectUser: state => state.user},
});

export const {signedIn} = accountSlice.actions;
export const {selectUser} = accountSlice.selectors;
