import {refParamsSchema} from '@lopin/domain/cadastralRef';
import {
  sectionNameSchema,
  sectionsSchema,
  sheetSchema,
} from '@lopin/domain/sheet';
import {z} from 'zod';
import type {Api} from '../http/createApi';
import {whileConnected} from '../http/whileConnected';
import type {Services} from '../services';

export const sheetRoutes = (app: Api, {sheets}: Services): void => {
  app.get(
    '/plots/:ref/sheet',
    {
      schema: {
        summary: 'A plot’s sheet at once, with slow sections as `loading`',
        params: refParamsSchema,
        response: {200: sheetSchema},
      },
    },
    ({params, viewer}) => sheets.atOnce(params.ref, viewer),
  );

  app.get(
    '/plots/:ref/sheet/:section',
    {
      schema: {
        summary: 'One section, after waiting for its source; also the retry',
        params: refParamsSchema.extend({section: sectionNameSchema}),
        response: {200: z.union(Object.values(sectionsSchema.shape))},
      },
    },
    ({params, viewer}, reply) =>
      sheets.section(params.ref, params.section, viewer, whileConnected(reply)),
  );
};
