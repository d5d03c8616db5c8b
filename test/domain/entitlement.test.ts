import assert from 'node:assert/strict';
import {test} from 'node:test';
import {isProAt, PASS_MS, replayPasses} from '@lopin/domain/entitlement';
import fc from 'fast-check';

const END = '2030-01-01T12:00:00.000Z';

test('Pro holds until the instant that the subscription or the pass ends', () => {
  for (const user of [
    {proUntil: END, passUntil: null},
    {proUntil: '2020-01-01T00:00:00.000Z', passUntil: END},
  ]) {
    assert.equal(isProAt(user, new Date(Date.parse(END) - 1)), true);
    assert.equal(isProAt(user, new Date(END)), false);
  }
  assert.equal(isProAt(null, new Date(0)), false);
});

test('passes never overlap, lose no time and wait for nothing but each other', () => {
  const times = fc.array(fc.nat(10 * PASS_MS));
  fc.assert(
    fc.property(times, verified => {
      const passes = replayPasses(
        verified
          .sort((a, b) => a - b)
          .map(at => ({verifiedAt: at, quantity: 1})),
      );
      passes.forEach(({verifiedAt, startsAt, endsAt}, index) => {
        const previousEnd = passes[index - 1]?.endsAt ?? 0;
        assert.equal(endsAt - startsAt, PASS_MS);
        assert.ok(startsAt >= verifiedAt && startsAt >= previousEnd);
        assert.ok([verifiedAt, previousEnd].includes(startsAt));
      });
    }),
    {seed: 24},
  );
});
