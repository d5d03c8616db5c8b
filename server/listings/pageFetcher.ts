import type {LookupAddress} from 'node:dns';
import {lookup} from 'node:dns/promises';
import type {LookupFunction} from 'node:net';
import {MAX_SHARE_BODY_BYTES} from '@lopin/domain/limits';
import ipaddr from 'ipaddr.js';
import {Agent, request, type Dispatcher} from 'undici';
import {isListingPage} from './readLink';

/** A listing's page, or null when it cannot be had. Nobody tries again. */
export type PageFetcher = (url: URL) => Promise<string | null>;

const MAX_REDIRECTS = 3;
const HEADERS = {
  'user-agent': 'Lopin/1.0 (reads one listing that a user has shared)',
  accept: 'text/html',
  'accept-language': 'fr',
};

type Resolver = (host: string) => Promise<LookupAddress[]>;

type Options = {
  resolve?: Resolver;
  createDispatcher?: (options: Agent.Options) => Dispatcher;
  timeoutMs?: number;
};

const isPublic = ({address}: LookupAddress) =>
  ipaddr.process(address).range() === 'unicast';

/** The socket connects to the very addresses checked here, so a second answer cannot differ. */
const publicOnly =
  (resolve: Resolver): LookupFunction =>
  (host, _options, done) =>
    resolve(host).then(
      addresses =>
        addresses.length > 0 && addresses.every(isPublic)
          ? done(null, addresses)
          : done(new Error('Not a public address'), []),
      error => done(error, []),
    );

export const createPageFetcher = ({
  resolve = host => lookup(host, {all: true}),
  createDispatcher = options => new Agent(options),
  timeoutMs = 6000,
}: Options = {}): PageFetcher => {
  const follow = async (first: URL, dispatcher: Dispatcher) => {
    const signal = AbortSignal.timeout(timeoutMs);
    let url = first;
    for (let hop = 0; hop <= MAX_REDIRECTS && isListingPage(url); hop++) {
      const {statusCode, headers, body} = await request(url, {
        dispatcher,
        signal,
        headers: HEADERS,
      });
      if (statusCode === 200 && /html/i.test(`${headers['content-type']}`)) {
        return body.text();
      }
      await body.dump();
      if (statusCode < 300 || statusCode >= 400 || !headers.location) {
        return null;
      }
      // A withdrawn listing leads to a page of results, which ends the loop.
      url = new URL(`${headers.location}`, url);
    }
    return null;
  };

  return async url => {
    const dispatcher = createDispatcher({
      maxResponseSize: MAX_SHARE_BODY_BYTES,
      autoSelectFamily: true,
      connect: {lookup: publicOnly(resolve), timeout: timeoutMs},
    });
    // Errors name the link, so they are neither logged nor passed on.
    const page = await follow(url, dispatcher).catch(() => null);
    await dispatcher.close();
    return page;
  };
};
