import assert from 'node:assert/strict';
import {after, before, describe, test} from 'node:test';
import {containsPoint} from '../../../server/geometry/outline';
import {
  needsRealData,
  openDataDir,
  readExpected,
  REAL_DATA_DAY,
} from '../../support/realData';
import {startAtlasStack, type AtlasStack} from './support';

const isMeasuredAlike = (actual: number | null, expected: number | null) =>
  actual === null || expected === null
    ? actual === expected
    : Math.abs(actual - expected) <= Math.max(1, expected * 0.015);

describe('real plots', needsRealData, () => {
  let stack: AtlasStack;
  before(async () => {
    stack = await startAtlasStack({dataDir: openDataDir, now: REAL_DATA_DAY});
  });
  after(() => stack.close());

  test('each tap finds its plot, or none', async () => {
    // Those beyond a simplified outline go first, while nothing is loaded.
    const isBeyond = (tap: any) => Number(tap.case.includes('outside'));
    const taps = readExpected().taps.sort(
      (a: any, b: any) => isBeyond(b) - isBeyond(a),
    );
    for (const tap of taps) {
      const {status, body} = await stack.tap(tap);
      assert.deepEqual(
        [status, body.cadastralRef ?? body.error.code],
        tap.ref ? [200, tap.ref] : [404, 'no_plot'],
      );
    }
  });

  test('each plot has its area, footprint and pools, and its centroid inside it', async () => {
    for (const {ref, ...expected} of readExpected().plots) {
      const {data: plot} = await stack.section(ref, 'identity');
      assert.equal(plot.areaIsMeasured, expected.areaIsMeasured, ref);
      assert.ok(
        plot.areaIsMeasured
          ? isMeasuredAlike(plot.areaM2, expected.areaM2)
          : plot.areaM2 === expected.areaM2,
        ref,
      );
      assert.ok(isMeasuredAlike(plot.builtAreaM2, expected.builtAreaM2), ref);
      assert.equal(plot.poolCount, expected.poolCount, ref);
      assert.ok(containsPoint(plot.geometry, plot.centroid), ref);
    }
  });

  test('each plot lists its current certificates', async () => {
    for (const {ref, certificateIds} of readExpected().energy) {
      assert.deepEqual(
        (await stack.certificateIdsOf(ref)).sort(),
        certificateIds,
        ref,
      );
    }
  });

  test('each plot has its share of each zone', async () => {
    for (const {ref, shares: expected} of readExpected().zoning) {
      const shares = await stack.sharesOf(ref);
      assert.deepEqual(
        Object.keys(shares).sort(),
        Object.keys(expected).sort(),
        ref,
      );
      for (const [code, share] of Object.entries(shares)) {
        assert.ok(Math.abs(share - expected[code]) <= 0.01, `${ref} ${code}`);
      }
    }
  });
});
