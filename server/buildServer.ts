import {z} from 'zod';
import {accountRoutes, identifyViewers} from './accounts/routes';
import {createApi} from './http/createApi';
import {listingRoutes} from './listings/routes';
import {placeRoutes} from './places/routes';
import {plotRoutes} from './plots/routes';
import {purchaseRoutes} from './purchases/routes';
import {reportRoutes} from './reports/routes';
import {searchRoutes} from './search/routes';
import {openServices, type ServerOptions} from './services';
import {sheetRoutes} from './sheet/routes';
import {tileRoutes} from './tiles/routes';

const FEATURES = [
  plotRoutes,
  sheetRoutes,
  placeRoutes,
  tileRoutes,
  searchRoutes,
  listingRoutes,
  reportRoutes,
  accountRoutes,
  purchaseRoutes,
];

export const buildServer = async (options: ServerOptions) => {
  const app = await createApi(options);
  const services = await openServices(options, app.log);
  app.addHook('onClose', services.close);

  await identifyViewers(app, services);
  app.get(
    '/health',
    {
      config: {rateLimit: false},
      schema: {
        summary: 'Answers once the server can serve',
        response: {200: z.object({status: z.literal('ok')})},
      },
    },
    () => ({status: 'ok' as const}),
  );
  for (const addRoutes of FEATURES) {
    await addRoutes(app, services);
  }
  return {app, services};
};
