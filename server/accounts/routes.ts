import {usageEventSchema} from '@lopin/domain/usage';
import {z} from 'zod';
import type {Api} from '../http/createApi';
import type {Services} from '../services';
import {authRoutes} from './authRoutes';
import {meRoutes} from './meRoutes';
import {savedRoutes} from './savedRoutes';

export {identifyViewers} from './viewers';

export const accountRoutes = (app: Api, services: Services): void => {
  authRoutes(app, services);
  meRoutes(app, services);
  savedRoutes(app, services);

  app.post(
    '/events',
    {
      config: {token: 'ignored'},
      schema: {
        summary: 'Adds one to the day’s total for a named event',
        body: usageEventSchema,
        response: {204: z.null()},
      },
    },
    ({body}, reply) => {
      services.accounts.countUsage(body.name);
      reply.code(204).send(null);
    },
  );
};
