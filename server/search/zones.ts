import {LRUCache} from 'lru-cache';
import type {Services} from '../services';
import type {SearchArea} from './query/searchJob';
import {createRouter, type Trip} from './routing/createRouter';
import type surveyZone from './surveyZoneTask';

type Zone = {area: SearchArea; outlineJson: string};

const SURVEY_TASK = new URL('./surveyZoneTask.ts', import.meta.url);
// The largest zones weigh about half a megabyte.
const MAX_ZONES = 200;

/** Travel zones with their municipalities, each drawn once for given roads and boundaries. */
export const createZones = ({stateDir, atlas, workers}: Services) => {
  const router = createRouter(stateDir);
  const zones = new LRUCache<string, Zone, Trip>({
    max: MAX_ZONES,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, {context: trip}) => {
      const outline = await router.reachOf(trip);
      const area = await workers.run<typeof surveyZone>(SURVEY_TASK, {
        outline,
        origin: trip.origin,
      });
      return {area, outlineJson: JSON.stringify(outline)};
    },
  });

  /** `beforeDrawing` may refuse a zone that is not cached. */
  return async (trip: Trip, beforeDrawing: () => Promise<void>) => {
    const graph = router.currentGraph();
    const {loadedAt} = await atlas.ensureMunicipalities();
    const key = JSON.stringify([graph, loadedAt, trip]);
    if (!zones.has(key)) {
      await beforeDrawing();
    }
    return zones.forceFetch(key, {context: trip});
  };
};
