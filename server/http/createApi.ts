import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import {MAX_BODY_BYTES} from '@lopin/domain/limits';
import {errorSchema} from '@lopin/domain/wire';
import Fastify, {LogController} from 'fastify';
import {
  jsonSchemaTransform,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type {ServerOptions} from '../services';
import {answerError} from './answerErrors';
import {ApiError} from './ApiError';
import {RATE_LIMITS} from './rateLimits';

const HEADERS = {
  // The sales licence forbids indexing.
  'x-robots-tag': 'noindex',
  'x-content-type-options': 'nosniff',
  // Answers depend on who asks; routes that do not, such as tiles, say so.
  'cache-control': 'no-store',
};

/** Fastify with what every route shares: validation, errors, limits, logs, OpenAPI. */
export const createApi = async (options: ServerOptions) => {
  const app = Fastify({
    logger: options.logger,
    // Fastify's own request log holds the URL, hence plots and typed addresses.
    logController: new LogController({disableRequestLogging: true}),
    trustProxy: options.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: 60_000,
    frameworkErrors: answerError,
  }).withTypeProvider<ZodTypeProvider>();

  app.setValidatorCompiler(validatorCompiler);
  // The compiler already checks replies against their schemas.
  app.setSerializerCompiler(() => reply => JSON.stringify(reply));
  app.setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new ApiError(404, 'not_found', 'There is no such route.');
  });

  app.addHook('onRequest', ({raw: {headers}}, reply, done) => {
    // Many clients name a type on every call, and Fastify would refuse the empty body.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) {
      delete headers['content-type'];
    }
    // Phones read the date to tell how wrong their own clock is.
    reply.headers(HEADERS).header('date', options.clock.now().toUTCString());
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    request.log.info({
      route: `${request.method} ${request.routeOptions.url ?? 'unknown'}`,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
  app.addHook('preClose', done => {
    // Otherwise each request under way keeps its connection, and the server, for another minute.
    app.server.keepAliveTimeout = 1;
    done();
  });

  await app.register(rateLimit, {
    ...RATE_LIMITS.standard,
    allowList: options.isExemptFromRateLimits,
    // Only a refusal carries them: on every answer they cost a tenth of a tap's work.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Lopin', version: '1.0.0'},
      components: {securitySchemes: {bearer: {type: 'http', scheme: 'bearer'}}},
      security: [{}, {bearer: []}],
    },
    transform: route =>
      jsonSchemaTransform({
        ...route,
        schema: {
          ...route.schema,
          response: {...(route.schema?.response ?? {}), default: errorSchema},
        },
      }),
  });
  app.get('/openapi.json', {schema: {hide: true}}, () => app.swagger());
  return app;
};

export type Api = Awaited<ReturnType<typeof createApi>>;
