import {cityCodeOf} from '@lopin/domain/commune';
import type {Point} from '@lopin/domain/geo';
import {daySchema} from '@lopin/domain/wire';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';
import {collect, toBatches, type Batches} from './batches';
import {
  CERTIFICATE_FIELDS,
  readCertificate,
  type SourceCertificate,
} from './certificateRow';
import {createHttpClient, type CallOptions} from './httpClient';
import {shareOf} from './providerQueue';
import {shareInFlight} from './shareInFlight';

type Filter = Record<string, string>;

/** Existing homes, then new ones. */
export const CERTIFICATE_DATASETS = ['dpe03existant', 'dpe02neuf'] as const;
const LIMIT = {calls: 600, perMs: 60_000};
// Some six seconds at the provider's 500 kB/s, so that a retry loses little.
const PAGE_SIZE = 5000;
const DESCRIPTION_TTL_MS = 60 * 60_000;

const descriptionSchema = z
  .object({
    dataUpdatedAt: z.string(),
    schema: z.array(z.object({key: z.string()})),
  })
  .transform(({dataUpdatedAt, schema}) => ({
    editionDate: daySchema.parse(dataUpdatedAt.slice(0, 10)),
    // The data sets' columns differ, and selecting one that is missing is a 400.
    fields: CERTIFICATE_FIELDS.filter(field =>
      schema.some(({key}) => key === field),
    ),
  }));
type Description = z.infer<typeof descriptionSchema>;

const pageSchema = z.object({
  results: z.array(z.unknown()),
  // Only its cursor, so that paging stays on the configured address.
  next: z
    .url()
    .transform(url => new URL(url).searchParams.get('after'))
    .pipe(z.string())
    .optional(),
});

/** Rows come as published: expired and replaced ones too, and an id may repeat. */
export const createCertificates = (baseUrl: string, limitShare: number) => {
  const http = createHttpClient({
    source: 'certificates',
    limit: shareOf(LIMIT, limitShare),
    concurrency: 4,
    timeoutMs: 30_000,
  });
  const descriptions = new LRUCache<string, Description>({
    max: CERTIFICATE_DATASETS.length,
    ttl: DESCRIPTION_TTL_MS,
  });
  const share = shareInFlight<Description>();

  const describe = async (dataset: string, options?: CallOptions) =>
    descriptions.get(dataset) ??
    share(
      dataset,
      async signal => {
        const url = `${baseUrl}/datasets/${dataset}`;
        const description = await http.json(url, descriptionSchema, {signal});
        descriptions.set(dataset, description);
        return description;
      },
      options?.signal,
    );

  async function* pagesOf(filters: Filter[], options?: CallOptions) {
    for (const dataset of CERTIFICATE_DATASETS) {
      const {fields} = await describe(dataset, options);
      for (const filter of filters) {
        const url = `${baseUrl}/datasets/${dataset}/lines`;
        const query = {...filter, select: fields.join(), size: PAGE_SIZE};
        let after: string | undefined;
        do {
          const page = await http.json(url, pageSchema, {
            ...options,
            query: {...query, after},
          });
          yield page.results;
          after = page.results.length > 0 ? page.next : undefined;
        } while (after);
      }
    }
  }

  const matching = (filters: Filter[], options?: CallOptions) =>
    toBatches('certificates', pagesOf(filters, options), readCertificate);

  return {
    describe,

    editionDate: async (options?: CallOptions): Promise<string> =>
      (await describe(CERTIFICATE_DATASETS[0], options)).editionDate,

    /** An arrondissement also gets its rows that are filed under the whole city. */
    ofMunicipality: (
      code: string,
      options?: CallOptions,
    ): Batches<SourceCertificate> => {
      const city = cityCodeOf(code);
      const own = {code_insee_ban_eq: code};
      const ofCity = {code_insee_ban_eq: city, identifiant_ban_starts: code};
      return matching(city === code ? [own] : [own, ofCity], options);
    },

    /** By the provider's own points, so it finds nothing overseas. */
    around: async (
      {lat, lon}: Point,
      radiusM: number,
      options?: CallOptions,
    ): Promise<SourceCertificate[]> => {
      const filter = {geo_distance: `${lon},${lat},${Math.ceil(radiusM)}`};
      return (await collect(matching([filter], options))).items;
    },

    byNumber: async (
      id: string,
      options?: CallOptions,
    ): Promise<SourceCertificate | null> => {
      for await (const {items} of matching([{numero_dpe_eq: id}], options)) {
        if (items[0]) {
          return items[0];
        }
      }
      return null;
    },
  };
};
