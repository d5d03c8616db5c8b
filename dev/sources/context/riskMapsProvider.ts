import {polygonsOf, type Outline} from '@lopin/domain/geo';
import {fromWorld, toWorld} from '@lopin/domain/mercator';
import {MAP_COLORS} from '@lopin/domain/palette';
import {createCanvas} from '@napi-rs/canvas';
import {WORLD_SIDE_M} from '../../../server/sources/riskMaps';
import type {Provider} from '../startSources';
import {parametersOf, sendException} from './ogc';
import type {RiskData} from './riskData';

const LAYER_NAME = /^(ALEARG|ALEA_SYNT_0[123]_(01FOR|02MOY|04FAI)_FXX)$/;
const FLOOD_COLOR = '#00A5C8';
const CLAY_COLORS = {
  1: MAP_COLORS.clayLow,
  2: MAP_COLORS.clayMedium,
  3: MAP_COLORS.clayHigh,
};
/** The world's width in pixels between zooms 16 and 17, past which clay is left blank. */
const CLAY_SCALE_LIMIT = 256 * 2 ** 16.5;

/** Géorisques' WMS, for clay and river floods. */
export const riskMapsProvider =
  ({clayIn, floodsIn}: RiskData): Provider =>
  routes => {
    routes.get('/', async (request, reply) => {
      const {
        REQUEST,
        LAYERS = '',
        CRS,
        BBOX,
        WIDTH,
        HEIGHT,
      } = parametersOf(request);
      const layers = LAYERS.split(',');
      if (REQUEST !== 'GetMap' || CRS !== 'EPSG:3857') {
        return sendException(reply, 'InvalidParameterValue');
      }
      if (!layers.every(layer => LAYER_NAME.test(layer))) {
        return sendException(reply, 'LayerNotDefined');
      }

      const [minX, minY, maxX, maxY] = JSON.parse(`[${BBOX}]`).map(
        (metres: number) => metres / WORLD_SIDE_M,
      );
      const [left, top] = [0.5 + minX, 0.5 - maxY];
      const [west, north] = fromWorld([left, top]);
      const [east, south] = fromWorld([0.5 + maxX, 0.5 - minY]);
      const bounds = {west, south, east, north};
      const scale = Number(WIDTH) / (maxX - minX);

      const canvas = createCanvas(Number(WIDTH), Number(HEIGHT));
      const pen = canvas.getContext('2d');
      const fill = (outline: Outline, color: string) => {
        pen.beginPath();
        for (const ring of polygonsOf(outline).flat()) {
          ring.map(toWorld).forEach(([x, y], index) => {
            pen[index ? 'lineTo' : 'moveTo'](
              (x - left) * scale,
              (y - top) * scale,
            );
          });
        }
        pen.fillStyle = color;
        pen.fill('evenodd');
      };

      if (layers.includes('ALEARG') && scale < CLAY_SCALE_LIMIT) {
        clayIn(bounds)
          .sort((a, b) => a.properties.exposure - b.properties.exposure)
          .forEach(({geometry, properties}) =>
            fill(geometry, CLAY_COLORS[properties.exposure]),
          );
      }
      floodsIn(bounds)
        .filter(({properties: {scenario}}) =>
          layers.includes(`ALEA_SYNT_01_${scenario.toUpperCase()}_FXX`),
        )
        .forEach(({geometry}) => fill(geometry, FLOOD_COLOR));
      return reply.type('image/png').send(await canvas.encode('png'));
    });
  };
