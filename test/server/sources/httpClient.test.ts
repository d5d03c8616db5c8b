import assert from 'node:assert/strict';
import {once} from 'node:events';
import {createServer, type ServerResponse} from 'node:http';
import type {AddressInfo} from 'node:net';
import {text} from 'node:stream/consumers';
import {describe, it, type TestContext} from 'node:test';
import {z} from 'zod';
import {createHttpClient} from '../../../server/sources/httpClient';
import {SourceError} from '../../../server/sources/SourceError';

type Answer = (reply: ServerResponse, path: string, callNumber: number) => void;
type Settings = Partial<Parameters<typeof createHttpClient>[0]>;

const ok: Answer = reply => reply.end('{"ok":true}');
const status = (reply: ServerResponse, code: number, headers = {}) =>
  reply.writeHead(code, headers).end();

const setUp = async (t: TestContext, answer: Answer, settings?: Settings) => {
  const calls: {path: string; at: number; reply: ServerResponse}[] = [];
  const server = createServer(({url: path = ''}, reply) =>
    answer(reply, path, calls.push({path, at: performance.now(), reply})),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  t.after(() => server.close().closeAllConnections());
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
  const http = createHttpClient({source: 'geocoder', ...settings});
  return {
    calls,
    paths: () => calls.map(({path}) => path),
    nextCall: () => once(server, 'request'),
    get: (path = '/', call = {}) =>
      http.json(url + path, z.object({ok: z.boolean()}), call),
    download: () => text(http.stream(url, ({body}) => body)),
  };
};

/** Keeps `/held` open, so that later calls queue behind it. */
const holding: Answer = (reply, path, n) =>
  path !== '/held' && ok(reply, path, n);

describe('the HTTP client', {concurrency: true}, () => {
  it('retries a 5xx and a dropped connection', async t => {
    const {get, calls} = await setUp(t, (reply, path, n) =>
      [
        () => status(reply, 502),
        () => reply.destroy(),
        () => ok(reply, path, n),
      ][n - 1]!(),
    );
    assert.deepEqual(await get(), {ok: true});
    assert.equal(calls.length, 3);
  });

  it('gives up after two retries, or as many as the caller allows', async t => {
    const {get, calls} = await setUp(t, reply => status(reply, 503));
    await assert.rejects(get(), SourceError);
    assert.equal(calls.length, 3);
    await assert.rejects(get('/', {retries: 0}), SourceError);
    assert.equal(calls.length, 4);
  });

  it('takes a 404 for a failure, and does not ask again', async t => {
    const {get, calls} = await setUp(t, reply => status(reply, 404));
    await assert.rejects(get(), {problem: 'answered 404'});
    assert.equal(calls.length, 1);
  });

  for (const body of ['<html>8 rue Haute</html>', '{"ok":"8 rue Haute"}', '']) {
    it(`refuses a 200 holding "${body}", without quoting it`, async t => {
      const {get} = await setUp(t, reply => reply.end(body));
      await assert.rejects(
        get('/?q=Haute'),
        error =>
          error instanceof SourceError && !error.message.includes('Haute'),
      );
    });
  }

  it('counts redirects and retries against the limit', async t => {
    const {get, calls} = await setUp(
      t,
      (reply, path, n) =>
        n < 3
          ? status(reply, n === 1 ? 302 : 500, {location: '/moved'})
          : ok(reply, path, n),
      {limit: {calls: 1, perMs: 500}},
    );
    const start = performance.now();
    await get();
    assert.deepEqual(
      calls.map(({path}) => path),
      ['/', '/moved', '/moved'],
    );
    calls.forEach(({at}, turn) => assert.ok(at >= start + turn * 500));
  });

  it('stops following a redirect that never ends', async t => {
    const {get} = await setUp(t, reply => status(reply, 302, {location: '/'}));
    await assert.rejects(get(), {problem: 'redirected without end'});
  });

  it('sends nothing until a 429’s Retry-After has passed', async t => {
    const {get, calls} = await setUp(
      t,
      (reply, path, n) =>
        n === 1 ? status(reply, 429, {'retry-after': 1}) : ok(reply, path, n),
      {concurrency: 1},
    );
    await Promise.all([get('/first'), get('/second')]);
    assert.equal(calls.length, 3);
    assert.ok(calls[1]!.at > calls[0]!.at + 900);
  });

  it('fails at once, and stays quiet, when asked to wait long', async t => {
    const {get, calls} = await setUp(t, reply =>
      status(reply, 429, {'retry-after': 600}),
    );
    await assert.rejects(get(), SourceError);
    await assert.rejects(get(), {problem: 'asked us to wait'});
    assert.equal(calls.length, 1);
  });

  it('serves users first, drops aborted calls and bounds its queue', async t => {
    const {get, calls, paths, nextCall} = await setUp(t, holding, {
      concurrency: 1,
      maxQueued: 2,
    });
    const leaving = new AbortController();
    const kept = [
      get('/held'),
      get('/background', {isBackground: true}),
      get('/user'),
    ];
    const dropped = get('/dropped', {signal: leaving.signal});
    const heldArrives = nextCall();
    await assert.rejects(get('/refused'), {
      problem: 'too many calls are waiting',
    });
    leaving.abort();
    await assert.rejects(dropped, {name: 'AbortError'});
    await heldArrives;
    calls[0]!.reply.end('{"ok":true}');
    await Promise.all(kept);
    assert.deepEqual(paths(), ['/held', '/user', '/background']);
  });

  it('keeps part of a limit for users, however much background work waits', async t => {
    const {get, paths} = await setUp(t, ok, {
      limit: {calls: 4, perMs: 600_000},
    });
    const leaving = new AbortController();
    const [first, second, third, fourth] = Array.from({length: 4}, () =>
      get('/background', {isBackground: true, signal: leaving.signal}),
    );
    await Promise.all([first, second, third]);
    await get('/user');
    leaving.abort();
    await assert.rejects(fourth!, {name: 'AbortError'});
    assert.deepEqual(paths(), [...Array(3).fill('/background'), '/user']);
  });

  for (const finishesOnceSent of [false, true]) {
    it(`${finishesOnceSent ? 'can finish' : 'drops'} a call aborted after it was sent`, async t => {
      const {get, calls, nextCall} = await setUp(t, holding, {
        finishesOnceSent,
      });
      const leaving = new AbortController();
      const outcome = get('/held', {signal: leaving.signal}).catch(
        ({name}) => name,
      );
      await nextCall();
      leaving.abort();
      calls[0]!.reply.end('{"ok":true}');
      assert.deepEqual(
        await outcome,
        finishesOnceSent ? {ok: true} : 'AbortError',
      );
    });
  }

  it('times out on silence, without a retry', async t => {
    const {get, calls} = await setUp(t, () => {}, {timeoutMs: 100});
    await assert.rejects(get(), {problem: 'timed out'});
    assert.equal(calls.length, 1);
  });

  it('times out on a stream that stalls', async t => {
    const {download} = await setUp(t, reply => reply.write('half'), {
      timeoutMs: 100,
    });
    await assert.rejects(download(), SourceError);
  });

  it('fails on a stream that is cut off', async t => {
    const {download} = await setUp(t, reply =>
      reply.write('half', () => reply.destroy()),
    );
    await assert.rejects(download(), SourceError);
  });
});
