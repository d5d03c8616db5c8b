import assert from 'node:assert/strict';
import {after, before, test} from 'node:test';
import {distanceM} from '@lopin/domain/geo';
import {tileAt} from '../../../bench/harness/paths';
import {placeOnEarth} from '../../../dev/town/files/earth';
import {ORIGIN, riverAt} from '../../../dev/town/sample/geography';
import {pixelsAround} from '../../support/pixels';
import {startTestStack, type TestStack} from '../../support/stack';

let stack: TestStack;
let token: string;
before(async () => {
  stack = await startTestStack({preload: ['sales']});
  token = (await stack.signInWithPass('tour@example.org')).accessToken;
  await stack.services.atlas.refresh(
    stack.tour.municipalities[0].code,
    'certificates',
  );
});
after(() => stack.close());

const read = async (stop: string, section: string) =>
  (
    await stack.get(
      `/plots/${stack.stop(stop).cadastralRef}/sheet/${section}`,
      token,
    )
  ).body;

test('a tap on each stop finds its plot', async () => {
  for (const {point, cadastralRef} of stack.tour.stops) {
    const {body} = await stack.get(
      `/plots/at?lat=${point.lat}&lon=${point.lon}`,
    );
    assert.equal(body.cadastralRef, cadastralRef);
  }
});

test('the house is next to home, with a pool, a certificate and one recent sale', async () => {
  assert.ok(distanceM(stack.tour.home, stack.stop('house').point) < 30);
  const {data: plot} = await read('house', 'identity');
  assert.deepEqual(
    [plot.poolCount, plot.addresses[0].label],
    [1, stack.stop('house').address],
  );
  assert.equal((await read('house', 'energy')).data.items.length, 1);
  assert.equal((await read('house', 'sales')).data.items.length, 1);
});

test('the block has 200 certificates, many sales and a deed of 40 flats', async () => {
  assert.equal((await read('block', 'energy')).data.items.length, 200);
  const {items} = (await read('block', 'sales')).data;
  assert.ok(items.length > 15);
  assert.equal(
    items.filter((sale: any) => sale.units[0]?.count === 40).length,
    1,
  );
});

test('the field has no building, address, sale or certificate', async () => {
  const {data: plot} = await read('field', 'identity');
  assert.deepEqual([plot.buildingCount, plot.addresses], [0, []]);
  assert.equal((await read('field', 'energy')).status, 'empty');
  assert.deepEqual((await read('field', 'sales')).data?.items ?? [], []);
});

test('the riverside house floods and has a cavity nearby', async () => {
  const {data} = await read('riverside', 'geohazard');
  assert.deepEqual([data.floodZone, data.cavityNearby], [true, true]);
});

test('aircraft are heard under the flight path, and not at home', async () => {
  assert.equal((await read('airfield', 'noise')).data.zone, 'C');
  assert.equal((await read('house', 'noise')).data.zone, 'none');
});

test('the split plot has two zones, prescriptions, an easement and a notice', async () => {
  const zones = (await read('split', 'planning')).data.items;
  assert.deepEqual(
    zones.map((zone: any) => zone.zoneType),
    ['U', 'N'],
  );
  const rules = (await read('split', 'planningDetail')).data.items;
  assert.deepEqual(
    new Set(rules.map((rule: any) => rule.kind)),
    new Set(['prescription', 'easement', 'notice']),
  );
});

test('one municipality is under the national rules', async () => {
  assert.equal(
    (await read('rnu', 'planning')).data.items[0].documentType,
    'RNU',
  );
});

test('the base map draws the river and the sea in blue, and the land not', async () => {
  const isBlue = async (
    look: string,
    point: {lat: number; lon: number},
    zoom: number,
  ) => {
    const {x, y} = tileAt(point, zoom);
    const {body} = await stack.get(
      `/dev/basemap/${look}/${zoom}/${x}/${y}.png`,
    );
    const [[red, , blue]] = await pixelsAround(body, point, zoom);
    return blue > red + 20;
  };
  for (const look of ['plain', 'aerial']) {
    assert.ok(
      await isBlue(look, placeOnEarth(ORIGIN).point([100, riverAt(100)]), 17),
    );
    assert.ok(await isBlue(look, {lat: 45.5, lon: -4}, 5));
    assert.ok(!(await isBlue(look, stack.stop('field').point, 17)));
    assert.ok(!(await isBlue(look, {lat: 46.8, lon: 2}, 5)));
  }
});
