import {MAX_SHARE_BODY_BYTES} from '@lopin/domain/limits';
import {listingAnswerSchema, listingRequestSchema} from '@lopin/domain/listing';
import type {Api} from '../http/createApi';
import {RATE_LIMITS} from '../http/rateLimits';
import type {Services} from '../services';
import {createShareReader} from './readShare';
import {resolveListing} from './resolveListing';

export const listingRoutes = (app: Api, services: Services): void => {
  const readShare = createShareReader(services);
  app.post(
    '/share/resolve',
    {
      bodyLimit: MAX_SHARE_BODY_BYTES,
      config: {rateLimit: RATE_LIMITS.shares},
      schema: {
        summary: 'Finds the plot behind a property listing',
        body: listingRequestSchema,
        response: {200: listingAnswerSchema},
      },
    },
    async ({body}) => {
      const {layers, unreadPage} = await readShare(body);
      return {...(await resolveListing(layers, services)), unreadPage};
    },
  );
};
