import {Readable} from 'node:stream';
import {buffer} from 'node:stream/consumers';
import {setTimeout as sleep} from 'node:timers/promises';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {SOURCE_NAMES, type SourceName} from '../../server/sources/baseUrls';

export const faultSchema = z.object({
  source: z.enum(SOURCE_NAMES),
  kind: z.enum(['slow', 'down', 'rateLimited', 'cutOff', 'html']),
  /** Only calls whose decoded URL holds this text. */
  matching: z.string().optional(),
  /** Heals by itself after this many calls. */
  times: z.int().positive().optional(),
  delayMs: z.int().positive().optional(),
});
export type Fault = z.infer<typeof faultSchema>;

const DEFAULT_DELAY_MS = 6000;

const decodedUrl = ({url}: FastifyRequest) =>
  new URLSearchParams(`url=${url.replaceAll('&', '%26')}`).get('url') ?? url;

/** The ways in which a provider fails, and a record of the calls that it gets. */
export const createFaults = () => {
  let active: Fault[] = [];
  let held: {source: SourceName; release: () => void}[] = [];
  const calls: {source: SourceName; url: string; at: number}[] = [];

  const take = (source: SourceName, url: string) => {
    const fault = active.find(
      candidate =>
        candidate.source === source &&
        candidate.times !== 0 &&
        url.includes(candidate.matching ?? ''),
    );
    if (fault?.times) {
      fault.times -= 1;
    }
    return fault;
  };

  const applyTo = (provider: FastifyInstance, source: SourceName) => {
    const toCut = new WeakSet<FastifyRequest>();
    provider.addHook('onRequest', async (request, reply) => {
      const url = decodedUrl(request);
      calls.push({source, url, at: performance.now()});
      const fault = take(source, url);
      switch (fault?.kind) {
        case 'slow':
          await Promise.race([
            sleep(fault.delayMs ?? DEFAULT_DELAY_MS, null, {ref: false}),
            new Promise<void>(release => held.push({source, release})),
          ]);
          break;
        case 'cutOff':
          toCut.add(request);
          break;
        case 'down':
          return reply.code(503).send('Service Unavailable');
        case 'rateLimited':
          return reply.code(429).header('retry-after', 1).send('Slow down');
        case 'html':
          return reply
            .type('text/html')
            .send('<!doctype html><html><body>Maintenance</body></html>');
      }
    });
    provider.addHook('onSend', async (request, reply, payload) => {
      if (!toCut.has(request) || reply.statusCode !== 200) {
        return payload;
      }
      const whole = await buffer(
        payload instanceof Readable ? payload : Readable.from([payload ?? '']),
      );
      reply.removeHeader('content-length');
      return Readable.from(
        (async function* () {
          yield whole.subarray(0, Math.ceil(whole.length / 2));
          await sleep(10);
          request.socket.destroy();
        })(),
      );
    });
  };

  return {
    calls,
    applyTo,
    list: () => active.filter(({times}) => times !== 0),
    add: (fault: Fault) => {
      active.unshift({...fault});
    },
    /** Also lets go the calls that a slow source is holding. */
    clear: (source?: SourceName) => {
      const stays = (entry: {source: SourceName}) =>
        source && entry.source !== source;
      held.filter(call => !stays(call)).forEach(call => call.release());
      held = held.filter(stays);
      active = active.filter(stays);
    },
  };
};

export type Faults = ReturnType<typeof createFaults>;
