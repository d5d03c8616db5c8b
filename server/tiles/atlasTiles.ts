import type {AtlasLayer} from '@lopin/domain/layers';
import {tileBounds, type Tile} from '@lopin/domain/mercator';
import {toDay} from '@lopin/domain/wire';
import {milliseconds} from 'date-fns/milliseconds';
import {tryAgainLater} from '../http/ApiError';
import type {Services} from '../services';
import type drawAtlasTile from './drawAtlasTile';
import type {DrawingQueue} from './drawingQueue';
import {requestParts, revisionsOf, stateOf} from './readiness';

const DRAW = new URL('./drawAtlasTile.ts', import.meta.url);

/**
 * Never waits for a source, since a map holds few connections: it draws the
 * parts that are there, and `isWhole` says whether those were all.
 */
export const createAtlasTiles = (
  {atlas, cache, clock, workers}: Services,
  inTurn: DrawingQueue,
) => {
  const shelf = cache.images('atlasTiles', milliseconds({days: 30}));

  return async (layers: AtlasLayer[], tile: Tile, signal: AbortSignal) => {
    const parts = requestParts(atlas, layers, tileBounds(tile));
    const state = stateOf(parts);
    const revisions = revisionsOf(parts);
    if (state !== 'ready' && !revisions.some(Boolean)) {
      throw state === 'loading'
        ? tryAgainLater('still_loading', 'The data is on its way.', 1)
        : tryAgainLater(
            'source_unavailable',
            'A source of this tile is unavailable.',
          );
    }

    const today = toDay(clock.now());
    // Certificates expire without any reload.
    const edition = layers.includes('energy')
      ? [today, ...revisions]
      : revisions;
    const order = {tile, layers, today};
    const {value} = await shelf(
      `${layers}/${tile.z}/${tile.x}/${tile.y}@${edition}`,
      wanted =>
        inTurn(() => workers.run<typeof drawAtlasTile>(DRAW, order), wanted),
      signal,
    );
    return {png: value, isWhole: state === 'ready'};
  };
};
