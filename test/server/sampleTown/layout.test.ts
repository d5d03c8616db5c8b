import assert from 'node:assert/strict';
import {
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {test} from 'node:test';
import communes from '@etalab/decoupage-administratif/data/communes.json' with {type: 'json'};
import {boundsOf, type Position} from '@lopin/domain/geo';
import Flatbush from 'flatbush';
import {ensureGenerated} from '../../../dev/town/ensureGenerated';
import {placeOnEarth} from '../../../dev/town/files/earth';
import {midpoint} from '../../../dev/town/layout/plane';
import {createRegistrar} from '../../../dev/town/records/settle';
import {buildTown} from '../../../dev/town/sample/buildTown';
import {
  ORIGIN,
  RIVER_COURSE,
  riverAt,
  SEED,
} from '../../../dev/town/sample/geography';
import {writeSampleTown} from '../../../dev/town/sample/writeSampleTown';
import {containsPoint} from '../../../server/geometry/outline';
import {overlapAreaM2} from '../../../server/geometry/overlap';
import {tempDir} from '../../support/stack';

const earth = placeOnEarth(ORIGIN);
const {all} = buildTown(createRegistrar(new Date(), SEED));
const plots = all.flatMap(town => town.plots);
const streets = all.flatMap(town => town.streets);
const outlines = plots.map(({ring}) => earth.polygon(ring));
const boxes = outlines.map(boundsOf);
const index = new Flatbush(plots.length);
boxes.forEach(({west, south, east, north}) =>
  index.add(west, south, east, north),
);
index.finish();

const isOnPlot = (at: Position) => {
  const {lat, lon} = earth.point(at);
  return index
    .search(lon, lat, lon, lat)
    .some(found => containsPoint(outlines[found], {lat, lon}));
};

test('over 5,000 plots each have their own reference and their own ground', () => {
  assert.ok(plots.length > 5000);
  assert.equal(new Set(plots.map(({ref}) => ref)).size, plots.length);
  boxes.forEach(({west, south, east, north}, one) => {
    for (const other of index.search(
      west,
      south,
      east,
      north,
      found => found > one,
    )) {
      // Rounding to seven decimals leaves a centimetre along a field's side.
      const sliverM2 = Math.sqrt(plots[one].areaM2 + plots[other].areaM2) / 50;
      assert.ok(
        overlapAreaM2(outlines[one], outlines[other]) < sliverM2,
        plots[one].ref,
      );
    }
  });
});

test('streets and the river lie on no plot', () => {
  const tarmac = streets.flatMap(({line}) =>
    line.slice(1).map((to, at) => midpoint(line[at], to)),
  );
  assert.deepEqual([...tarmac, ...RIVER_COURSE].filter(isOnPlot), []);
});

test('three bridges cross the river', () => {
  const bridges = streets.filter(
    ({line}) => new Set(line.map(([x, y]) => y > riverAt(x))).size > 1,
  );
  assert.equal(bridges.length, 3);
});

test('no real municipality has the name, code or postcode of a sample one', () => {
  const real = new Set(
    (communes as any[]).flatMap(one =>
      [one.nom, one.code, one.anciensCodes, one.codesPostaux].flat(),
    ),
  );
  const ours = all.flatMap(({name, code, postcode}) => [name, code, postcode]);
  assert.deepEqual(
    ours.filter(value => real.has(value)),
    [],
  );
});

test('the tour visits the same plots on any day', async () => {
  const tourOn = async (day: string) => {
    const dir = tempDir();
    await writeSampleTown(dir, new Date(`${day}T12:00:00Z`));
    return readFileSync(join(dir, 'tour.json'), 'utf8');
  };
  assert.equal(await tourOn('2028-02-29'), await tourOn('2031-07-06'));
});

test('all who ask for a folder at once get the same whole one', async t => {
  const ask = () =>
    ensureGenerated(`test-${process.pid}`, async dir => {
      mkdirSync(join(dir, 'cadastre'));
      writeFileSync(join(dir, 'tour.json'), '{}');
    });
  const dirs = await Promise.all([ask(), ask(), ask()]);
  t.after(() => rmSync(dirs[0], {recursive: true}));
  assert.equal(new Set(dirs).size, 1);
  assert.deepEqual(readdirSync(dirs[0]), ['cadastre', 'tour.json']);
});
