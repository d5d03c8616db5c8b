import {setTimeout as sleep} from 'node:timers/promises';
import type {EnergyCert} from '@lopin/domain/energy';
import {distanceM, polygonsOf, toPoint} from '@lopin/domain/geo';
import type {Plot} from '@lopin/domain/plot';
import {toDay} from '@lopin/domain/wire';
import {LRUCache} from 'lru-cache';
import type {Clock} from '../runtime';
import {createProviderQueue} from '../sources/providerQueue';
import {MAX_NEAREST_M} from './linking';
import type {Loading} from './loading';
import type {StoredPart} from './parts';
import type {AtlasReader} from './reader';
import type {Loader} from './startLoader';

type Energy = {items: EnergyCert[]} & Pick<
  StoredPart,
  'editionDate' | 'loadedAt'
>;

/** A village's certificates arrive within this; a city's take minutes. */
const PATIENCE_MS = 1000;
/** A certificate keeps the point that its address had when it was issued. */
const ADDRESS_DRIFT_M = 50;
const INTERIM_ANSWERS = {max: 500, ttl: 10 * 60_000};
/** At two calls a plot, half of the loader's limit: the rest is for the loads that everyone waits for. */
const INTERIM_TURNS = {
  source: 'certificates',
  limit: {calls: 45, perMs: 60_000},
  concurrency: 2,
  maxQueued: 20,
} as const;

/** The provider's points are wrong overseas, where asking around one finds nothing. */
const canAskAround = ({communeCode}: Plot) => !/^9[78]/.test(communeCode);

const reachM = ({centroid, geometry, addresses}: Plot) =>
  [
    ...polygonsOf(geometry).flat(2).map(toPoint),
    ...(addresses ?? []).map(({point}) => point),
  ].reduce((most, point) => Math.max(most, distanceM(centroid, point)), 0);

/** A plot's current certificates; while its municipality's load, from those around it. */
export const createEnergyLookup = (
  clock: Clock,
  reader: AtlasReader,
  {whenReady}: Loading,
  loader: Loader,
) => {
  const fromAtlas = async ({
    cadastralRef,
    communeCode,
  }: Plot): Promise<Energy> => {
    await whenReady(communeCode, 'certificates');
    const {editionDate, loadedAt} = reader.storedPart(
      communeCode,
      'certificates',
    )!;
    const items = reader.currentCertificatesOf(
      cadastralRef,
      toDay(clock.now()),
    );
    return {items, editionDate, loadedAt};
  };

  const interim = new LRUCache<string, Energy, Plot>({
    ...INTERIM_ANSWERS,
    fetchMethod: async (plotRef, _stale, {context: plot}) => {
      const radiusM =
        reachM(reader.plot(plotRef) ?? plot) + MAX_NEAREST_M + ADDRESS_DRIFT_M;
      const answer = await loader.run(
        'fetchCertificatesOfPlot',
        plot.communeCode,
        'tap',
        {
          plotRef,
          centre: plot.centroid,
          radiusM,
        },
      );
      return {...answer, loadedAt: clock.now().getTime()};
    },
  });

  const turns = createProviderQueue(INTERIM_TURNS);
  const fromAround = async (plot: Plot, signal: AbortSignal) => {
    await whenReady(plot.communeCode, 'addresses');
    await sleep(PATIENCE_MS, null, {signal});
    return turns.add(
      () => interim.forceFetch(plot.cadastralRef, {context: plot}),
      {signal},
    );
  };

  return async (plot: Plot): Promise<Energy> => {
    const whole = fromAtlas(plot);
    if (
      reader.storedPart(plot.communeCode, 'certificates') ||
      !canAskAround(plot)
    ) {
      return whole;
    }
    const settled = new AbortController();
    const around =
      interim.get(plot.cadastralRef) ??
      fromAround(plot, settled.signal).catch(() => whole);
    return Promise.race([whole, around]).finally(() => settled.abort());
  };
};
