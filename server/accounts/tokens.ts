import type {JWT} from '@fastify/jwt';
import type {Tokens} from '@lopin/domain/account';
import {getUnixTime} from 'date-fns/getUnixTime';
import type {Clock} from '../runtime';
import type {Session} from './sessions';

const ACCESS_LIFE_S = 15 * 60;

type Claims =
  | {aud: 'access'; sid: string; sub: string; exp: number}
  | {aud: 'refresh'; sid: string; gen: number};

export const jwtOptions = (secret: string) => ({
  secret,
  // Expiry is checked below, against the handed-in clock.
  verify: {algorithms: ['HS256' as const], ignoreExpiration: true},
});

export const createTokens = (jwt: JWT, clock: Clock) => {
  const nowS = () => getUnixTime(clock.now());
  const sign = (claims: Claims) => jwt.sign({...claims, iat: nowS()});
  const verify = (token: string) => {
    try {
      return jwt.verify<Claims>(token);
    } catch {
      return undefined;
    }
  };

  return {
    issue: ({id: sid, userId: sub, generation: gen}: Session): Tokens => ({
      accessToken: sign({aud: 'access', sid, sub, exp: nowS() + ACCESS_LIFE_S}),
      refreshToken: sign({aud: 'refresh', sid, gen}),
    }),
    readAccess: (token: string) => {
      const claims = verify(token);
      return claims?.aud === 'access' && nowS() < claims.exp ? claims : null;
    },
    readRefresh: (token: string) => {
      const claims = verify(token);
      return claims?.aud === 'refresh' ? claims : null;
    },
  };
};
