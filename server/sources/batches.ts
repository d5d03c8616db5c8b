import {pipeline, type Readable} from 'node:stream';
import {createGunzip} from 'node:zlib';
import type {SourceName} from './baseUrls';
import {SourceError} from './SourceError';

/** Some rows of a source, with a count of the bad ones left out. */
export type Batch<Item> = {items: Item[]; skipped: number};
export type Batches<Item> = AsyncIterable<Batch<Item>>;

// A handful of bad rows is bad data; this many and no good one is a new format.
const MAX_SKIPPED_WITHOUT_A_GOOD_ROW = 2;
const UNZIPPED_CHUNK_BYTES = 256 * 1024;

/** `read` answers null for a bad row. */
const toBatch = <Row, Item>(
  rows: Row[],
  read: (row: Row) => Item | null,
): Batch<Item> => {
  const items = rows.map(read).filter(item => item !== null);
  return {items, skipped: rows.length - items.length};
};

/** Reads rows as they come. Nothing but bad rows is a failure, not an empty answer. */
export async function* toBatches<Row, Item>(
  source: SourceName,
  chunks: AsyncIterable<Row[]> | Iterable<Row[]>,
  read: (row: Row) => Item | null,
): Batches<Item> {
  let [kept, skipped] = [0, 0];
  for await (const rows of chunks) {
    const batch = toBatch(rows, read);
    kept += batch.items.length;
    skipped += batch.skipped;
    yield batch;
  }
  if (kept === 0 && skipped > MAX_SKIPPED_WITHOUT_A_GOOD_ROW) {
    throw new SourceError(source, `none of ${skipped} rows could be read`);
  }
}

export const collect = async <Item>(
  batches: Batches<Item>,
): Promise<Batch<Item>> => {
  const parts: Item[][] = [];
  let skipped = 0;
  for await (const batch of batches) {
    parts.push(batch.items);
    skipped += batch.skipped;
  }
  return {items: parts.flat(), skipped};
};

/** A failure of either stream reaches whoever reads the result. */
export const gunzipped = (body: Readable): Readable =>
  pipeline(body, createGunzip({chunkSize: UNZIPPED_CHUNK_BYTES}), () => {});
