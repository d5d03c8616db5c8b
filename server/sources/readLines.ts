import {pipeline, type Readable} from 'node:stream';
import {StringDecoder} from 'node:string_decoder';
import {createGunzip} from 'node:zlib';

const UNZIPPED_CHUNK_BYTES = 128 * 1024;
const MAX_LINE_LENGTH = 16 * 1024 * 1024;

/** A failure of either stream reaches whoever reads the result. */
export const gunzipped = (body: Readable): Readable =>
  pipeline(body, createGunzip({chunkSize: UNZIPPED_CHUNK_BYTES}), () => {});

const withText = (lines: string[]) =>
  lines.map(line => line.trim()).filter(Boolean);

/** Trimmed lines, many at a time: awaiting each one would cost more than parsing it. */
export async function* readLines(file: Readable): AsyncIterable<string[]> {
  const decoder = new StringDecoder();
  let unfinished = '';
  for await (const bytes of file) {
    const text = unfinished + decoder.write(bytes);
    const lines = text.split('\n');
    unfinished = lines.pop() ?? '';
    if (unfinished.length > MAX_LINE_LENGTH) {
      throw new RangeError('A line has no end');
    }
    yield withText(lines);
  }
  yield withText([unfinished]);
}
