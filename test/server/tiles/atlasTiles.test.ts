import assert from 'node:assert/strict';
import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {after, before, describe, test} from 'node:test';
import {projectAround, type Point} from '@lopin/domain/geo';
import {tileBounds} from '@lopin/domain/mercator';
import {
  BRAND_COLORS,
  ENERGY_COLORS,
  MAP_COLORS,
  ZONE_COLORS,
} from '@lopin/domain/palette';
import {tileAt, tileStatePath} from '../../../bench/harness/paths';
import {at, box, TOWN, writeDataFolder} from '../../support/dataFolder';
import {
  assertHue,
  decode,
  hasHue,
  pathOf,
  pixelsAround,
} from '../../support/pixels';
import {eventually, startTestStack, type TestStack} from '../../support/stack';

const ZOOM = 18;
const GARDEN = at(34, 6);
const {west, north} = tileBounds(tileAt(at(-300, 0), ZOOM));
const [cornerX, cornerY] = projectAround(at(0, 0))([west, north]);

const town = {
  plots: [
    {outline: box(0, 0, 40)},
    {outline: box(cornerX - 10, cornerY - 10, 20), ref: `${TOWN}0000A8888`},
    {
      outline: {
        type: 'Polygon' as const,
        coordinates: [
          ...box(0, 100, 60).coordinates,
          ...box(20, 120, 20).coordinates,
        ],
      },
    },
    {outline: box(300, -500, 500, 1000)},
  ],
  buildings: [box(2, 2, 10)],
  pools: [box(2, 30, 8, 5)],
  addresses: [
    {number: 1, point: at(5, 5)},
    {number: 2, point: at(5, 105)},
  ],
  certificates: [
    {number: 1, etiquette_dpe: 'G', date_etablissement_dpe: '2022-01-05'},
    {number: 1, etiquette_dpe: 'B', date_fin_validite_dpe: '2034-03-11'},
    {number: 2, etiquette_dpe: 'E'},
  ],
  zones: [{outline: box(300, -500, 500, 1000), code: 'Nh', type: 'N'}],
};

const start = () =>
  startTestStack({
    dataDir: writeDataFolder([town]),
    preload: [],
    now: new Date('2027-01-07'),
  });

const stateOf = async (stack: TestStack, layers: string) =>
  (await stack.get(tileStatePath(layers, GARDEN))).body;

const untilState = (stack: TestStack, layers: string, state: string) =>
  eventually(async () => {
    const answer = await stateOf(stack, layers);
    assert.equal(answer.state, state);
    return answer;
  });

const look = async (
  stack: TestStack,
  layers: string,
  point: Point,
  reach = 0,
) =>
  pixelsAround(
    (await stack.get(pathOf(layers, point, ZOOM))).body,
    point,
    ZOOM,
    reach,
  );

describe('a tile of loaded data', () => {
  let stack: TestStack;
  before(async () => {
    stack = await start();
    await untilState(stack, 'registry,energy,planning', 'ready');
  });
  after(() => stack.close());

  test('is a PNG that phones may keep, whatever the order of its layers', async () => {
    const one = await stack.get(pathOf('registry,energy', GARDEN, ZOOM));
    const other = await stack.get(
      pathOf('energy,registry', GARDEN, ZOOM),
      'an expired token',
    );
    assert.equal(one.headers.get('content-type'), 'image/png');
    assert.match(one.headers.get('cache-control')!, /^public, max-age=/);
    assert.deepEqual(other.body, one.body);
  });

  test('shows boundaries, buildings and pools in place, and leaves the street clear', async () => {
    const isInk = ([red, , , alpha]: number[]) => red < 140 && alpha > 200;
    assert.ok((await look(stack, 'registry', at(40, 10), 2)).some(isInk));
    const roof = await look(stack, 'registry', at(7, 7));
    assertHue(roof, MAP_COLORS.building);
    assert.ok(roof[0][3] > 128);
    assertHue(await look(stack, 'registry', at(6, 32)), MAP_COLORS.pool);
    assert.equal((await look(stack, 'registry', at(45, 10)))[0][3], 0);
  });

  test('colours a plot by its newest certificate, with the letter, and spares its hole', async () => {
    assertHue(await look(stack, 'energy', GARDEN), ENERGY_COLORS.B.fill);
    const badge = await look(stack, 'energy', at(20, 20), 10);
    assert.ok(badge.some(pixel => hasHue(pixel, ENERGY_COLORS.B.text)));
    assertHue(await look(stack, 'energy', at(30, 103)), ENERGY_COLORS.E.fill);
    assert.equal((await look(stack, 'energy', at(30, 130)))[0][3], 0);
  });

  test('draws its part of a number that lies where four tiles meet', async () => {
    for (const [x, y] of [
      [-1, -1],
      [-1, 1],
      [1, -1],
      [1, 1],
    ]) {
      const quarter = await look(
        stack,
        'registry',
        at(cornerX + 2 * x, cornerY + y),
        8,
      );
      assert.ok(
        quarter.some(pixel => hasHue(pixel, MAP_COLORS.boundary)),
        `${x},${y}`,
      );
    }
  });

  test('tints a zone by its type, and names it on every tile that it fills', async () => {
    for (const point of [at(450, -300), at(650, 300)]) {
      const tile = await look(stack, 'planning', point, 512);
      assertHue(tile, ZONE_COLORS.N);
      assert.ok(tile.some(pixel => hasHue(pixel, BRAND_COLORS.text)));
    }
  });

  test('is blank outside every municipality', async () => {
    const {status, body} = await stack.get(
      pathOf('registry', {lat: 45, lon: -8}, 15),
    );
    assert.equal(status, 200);
    assert.ok((await decode(body)).every(value => value === 0));
  });

  test('is refused for a bad address, naming the part at fault', async () => {
    for (const [path, field] of [
      ['roads/16/1/1.png', 'layers'],
      ['registry,risks/16/1/1.png', 'layers'],
      ['registry/14/1/1.png', 'z'],
      ['registry/22/1/1.png', 'z'],
      ['risks/10/1/1.png', 'z'],
      ['registry/15/32768/1.png', 'x'],
      ['registry/15/1/1.5.png', 'y'],
      ['registry/state?west=2&south=46&east=3', 'north'],
    ]) {
      const {status, body} = await stack.get(`/tiles/${path}`);
      assert.deepEqual(
        [status, body.error.field.split('.')[0]],
        [400, field],
        path,
      );
    }
  });
});

