import assert from 'node:assert/strict';
import {once} from 'node:events';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test, type TestContext} from 'node:test';
import type {Worker} from 'node:worker_threads';
import {createMovableClock} from '../../../dev/clock';
import type {Fault} from '../../../dev/sources/faults';
import {startSources} from '../../../dev/sources/startSources';
import {openForWriting} from '../../../server/atlas/database';
import {openAtlas} from '../../../server/atlas/openAtlas';
import {FRANCE, PARTS} from '../../../server/atlas/parts';
import {
  at,
  box,
  refOf,
  TOWN,
  writeDataFolder,
  type HandMadeTown,
} from '../../support/dataFolder';
import {eventually, tempDir} from '../../support/stack';

const DAY_MS = 86_400_000;
const STALLED = {kind: 'slow', delayMs: 600_000} as const;
const UNAVAILABLE = {statusCode: 503};

const home: HandMadeTown = {
  plots: [{outline: box(0, 0, 40), areaM2: 1600}],
  buildings: [box(25, 5, 10)],
  addresses: [{number: 1, point: at(30, 10)}],
  certificates: [{number: 1}],
  zones: [{code: 'UA', type: 'U', outline: box(-50, -50, 200)}],
};
const villages = Array.from({length: 12}, (_, index) => ({
  code: `039${10 + index}`,
  outline: box(3000 * (index + 1), 0, 1000),
  plots: [{outline: box(3000 * (index + 1), 0, 40)}],
}));

const open = async (
  t: TestContext,
  towns: HandMadeTown[],
  {fault, stateDir = tempDir()}: {fault?: Fault; stateDir?: string} = {},
) => {
  const dataDir = writeDataFolder(towns);
  const {urls, faults, close} = await startSources(dataDir);
  if (fault) {
    faults.add(fault);
  }
  const clock = createMovableClock();
  const log = {info() {}, warn() {}, error() {}};
  const atlas = openAtlas({
    stateDir,
    sourceUrls: urls,
    clock,
    log,
    loaderLimitShare: 1000,
  });
  t.after(() => atlas.close().then(close));
  return {
    atlas,
    faults,
    clock,
    callsFor: (pattern: RegExp) =>
      faults.calls.filter(({url}) => pattern.test(url)).length,
    refAt: async (x: number, y: number) =>
      (await atlas.findPlotAt(at(x, y)))?.cadastralRef,
    publish: (edition: string, next: HandMadeTown[]) => {
      writeDataFolder(next, dataDir);
      writeFileSync(join(dataDir, 'cadastre', 'edition.txt'), edition);
    },
  };
};

test('a municipality loads once however many ask, and only the parts asked for', async t => {
  const {atlas, refAt, callsFor} = await open(t, [home]);
  const refs = await Promise.all(Array.from({length: 30}, () => refAt(5, 5)));
  assert.deepEqual(new Set(refs), new Set([refOf(1)]));
  assert.equal(callsFor(/bucket.*parcelles/), 1);
  assert.deepEqual(
    PARTS.map(part => atlas.state(TOWN, part).status),
    ['ready', 'missing', 'missing', 'missing'],
  );
});

test('a tap passes background work, searches and other sources that are all stalled', async t => {
  const {atlas, faults, refAt} = await open(t, [home, ...villages]);
  await atlas.ensureMunicipalities();
  for (const [index, {code}] of villages.entries()) {
    faults.add({source: 'cadastre', matching: code, ...STALLED});
    atlas.request(code, 'certificates', index % 2 ? 'area' : 'background');
  }
  faults.add({source: 'addresses', ...STALLED});
  assert.equal(
    atlas.request(TOWN, 'certificates', 'background').status,
    'loading',
  );
  assert.equal(await refAt(5, 5), refOf(1));
  assert.equal(atlas.state(villages[0]!.code, 'plots').status, 'loading');
});

