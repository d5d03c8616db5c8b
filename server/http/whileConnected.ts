import type {FastifyReply} from 'fastify';

/** Aborts when the client leaves before its answer, so that queued work is dropped. */
export const whileConnected = ({raw}: FastifyReply): AbortSignal => {
  const controller = new AbortController();
  raw.once('close', () => {
    if (!raw.writableFinished) {
      controller.abort();
    }
  });
  return controller.signal;
};
