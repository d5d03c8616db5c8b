import assert from 'node:assert/strict';
import {readdirSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import {distanceM} from '@lopin/domain/geo';
import {placeOnEarth} from '../../../dev/town/files/earth';
import {ORIGIN, riverAt} from '../../../dev/town/sample/geography';
import {containsPoint} from '../../../server/geometry/outline';
import {RATE_LIMITS} from '../../../server/http/rateLimits';
import {buildRoads} from '../../../server/search/routing/buildRoads';
import {at, box, writeDataFolder} from '../../support/dataFolder';
import {
  inMunicipalities,
  searchToTheEnd,
  writeStreetGrid,
} from '../../support/search';
import {startTestStack, tempDir} from '../../support/stack';

const walk = (origin: object, minutes = 5) => ({
  areaMode: 'isochrone',
  travelMode: 'walk',
  origin,
  minutes,
});

const startWithoutRoads = async (t, overrides = {}) => {
  const dataDir = writeDataFolder([{plots: [{outline: box(0, 0, 20)}]}]);
  const stack = await startTestStack({dataDir, preload: [], overrides});
  t.after(stack.close);
  const {accessToken} = await stack.signInWithPass('pro@example.com');
  const ask = (request: object) => stack.post('/search', request, accessToken);
  const outcomeOf = async (request: object) => {
    const {status, body} = await ask(request);
    return `${status} ${body.error?.code ?? body.zone.type}`;
  };
  return {stack, ask, outcomeOf};
};

test('a zone crosses the river only by its bridges', async t => {
  const stack = await startTestStack({preload: ['roads']});
  t.after(stack.close);
  const {accessToken} = await stack.signInWithPass('pro@example.com');
  const north = (x: number, metres: number) =>
    placeOnEarth(ORIGIN).point([x, riverAt(x) + metres]);
  const reaches = async (x: number, metres: number) => {
    const {zone} = await searchToTheEnd(
      stack,
      walk(north(x, 100), 7),
      accessToken,
    );
    return containsPoint(zone!, north(x, metres));
  };
  const [atBridge, betweenBridges] = [-200, 200];

  assert.equal(Math.round(distanceM(north(0, 100), north(0, -150))), 250);
  assert.equal(await reaches(atBridge, -150), true);
  assert.equal(await reaches(betweenBridges, -150), false);
  assert.equal(await reaches(betweenBridges, 350), true);
});

test('roads count as soon as they are built, and a bad file leaves the old ones', async t => {
  const {stack, outcomeOf} = await startWithoutRoads(t);
  const [here, elsewhere] = [walk(at(0, 0)), walk(at(9000, 0))];
  assert.equal(await outcomeOf(here), '503 no_roads');
  assert.equal(
    (await searchToTheEnd(stack, inMunicipalities(['03901']))).count,
    1,
  );

  const file = writeStreetGrid(tempDir(), 600);
  await buildRoads([file], stack.stateDir);
  assert.equal(await outcomeOf(here), '200 Polygon');
  assert.equal(await outcomeOf(elsewhere), '400 far_from_roads');
  assert.equal(
    await outcomeOf(walk({lat: 90, lon: 180})),
    '400 far_from_roads',
  );

  const graphs = () => readdirSync(join(stack.stateDir, 'roads'));
  const built = graphs();
  const corrupt = join(tempDir(), 'corrupt.osm.pbf');
  writeFileSync(corrupt, 'not OpenStreetMap');
  await buildRoads([file], stack.stateDir);
  await assert.rejects(
    buildRoads([corrupt], stack.stateDir),
    /corrupt\.osm\.pbf/,
  );
  assert.deepEqual(graphs(), built);

  await buildRoads([writeStreetGrid(tempDir(), 600, 9000)], stack.stateDir);
  assert.equal(await outcomeOf(here), '400 far_from_roads');
  assert.equal(await outcomeOf(elsewhere), '200 Polygon');
  assert.equal(graphs().length, built.length);
});

test('only new zones count against their rate limit', async t => {
  const {stack, ask, outcomeOf} = await startWithoutRoads(t, {
    isExemptFromRateLimits: undefined,
  });
  await buildRoads([writeStreetGrid(tempDir(), 600)], stack.stateDir);
  for (let east = 0; east < RATE_LIMITS.zones.max; east++) {
    assert.equal(await outcomeOf(walk(at(east, 0))), '200 Polygon');
  }
  const refused = await ask(walk(at(0, 50)));
  assert.equal(refused.status, 429);
  assert.ok(refused.headers.get('retry-after'));
  assert.equal(await outcomeOf(walk(at(0, 0))), '200 Polygon');
});
