import type {SourceName} from './baseUrls';
import {SourceError} from './SourceError';

/** Some rows of a source, with a count of the bad ones left out. */
export type Batch<Item> = {items: Item[]; skipped: number};
export type Batches<Item> = AsyncIterable<Batch<Item>>;

// A bad row or two is bad data; more, and no good one, is a new format.
const MAX_SKIPPED_WITHOUT_A_GOOD_ROW = 2;

/** `read` answers null for a bad row. Nothing but bad rows is a failure, not an empty answer. */
export async function* toBatches<Row, Item>(
  source: SourceName,
  chunks: AsyncIterable<Row[]> | Iterable<Row[]>,
  read: (row: Row) => Item | null,
): Batches<Item> {
  let [seen, kept] = [0, 0];
  for await (const rows of chunks) {
    const items = rows.map(read).filter(item => item !== null);
    seen += rows.length;
    kept += items.length;
    yield {items, skipped: rows.length - items.length};
  }
  if (kept === 0 && seen > MAX_SKIPPED_WITHOUT_A_GOOD_ROW) {
    throw new SourceError(source, `none of ${seen} rows could be read`);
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

/** The same rules, for rows that are already at hand. */
export const readAll = <Row, Item>(
  source: SourceName,
  rows: Row[],
  read: (row: Row) => Item | null,
): Promise<Batch<Item>> => collect(toBatches(source, [rows], read));
