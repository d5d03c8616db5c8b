import {
  newSavedPlotSchema,
  newSavedSearchSchema,
  noteSchema,
  savedPlotSchema,
  savedSearchSchema,
  searchNameSchema,
} from '@lopin/domain/saved';
import {listOf} from '@lopin/domain/wire';
import {z} from 'zod';
import type {Api} from '../http/createApi';
import type {Services} from '../services';
import {SIGNED_IN, userIdOf} from './viewers';

const params = z.object({id: z.string()});

export const savedRoutes = (app: Api, {accounts}: Services) => {
  const {savedPlots, savedSearches} = accounts;
  const kinds = [
    ['plots', savedPlots, savedPlotSchema],
    ['searches', savedSearches, savedSearchSchema],
  ] as const;

  for (const [kind, items, itemSchema] of kinds) {
    app.get(
      `/saved/${kind}`,
      {
        config: SIGNED_IN,
        schema: {
          summary: `The user’s saved ${kind}, newest first`,
          response: {200: listOf(itemSchema)},
        },
      },
      request => ({items: items.list(userIdOf(request))}),
    );
    app.delete(
      `/saved/${kind}/:id`,
      {
        config: SIGNED_IN,
        schema: {
          summary: `Deletes one of the saved ${kind}`,
          params,
          response: {204: z.null()},
        },
      },
      (request, reply) => {
        items.remove(userIdOf(request), request.params.id);
        reply.code(204).send(null);
      },
    );
  }

  app.post(
    '/saved/plots',
    {
      config: SIGNED_IN,
      schema: {
        summary: 'Saves a plot; saving it twice makes one item',
        body: newSavedPlotSchema,
        response: {200: savedPlotSchema},
      },
    },
    request => savedPlots.add(userIdOf(request), request.body),
  );
  app.patch(
    '/saved/plots/:id',
    {
      config: SIGNED_IN,
      schema: {
        summary: 'Changes a saved plot’s note',
        params,
        body: z.object({note: noteSchema}),
        response: {200: savedPlotSchema},
      },
    },
    request =>
      savedPlots.relabel(
        userIdOf(request),
        request.params.id,
        request.body.note,
      ),
  );

  app.post(
    '/saved/searches',
    {
      config: SIGNED_IN,
      schema: {
        summary:
          'Saves a search; saving it twice under one name makes one item',
        body: newSavedSearchSchema,
        response: {200: savedSearchSchema},
      },
    },
    request => savedSearches.add(userIdOf(request), request.body),
  );
  app.patch(
    '/saved/searches/:id',
    {
      config: SIGNED_IN,
      schema: {
        summary: 'Renames a saved search',
        params,
        body: z.object({name: searchNameSchema}),
        response: {200: savedSearchSchema},
      },
    },
    request =>
      savedSearches.relabel(
        userIdOf(request),
        request.params.id,
        request.body.name,
      ),
  );
};
