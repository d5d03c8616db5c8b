import type {
  CodeRequest,
  Consent,
  Credentials,
  NewSession,
  User,
} from '@lopin/domain/account';
import type {Receipt, Verification} from '@lopin/domain/products';
import {api} from './api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    sendCode: build.mutation<unknown, CodeRequest>({
      query: data => ({method: 'POST', url: '/auth/code', data}),
    }),
    createSession: build.mutation<NewSession, Credentials>({
      query: data => ({method: 'POST', url: '/auth/session', data}),
    }),
    me: build.query<User, void>({
      query: () => ({url: '/me'}),
      providesTags: ['Me'],
    }),
    recordConsent: build.mutation<User, Consent>({
      query: data => ({method: 'PUT', url: '/me/consent', data}),
    }),
    // A mutation, so that the answer is neither cached nor fetched again.
    exportData: build.mutation<object, void>({
      query: () => ({url: '/me/export'}),
    }),
    deleteAccount: build.mutation<unknown, void>({
      query: () => ({method: 'DELETE', url: '/me'}),
    }),
    verifyPurchase: build.mutation<Verification, Receipt>({
      query: data => ({method: 'POST', url: '/purchases/verify', data}),
      // Leaving the store's sheet asks for the user too, and that older answer may come last.
      invalidatesTags: ['Me'],
    }),
  }),
});
