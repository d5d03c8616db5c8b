import {plotAtQuerySchema, plotSchema} from '@lopin/domain/plot';
import {ApiError} from '../http/ApiError';
import type {Api} from '../http/createApi';
import type {Services} from '../services';

export const plotRoutes = (app: Api, {atlas}: Services): void => {
  app.get(
    '/plots/at',
    {
      schema: {
        summary: 'The plot at a point',
        querystring: plotAtQuerySchema,
        response: {200: plotSchema},
      },
    },
    async ({query}) => {
      const plot = await atlas.findPlotAt(query);
      if (!plot) {
        throw new ApiError(404, 'no_plot', 'There is no plot at this point.');
      }
      if (plot.addresses === null) {
        // A first visit: the sheet is about to need the rest of the municipality.
        atlas.request(plot.communeCode, 'certificates', 'background');
        atlas.request(plot.communeCode, 'zoning', 'background');
      }
      return plot;
    },
  );
};
