import {pipeline, type Readable} from 'node:stream';
import {parse} from 'csv-parse';
import type {SourceName} from './baseUrls';
import {SourceError} from './SourceError';

type Layout<Column> = {
  source: SourceName;
  delimiter: string;
  columns: readonly Column[];
};

const ROWS_PER_CHUNK = 2000;

/** The named columns of a CSV file, in chunks. A row of the wrong length is null. */
export async function* readCsv<Column extends string>(
  file: Readable,
  {source, delimiter, columns}: Layout<Column>,
): AsyncIterable<(Record<Column, string> | null)[]> {
  const records: AsyncIterable<string[]> = pipeline(
    file,
    parse({
      delimiter,
      bom: true,
      relax_column_count: true,
      relax_quotes: true,
      skip_empty_lines: true,
    }),
    () => {},
  );
  let header: string[] | undefined;
  let places: [Column, number][] = [];
  let rows: (Record<Column, string> | null)[] = [];

  for await (const cells of records) {
    if (!header) {
      header = cells;
      places = columns.map(column => [column, cells.indexOf(column)]);
      const missing = columns.find(column => !cells.includes(column));
      if (missing) {
        throw new SourceError(source, `the file has no column ${missing}`);
      }
      continue;
    }
    const row = {} as Record<Column, string>;
    for (const [column, place] of places) {
      row[column] = cells[place] ?? '';
    }
    rows.push(cells.length === header.length ? row : null);
    if (rows.length === ROWS_PER_CHUNK) {
      yield rows;
      rows = [];
    }
  }
  yield rows;
}
