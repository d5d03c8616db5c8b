import assert from 'node:assert/strict';
import {setMaxListeners} from 'node:events';
import {after, test} from 'node:test';
import {box, refOf, TOWN} from '../../support/dataFolder';
import {eventually, startTestStack} from '../../support/stack';
import {serve} from '../atlas/support';

const stack = await startTestStack({preload: []});
after(stack.close);
const {sheets, atlas} = stack.services;
const FREE = {isPro: false};

/** Plots that no test has asked about yet. */
const unseen = atlas.findPlotsWithin(stack.stop('house').point, 400);
const takeRefs = async (count: number) =>
  (await unseen).splice(0, count).map(plot => plot.cadastralRef);

const callsSince = (start: number, pattern: RegExp) =>
  stack.faults.calls.filter(({at, url}) => at >= start && pattern.test(url));

const crowd = () => {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  return controller;
};

test('readers of one plot share one report', async () => {
  const [ref] = await takeRefs(1);
  const start = performance.now();
  const replies = await Promise.all(
    Array.from({length: 20}, () => stack.get(`/plots/${ref}/sheet/risks`)),
  );
  assert.ok(replies.every(({body}) => !body.data.isMunicipalityOnly));
  assert.equal(callsSince(start, /rapport/).length, 1);
});

test('a queued report that nobody waits for is never sent', async () => {
  const [last, ...refs] = await takeRefs(9);
  const start = performance.now();
  const leaving = crowd();
  const waits = refs.map(ref =>
    sheets.section(ref, 'risks', FREE, leaving.signal),
  );
  await Promise.race(waits);
  leaving.abort();
  await Promise.allSettled(waits);
  await sheets.section(last!, 'risks', FREE);
  assert.ok(callsSince(start, /rapport/).length < refs.length);
});

test('past a full queue of reports, a reader gets the municipality’s list, asked once', async () => {
  const refs = await takeRefs(20);
  const start = performance.now();
  const leaving = crowd();
  const waits = refs.map(ref =>
    sheets.section(ref, 'risks', FREE, leaving.signal),
  );
  const {data} = (await waits.at(-1)) as any;
  leaving.abort();
  await Promise.allSettled(waits);
  assert.equal(data.isMunicipalityOnly, true);
  assert.equal(callsSince(start, /gaspar\/risques/).length, 1);
});

test('under load, no provider is called faster than it allows', async () => {
  const perSecond = new Map([
    [/^\/georisques\/resultats_rapport/, 1],
    [/^\/georisques\/(?!resultats_rapport)/, 5],
    [/^\/planning/, 30],
    [/^\/noise/, 50],
    [/^\/geocoder/, 50],
  ]);
  const refs = await takeRefs(60);
  const start = performance.now();
  const leaving = crowd();
  const load = Promise.allSettled(
    refs.flatMap((ref, index) => [
      sheets.settled(ref, {isPro: true}, leaving.signal),
      stack.get(`/places?q=${index + 1}+rue+du+moulin`),
    ]),
  );
  await eventually(() => {
    for (const [provider, limit] of perSecond) {
      assert.ok(callsSince(start, provider).length > limit, `${provider}`);
    }
  });
  leaving.abort();
  await load;

  for (const [provider, limit] of perSecond) {
    callsSince(start, provider).forEach(({at}, rank) => {
      const firstAllowed = start + Math.floor(rank / limit) * 1000;
      assert.ok(at >= firstAllowed, `call ${rank} to ${provider}`);
    });
  }
  assert.equal(callsSince(start, /radon/).length, 1);
});

test('requests and the loader together leave a command its part of ADEME’s 600 calls a minute', async t => {
  const perMinute = 420;
  const server = await serve(t, [{plots: [{outline: box(0, 0, 20)}]}]);
  const calls = () =>
    server.faults.calls.filter(({source}) => source === 'certificates');
  const start = performance.now();
  const leaving = crowd();
  const {signal} = leaving;
  const keepAsking = async (ask: () => Promise<unknown>) => {
    while (!signal.aborted) {
      await ask();
    }
  };
  void Promise.allSettled([
    keepAsking(() => server.atlas.refresh(TOWN, 'certificates')),
    keepAsking(() =>
      server.services.sources.certificates.byNumber('none', {signal}),
    ),
  ]);
  t.after(() => leaving.abort());

  await eventually(() => assert.ok(calls().length >= perMinute));
  // Time for a call too many to arrive.
  for (let turn = 0; turn < 10; turn++) {
    await server.atlas.refresh(TOWN, 'addresses');
  }
  calls().forEach(({at}, rank) => {
    const firstAllowed = start + Math.floor(rank / perMinute) * 60_000;
    assert.ok(at >= firstAllowed, `call ${rank}`);
  });
});

test('a crowd of sheets does not spend the calls that their municipality’s load needs', async t => {
  const plots = Array.from({length: 100}, (_, n) => ({
    outline: box(5 * n, 0, 5),
  }));
  const server = await serve(t, [{plots}]);
  server.faults.add({
    source: 'certificates',
    kind: 'slow',
    matching: 'code_insee_ban_eq',
    delayMs: 600_000,
  });
  await server.atlas.ensure(TOWN, ['plots'], 'tap');
  const answers = plots.map((_, n) =>
    server.atlas.energyOf(server.atlas.plot(refOf(n + 1))!),
  );
  await Promise.race(answers);
  server.faults.clear();
  await Promise.all(answers);
  assert.ok(server.callsFor(/geo_distance/) <= 90);
});
