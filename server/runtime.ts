import type {FastifyBaseLogger} from 'fastify';
import type {DataSettings} from './settings';

export type Clock = {now: () => Date};
export const systemClock: Clock = {now: () => new Date()};

export type Log = Pick<FastifyBaseLogger, 'info' | 'warn' | 'error'>;

/** What every store needs, in the server and in the commands alike. */
export type Runtime = DataSettings & {clock: Clock; log: Log};
