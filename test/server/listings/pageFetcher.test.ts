import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer, type RequestListener} from 'node:http';
import {connect, isIP, type AddressInfo} from 'node:net';
import {describe, it, type TestContext} from 'node:test';
import {Agent} from 'undici';
import {createPageFetcher} from '../../../server/listings/pageFetcher';

const ORPI = 'https://www.orpi.com/annonce-vente-maison-t5-gennes-25660-1a/';
const SAFTI = 'https://www.safti.fr/annonces/achat/maison/gennes-25660/1';
const PUBLIC = '93.184.215.14';
const HTML = {'content-type': 'text/html; charset=utf-8'};

const page: RequestListener = (_request, response) =>
  response.writeHead(200, HTML).end('<p>Maison à vendre</p>');
const redirectTo =
  (location: string): RequestListener =>
  (request, response) =>
    request.headers.host === 'www.orpi.com'
      ? response.writeHead(302, {location}).end()
      : page(request, response);

/** Names resolve from a table, and every socket that the guard allows goes to a local server. */
const startPortal = async (
  t: TestContext,
  answer: RequestListener,
  addresses: Record<string, string[]> = {},
  timeoutMs = 60_000,
) => {
  const seen: {host?: string; 'user-agent'?: string}[] = [];
  const server = createServer((request, response) => {
    seen.push(request.headers);
    answer(request, response);
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const {port} = server.address() as AddressInfo;

  const fetchPage = createPageFetcher({
    timeoutMs,
    resolve: async host =>
      (addresses[host] ?? [PUBLIC]).map(address => ({
        address,
        family: isIP(address),
      })),
    createDispatcher: options =>
      new Agent({
        ...options,
        connect: ({hostname}, done) =>
          (options.connect as any).lookup(hostname, {all: true}, (e: Error) => {
            if (e) {
              return done(e, null);
            }
            const socket = connect(port, '127.0.0.1', () => done(null, socket));
          }),
      }),
  });
  return {seen, get: (link: string) => fetchPage(new URL(link))};
};

describe('the page fetcher', () => {
  it('reads a listing under an honest user agent', async t => {
    const {get, seen} = await startPortal(t, page);
    assert.equal(await get(ORPI), '<p>Maison à vendre</p>');
    assert.match(seen[0]!['user-agent']!, /^Lopin\//);
  });

  it('asks for nothing but https listing pages of the listed hosts', async t => {
    const {get, seen} = await startPortal(t, page);
    for (const link of [
      ORPI.replace('https', 'http'),
      ORPI.replace('.com', '.com.example.org'),
      ORPI.replace('.com', '.com:8443'),
      'https://www.orpi.com/api/estates',
    ]) {
      assert.equal(await get(link), null);
    }
    assert.equal(seen.length, 0);
  });

  it('connects to no host that has an address that is not public', async t => {
    const addresses: Record<string, string[]> = {};
    const {get, seen} = await startPortal(t, page, addresses);
    for (const address of '127.0.0.1 0.0.0.0 10.0.0.8 192.168.1.1 169.254.1.1 100.64.0.1 ::1 fe80::1 fd00::1 ::ffff:10.0.0.8 64:ff9b::a00:8'.split(
      ' ',
    )) {
      addresses['www.orpi.com'] = [PUBLIC, address];
      assert.equal(await get(ORPI), null, address);
    }
    assert.equal(seen.length, 0);
  });

  it('follows a redirect to another listing', async t => {
    const {get} = await startPortal(t, redirectTo(SAFTI));
    assert.match((await get(ORPI))!, /Maison/);
  });

  it('checks the host, the scheme, the path and the address again at a redirect', async t => {
    for (const [location, addresses] of [
      ['https://example.org/'],
      [SAFTI.replace('https', 'http')],
      ['https://www.safti.fr/recherche'],
      [SAFTI, {'www.safti.fr': ['10.0.0.8']}],
    ] as [string, Record<string, string[]>?][]) {
      const {get, seen} = await startPortal(t, redirectTo(location), addresses);
      assert.equal(await get(ORPI), null);
      assert.equal(seen.length, 1);
    }
  });

  it('leaves a redirect loop', async t => {
    const {get, seen} = await startPortal(t, redirectTo(ORPI));
    assert.equal(await get(ORPI), null);
    assert.equal(seen.length, 4);
  });

  it('takes a refusal as final', async t => {
    for (const status of [403, 429, 503]) {
      const {get, seen} = await startPortal(t, (_request, response) =>
        response.writeHead(status, {...HTML, 'retry-after': 0}).end('Robot?'),
      );
      assert.equal(await get(ORPI), null);
      assert.equal(seen.length, 1);
    }
  });

  it('gives up on a page that is too large or is not HTML', async t => {
    for (const [headers, body] of [
      [HTML, 'x'.repeat(4 * 1024 * 1024)],
      [{'content-type': 'application/pdf'}, '%PDF'],
    ] as const) {
      const {get} = await startPortal(t, (_request, response) =>
        response.writeHead(200, headers).end(body),
      );
      assert.equal(await get(ORPI), null);
    }
  });

  it('gives up on a page that never ends', async t => {
    const drip: RequestListener = (_request, response) =>
      response.writeHead(200, HTML).write('<p>');
    const {get} = await startPortal(t, drip, {}, 200);
    assert.equal(await get(ORPI), null);
  });
});
