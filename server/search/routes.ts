import {registryCodesOf} from '@lopin/domain/commune';
import {
  proFeatureOfSearch,
  RESULT_CAPS,
  searchRequestSchema,
  type SearchRequest,
} from '@lopin/domain/search';
import {searchAnswerSchema} from '@lopin/domain/searchAnswer';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {z} from 'zod';
import {ApiError, proRequired} from '../http/ApiError';
import type {Api} from '../http/createApi';
import {RATE_LIMITS} from '../http/rateLimits';
import type {Services} from '../services';
import {createSearch} from './createSearch';
import type {Trip} from './routing/createRouter';
import {createZones} from './zones';

const PRO_FEATURES = {
  zones: 'A travel zone',
  municipalities: 'More than one municipality',
  zoneType: 'The planning zone filter',
};

/** The schema has checked that the mode's own fields are there. */
const tripOf = (request: SearchRequest): Trip => ({
  origin: request.origin!,
  travelMode: request.travelMode ?? 'drive',
  limit:
    request.areaMode === 'isochrone'
      ? {time: request.minutes!}
      : {distance: request.distanceKm!},
});

export const searchRoutes = (app: Api, services: Services): void => {
  const {atlas} = services;
  const search = createSearch(services);
  const zoneOf = createZones(services);
  const countNewZone = app.createRateLimit(RATE_LIMITS.zones);

  const limitNewZones = async (request: FastifyRequest) => {
    const limit = await countNewZone(request);
    if (!limit.isAllowed && limit.isExceeded) {
      throw new ApiError(429, 'rate_limited', 'Too many new travel zones.', {
        retryAfterS: limit.ttlInSeconds,
      });
    }
  };

  const municipalitiesOf = async ({communeCodes}: SearchRequest) => {
    await atlas.ensureMunicipalities();
    const codes = (communeCodes ?? []).flatMap(chosen => {
      const known = registryCodesOf(chosen).filter(atlas.municipality);
      if (known.length === 0) {
        throw new ApiError(
          400,
          'unknown_municipality',
          `communeCodes: No municipality has the code ${chosen}.`,
          {field: 'communeCodes'},
        );
      }
      return known;
    });
    return {area: {codes: [...new Set(codes)]}, outlineJson: null};
  };

  app.post(
    '/search',
    {
      schema: {
        summary: 'Finds plots in municipalities or in a travel zone',
        querystring: z.object({load: z.literal('details').optional()}),
        body: searchRequestSchema,
        response: {200: searchAnswerSchema},
      },
    },
    async (request, reply) => {
      const {body, query, viewer} = request;
      const feature = proFeatureOfSearch(body);
      if (feature && !viewer.isPro) {
        throw proRequired(PRO_FEATURES[feature]);
      }
      const {area, outlineJson} =
        body.areaMode === 'municipalities'
          ? await municipalitiesOf(body)
          : await zoneOf(tripOf(body), () => limitNewZones(request));
      const {itemsJson, summary} = await search({
        request: body,
        area,
        cap: RESULT_CAPS[viewer.isPro ? 'pro' : 'free'],
        loadsDetails: query.load === 'details',
      });
      // The two large fields are JSON already.
      const zone = outlineJson ? `"zone":${outlineJson},` : '';
      const rest = JSON.stringify(summary).slice(1);
      return (reply as FastifyReply)
        .type('application/json')
        .send(`{"items":${itemsJson},${zone}${rest}`);
    },
  );
};
