import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import type {Point} from '@lopin/domain/geo';
import {MAP_COLORS} from '@lopin/domain/palette';
import {placeOnEarth} from '../../../dev/town/files/earth';
import {ORIGIN, riverAt} from '../../../dev/town/sample/geography';
import {assertHue, pathOf, pixelsAround} from '../../support/pixels';
import {startTestStack, type TestStack} from '../../support/stack';

const {point} = placeOnEarth(ORIGIN);
const besideRiver = (metres: number) => point([300, riverAt(300) - metres]);

let stack: TestStack;
before(async () => {
  stack = await startTestStack({preload: []});
});
after(() => stack.close());

const look = async (place: Point, zoom: number) =>
  pixelsAround(
    (await stack.get(pathOf('risks', place, zoom))).body,
    place,
    zoom,
  );
const callCount = () =>
  stack.faults.calls.filter(({source}) => source === 'riskMaps').length;

test('floods take the colour of the legend, and the map shows through', async () => {
  const water = await look(besideRiver(0), 13);
  assertHue(water, MAP_COLORS.flood);
  assert.ok(water[0][3] < 160);
});

test('closer than the provider draws, tiles are cut from its last zoom with no new call', async () => {
  const [clay, wet, dry] = [
    point([-700, 620]),
    besideRiver(80),
    besideRiver(170),
  ];
  await Promise.all([clay, wet, dry].map(place => look(place, 15)));
  const calls = callCount();

  assertHue(await look(clay, 19), MAP_COLORS.clayHigh);
  assertHue(await look(wet, 21), MAP_COLORS.flood);
  assert.equal((await look(dry, 18))[0][3], 0);
  assert.equal(callCount(), calls);
});

test('a page of HTML in place of a map is refused and not cached', async () => {
  stack.faults.add({source: 'riskMaps', kind: 'html', matching: 'ALEA_SYNT'});
  const {status, headers} = await stack.get(
    pathOf('risks', besideRiver(0), 12),
  );
  assert.deepEqual([status, headers.get('cache-control')], [503, 'no-store']);

  stack.faults.clear();
  assertHue(await look(besideRiver(0), 12), MAP_COLORS.flood);
});
