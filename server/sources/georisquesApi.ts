import type {Point} from '@lopin/domain/geo';
import {z} from 'zod';
import {createHttpClient, type CallOptions} from './httpClient';
import {SourceError} from './SourceError';

const PAGE_SIZE = 1000;
// A filter that the provider does not know is ignored, and all of France comes back.
const MAX_ROWS = 5000;

export type Query = Record<string, string | number | undefined>;

/** Longitude first, whatever the parameter's name says. */
export const latlonOf = ({lat, lon}: Point) =>
  `${lon.toFixed(6)},${lat.toFixed(6)}`;

/** Written by hand, since an encoded comma may be refused. Values are only codes and numbers. */
export const urlOf = (baseUrl: string, path: string, query: Query) => {
  const pairs = Object.entries(query).filter(
    ([, value]) => value !== undefined,
  );
  return `${baseUrl}/${path}?${pairs.map(pair => pair.join('=')).join('&')}`;
};

export const filterIgnored = () =>
  new SourceError('georisques', 'ignored the filter');

/** Every path but the report: they share one limit. */
export const createGeorisquesApi = (baseUrl: string) => {
  const http = createHttpClient({
    source: 'georisques',
    limit: {calls: 5, perMs: 1000},
    maxQueued: 100,
    finishesOnceSent: true,
  });

  return {
    /** An empty body reaches `schema` as null. */
    get: <Value>(
      path: string,
      query: Query,
      schema: z.ZodType<Value>,
      options?: CallOptions,
    ) =>
      http.read(
        urlOf(baseUrl, path, query),
        ({body}) => schema.parse(JSON.parse(body.toString() || 'null')),
        options,
      ),

    async rows<Row>(
      path: string,
      query: Query,
      rowSchema: z.ZodType<Row>,
      options?: CallOptions,
    ) {
      const pageSchema = z.object({
        results: z.int(),
        data: z.array(rowSchema).nullable(),
      });
      const rows: Row[] = [];
      // The reply's `next` names a host inside the provider's network.
      for (let page = 1; ; page++) {
        const {results, data} = await this.get(
          path,
          {...query, page, page_size: PAGE_SIZE},
          pageSchema,
          options,
        );
        if (results > MAX_ROWS) {
          throw filterIgnored();
        }
        rows.push(...(data ?? []));
        if (rows.length >= results) {
          return rows;
        }
        if (!data?.length) {
          throw new SourceError('georisques', 'pages do not add up');
        }
      }
    },
  };
};

export type GeorisquesApi = ReturnType<typeof createGeorisquesApi>;
