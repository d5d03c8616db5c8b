import assert from 'node:assert/strict';
import {mkdirSync, writeFileSync} from 'node:fs';
import os from 'node:os';
import {join} from 'node:path';
import {test} from 'node:test';
import {
  POINTER_FILE,
  roadsDirIn,
} from '../../../server/search/routing/roadGraph';
import {at, box, TOWN, writeDataFolder} from '../../support/dataFolder';
import {inMunicipalities, searchToTheEnd} from '../../support/search';
import {startTestStack} from '../../support/stack';

// In a file of its own, since a process imports the binding once.
test('on a platform without the routing binding, zones say so and the rest works', async t => {
  const stack = await startTestStack({
    dataDir: writeDataFolder([{plots: [{outline: box(0, 0, 20)}]}]),
    preload: [],
  });
  t.after(stack.close);
  t.mock.method(os, 'platform', () => 'aix');
  const roadsDir = roadsDirIn(stack.stateDir);
  mkdirSync(join(roadsDir, 'copied'), {recursive: true});
  writeFileSync(join(roadsDir, POINTER_FILE), 'copied');

  const {accessToken} = await stack.signInWithPass('pro@example.com');
  const {status, body} = await stack.post(
    '/search',
    {areaMode: 'isochrone', origin: at(0, 0), minutes: 10},
    accessToken,
  );
  assert.deepEqual([status, body.error.code], [503, 'no_roads']);
  assert.match(body.error.message, /does not load here/);
  assert.equal(
    (await searchToTheEnd(stack, inMunicipalities([TOWN]))).count,
    1,
  );
});