test('past the queue’s bound a load is refused at once, and taps still load', async t => {
  const {atlas, refAt} = await open(t, [home], {
    fault: {source: 'cadastre', matching: '/04/', ...STALLED},
  });
  for (let rank = 100; rank < 300; rank++) {
    atlas.request(`04${rank}`, 'plots', 'area');
  }
  await assert.rejects(atlas.ensure('04300', ['plots'], 'area'), {
    code: 'busy',
  });
  assert.equal(await refAt(5, 5), refOf(1));
});

test('a source that fails in any way leaves nothing stored, and the next tap asks again', async t => {
  const {atlas, faults} = await open(t, [home]);
  await atlas.ensureMunicipalities();
  for (const [part, source, matching] of [
    ['plots', 'cadastre', `${TOWN}-parcelles`],
    ['plots', 'cadastre', 'batiments'],
    ['addresses', 'addresses'],
    ['certificates', 'certificates', 'lines'],
    ['zoning', 'planning'],
  ] as const) {
    for (const kind of ['down', 'cutOff', 'html'] as const) {
      faults.add({source, kind, matching});
      await assert.rejects(
        atlas.ensure(TOWN, [part], 'tap'),
        UNAVAILABLE,
        `${source} ${kind}`,
      );
      assert.equal(atlas.state(TOWN, part).status, 'failed');
    }
    faults.clear();
  }
  await atlas.ensure(TOWN, PARTS, 'tap');
  const plot = atlas.plot(refOf(1))!;
  assert.equal(plot.buildingCount, 1);
  assert.equal((await atlas.energyOf(plot)).items.length, 1);
  assert.equal((await atlas.planningOf(plot)).items.length, 1);
});

test('a tap where a neighbour failed to load is unavailable, not "no plot"', async t => {
  const neighbour = {code: '03902', outline: box(1000, -1000, 2000)};
  const {faults, refAt} = await open(t, [home, neighbour], {
    fault: {source: 'cadastre', kind: 'html', matching: neighbour.code},
  });
  await assert.rejects(refAt(990, 0), UNAVAILABLE);
  assert.equal(await refAt(5, 5), refOf(1));
  faults.clear();
  assert.equal(await refAt(990, 0), undefined);
});

test('the atlas opens while the boundaries are down, and loads them by itself later', async t => {
  const {atlas, faults, refAt} = await open(t, [home], {
    fault: {source: 'boundaries', kind: 'html'},
  });
  await assert.rejects(refAt(5, 5), UNAVAILABLE);
  faults.clear();
  await eventually(() =>
    assert.equal(atlas.state(FRANCE, 'boundaries').status, 'ready'),
  );
  assert.equal(await refAt(5, 5), refOf(1));
});

test('a loader that dies fails its loads and is replaced', async t => {
  const spawned = once(process, 'worker');
  const {atlas, faults, refAt, callsFor} = await open(t, [home], {
    fault: {source: 'cadastre', ...STALLED},
  });
  const [loader] = (await spawned) as [Worker];
  await atlas.ensureMunicipalities();
  const interrupted = assert.rejects(refAt(5, 5), {code: 'load_failed'});
  await eventually(() => assert.ok(callsFor(/cadastre/)));
  await loader.terminate();
  await interrupted;
  faults.clear();
  assert.equal(await refAt(5, 5), refOf(1));
});

