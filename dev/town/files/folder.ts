import {once} from 'node:events';
import {createWriteStream, mkdirSync} from 'node:fs';
import {writeFile} from 'node:fs/promises';
import {dirname, join} from 'node:path';
import {pipeline} from 'node:stream/promises';
import {promisify} from 'node:util';
import {constants, createGzip, gzip} from 'node:zlib';

const FAST = {level: constants.Z_BEST_SPEED, chunkSize: 1024 * 1024};

/** Writes a data folder's gzipped files, whole or a few lines at a time. */
export const openFolder = (root: string) => {
  const pathOf = (name: string) => {
    mkdirSync(dirname(join(root, name)), {recursive: true});
    return join(root, name);
  };
  const write = async (name: string, text: string) =>
    writeFile(pathOf(name), await promisify(gzip)(text, FAST));

  const begin = (name: string, head: string, foot: string) => {
    const stream = createGzip(FAST);
    const written = pipeline(stream, createWriteStream(pathOf(name)));
    stream.write(head);
    return {stream, written, foot};
  };
  const growing = new Map<string, ReturnType<typeof begin>>();
  const append = async (
    name: string,
    items: string[],
    {head, separator, foot}: {head: string; separator: string; foot: string},
  ) => {
    if (items.length === 0) {
      return;
    }
    const text = (growing.has(name) ? separator : '') + items.join(separator);
    const file = growing.get(name) ?? begin(name, head, foot);
    growing.set(name, file);
    if (!file.stream.write(text)) {
      await once(file.stream, 'drain');
    }
  };

  // One feature a line, as Etalab writes them.
  const collection = {
    head: '{"type":"FeatureCollection","features":[\n',
    separator: ',\n',
    foot: ']}\n',
  };
  const toJson = (features: object[]) =>
    features.map(feature => JSON.stringify(feature));

  return {
    pathOf,
    write,
    writeFeatures: (name: string, features: object[]) =>
      write(
        name,
        collection.head +
          toJson(features).join(collection.separator) +
          collection.foot,
      ),
    appendFeatures: (name: string, features: object[]) =>
      append(name, toJson(features), collection),
    appendLines: (name: string, lines: string[], header?: string) =>
      append(name, lines, {
        head: header ? `${header}\n` : '',
        separator: '\n',
        foot: '\n',
      }),
    close: () =>
      Promise.all(
        [...growing.values()].map(({stream, written, foot}) => {
          stream.end(foot);
          return written;
        }),
      ),
  };
};

export type Folder = ReturnType<typeof openFolder>;
