import type {Period} from '@lopin/domain/sale';
import {z} from 'zod';
import {toBatches, type Batches} from './batches';
import {createHttpClient, type CallOptions} from './httpClient';
import {readCsv} from './readCsv';
import {gunzipped} from './readLines';
import {readSaleRow, SALE_COLUMNS, type SaleRow} from './saleRow';

export type SalesFile = {
  name: string;
  url: string;
  period: Period;
  /** An ISO time; it changes at each release. */
  publishedAt: string;
};

const DATASET_ID = '5cc1b94a634f4165e96436c1';
const FILE_NAME =
  /\/(?<name>full-(?<year>\d{4})(?:-s(?<half>[12]))?\.csv\.gz)$/;
const LAYOUT = {
  source: 'salesFiles',
  delimiter: ',',
  columns: SALE_COLUMNS,
} as const;

const datasetSchema = z.object({
  resources: z.array(
    z.object({
      url: z.string(),
      last_modified: z.iso.datetime({offset: true, local: true}),
    }),
  ),
});
type Resource = z.infer<typeof datasetSchema>['resources'][number];

const readResource = ({url, last_modified}: Resource): SalesFile[] => {
  const {name, year, half} = FILE_NAME.exec(url)?.groups ?? {};
  const period = {
    from: `${year}-${half === '2' ? '07-01' : '01-01'}`,
    to: `${year}-${half === '1' ? '06-30' : '12-31'}`,
  };
  return name ? [{name, url, period, publishedAt: last_modified}] : [];
};

/** While a release is being uploaded, a half-year is listed beside its whole year. */
const withoutOverlaps = (files: SalesFile[]): SalesFile[] => {
  const kept: SalesFile[] = [];
  const longestFirst = files.toSorted(
    ({period: a}, {period: b}) =>
      a.from.localeCompare(b.from) || b.to.localeCompare(a.to),
  );
  for (const file of longestFirst) {
    if (file.period.from > (kept.at(-1)?.period.to ?? '')) {
      kept.push(file);
    }
  }
  return kept;
};

export const createSalesFiles = (baseUrl: string) => {
  const http = createHttpClient({source: 'salesFiles', timeoutMs: 60_000});

  return {
    /** The national files of the current release, oldest first. */
    list: async (options?: CallOptions): Promise<SalesFile[]> => {
      const url = `${baseUrl}/datasets/${DATASET_ID}/`;
      const {resources} = await http.json(url, datasetSchema, options);
      return withoutOverlaps(resources.flatMap(readResource));
    },

    rowsOf: ({url}: SalesFile, options?: CallOptions): Batches<SaleRow> =>
      toBatches(
        'salesFiles',
        http.stream(url, ({body}) => readCsv(gunzipped(body), LAYOUT), options),
        readSaleRow,
      ),
  };
};
