import {
  atlasLayersSchema,
  boundsQuerySchema,
  MIN_ATLAS_ZOOM,
  MIN_RISK_ZOOM,
  tileSchemaFrom,
  tileStateSchema,
} from '@lopin/domain/layers';
import type {FastifyReply} from 'fastify';
import {z} from 'zod';
import type {Api} from '../http/createApi';
import {RATE_LIMITS} from '../http/rateLimits';
import {whileConnected} from '../http/whileConnected';
import type {Services} from '../services';
import {createAtlasTiles} from './atlasTiles';
import {createDrawingQueue} from './drawingQueue';
import {requestParts, revisionsOf, stateOf} from './readiness';
import {createRiskTiles} from './riskTiles';

const config = {rateLimit: RATE_LIMITS.tiles, token: 'ignored'} as const;
const PNG = {
  200: {
    description: 'A transparent image, 512 pixels a side',
    content: {'image/png': {schema: z.custom<Buffer>()}},
  },
};

const sendPng = (reply: FastifyReply, png: Buffer, mayBeKept: boolean) =>
  reply
    .type('image/png')
    .header('cache-control', mayBeKept ? 'public, max-age=86400' : 'no-store')
    .send(png);

export const tileRoutes = (app: Api, services: Services) => {
  const inTurn = createDrawingQueue(services.workers.threads);
  const atlasTile = createAtlasTiles(services, inTurn);
  const riskTile = createRiskTiles(services, inTurn);

  app.get(
    '/tiles/:layers/:z/:x/:y.png',
    {
      config,
      schema: {
        summary:
          'The registry, energy and planning layers, drawn into one tile',
        params: tileSchemaFrom(MIN_ATLAS_ZOOM).safeExtend({
          layers: atlasLayersSchema,
        }),
        response: PNG,
      },
    },
    async ({params: {layers, ...tile}}, reply) => {
      const {png, isWhole} = await atlasTile(
        layers,
        tile,
        whileConnected(reply),
      );
      return sendPng(reply, png, isWhole);
    },
  );

  app.get(
    '/tiles/risks/:z/:x/:y.png',
    {
      config,
      schema: {
        summary: 'A tile of mapped flood zones and clay soils',
        params: tileSchemaFrom(MIN_RISK_ZOOM),
        response: PNG,
      },
    },
    async ({params}, reply) =>
      sendPng(reply, await riskTile(params, whileConnected(reply)), true),
  );

  app.get(
    '/tiles/:layers/state',
    {
      config,
      schema: {
        summary:
          'Loads what these layers draw in an area, and says how far that is',
        params: z.object({layers: atlasLayersSchema}),
        querystring: boundsQuerySchema,
        response: {200: tileStateSchema},
      },
    },
    ({params, query}) => {
      const parts = requestParts(services.atlas, params.layers, query);
      return {
        state: stateOf(parts),
        revision: Math.max(0, ...revisionsOf(parts)),
      };
    },
  );
};
