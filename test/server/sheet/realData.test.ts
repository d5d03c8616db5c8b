import assert from 'node:assert/strict';
import {describe, test} from 'node:test';
import {
  needsRealData,
  openDataDir,
  readExpected,
  REAL_DATA_DAY,
} from '../../support/realData';
import {stackForSuite} from '../../support/stack';

describe('sheets of real plots', needsRealData, () => {
  const stack = stackForSuite({
    dataDir: openDataDir,
    now: REAL_DATA_DAY,
    preload: [],
  });

  test('a plot has every zone that covers 1% of it, with its share', async () => {
    for (const {ref, shares} of readExpected().zoning) {
      const {items} = (await stack.get(`/plots/${ref}/sheet/planning`)).body
        .data;
      const codes = items.map((zone: any) => zone.zoneCode);
      assert.deepEqual(codes.sort(), Object.keys(shares).sort(), ref);
      for (const {zoneCode, share} of items) {
        assert.ok(Math.abs(share - shares[zoneCode]) <= 0.01, ref);
      }
    }
  });

  test('sources that have nothing give empty sections, and no plan is not the RNU', async () => {
    const {sections} = await stack.services.sheets.settled('75118000AO0018', {
      isPro: true,
    });
    const {risks, planning, geohazard, planningDetail, noise} = sections;
    for (const {status} of [risks, planning, geohazard, planningDetail]) {
      assert.equal(status, 'empty');
    }
    assert.equal(planning.reason, 'planNotPublished');
    assert.equal(noise.data?.zone, 'none');
    assert.equal(geohazard.data?.clayShrinkSwell, null);
    assert.equal(geohazard.data?.floodZone, null);
  });

  test('a failed report is not passed off as an empty one', async () => {
    stack.faults.add({source: 'georisques', kind: 'html', matching: 'rapport'});
    const {body} = await stack.get('/plots/25267000AA0048/sheet/risks');
    assert.equal(body.status, 'unavailable');
  });
});
