import {consentSchema, userSchema} from '@lopin/domain/account';
import {purchaseSchema} from '@lopin/domain/products';
import {savedPlotSchema, savedSearchSchema} from '@lopin/domain/saved';
import {instantSchema} from '@lopin/domain/wire';
import {z} from 'zod';
import type {Api} from '../http/createApi';
import type {Services} from '../services';
import {SIGNED_IN, userIdOf} from './viewers';

const exportSchema = z.object({
  exportedAt: instantSchema,
  user: userSchema,
  savedPlots: z.array(savedPlotSchema),
  savedSearches: z.array(savedSearchSchema),
  purchases: z.array(purchaseSchema),
  sessions: z.array(z.object({refreshedAt: instantSchema})),
});

export const meRoutes = (app: Api, {accounts, clock}: Services) => {
  const {users, savedPlots, savedSearches, purchases, sessions} = accounts;

  app.get(
    '/me',
    {
      config: SIGNED_IN,
      schema: {summary: 'The signed-in user', response: {200: userSchema}},
    },
    request => users.get(userIdOf(request)),
  );

  app.put(
    '/me/consent',
    {
      config: SIGNED_IN,
      schema: {
        summary: 'Records the choice about usage counts',
        body: consentSchema.partial({decidedAt: true}),
        response: {200: userSchema},
      },
    },
    request => {
      const {analytics, decidedAt} = request.body;
      users.recordConsent(userIdOf(request), analytics, decidedAt);
      return users.get(userIdOf(request));
    },
  );

  app.get(
    '/me/export',
    {
      config: SIGNED_IN,
      schema: {
        summary: 'All of the user’s data',
        response: {200: exportSchema},
      },
    },
    request => {
      const userId = userIdOf(request);
      return {
        exportedAt: clock.now().toISOString(),
        user: users.get(userId),
        savedPlots: savedPlots.list(userId),
        savedSearches: savedSearches.list(userId),
        purchases: purchases.listOf(userId),
        sessions: sessions.listOf(userId),
      };
    },
  );

  app.delete(
    '/me',
    {
      config: SIGNED_IN,
      schema: {
        summary: 'Deletes the account at once, and ends its sessions',
        response: {204: z.null()},
      },
    },
    (request, reply) => {
      users.remove(userIdOf(request));
      reply.code(204).send(null);
    },
  );
};
