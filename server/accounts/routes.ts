import type {Api} from '../http/createApi';
import type {Services} from '../services';

export const accountRoutes = (_app: Api, _services: Services): void => {};

declare module 'fastify' {
  interface FastifyRequest {
    viewer: {userId: string | null; isPro: boolean};
  }
}

export const identifyViewers = (app: Api, _services: Services): void => {
  app.decorateRequest('viewer', {getter: () => ({userId: null, isPro: false})});
};
