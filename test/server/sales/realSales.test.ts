import assert from 'node:assert/strict';
import {describe, it} from 'node:test';
import {salesDataSchema, salesWindowStart} from '@lopin/domain/sale';
import {
  needsRealData,
  openDataDir,
  readExpected,
  REAL_DATA_DAY,
} from '../../support/realData';
import {stackForSuite} from '../../support/stack';

/** Early enough for the window to hold every deed of the files. */
const START = new Date('2025-12-01T12:00:00Z');

const inOrder = (deeds: any[]) =>
  deeds.toSorted(
    (a, b) =>
      b.date.localeCompare(a.date) ||
      b.price - a.price ||
      b.pricePerM2 - a.pricePerM2,
  );

describe('real sales', needsRealData, () => {
  const stack = stackForSuite({
    dataDir: openDataDir,
    now: START,
    preload: ['sales'],
  });

  const compareEveryPlot = async () => {
    const since = salesWindowStart(stack.clock.now());
    for (const {ref, deeds} of readExpected().sales) {
      const {body} = await stack.get(`/plots/${ref}/sheet/sales`);
      const items = inOrder(salesDataSchema.parse(body.data).items);
      const expected = inOrder(deeds).filter(({date}) => date >= since);
      assert.equal(items.length, expected.length, ref);
      expected.forEach(({pricePerM2, ...exact}, index) => {
        const sale = items[index];
        assert.deepEqual(sale, {...sale, ...exact});
        assert.equal(sale.pricePerM2 === null, pricePerM2 === null, ref);
        assert.ok(Math.abs(sale.pricePerM2 - pricePerM2) <= 1, ref);
      });
    }
  };

  it('match every known deed', compareEveryPlot);

  it('lose those that leave the five years as time passes', () => {
    stack.clock.advance(+REAL_DATA_DAY - +START);
    return compareEveryPlot();
  });
});
