import {createReadStream, existsSync, readFileSync} from 'node:fs';
import {basename, join} from 'node:path';
import {toDay} from '@lopin/domain/wire';
import {gunzipped} from '../../../server/sources/readLines';
import type {Provider} from '../startSources';
import {sendStoredFile} from './dataFiles';

/** That of `cadastre/edition.txt`, or else the first day of last quarter's last month. */
const editionOf = (dataDir: string): string => {
  const file = join(dataDir, 'cadastre', 'edition.txt');
  const now = new Date();
  const month = now.getUTCMonth() - (now.getUTCMonth() % 3) - 1;
  return existsSync(file)
    ? readFileSync(file, 'utf8').trim()
    : toDay(new Date(Date.UTC(now.getUTCFullYear(), month)));
};

export const cadastreProvider =
  (dataDir: string): Provider =>
  routes => {
    type Path = {Params: {edition: string; '*': string}};
    routes.get<Path>('/:edition/geojson/*', ({params}, reply) => {
      const edition =
        params.edition === 'latest' ? editionOf(dataDir) : params.edition;
      return reply.redirect(
        `${routes.prefix}/bucket/${edition}/geojson/${params['*']}`,
      );
    });
    routes.get<Path>('/bucket/:edition/geojson/*', ({params}, reply) =>
      sendStoredFile(reply, join(dataDir, 'cadastre', basename(params['*']))),
    );
  };

export const addressesProvider =
  (dataDir: string): Provider =>
  routes => {
    routes.get<{Params: {code: string}}>(
      '/communes/:code(^\\w{5}$)/download/csv-legacy/adresses',
      ({params: {code}}, reply) => {
        const file = join(dataDir, 'addresses', `adresses-${code}.csv.gz`);
        // Without an address, the provider writes no header either.
        return reply
          .type('text/csv; charset=utf-8')
          .send(existsSync(file) ? gunzipped(createReadStream(file)) : '');
      },
    );
  };
