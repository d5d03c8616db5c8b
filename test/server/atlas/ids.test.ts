import assert from 'node:assert/strict';
import {test} from 'node:test';
import {CADASTRAL_REF} from '@lopin/domain/cadastralRef';
import fc from 'fast-check';
import {idRangeOf, plotIdOf, refOfPlotId} from '../../../server/atlas/ids';

const anyRef = fc.stringMatching(CADASTRAL_REF);

test('a plot’s id gives back its reference, sorts like it and lies in its municipality’s range', () => {
  fc.assert(
    fc.property(anyRef, anyRef, (ref, other) => {
      const id = plotIdOf(ref);
      const {first, last} = idRangeOf(ref.slice(0, 5));
      assert.equal(refOfPlotId(id), ref);
      assert.equal(id < plotIdOf(other), ref < other);
      assert.ok(first <= id && id <= last && Number.isSafeInteger(last));
    }),
    {
      seed: 7,
      numRuns: 2000,
      examples: [
        ['99999999ZZ9999', '00000000000000'],
        ['2B999999ZZ9999', '30000000000000'],
      ],
    },
  );
});
