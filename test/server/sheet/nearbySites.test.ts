import assert from 'node:assert/strict';
import {test} from 'node:test';
import {distanceM} from '@lopin/domain/geo';
import {NEARBY_RADIUS_M} from '@lopin/domain/geohazard';
import fc from 'fast-check';
import {cellAround, sitesWithin} from '../../../server/sheet/nearbySites';
import {at, box} from '../../support/dataFolder';

test('a cell’s circle holds the circle of each plot in it, within the provider’s 10 km', () => {
  const degrees = (min: number, max: number) =>
    fc.integer({min: min * 1e4, max: max * 1e4}).map(value => value / 1e4);
  fc.assert(
    fc.property(
      fc.record({lat: degrees(-22, 52), lon: degrees(-62, 56)}),
      fc.constantFrom(...Object.values(NEARBY_RADIUS_M)),
      (point, radiusM) => {
        const cell = cellAround(point, radiusM);
        assert.ok(distanceM(cell.centre, point) + radiusM <= cell.radiusM + 1);
        assert.ok(cell.radiusM <= 10_000);
      },
    ),
    {seed: 1, numRuns: 1000},
  );
});

test('sites are listed once each, nearest first, an area by its edge', () => {
  const sites = sitesWithin<{name: string}>(
    [
      {site: {name: 'unplaced'}, place: null},
      {site: {name: 'too far'}, place: at(0, 501)},
      {site: {name: 'works'}, place: at(300, 0), siteId: 'a'},
      {site: {name: 'garage'}, place: at(120, 160)},
      {site: {name: 'its grounds'}, place: box(50, -100, 900), siteId: 'a'},
    ],
    at(0, 0),
    500,
  );
  assert.deepEqual(sites, [
    {name: 'its grounds', distanceM: 50},
    {name: 'garage', distanceM: 200},
    {name: 'unplaced', distanceM: null},
  ]);
});
