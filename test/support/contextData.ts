import {mkdirSync, readFileSync, writeFileSync} from 'node:fs';
import {dirname, join} from 'node:path';
import type {TestContext} from 'node:test';
import {gzipSync} from 'node:zlib';
import Fastify from 'fastify';
import {startSources} from '../../dev/sources/startSources';
import {mapSources} from '../../server/sources/baseUrls';
import {createContextSources} from '../../server/sources/contextSources';
import {recordedDir} from './realData';
import {tempDir} from './stack';

/** A FeatureCollection from pairs of a geometry and its properties. */
export const featuresOf = (...rows: [object, object][]) => ({
  type: 'FeatureCollection',
  features: rows.map(([geometry, properties]) => ({
    type: 'Feature',
    geometry,
    properties,
  })),
});

/** The real adapters over stand-ins that serve these files, for the length of a test. */
export const adaptersOver = async (
  t: TestContext,
  files: Record<string, unknown>,
) => {
  const dataDir = tempDir();
  for (const [name, content] of Object.entries(files)) {
    mkdirSync(dirname(join(dataDir, name)), {recursive: true});
    writeFileSync(join(dataDir, name), gzipSync(JSON.stringify(content)));
  }
  const {urls, faults, close} = await startSources(dataDir);
  t.after(close);
  return {...createContextSources(urls), faults};
};

/** The real adapters over a server that answers every call with `replyTo`. */
export const adaptersAnswered = async (
  t: TestContext,
  replyTo: (query: Record<string, string>, url: string) => unknown,
) => {
  const server = Fastify({forceCloseConnections: true});
  server.addContentTypeParser('*', (_request, _body, done) => done(null));
  server.all('*', async ({query, url}) => replyTo(query as any, url));
  const origin = await server.listen({host: '127.0.0.1', port: 0});
  t.after(() => server.close());
  return createContextSources(mapSources(() => origin));
};

export const recordedJson = (path: string) =>
  JSON.parse(readFileSync(join(recordedDir, path), 'utf8'));
