import {tileSchemaFrom} from '@lopin/domain/layers';
import {Piscina} from 'piscina';
import {z} from 'zod';
import type {Api} from '../../server/http/createApi';
import type {DevContext} from '../startStack';

/** The preview's stand-in for the phone's base map, drawn by threads that start on first use. */
export const basemapRoutes = (app: Api, {dataDir}: DevContext) => {
  const painters = new Piscina({
    filename: new URL('./drawBaseTile.ts', import.meta.url).href,
    workerData: {dataDir},
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: Infinity,
  });
  app.addHook('onClose', () => painters.destroy());

  app.get(
    '/dev/basemap/:look/:z/:x/:y.png',
    {
      schema: {
        params: tileSchemaFrom(0).safeExtend({
          look: z.enum(['plain', 'aerial']),
        }),
      },
    },
    async ({params}, reply) => {
      const png: Uint8Array = await painters.run(params);
      // Briefly, since the next run may serve other data at the same address.
      return reply
        .type('image/png')
        .header('cache-control', 'max-age=60')
        .send(png);
    },
  );
};