test('a new edition replaces the old one, which is served meanwhile, and every link moves with it', async t => {
  const {atlas, clock, publish, refAt, callsFor} = await open(t, [home]);
  await refAt(30, 10);
  await atlas.ensure(TOWN, PARTS, 'tap');
  const divided = [
    {ref: refOf(2), outline: box(0, 0, 20, 40)},
    {ref: refOf(3), outline: box(20, 0, 20, 40)},
  ];
  publish('2099-03-01', [{...home, plots: divided}]);
  clock.advance(2 * DAY_MS);
  assert.equal(await refAt(30, 10), refOf(1));
  await eventually(() => assert.equal(atlas.plot(refOf(1)), null));

  const plot = atlas.plotAt(at(30, 10))!;
  assert.deepEqual(
    [plot.cadastralRef, plot.editionDate],
    [refOf(3), '2099-03-01'],
  );
  assert.equal(plot.addresses![0]!.street, '1 Rue Haute');
  assert.equal((await atlas.energyOf(plot)).items[0]!.plotRef, refOf(3));
  assert.equal((await atlas.planningOf(plot)).items[0]!.share, 1);
  assert.equal(atlas.plot(refOf(2))!.buildingCount, 0);
  assert.equal(callsFor(/csv-legacy/), 1);
});

test('an unchanged edition is not downloaded again', async t => {
  const {atlas, clock, refAt, callsFor} = await open(t, [home]);
  await refAt(5, 5);
  clock.advance(2 * DAY_MS);
  await atlas.refresh(TOWN, 'plots');
  assert.equal(callsFor(/bucket.*parcelles/), 1);
});

test('a source that suddenly has nothing erases nothing', async t => {
  const numbers = [1, 2, 3, 4];
  const street = {
    plots: numbers.map(n => ({outline: box(50 * n, 0, 40)})),
    buildings: numbers.map(n => box(50 * n, 0, 10)),
    pools: numbers.map(n => box(50 * n, 20, 5)),
    addresses: numbers.map(number => ({number, point: at(50 * number + 5, 5)})),
    certificates: numbers.map(number => ({number})),
  };
  const {atlas, publish, refAt} = await open(t, [street]);
  await refAt(55, 5);
  await atlas.ensure(TOWN, PARTS, 'tap');
  const before = [atlas.plot(refOf(1)), atlas.certificatesIn(TOWN)];

  for (const layer of Object.keys(street)) {
    publish('2099-03-01', [{...street, [layer]: []}]);
    const part = PARTS.find(name => name === layer) ?? 'plots';
    await assert.rejects(atlas.refresh(TOWN, part, true), /has nothing/, layer);
  }
  assert.deepEqual([atlas.plot(refOf(1)), atlas.certificatesIn(TOWN)], before);
});

test('stale certificates are served while their source is down, then refreshed', async t => {
  const {atlas, clock, faults, publish} = await open(t, [home]);
  const plot = (await atlas.findPlot(refOf(1)))!;
  const count = async () => (await atlas.energyOf(plot)).items.length;
  await atlas.ensure(TOWN, ['certificates'], 'tap');

  publish('2099-03-01', [{...home, certificates: [{number: 1}, {number: 1}]}]);
  faults.add({source: 'certificates', kind: 'html'});
  clock.advance(8 * DAY_MS);
  await assert.rejects(atlas.refresh(TOWN, 'certificates'), UNAVAILABLE);
  assert.equal(await count(), 1);

  faults.clear();
  clock.advance(60_000);
  await eventually(async () => assert.equal(await count(), 2));
});

test('after a merger, a tap finds the plot under its new municipality', async t => {
  const {atlas, publish, refAt} = await open(t, [home]);
  await refAt(5, 5);
  await atlas.ensure(TOWN, PARTS, 'tap');
  const ref = '039029010A0001';
  publish('2099-03-01', [
    {code: '03902', plots: [{ref, outline: box(0, 0, 40)}]},
  ]);
  await atlas.refresh(FRANCE, 'boundaries');
  assert.equal(await refAt(5, 5), ref);
  assert.deepEqual(atlas.certificatesIn(TOWN), []);
});

test('an atlas of another schema version is emptied and loads again', async t => {
  const stateDir = tempDir();
  openForWriting(stateDir)
    .exec('CREATE TABLE plots (old); PRAGMA user_version = -1')
    .close();
  const {refAt} = await open(t, [home], {stateDir});
  assert.equal(await refAt(5, 5), refOf(1));
});
