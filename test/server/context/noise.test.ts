import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {boundsAround, type Outline, type Point} from '@lopin/domain/geo';
import {CONTEXT_FILES} from '../../../dev/sources/contextFiles';
import {innerPoint} from '../../../server/geometry/outline';
import {SourceError} from '../../../server/sources/SourceError';
import {
  adaptersAnswered,
  adaptersOver,
  featuresOf,
  recordedJson,
} from '../../support/contextData';
import {box} from '../../support/dataFolder';
import {needsRealData} from '../../support/realData';

const plotOf = (geometry: Outline) => ({
  geometry,
  centroid: innerPoint(geometry),
});

describe('recorded noise replies', needsRealData, () => {
  const plotAt = (point: Point) => {
    const {west, south, east, north} = boundsAround(point, 5);
    const ring = [
      [west, south],
      [east, south],
      [east, north],
      [west, south],
    ];
    return plotOf({type: 'Polygon', coordinates: [ring as any]});
  };
  const zoneIn = async (t: any, name: string, point?: Point) => {
    const reply = recordedJson(`peb/getfeatureinfo-${name}.json`);
    const {noise} = await adaptersAnswered(t, () => reply);
    return noise.zoneOf(
      plotAt(point ?? innerPoint(reply.features[0].geometry)),
    );
  };

  test('a reissued plan is dated by its newer order', async t => {
    const {zone, airport, orderDate} = await zoneIn(t, 'lfna-zone-a');
    assert.deepEqual([zone, airport, orderDate], ['A', 'GAP', '2017-04-11']);
  });

  test('a space in the order’s address is encoded', async t => {
    const {zone, orderUrl} = await zoneIn(t, 'lfdc-zone-c');
    assert.equal(zone, 'C');
    assert.match(orderUrl!, /PEB_LFDC_%2028_07_1986\.pdf$/);
  });

  test('no zone, or one that is only near, is none', async t => {
    const beside = {lat: 44.4586, lon: 6.0375};
    assert.equal((await zoneIn(t, 'empty', beside)).zone, 'none');
    assert.equal((await zoneIn(t, 'lfna-zone-a', beside)).zone, 'none');
  });
});

const ringOfD = {
  type: 'Polygon',
  coordinates: [box(-2000, -2000, 4000), box(-900, -900, 200)].flatMap(
    ({coordinates}) => coordinates,
  ),
};
const FILES = {
  [CONTEXT_FILES.noise]: featuresOf(
    [ringOfD, {zone: 'D', nom: 'FAR'}],
    [box(0, 0, 300), {zone: '', nom: 'BLANK'}],
    [box(0, 0, 300), {zone: 'B', nom: 'NEAR'}],
  ),
};

test('the loudest zone that touches the plot counts, even far from its centre', async t => {
  const {noise} = await adaptersOver(t, FILES);
  const zoneOf = async (outline: Outline) => {
    const {zone, airport} = await noise.zoneOf(plotOf(outline));
    return `${zone} ${airport}`;
  };
  assert.equal(await zoneOf(box(-18, 10, 20)), 'B NEAR');
  assert.equal(await zoneOf(box(-22, 10, 20)), 'D FAR');
  assert.equal(await zoneOf(box(-295, -295, 300)), 'B NEAR');
  assert.equal(await zoneOf(box(-1495, -1495, 1500, 1503)), 'B NEAR');
  assert.equal(await zoneOf(box(-895, -895, 20)), 'none null');
});

test('a large plot far from any airport takes one call', async t => {
  const {noise, faults} = await adaptersOver(t, FILES);
  assert.equal((await noise.zoneOf(plotOf(box(9000, 0, 600)))).zone, 'none');
  assert.equal(faults.calls.length, 1);
});

test('a map service’s XML error with a 200 is a failure', async t => {
  const {noise, riskMaps, planning} = await adaptersAnswered(
    t,
    () => '<?xml version="1.0"?><ServiceExceptionReport/>',
  );
  const plot = box(0, 0, 20);
  await assert.rejects(noise.zoneOf(plotOf(plot)), SourceError);
  await assert.rejects(planning.rulesOn('notice', plot), SourceError);
  await assert.rejects(
    riskMaps.image('clay', {z: 12, x: 1, y: 1}),
    SourceError,
  );
});
