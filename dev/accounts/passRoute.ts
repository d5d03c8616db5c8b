import {randomUUID} from 'node:crypto';
import {emailSchema} from '@lopin/domain/account';
import {PASS_MS} from '@lopin/domain/entitlement';
import {instantSchema} from '@lopin/domain/wire';
import {z} from 'zod';
import type {Api} from '../../server/http/createApi';
import type {Statement} from '../../server/purchases/StoreVerifier';
import type {Services} from '../../server/services';

const body = z.object({
  email: emailSchema,
  passUntil: instantSchema.nullable(),
});

type PassFacts = Pick<
  Statement,
  'store' | 'providerRef' | 'state' | 'quantity'
>;

/**
 * Makes a user's pass end exactly at `passUntil`, by what a store could have
 * said: every pass so far is refunded, and whole days are bought in the past.
 */
export const passRoute = (app: Api, {accounts, clock}: Services) =>
  app.post('/dev/pass', {schema: {body}}, ({body: {email, passUntil}}) => {
    const {users, purchases} = accounts;
    const userId = users.ensure(email);
    const now = +clock.now();
    const record = (facts: PassFacts, verifiedAt = now) =>
      purchases.record(
        {
          ...facts,
          chainRef: facts.providerRef,
          product: 'pass_24h',
          statedAt: now,
        },
        userId,
        new Date(verifiedAt),
      );

    for (const {product, store, providerRef} of purchases.listOf(userId)) {
      if (product === 'pass_24h') {
        record({store, providerRef, state: 'refunded', quantity: 1});
      }
    }
    if (passUntil) {
      const end = Date.parse(passUntil);
      const quantity = Math.max(1, Math.ceil((end - now) / PASS_MS));
      record(
        {store: 'apple', providerRef: randomUUID(), state: 'paid', quantity},
        end - quantity * PASS_MS,
      );
    }
    return users.get(userId);
  });
