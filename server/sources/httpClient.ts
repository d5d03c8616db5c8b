import type {Readable} from 'node:stream';
import {setTimeout as sleep} from 'node:timers/promises';
import {Agent, request, type Dispatcher} from 'undici';
import {z} from 'zod';
import {
  createProviderQueue,
  type QueueSettings,
  type Turn,
} from './providerQueue';
import {SourceError} from './SourceError';

type ClientSettings = QueueSettings & {
  /** The longest silence, before the reply or in the middle of it. */
  timeoutMs?: number;
  /** An abort drops a call only until it is sent, so that a costly answer can still be cached. */
  finishesOnceSent?: boolean;
};

/** What an adapter's caller may ask of any call. */
export type CallOptions = Turn & {
  /** Further tries after a dropped connection, a 429 or a 5xx. */
  retries?: number;
};

type Call = CallOptions & {
  query?: Record<string, string | number | undefined>;
  /** Makes the call a POST of these fields. */
  form?: Record<string, string>;
  /** Statuses besides 200 that are an answer, such as 404 for "no such file". */
  accept?: number[];
};

type Reply<Body> = {
  status: number;
  /** Empty when absent. */
  header: (name: string) => string;
  body: Body;
};

const USER_AGENT = 'Lopin/1.0';
const MAX_REDIRECTS = 4;
const REDIRECTS = [301, 302, 303, 307, 308];
const FIRST_BACKOFF_MS = 200;
// ADEME's 429 names no delay; this is the one that IGN's starts at.
const DEFAULT_RETRY_AFTER_MS = 5000;
const TIMEOUTS = ['UND_ERR_HEADERS_TIMEOUT', 'UND_ERR_BODY_TIMEOUT'];

const dispatcher = new Agent();

/** A failure that the next try may not meet. */
class PassingError extends SourceError {}

const retryAfterMs = (header: string): number =>
  /^\d+$/.test(header)
    ? Number(header) * 1000
    : Date.parse(header) - Date.now() || DEFAULT_RETRY_AFTER_MS;

// Never the message: parsers quote their input, which may hold an address.
const nameOf = (error: unknown): string => {
  if (error instanceof z.ZodError) {
    return `field "${error.issues[0]?.path.join('.')}"`;
  }
  const {code, name} = error as NodeJS.ErrnoException;
  return code ?? name;
};

/**
 * One client for each limit of a provider. Whatever goes wrong in a call, or in
 * the function that reads its reply, comes out as a `SourceError`.
 */
export const createHttpClient = ({
  timeoutMs = 15_000,
  finishesOnceSent,
  ...settings
}: ClientSettings) => {
  const {source} = settings;
  const queue = createProviderQueue(settings);

  const unreadable = (error: unknown) =>
    error instanceof SourceError
      ? error
      : new SourceError(source, `unreadable reply (${nameOf(error)})`);

  const unreachable = (error: unknown): never => {
    throw TIMEOUTS.includes(nameOf(error))
      ? new SourceError(source, 'timed out')
      : new PassingError(source, `connection failed (${nameOf(error)})`);
  };

  const send = async (url: URL, {form, signal}: Call) => {
    const {statusCode, headers, body} = await request(url, {
      dispatcher,
      signal,
      headersTimeout: timeoutMs,
      bodyTimeout: timeoutMs,
      headers: {
        'user-agent': USER_AGENT,
        ...(form && {'content-type': 'application/x-www-form-urlencoded'}),
      },
      ...(form && {method: 'POST', body: String(new URLSearchParams(form))}),
    }).catch(unreachable);
    const header = (name: string) => String(headers[name] ?? '');
    return {status: statusCode, header, body};
  };

  /** The address to go on to; any other refusal throws. */
  const redirectOf = ({status, header}: Reply<unknown>, from: URL): URL => {
    if (REDIRECTS.includes(status)) {
      return new URL(header('location'), from);
    }
    if (status === 429) {
      queue.keepQuiet(retryAfterMs(header('retry-after')));
    }
    const Failure =
      status === 429 || status >= 500 ? PassingError : SourceError;
    throw new Failure(source, `answered ${status}`);
  };

  /** Each redirect and each retry takes its own turn, so all count against the limit. */
  const fetchReply = async <Body>(
    address: string,
    {query = {}, accept = [], retries = 2, ...call}: Call,
    take: (body: Dispatcher.ResponseData['body']) => Promise<Body>,
  ): Promise<Reply<Body>> => {
    let url = new URL(address);
    for (const [name, value] of Object.entries(query)) {
      if (value !== undefined) {
        url.searchParams.set(name, String(value));
      }
    }
    const exchange = async () => {
      if (finishesOnceSent) {
        call.signal = undefined;
      }
      const reply = await send(url, call);
      if (reply.status === 200 || accept.includes(reply.status)) {
        return {...reply, body: await take(reply.body).catch(unreachable)};
      }
      void reply.body.dump();
      return redirectOf(reply, url);
    };

    for (let redirects = 0, failures = 0; redirects <= MAX_REDIRECTS;) {
      try {
        const outcome = await queue.add(exchange, call);
        if (!(outcome instanceof URL)) {
          return outcome;
        }
        url = outcome;
        redirects += 1;
      } catch (error) {
        call.signal?.throwIfAborted();
        if (!(error instanceof PassingError) || failures === retries) {
          throw unreadable(error);
        }
        await sleep(FIRST_BACKOFF_MS * 3 ** failures++, null, {
          signal: call.signal,
        });
      }
    }
    throw new SourceError(source, 'redirected without end');
  };

  /** Hands the whole body to `parse`, which throws when it has the wrong shape. */
  const read = async <Value>(
    url: string,
    parse: (reply: Reply<Buffer>) => Value | Promise<Value>,
    call: Call = {},
  ): Promise<Value> => {
    const reply = await fetchReply(url, call, async body =>
      Buffer.from(await body.arrayBuffer()),
    );
    try {
      return await parse(reply);
    } catch (error) {
      throw unreadable(error);
    }
  };

  const json = <Schema extends z.ZodType>(
    url: string,
    schema: Schema,
    call?: Call,
  ): Promise<z.output<Schema>> =>
    read(url, ({body}) => schema.parse(JSON.parse(body.toString())), call);

  /** For files of any size. A break in mid-file throws and is not retried. */
  async function* stream<Value>(
    url: string,
    parse: (reply: Reply<Readable>) => AsyncIterable<Value> | Iterable<Value>,
    call: Call = {},
  ): AsyncGenerator<Value> {
    const reply = await fetchReply(url, call, async body => body);
    try {
      yield* parse(reply);
    } catch (error) {
      call.signal?.throwIfAborted();
      throw unreadable(error);
    } finally {
      void reply.body.dump();
    }
  }

  return {read, json, stream};
};
