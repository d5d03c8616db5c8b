import {outlineSchema, type Outline, type Point} from '@lopin/domain/geo';
import type {TravelMode} from '@lopin/domain/search';
import type {Actor} from '@valhallajs/valhallajs';
import PQueue from 'p-queue';
import {z} from 'zod';
import {ApiError, tryAgainLater} from '../../http/ApiError';
import {
  currentGraphIn,
  loadValhalla,
  UNSUPPORTED_PLATFORM,
  valhallaConfigFor,
} from './roadGraph';

export type Trip = {
  origin: Point;
  travelMode: TravelMode;
  /** In minutes or kilometres. */
  limit: {time: number} | {distance: number};
};

const COSTINGS = {drive: 'auto', walk: 'pedestrian', bike: 'bicycle'};
// Valhalla would move a farther origin to the nearest road for free.
const MAX_METRES_TO_ROAD = 500;
// Valhalla has no tile at the pole, and throws there.
const MAX_LATITUDE = 85;
// Jobs run on libuv's four threads, which files and DNS need too.
const MAX_JOBS = 2;
const MAX_WAITING_JOBS = 50;
const NO_ROADS_RETRY_S = 600;

const locatedSchema = z.tuple([
  z.object({edges: z.array(z.unknown()).nullable()}),
]);
const contoursSchema = z.object({
  features: z.tuple([z.object({geometry: outlineSchema})]),
});

const farFromRoads = () =>
  new ApiError(
    400,
    'far_from_roads',
    `origin: No loaded road for this travel mode lies within ${MAX_METRES_TO_ROAD} m.`,
    {field: 'origin'},
  );

const traceZone = async (actor: Actor, {origin, travelMode, limit}: Trip) => {
  if (Math.abs(origin.lat) > MAX_LATITUDE) {
    throw farFromRoads();
  }
  const start = {
    locations: [{...origin, search_cutoff: MAX_METRES_TO_ROAD}],
    costing: COSTINGS[travelMode],
  };
  // Asked from nowhere, `isochrone` answers with a tiny polygon rather than an error.
  const [{edges}] = locatedSchema.parse(await actor.locate(start));
  if (!edges?.length) {
    throw farFromRoads();
  }
  const {features} = contoursSchema.parse(
    await actor.isochrone({...start, contours: [limit], polygons: true}),
  );
  return features[0].geometry;
};

/** Draws what a trip can reach on the loaded roads. Valhalla is loaded on first use. */
export const createRouter = (stateDir: string) => {
  const jobs = new PQueue({concurrency: MAX_JOBS});
  let engine: {graph: string; actor: Actor} | undefined;

  const actorFor = async (graph: string) => {
    const valhalla = await loadValhalla();
    if (!valhalla) {
      throw tryAgainLater('no_roads', UNSUPPORTED_PLATFORM, NO_ROADS_RETRY_S);
    }
    if (engine?.graph !== graph) {
      engine = {graph, actor: new valhalla.Actor(valhallaConfigFor(graph))};
    }
    return engine.actor;
  };

  /** Names the roads in use; it changes when new ones are loaded. */
  const currentGraph = () => {
    const graph = currentGraphIn(stateDir);
    if (!graph) {
      throw tryAgainLater(
        'no_roads',
        'This server has no road data, so it cannot draw travel zones.',
        NO_ROADS_RETRY_S,
      );
    }
    return graph;
  };

  const reachOf = async (trip: Trip): Promise<Outline> => {
    if (jobs.size >= MAX_WAITING_JOBS) {
      throw tryAgainLater('busy', 'Too many zones are being drawn.');
    }
    const graph = currentGraph();
    const outline = await jobs.add(async () =>
      traceZone(await actorFor(graph), trip),
    );
    // Tiles removed under a running job would have cut the zone short.
    return currentGraph() === graph ? outline : reachOf(trip);
  };

  return {currentGraph, reachOf};
};