describe('while data comes and goes', () => {
  let stack: TestStack;
  before(async () => {
    stack = await start();
  });
  after(() => stack.close());

  test('a tile with nothing to draw yet is refused, and drawn once its plots are there', async () => {
    const early = await stack.get(pathOf('registry', at(7, 7), ZOOM));
    assert.deepEqual(
      [early.status, early.body.error.code],
      [503, 'still_loading'],
    );
    assert.equal(early.headers.get('cache-control'), 'no-store');

    assert.ok((await untilState(stack, 'registry', 'ready')).revision > 0);
    assertHue(await look(stack, 'registry', at(7, 7)), MAP_COLORS.building);
    const asked = new Set(stack.faults.calls.map(({source}) => source));
    assert.deepEqual([...asked].sort(), ['boundaries', 'cadastre']);
  });

  test('a source that is down costs only its layer, and nobody keeps that tile', async () => {
    const layers = 'energy,registry';
    stack.faults.add({source: 'certificates', kind: 'down'});
    const failed = await untilState(stack, layers, 'unavailable');
    const partial = await stack.get(pathOf(layers, GARDEN, ZOOM));
    assert.equal(partial.headers.get('cache-control'), 'no-store');
    assert.deepEqual(
      partial.body,
      (await stack.get(pathOf('registry', GARDEN, ZOOM))).body,
    );

    stack.faults.clear();
    stack.clock.advance(60_000);
    assert.ok(
      (await untilState(stack, layers, 'ready')).revision > failed.revision,
    );
    assertHue(await look(stack, layers, GARDEN), ENERGY_COLORS.B.fill);
  });

  test('a new edition replaces the tiles of the old one', async () => {
    const annex = at(50, 6);
    assert.equal((await look(stack, 'energy', annex))[0][3], 0);
    const old = await stateOf(stack, 'energy');

    writeDataFolder(
      [{...town, plots: [{outline: box(0, 0, 60, 40)}]}],
      stack.dataDir,
    );
    writeFileSync(join(stack.dataDir, 'cadastre/edition.txt'), '2027-01-05');
    stack.clock.advance(2 * 3_600_000);
    await stack.services.atlas.refresh(TOWN, 'plots', true);

    assert.ok((await stateOf(stack, 'energy')).revision > old.revision);
    assertHue(await look(stack, 'energy', annex), ENERGY_COLORS.B.fill);
  });

  test('a certificate leaves the map when it expires, though nothing was reloaded', async () => {
    assertHue(await look(stack, 'energy', GARDEN), ENERGY_COLORS.B.fill);
    for (const source of ['cadastre', 'addresses', 'certificates'] as const) {
      stack.faults.add({source, kind: 'down'});
    }
    stack.clock.advance(Date.parse('2034-03-13') - +stack.clock.now());
    assertHue(await look(stack, 'energy', GARDEN), ENERGY_COLORS.G.fill);
  });
});
