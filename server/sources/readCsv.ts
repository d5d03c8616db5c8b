import type {Readable} from 'node:stream';
import Papa from 'papaparse';
import type {SourceName} from './baseUrls';
import {readLines} from './readLines';
import {SourceError} from './SourceError';

type Layout<Column> = {
  source: SourceName;
  delimiter: string;
  columns: readonly Column[];
  /** The provider leaves out the header when it has no row. */
  mayBeBlank?: boolean;
};
type Row<Column extends string> = Record<Column, string> | null;

const rowReader = <Column extends string>(
  headerLine: string,
  {source, delimiter, columns}: Layout<Column>,
) => {
  // Line by line, so that a stray quote costs one row and not those after it.
  const cellsOf = (line: string) =>
    Papa.parse<string[]>(line, {delimiter, newline: '\n'}).data[0] ?? [];
  const header = cellsOf(headerLine);
  const missing = columns.find(column => !header.includes(column));
  if (missing) {
    throw new SourceError(source, `the file has no column ${missing}`);
  }
  const places = columns.map(column => ({column, at: header.indexOf(column)}));

  return (line: string): Row<Column> => {
    const cells = cellsOf(line);
    const row = {} as Record<Column, string>;
    for (const {column, at} of places) {
      row[column] = cells[at] ?? '';
    }
    return cells.length === header.length ? row : null;
  };
};

/** The named columns of a CSV file, in chunks. A row of the wrong length is null. */
export async function* readCsv<Column extends string>(
  file: Readable,
  layout: Layout<Column>,
): AsyncIterable<Row<Column>[]> {
  let readRow: ((line: string) => Row<Column>) | undefined;
  for await (const lines of readLines(file)) {
    if (readRow) {
      yield lines.map(readRow);
    } else if (lines[0]) {
      readRow = rowReader(lines[0], layout);
      yield lines.slice(1).map(readRow);
    }
  }
  if (!readRow && !layout.mayBeBlank) {
    throw new SourceError(layout.source, 'the file is blank');
  }
}
