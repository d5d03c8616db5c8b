import {splitRef} from '@lopin/domain/cadastralRef';
import {z} from 'zod';
import {readAll} from './batches';
import {createHttpClient, type CallOptions} from './httpClient';
import {readSaleRow, SALE_COLUMNS, type SaleRow} from './saleRow';

// The API is undocumented and publishes no quota: this is our own restraint.
const LIMIT = {calls: 10, perMs: 1000};

const replySchema = z.object({data: z.array(z.unknown())});
const cellSchema = z.union([z.string(), z.number(), z.null()]);
const cellsSchema = z.looseRecord(z.enum(SALE_COLUMNS), cellSchema);

export const createSalesApi = (baseUrl: string) => {
  const http = createHttpClient({source: 'salesApi', limit: LIMIT});

  return {
    /** The rows of a plot's whole section. A deed's rows in other sections are missing. */
    sectionOf: async (
      plotRef: string,
      options?: CallOptions,
    ): Promise<SaleRow[]> => {
      const {communeCode, prefix, section} = splitRef(plotRef);
      const url = `${baseUrl}/mutations/${communeCode}/${prefix}${section}`;
      const {data} = await http.json(url, replySchema, options);
      const {items} = await readAll('salesApi', data, row =>
        readSaleRow(cellsSchema.safeParse(row).data ?? null),
      );
      return items;
    },
  };
};
