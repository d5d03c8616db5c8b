import assert from 'node:assert/strict';
import {rmSync} from 'node:fs';
import {join} from 'node:path';
import {after, test} from 'node:test';
import type {Outline, Ring} from '@lopin/domain/geo';
import {containsPoint} from '../../../server/geometry/outline';
import {
  addressIdOf,
  at,
  box,
  refOf,
  ring,
  TOWN,
  writeDataFolder,
} from '../../support/dataFolder';
import {startAtlasStack} from './support';

const NEIGHBOUR = '03902';
const polygon = (...coordinates: Ring[]): Outline => ({
  type: 'Polygon',
  coordinates,
});
const plot = (number: number, outline: Outline, areaM2?: number) => ({
  ref: refOf(number),
  outline,
  areaM2,
});

const stack = await startAtlasStack({
  dataDir: writeDataFolder([
    {
      plots: [
        plot(1, box(0, 0, 40), 1590),
        plot(2, box(40, 0, 40), 0),
        plot(3, {
          type: 'MultiPolygon',
          coordinates: [
            box(0, 100, 10).coordinates,
            box(50, 100, 20).coordinates,
          ],
        }),
        plot(
          4,
          polygon(
            ...box(0, 200, 50).coordinates,
            ...box(5, 205, 40).coordinates,
          ),
        ),
        plot(5, box(5, 205, 40)),
        plot(6, box(0, 300, 50)),
        plot(7, box(20, 320, 10)),
        plot(8, polygon(ring([0, 400], [10, 400]))),
        plot(9, polygon(ring([0, 420], [20, 440], [20, 420], [0, 440]))),
        plot(10, polygon(box(0, 460, 20).coordinates[0]!.slice(0, -1))),
        plot(11, box(0, 500, 10)),
        plot(11, box(30, 500, 10)),
        plot(12, box(-900, -900, 100)),
        plot(13, box(1040, 0, 30)),
        {ref: `${TOWN}1010A0001`, outline: box(-200, 0, 20)},
      ],
      buildings: [
        box(5, 5, 10),
        box(15, 7, 5),
        box(34, 20, 10, 5),
        box(60, 5, 10),
        box(60, 5, 10),
        box(5, 205, 40),
        box(22, 322, 5),
        box(500, 500, 10),
      ],
      pools: [box(38, 30, 8, 4)],
      addresses: [
        {number: 10, point: at(8, 8)},
        {number: 2, point: at(20, -4)},
        {number: 8, point: at(20, -30), declares: [refOf(1), refOf(2)]},
      ],
    },
    {
      code: NEIGHBOUR,
      outline: box(1000, -1000, 2000),
      plots: [{outline: box(1500, 0, 20)}],
    },
  ]),
});
after(stack.close);

const plotAt = async (x: number, y: number) => (await stack.tap(at(x, y))).body;
const refAt = async (x: number, y: number) => (await plotAt(x, y)).cadastralRef;
const identityOf = async (number: number) =>
  (await stack.section(refOf(number), 'identity')).data;

test('a first tap finds a plot just outside its municipality’s simplified outline', async () => {
  assert.equal(await refAt(1050, 10), refOf(13));
});

test('the area is the registered one, or else measured and flagged', async () => {
  const [registered, measured] = [await plotAt(1, 1), await plotAt(79, 1)];
  assert.deepEqual(
    [registered.areaM2, registered.areaIsMeasured],
    [1590, false],
  );
  assert.deepEqual([measured.areaM2, measured.areaIsMeasured], [1600, true]);
  assert.equal(registered.communeName, 'Bourgneuf');
});

test('a tap on a road, at sea or abroad finds no plot', async () => {
  for (const point of [at(20, -10), {lat: 45, lon: -20}, {lat: 90, lon: 180}]) {
    const {status, body} = await stack.tap(point);
    assert.deepEqual([status, body.error.code], [404, 'no_plot']);
  }
});

test('a missing, empty or impossible coordinate is refused by name', async () => {
  for (const query of [
    'lon=2',
    'lat=&lon=2',
    'lat=91&lon=2',
    'lat=NaN&lon=2',
  ]) {
    const {status, body} = await stack.get(`/plots/at?${query}`);
    assert.deepEqual([status, body.error.field], [400, 'lat']);
  }
});

