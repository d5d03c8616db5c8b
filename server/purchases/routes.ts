import {
  receiptSchema,
  storeSchema,
  verificationSchema,
  type Store,
} from '@lopin/domain/products';
import {z} from 'zod';
import {bearerOf, SIGNED_IN, userIdOf} from '../accounts/viewers';
import {ApiError, tryAgainLater} from '../http/ApiError';
import type {Api} from '../http/createApi';
import {RATE_LIMITS} from '../http/rateLimits';
import type {Services} from '../services';

export const purchaseRoutes = (
  app: Api,
  {accounts: {purchases, users}, clock, storeVerifiers}: Services,
): void => {
  const verifierOf = (store: Store) => {
    const verifier = storeVerifiers[store];
    if (!verifier) {
      const message = `This server is not set up for purchases from ${store}.`;
      throw tryAgainLater('store_not_configured', message, 3600);
    }
    return verifier;
  };

  app.post(
    '/purchases/verify',
    {
      config: {...SIGNED_IN, rateLimit: RATE_LIMITS.receipts},
      schema: {
        summary: 'Checks a receipt with its store and records it, once',
        body: receiptSchema,
        response: {200: verificationSchema},
      },
    },
    async request => {
      const userId = userIdOf(request);
      const statement = await verifierOf(request.body.store).verify(
        request.body,
      );
      const purchase = purchases.record(statement, userId, clock.now());
      const user = users.get(userId);
      if (purchase.userId !== userId) {
        const message = 'This purchase belongs to another account.';
        throw new ApiError(409, 'purchase_taken', message);
      }
      return {purchase, user};
    },
  );

  app.post(
    '/purchases/notifications/:store',
    {
      // Google's bearer token is its own, not one of ours.
      config: {token: 'ignored'},
      schema: {
        summary: 'Takes a store’s word on a renewal, grace, expiry or refund',
        params: z.object({store: storeSchema}),
        response: {200: z.object({received: z.literal(true)})},
      },
    },
    async request => {
      const statement = await verifierOf(request.params.store).readNotification(
        {body: request.body, bearer: bearerOf(request)},
      );
      const purchase =
        statement && purchases.record(statement, null, clock.now());
      // Google refunds what stays unacknowledged, and the app may not be opened in time.
      if (purchase?.userId && statement?.state === 'paid') {
        await statement.acknowledge?.();
      }
      return {received: true as const};
    },
  );
};
