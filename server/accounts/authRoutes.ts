import {
  codeRequestSchema,
  credentialsSchema,
  newSessionSchema,
  tokensSchema,
} from '@lopin/domain/account';
import {languageOf} from '@lopin/domain/language';
import {z} from 'zod';
import {ApiError, tryAgainLater} from '../http/ApiError';
import type {Api} from '../http/createApi';
import {RATE_LIMITS} from '../http/rateLimits';
import type {Services} from '../services';
import {codeMail} from './codeMail';
import type {Mail} from './mailer';
import {createTokens} from './tokens';
import {unauthorized} from './viewers';

const SIGNING_IN = {token: 'ignored', rateLimit: RATE_LIMITS.signIn} as const;
const refreshSchema = tokensSchema.pick({refreshToken: true});

export const authRoutes = (
  app: Api,
  {accounts: {codes, sessions, users}, clock, log, mailer}: Services,
) => {
  const tokens = createTokens(app.jwt, clock);

  const deliver = (mail: Mail) =>
    mailer.send(mail).catch((error: NodeJS.ErrnoException) => {
      // The error's message can quote the address.
      log.error({code: error.code}, 'A sign-in code could not be mailed');
      throw tryAgainLater('mail_failed', 'The code could not be mailed.');
    });

  app.post(
    '/auth/code',
    {
      config: SIGNING_IN,
      schema: {
        summary: 'Mails a sign-in code, whether or not the address is known',
        body: codeRequestSchema,
        response: {200: z.object({sent: z.literal(true)})},
      },
    },
    async ({body, headers}) => {
      const language =
        body.language ?? languageOf(headers['accept-language'] ?? 'fr');
      await codes.send(body.email, code =>
        deliver(codeMail(body.email, code, language)),
      );
      return {sent: true as const};
    },
  );

  app.post(
    '/auth/session',
    {
      config: SIGNING_IN,
      schema: {
        summary: 'Signs in with a mailed code, creating the account if needed',
        body: credentialsSchema,
        response: {200: newSessionSchema},
      },
    },
    ({body: {email, code}}) => {
      if (!codes.redeem(email, code)) {
        throw new ApiError(401, 'wrong_code', 'The code is wrong or expired.');
      }
      const userId = users.ensure(email);
      return {...tokens.issue(sessions.open(userId)), user: users.get(userId)};
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: {token: 'ignored'},
      schema: {
        summary: 'Exchanges a refresh token for a new pair',
        body: refreshSchema,
        response: {200: tokensSchema},
      },
    },
    ({body}) => {
      const claims = tokens.readRefresh(body.refreshToken);
      const session = claims && sessions.rotate(claims.sid, claims.gen);
      if (!session) {
        throw unauthorized();
      }
      return tokens.issue(session);
    },
  );

  app.delete(
    '/auth/session',
    {
      schema: {
        summary: 'Ends the session of the bearer token, or of a refresh token',
        body: refreshSchema.partial().nullish(),
        response: {204: z.null()},
      },
    },
    ({body, viewer}, reply) => {
      const sessionId =
        viewer.sessionId ?? tokens.readRefresh(body?.refreshToken ?? '')?.sid;
      if (!sessionId) {
        throw unauthorized();
      }
      sessions.end(sessionId);
      reply.code(204).send(null);
    },
  );
};
