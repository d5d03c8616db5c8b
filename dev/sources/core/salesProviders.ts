import {statSync} from 'node:fs';
import {basename, join} from 'node:path';
import type {Provider} from '../startSources';
import {csvRows, linesOf, namesIn, originOf, sendStoredFile} from './dataFiles';

type Row = Record<string, string>;

const NUMERIC_COLUMN =
  /^(valeur_|nombre_|numero_disposition|adresse_numero|longitude|latitude)|surface/;

const salesFilesIn = (dataDir: string) =>
  namesIn(join(dataDir, 'sales'))
    .filter(name => name.endsWith('.csv.gz'))
    .map(name => join(dataDir, 'sales', name));

export const salesFilesProvider =
  (dataDir: string): Provider =>
  routes => {
    routes.get('/datasets/:id/', request => {
      const root = `${originOf(request)}${routes.prefix}/resources`;
      const files = salesFilesIn(dataDir).map(file => {
        const {size, mtime} = statSync(file);
        return {
          title: basename(file),
          url: `${root}/${mtime.getTime()}/${basename(file)}`,
          filesize: size,
          last_modified: mtime,
        };
      });
      const toSkip = ['dvf.csv.gz', '[ARCHIVE]'].map(title => ({
        title,
        url: `${root}/0/${encodeURIComponent(title)}`,
        filesize: null,
        last_modified: new Date(),
      }));
      return {resources: [...toSkip, ...files.reverse()]};
    });
    routes.get<{Params: {name: string}}>(
      '/resources/:upload/:name',
      ({params}, reply) =>
        sendStoredFile(reply, join(dataDir, 'sales', basename(params.name))),
    );
  };

const rowsOfSection = async (file: string, section: string): Promise<Row[]> => {
  const lines = await linesOf(
    file,
    line => line.includes(section) || line.startsWith('id_mutation'),
  );
  return csvRows<Row>(lines.join('\n'), ',').filter(row =>
    row.id_parcelle?.startsWith(section),
  );
};

const withJsonTypes = (row: Row) =>
  Object.fromEntries(
    Object.entries(row).map(([column, cell]) => [
      column,
      cell && NUMERIC_COLUMN.test(column) ? Number(cell) : cell || null,
    ]),
  );

/** Answers a section's own rows only, so a deed over two sections comes in part. */
export const salesApiProvider =
  (dataDir: string): Provider =>
  routes => {
    routes.get<{Params: {code: string; section: string}}>(
      '/mutations/:code/:section',
      async ({params: {code, section}}) => {
        const rows = await Promise.all(
          salesFilesIn(dataDir).map(file =>
            rowsOfSection(file, code + section),
          ),
        );
        return {
          data: rows
            .flat()
            .map(row => ({...withJsonTypes(row), section_prefixe: section})),
        };
      },
    );
  };
