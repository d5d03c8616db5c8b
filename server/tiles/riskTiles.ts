import type {Tile} from '@lopin/domain/mercator';
import {milliseconds} from 'date-fns/milliseconds';
import type {Services} from '../services';
import {LAST_RISK_MAP_ZOOM, type RiskTheme} from '../sources/riskMaps';
import type drawRiskTile from './drawRiskTile';
import type {DrawingQueue} from './drawingQueue';

const DRAW = new URL('./drawRiskTile.ts', import.meta.url);
const MAX_AGE_MS = milliseconds({days: 30});

/** Past the provider's last zoom, a tile is cut from the one that holds it. */
const sourceOf = ({z, x, y}: Tile): Tile => {
  const depth = Math.max(0, z - LAST_RISK_MAP_ZOOM);
  return {
    z: z - depth,
    x: Math.floor(x / 2 ** depth),
    y: Math.floor(y / 2 ** depth),
  };
};

export const createRiskTiles = (
  {cache, sources, workers}: Services,
  inTurn: DrawingQueue,
) => {
  const relayed = cache.images('riskMaps', MAX_AGE_MS);
  const drawn = cache.images('riskTiles', MAX_AGE_MS);

  return async (tile: Tile, signal: AbortSignal) => {
    const source = sourceOf(tile);
    const relay = (theme: RiskTheme) =>
      relayed(
        `${theme}/${source.z}/${source.x}/${source.y}`,
        wanted => sources.riskMaps.image(theme, source, wanted),
        signal,
      );
    const [clay, flood] = await Promise.all([relay('clay'), relay('flood')]);
    const order = {tile, source, clay: clay.value, flood: flood.value};
    const {value} = await drawn(
      `${tile.z}/${tile.x}/${tile.y}@${+clay.fetchedAt},${+flood.fetchedAt}`,
      wanted =>
        inTurn(() => workers.run<typeof drawRiskTile>(DRAW, order), wanted),
      signal,
    );
    return value;
  };
};
