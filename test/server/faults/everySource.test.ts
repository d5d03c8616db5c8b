import assert from 'node:assert/strict';
import {before, describe, test} from 'node:test';
import {toPosition} from '@lopin/domain/geo';
import {toWorld} from '@lopin/domain/mercator';
import {isPartial} from '@lopin/domain/sectionState';
import {SECTION_NAMES} from '@lopin/domain/sheet';
import type {Fault} from '../../../dev/sources/faults';
import {startSources} from '../../../dev/sources/startSources';
import type {TourStop} from '../../../dev/tour';
import {ensureSampleTown} from '../../../dev/town/ensureSampleTown';
import {SOURCE_NAMES, type SourceName} from '../../../server/sources/baseUrls';
import {eventually, startTestStack} from '../../support/stack';

const PROBES = [
  ...SECTION_NAMES,
  'tap',
  'suggestions',
  'riskTile',
  'nationalSales',
] as const;
type Probe = (typeof PROBES)[number];

/** What may fail with each source. All the rest must answer as usual. */
const DEPENDENTS: Record<SourceName, Probe[]> = {
  georisques: ['risks', 'geohazard'],
  planning: ['planning', 'planningDetail'],
  // A server that has never had these two knows no plot.
  boundaries: ['tap', ...SECTION_NAMES],
  cadastre: ['tap', ...SECTION_NAMES],
  addresses: ['identity', 'energy'],
  geocoder: ['suggestions'],
  salesFiles: ['nationalSales'],
  salesApi: ['sales'],
  certificates: ['energy'],
  riskMaps: ['riskTile'],
  noise: ['noise'],
};

const FAILURES = ['html', 'cutOff', 'down', 'rateLimited'] as const;
const FAILED = Symbol('said to have failed');

/** A cold server, whose first calls already meet `fault`. */
const startWith = async (fault?: Fault) => {
  const {urls, faults, close} = await startSources(await ensureSampleTown());
  if (fault) {
    faults.add(fault);
  }
  const stack = await startTestStack({
    preload: [],
    overrides: {sourceUrls: urls},
  });
  const {accessToken} = await stack.signInWithPass('agent@example.org');

  const get = async (path: string, keep: (body: any) => unknown) => {
    const {status, body} = await stack.get(path, accessToken);
    assert.ok(status === 200 || status === 503, `${path} answered ${status}`);
    return status === 503 ? FAILED : keep(body);
  };

  const ask = (probe: Probe, {cadastralRef, point, address}: TourStop) => {
    switch (probe) {
      case 'tap':
        return get(
          `/plots/at?lat=${point.lat}&lon=${point.lon}`,
          plot => plot.cadastralRef,
        );
      case 'suggestions':
        return get(
          `/places?q=${encodeURIComponent(address!)}`,
          ({items, notice}) => (notice ? FAILED : items[0].label),
        );
      case 'riskTile': {
        const [x, y] = toWorld(toPosition(point)).map(at =>
          Math.floor(at * 2 ** 15),
        );
        return get(`/tiles/risks/15/${x}/${y}.png`, png => png);
      }
      case 'nationalSales':
        return stack.services.sales.refresh().then(
          ({rows}) => rows,
          () => FAILED,
        );
      default:
        return get(`/plots/${cadastralRef}/sheet/${probe}`, section =>
          section.status === 'unavailable' || isPartial(section)
            ? FAILED
            : {...section.data, fetchedAt: null},
        );
    }
  };

  return {
    faults,
    near: stack.stop('house'),
    far: stack.stop('rnu'),
    answers: async (probes: readonly Probe[], stop: TourStop) =>
      Object.fromEntries(
        await Promise.all(
          probes.map(async probe => [probe, await ask(probe, stop)]),
        ),
      ),
    close: () => stack.close().then(close),
  };
};

// Loading the national sales ends the use of the sales API, so it is asked for apart.
const EVERYDAY = PROBES.filter(probe => probe !== 'nationalSales');
const each = (probes: Probe[], answerOf: (probe: Probe) => unknown) =>
  Object.fromEntries(probes.map(probe => [probe, answerOf(probe)]));

describe(
  'a faulty source spares the rest, leaves nothing wrong behind, and recovers',
  {concurrency: 4},
  () => {
    let usual: any;
    before(async () => {
      const server = await startWith();
      const healthy = (probes: Probe[], stop: TourStop) =>
        eventually(async () => {
          const answers = await server.answers(probes, stop);
          assert.deepEqual(
            probes.filter(probe => answers[probe] === FAILED),
            [],
          );
          return answers;
        });
      try {
        const near = await healthy(EVERYDAY, server.near);
        const far = await healthy(EVERYDAY, server.far);
        const sales = await healthy(['nationalSales'], server.near);
        usual = {near: {...near, ...sales}, far: {...far, ...sales}};
      } finally {
        await server.close();
      }
    });

    // Géorisques' low limits make its turn the longest, so it starts early.
    for (const source of SOURCE_NAMES.toReversed()) {
      test(source, async t => {
        const dependents = DEPENDENTS[source];
        const others = EVERYDAY.filter(probe => !dependents.includes(probe));
        const server = await startWith({source, kind: FAILURES[0]});
        const {faults, answers} = server;
        t.after(server.close);

        const areAsUsual = (probes: Probe[], stop: 'near' | 'far') =>
          eventually(async () =>
            assert.deepEqual(
              await answers(probes, server[stop]),
              each(probes, probe => usual[stop][probe]),
            ),
          );

        for (const kind of FAILURES) {
          faults.add({source, kind});
          const [answered] = await Promise.all([
            answers(dependents, server.near),
            areAsUsual(others, 'near'),
          ]);
          assert.deepEqual(
            {kind, ...answered},
            {kind, ...each(dependents, () => FAILED)},
          );
        }

        faults.add({source, kind: 'slow', delayMs: 600_000});
        const held = answers(dependents, server.far);
        await areAsUsual(others, 'far');

        faults.clear();
        await held;
        await areAsUsual(dependents, 'far');
        await areAsUsual(dependents, 'near');
      });
    }
  },
);
