import assert from 'node:assert/strict';
import {mkdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  searchAnswerSchema,
  type SearchAnswer,
} from '@lopin/domain/searchAnswer';
import {at} from './dataFolder';
import type {TestStack} from './stack';

export const inMunicipalities = (communeCodes: string[], filters = {}) => ({
  areaMode: 'municipalities',
  communeCodes,
  filters,
});

/** Asks until the answer is final, as the app does. */
export const searchToTheEnd = async (
  stack: TestStack,
  request: object,
  token?: string,
  query = '',
): Promise<SearchAnswer> => {
  for (;;) {
    const {status, body} = await stack.post(`/search${query}`, request, token);
    assert.equal(status, 200, JSON.stringify(body.error));
    assert.equal(body.count, body.items.length);
    if (body.coverage.final) {
      return searchAnswerSchema.parse(body);
    }
  }
};

export const refsOf = ({items}: SearchAnswer) =>
  items.map(({cadastralRef}) => cadastralRef);

/** Streets every 200 m, this far on each side of a point given in metres. */
export const writeStreetGrid = (dataDir: string, reachM: number, eastM = 0) => {
  const steps = Array.from({length: reachM / 100 + 1}, (_, index) => index);
  const id = (column: number, row: number) => 1 + column * steps.length + row;
  const nodes = steps.flatMap(column =>
    steps.map(row => {
      const {lat, lon} = at(eastM + column * 200 - reachM, row * 200 - reachM);
      return `<node id="${id(column, row)}" lat="${lat}" lon="${lon}"/>`;
    }),
  );
  const ways = steps
    .flatMap(line => [
      steps.map(step => id(line, step)),
      steps.map(step => id(step, line)),
    ])
    .map(
      (ids, index) =>
        `<way id="${index + 1}">${ids.map(ref => `<nd ref="${ref}"/>`).join('')}<tag k="highway" v="residential"/></way>`,
    );
  const file = join(dataDir, 'roads', 'grid.osm');
  mkdirSync(join(dataDir, 'roads'), {recursive: true});
  writeFileSync(
    file,
    `<osm version="0.6">${[...nodes, ...ways].join('\n')}</osm>`,
  );
  return file;
};
