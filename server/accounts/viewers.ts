import jwt from '@fastify/jwt';
import {isProAt} from '@lopin/domain/entitlement';
import type {FastifyRequest} from 'fastify';
import {ApiError} from '../http/ApiError';
import type {Api} from '../http/createApi';
import type {Services} from '../services';
import {createTokens, jwtOptions} from './tokens';

type Viewer = {userId: string | null; sessionId?: string; isPro: boolean};

declare module 'fastify' {
  interface FastifyRequest {
    viewer: Viewer;
  }
  interface FastifyContextConfig {
    /** By default a route serves guests, and checks a token when there is one. */
    token?: 'required' | 'ignored';
  }
}

const GUEST: Viewer = {userId: null, isPro: false};

export const SIGNED_IN = {token: 'required'} as const;

export const unauthorized = () =>
  new ApiError(401, 'unauthorized', 'Sign in, or refresh the session.');

export const bearerOf = ({headers}: FastifyRequest) =>
  headers.authorization?.replace(/^Bearer +/i, '');

export const userIdOf = ({viewer}: FastifyRequest): string => {
  if (!viewer.userId) {
    throw unauthorized();
  }
  return viewer.userId;
};

/** Sets `request.viewer`. A bad token is refused even where guests are served. */
export const identifyViewers = async (
  app: Api,
  {accounts: {sessions, purchases}, clock, tokenSecret}: Services,
): Promise<void> => {
  await app.register(jwt, jwtOptions(tokenSecret));
  const tokens = createTokens(app.jwt, clock);

  const identify = (request: FastifyRequest): Viewer | undefined => {
    const {token} = request.routeOptions.config;
    const bearer = token === 'ignored' ? undefined : bearerOf(request);
    if (!bearer) {
      return token === 'required' ? undefined : GUEST;
    }
    const claims = tokens.readAccess(bearer);
    const session = claims ? sessions.find(claims.sid) : undefined;
    return (
      session && {
        userId: session.userId,
        sessionId: session.id,
        isPro: isProAt(purchases.entitlementOf(session.userId), clock.now()),
      }
    );
  };

  app.decorateRequest('viewer');
  app.addHook('onRequest', (request, _reply, done) => {
    const viewer = identify(request);
    request.viewer = viewer ?? GUEST;
    done(viewer ? undefined : unauthorized());
  });
};
