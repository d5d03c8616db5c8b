import {ApiError} from '../http/ApiError';
import type {SourceName} from './baseUrls';

const RETRY_AFTER_S = 10;

/**
 * A source failed or answered in the wrong shape; it never means "nothing here".
 * `problem` reaches the logs, so it holds no URL, address or plot.
 */
export class SourceError extends ApiError {
  constructor(
    readonly source: SourceName,
    readonly problem: string,
  ) {
    super(503, 'source_unavailable', `Source ${source}: ${problem}`, {
      retryAfterS: RETRY_AFTER_S,
    });
  }
}
