import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {boundsOf} from '@lopin/domain/geo';
import {plotIdOf} from '../../../server/atlas/ids';
import {box, refOf, writeDataFolder} from '../../support/dataFolder';
import {startAtlasStack} from './support';

const [UNDER_RNU, UNPUBLISHED, NAMESAKES] = ['03902', '03903', '03904'];

const stack = await startAtlasStack({
  dataDir: writeDataFolder([
    {
      plots: [{outline: box(0, 0, 100)}, {outline: box(0, 200, 100)}],
      zones: [
        {code: 'UB', type: 'U', outline: box(-50, -50, 80, 200)},
        {code: 'N', type: 'N', outline: box(30, -50, 39.5, 200)},
        {code: 'A', type: 'A', outline: box(69.5, -50, 0.5, 200)},
        {code: 'UB', type: 'U', outline: box(70, -50, 80, 200)},
        {code: 'UA', type: 'U', outline: box(0, 190, 100, 15)},
      ],
    },
    {
      code: UNDER_RNU,
      isRnu: true,
      outline: box(1000, 0, 500),
      plots: [{outline: box(1200, 0, 50)}],
    },
    {
      code: UNPUBLISHED,
      outline: box(3000, 0, 500),
      plots: [{outline: box(3200, 0, 50)}],
    },
    {
      code: NAMESAKES,
      outline: box(5000, 0, 500),
      plots: [0, 100, 200].map(y => ({outline: box(5000, y, 50)})),
      zones: [
        {type: 'AUc', idurba: '200000001_PLUI_20190101'},
        {type: 'AUc', idurba: '200000002_PLUI_20250101'},
        {type: 'AUs', idurba: '200000002_PLUI_20250101'},
      ].map((zone, n) => ({
        ...zone,
        code: 'AU',
        outline: box(5000, 100 * n, 50),
      })),
    },
  ]),
});
after(stack.close);

const mainZoneTypeOf = (ref: string) =>
  stack.atlas.db
    .prepare('SELECT main_zone_type FROM plot_zones WHERE plot_id = ?')
    .pluck()
    .get(plotIdOf(ref));

test('a zone’s outlines add up, the largest share comes first, and under 1% is a sliver', async () => {
  assert.deepEqual(Object.entries(await stack.sharesOf(refOf(1))), [
    ['UB', 0.6],
    ['N', 0.395],
  ]);
  assert.equal(mainZoneTypeOf(refOf(1)), 'U');
});

test('a strip of zone is listed, but is not the main zone of a plot that the plan leaves out', async () => {
  assert.deepEqual(await stack.sharesOf(refOf(2)), {UA: 0.05});
  assert.equal(mainZoneTypeOf(refOf(2)), null);
  assert.deepEqual(
    stack.atlas
      .zonesIn(boundsOf(box(0, 200, 100)))
      .map(({zoneCode}) => zoneCode),
    ['UA'],
  );
});

test('a zone does not borrow the plan or the type of another with its code', async () => {
  const zones = [];
  for (const n of [1, 2, 3]) {
    const [zone] = (await stack.section(refOf(n, NAMESAKES), 'planning')).data
      .items;
    zones.push(`${zone.sourceType} ${zone.documentDate}`);
  }
  assert.deepEqual(zones, [
    'AUc 2019-01-01',
    'AUc 2025-01-01',
    'AUs 2025-01-01',
  ]);
});

test('no zone means RNU only when the source says so', async () => {
  const rnu = await stack.section(refOf(1, UNDER_RNU), 'planning');
  assert.equal(rnu.data.items[0].documentType, 'RNU');
  const unpublished = await stack.section(refOf(1, UNPUBLISHED), 'planning');
  assert.equal(unpublished.reason, 'planNotPublished');
});
