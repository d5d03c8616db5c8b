import assert from 'node:assert/strict';
import {test} from 'node:test';
import {setImmediate as nextTurn} from 'node:timers/promises';
import type {Sheet} from '@lopin/domain/sheet';
import {createLoading} from '../../../server/atlas/loading';
import {createLookups} from '../../../server/atlas/lookups';
import {openCache} from '../../../server/cache/openCache';
import {systemClock} from '../../../server/runtime';
import {createSheets} from '../../../server/sheet/createSheets';
import {at, refOf, TOWN} from '../../support/dataFolder';
import {tempDir} from '../../support/stack';

/** An object whose other methods never answer. */
const silentBut = (answering: object = {}) =>
  new Proxy(answering as any, {
    get: (target, name) => target[name] ?? (() => new Promise(() => {})),
  });

test('sources that never answer are given up on, and what did answer is kept', async t => {
  t.mock.timers.enable({apis: ['setTimeout']});
  const plot = {cadastralRef: refOf(1), communeCode: TOWN, centroid: at(0, 0)};
  const log = {warn: t.mock.fn(), error: t.mock.fn(), info: t.mock.fn()};
  const sheets = createSheets({
    log,
    cache: openCache({
      stateDir: tempDir(),
      clock: systemClock,
      cacheMaxBytes: 1e6,
    }),
    atlas: silentBut({findPlot: async () => plot}),
    sales: silentBut({ofPlot: async () => ({status: 'notCovered'})}),
    sources: silentBut({
      noise: silentBut(),
      planning: silentBut(),
      georisques: silentBut({
        risksIn: async () => [{code: 'flood', scope: 'municipality'}],
        radonClassOf: async () => 3,
      }),
    }),
  });

  let sheet: Sheet | undefined;
  void sheets.settled(refOf(1), {isPro: true}).then(whole => (sheet = whole));
  for (let second = 0; second < 20; second++) {
    await nextTurn();
    t.mock.timers.tick(1000);
  }

  const {identity, sales, risks, geohazard, ...rest} = sheet!.sections;
  assert.deepEqual([identity.status, sales.status], ['ok', 'notCovered']);
  assert.equal(risks.data?.isMunicipalityOnly, true);
  assert.equal(geohazard.data?.radonClass, 3);
  assert.equal(geohazard.data?.failed.length, 8);
  assert.ok(Object.values(rest).every(({status}) => status === 'unavailable'));
  assert.equal(log.error.mock.callCount(), 0);
});

test('a load that outlasts a tap’s wait is not a failure to a section', async t => {
  t.mock.timers.enable({apis: ['setTimeout']});
  const loaded = new Set(['plots']);
  const reader: any = {
    storedPart: (_: string, part: string) => loaded.has(part) && {},
    zonesOf: () => ({isRnu: true}),
  };
  const loading = createLoading(
    {clock: systemClock, log: {info: () => {}}} as any,
    reader,
    {
      run: async () => {
        t.mock.timers.tick(15_000);
        loaded.add('zoning');
      },
    } as any,
  );
  const {planningOf} = createLookups(reader, loading);
  assert.equal((await planningOf({communeCode: TOWN} as any)).isRnu, true);
});
