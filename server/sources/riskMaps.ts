import {TILE_PIXELS} from '@lopin/domain/layers';
import type {Tile} from '@lopin/domain/mercator';
import {createHttpClient} from './httpClient';
import {SourceError} from './SourceError';

/** Closer in, at `TILE_PIXELS` a tile, the provider leaves clay blank. */
export const LAST_RISK_MAP_ZOOM = 15;

const LAYER_NAMES = {
  clay: ['ALEARG'],
  // The hundred-year flood, from rivers, runoff and the sea.
  flood: [
    'ALEA_SYNT_01_02MOY_FXX',
    'ALEA_SYNT_02_02MOY_FXX',
    'ALEA_SYNT_03_02MOY_FXX',
  ],
};
export type RiskTheme = keyof typeof LAYER_NAMES;

/** The side of the Web Mercator square. */
export const WORLD_SIDE_M = 2 * Math.PI * 6_378_137;

const mercatorBox = ({z, x, y}: Tile) => {
  const metres = (index: number) => (index / 2 ** z - 0.5) * WORLD_SIDE_M;
  return [metres(x), -metres(y + 1), metres(x + 1), -metres(y)].join();
};

// Errors come as 200 too, in XML or HTML.
const checkPng = ({body}: {body: Buffer}) => {
  if (body.toString('latin1', 1, 4) !== 'PNG' || !body.includes('IEND', -8)) {
    throw new SourceError('riskMaps', 'answered no image');
  }
  return body;
};

/** Géorisques' flood and clay maps, through its WMS. */
export const createRiskMaps = (baseUrl: string) => {
  const http = createHttpClient({source: 'riskMaps', finishesOnceSent: true});
  return {
    /** A PNG of `TILE_PIXELS` a side, in the provider's own colours. */
    image: (
      theme: RiskTheme,
      tile: Tile,
      signal?: AbortSignal,
    ): Promise<Buffer> =>
      http.read(baseUrl, checkPng, {
        signal,
        query: {
          SERVICE: 'WMS',
          VERSION: '1.3.0',
          REQUEST: 'GetMap',
          LAYERS: LAYER_NAMES[theme].join(),
          STYLES: '',
          CRS: 'EPSG:3857',
          BBOX: mercatorBox(tile),
          WIDTH: TILE_PIXELS,
          HEIGHT: TILE_PIXELS,
          FORMAT: 'image/png',
          TRANSPARENT: 'true',
        },
      }),
  };
};