test('a tap on either part finds a plot in two parts', async () => {
  assert.deepEqual(
    [await refAt(5, 105), await refAt(60, 110)],
    [refOf(3), refOf(3)],
  );
  assert.equal((await stack.tap(at(30, 105))).status, 404);
});

test('two features with one reference are one plot', async () => {
  assert.deepEqual(
    [await refAt(5, 505), await refAt(35, 505)],
    [refOf(11), refOf(11)],
  );
  assert.equal((await identityOf(11)).areaM2, 200);
});

test('a plot inside another wins, whether the hole is drawn or not', async () => {
  assert.deepEqual(
    [await refAt(25, 225), await refAt(2, 202)],
    [refOf(5), refOf(4)],
  );
  assert.deepEqual(
    [await refAt(25, 325), await refAt(2, 302)],
    [refOf(7), refOf(6)],
  );
});

test('the centroid of a plot around a hole lies on the plot', async () => {
  const {geometry, centroid} = await identityOf(4);
  assert.ok(containsPoint(geometry, centroid));
});

test('a ring of three points is dropped; one that crosses itself or is left open loads', async () => {
  assert.equal(await stack.atlas.findPlot(refOf(8)), null);
  assert.equal((await plotAt(2, 430)).areaM2, 200);
  assert.equal(await refAt(10, 470), refOf(10));
});

test('touching polygons are one building, and one across a boundary goes whole to its larger share', async () => {
  const {buildingCount, builtAreaM2} = await identityOf(1);
  assert.deepEqual([buildingCount, builtAreaM2], [2, 100 + 25 + 50]);
});

test('a building drawn twice counts once', async () => {
  const {buildingCount, builtAreaM2} = await identityOf(2);
  assert.deepEqual([buildingCount, builtAreaM2], [1, 100]);
});

test('a building on an inner plot is not the outer plot’s', async () => {
  const plots = await Promise.all([4, 5, 6, 7].map(identityOf));
  assert.deepEqual(
    plots.map(({buildingCount}) => buildingCount),
    [0, 1, 0, 1],
  );
});

test('a pool belongs to the plot that holds most of it', async () => {
  assert.equal((await identityOf(1)).poolCount, 0);
  assert.equal((await identityOf(2)).poolCount, 1);
});

test('with no buildings file, buildings are unknown rather than none', async () => {
  const {communeCode, buildingCount, builtAreaM2} = await plotAt(1510, 10);
  assert.deepEqual(
    [communeCode, buildingCount, builtAreaM2],
    [NEIGHBOUR, null, null],
  );
});

test('a plot lists its addresses by number, approximate ones last, and a field has none', async () => {
  const streetsOf = async (number: number) =>
    (await identityOf(number)).addresses.map(({street}: any) => street);
  assert.deepEqual(await streetsOf(1), [
    '8 Rue Haute',
    '10 Rue Haute',
    '2 Rue Haute',
  ]);
  assert.deepEqual(await streetsOf(2), ['8 Rue Haute']);
  assert.deepEqual(await streetsOf(12), []);
});

test('a house number newer than the loaded addresses is placed by its point', async () => {
  const address = {communeCode: TOWN, addressId: addressIdOf(99)};
  assert.equal(await stack.atlas.findPlotOfAddress(address), null);
  assert.deepEqual(
    await stack.atlas.findPlotOfAddress({...address, point: at(70, 30)}),
    {
      plotRef: refOf(2),
      linkMethod: 'point',
    },
  );
});

test('plots are found by number under any prefix, and by distance', async () => {
  const near = await stack.atlas.findPlotsWithin(at(50, -10), 15);
  assert.deepEqual(
    near.map(({cadastralRef}) => cadastralRef),
    [refOf(2), refOf(1)],
  );
  assert.deepEqual(stack.atlas.refsNumbered(TOWN, 'A', '1'), [
    refOf(1),
    `${TOWN}1010A0001`,
  ]);
});

test('no source is asked about a municipality that does not exist', async () => {
  assert.equal(await stack.atlas.findPlot(refOf(1, '03999')), null);
  assert.equal(stack.callsFor(/03999/), 0);
});

test('a data folder with no boundaries still serves its plots', async t => {
  const dataDir = writeDataFolder([{plots: [{outline: box(0, 0, 20)}]}]);
  rmSync(join(dataDir, 'boundaries'), {recursive: true});
  const bare = await startAtlasStack({dataDir});
  t.after(bare.close);
  assert.equal((await bare.tap(at(5, 5))).body.cadastralRef, refOf(1));
});
