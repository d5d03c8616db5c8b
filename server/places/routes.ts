import {placesQuerySchema, placesSchema} from '@lopin/domain/places';
import {plotSchema} from '@lopin/domain/plot';
import {z} from 'zod';
import {ApiError} from '../http/ApiError';
import type {Api} from '../http/createApi';
import {whileConnected} from '../http/whileConnected';
import type {Services} from '../services';
import {
  communeOfAddress,
  isHouseNumberId,
  normaliseAddressId,
} from '../sources/addressId';
import {suggestPlaces} from './suggestPlaces';

const addressParamsSchema = z.object({
  addressId: z
    .string()
    .overwrite(normaliseAddressId)
    .refine(isHouseNumberId, 'Expected the id of a house number'),
});

export const placeRoutes = (app: Api, services: Services): void => {
  const {atlas} = services;

  app.get(
    '/places',
    {
      schema: {
        summary: 'Addresses, municipalities and plots for a typed text',
        querystring: placesQuerySchema,
        response: {200: placesSchema},
      },
    },
    ({query}, reply) => suggestPlaces(services, query, whileConnected(reply)),
  );

  app.get(
    '/places/addresses/:addressId/plot',
    {
      schema: {
        summary: 'The plot of a house number',
        params: addressParamsSchema,
        response: {200: plotSchema},
      },
    },
    async ({params: {addressId}}) => {
      const communeCode = communeOfAddress(addressId);
      const link = await atlas.findPlotOfAddress({communeCode, addressId});
      const plot = link && atlas.plot(link.plotRef);
      if (!plot) {
        throw new ApiError(404, 'no_plot', 'No plot is known at this address.');
      }
      return plot;
    },
  );
};
