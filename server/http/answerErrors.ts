import type {ErrorBody} from '@lopin/domain/wire';
import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import {ApiError, badInput} from './ApiError';

const CODES_BY_STATUS: Record<number, string> = {
  413: 'too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

const toApiError = (error: FastifyError): ApiError => {
  if (error instanceof ApiError) {
    return error;
  }
  const [fault] = error.validation ?? [];
  if (fault) {
    const field = fault.instancePath.slice(1).replaceAll('/', '.');
    return badInput(
      field || (error.validationContext ?? 'request'),
      fault.message ?? 'Invalid input',
    );
  }
  const {statusCode = 500, message} = error;
  return statusCode < 500
    ? new ApiError(
        statusCode,
        CODES_BY_STATUS[statusCode] ?? 'bad_input',
        message,
      )
    : new ApiError(500, 'internal', 'The server failed to answer.');
};

export const answerError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) => {
  const {statusCode, code, message, details} = toApiError(error);
  // Work dropped because its client left is no fault.
  if (statusCode === 500 && !reply.raw.destroyed) {
    request.log.error({route: request.routeOptions.url, stack: error.stack});
  }
  if (details.retryAfterS) {
    reply.header('retry-after', details.retryAfterS);
  }
  const body: ErrorBody = {error: {code, message, field: details.field}};
  reply
    .code(statusCode)
    .type('application/json')
    .headers({'cache-control': 'no-store', 'x-robots-tag': 'noindex'})
    .send(body);
};
