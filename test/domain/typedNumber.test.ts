import assert from 'node:assert/strict';
import {test} from 'node:test';
import {FORMATS} from '@lopin/domain/format';
import {readTypedNumber} from '@lopin/domain/typedNumber';
import fc from 'fast-check';

const readArea = (typed: string) => readTypedNumber(typed, 'm²');

test('an area reads the same however it is spaced, separated or suffixed', () => {
  const spellings = {
    1200: [
      '1200',
      '1 200',
      ' 1\u202f200 ',
      '1 200 m²',
      '1200M2',
      '1.200',
      '1200,',
    ],
    1200.5: ['1200,5', '1200.5', '1 200,50', '1.200,5', '1,200.5'],
    0.125: ['0,125', '0.125', ',125'],
    1200000: ['1 200 000', '1,200,000', '1.200.000'],
    [-5]: ['-5', '− 5 m²'],
  };
  for (const [value, typed] of Object.entries(spellings)) {
    for (const text of typed) {
      assert.deepEqual(readArea(text), {value: Number(value)}, text);
    }
  }
});

test('what could be misread is refused, naming the cause', () => {
  assert.deepEqual(readArea('  '), {fault: 'empty'});
  assert.deepEqual(readArea('1,200'), {fault: 'ambiguous'});
  for (const text of [
    '2 ha',
    '12 34',
    '1e3',
    '100-200',
    'm²',
    ',',
    '9'.repeat(400),
  ]) {
    assert.deepEqual(readArea(text), {fault: 'notANumber'}, text);
  }
});

test('an area copied from a French screen reads back', () => {
  fc.assert(
    fc.property(fc.nat(1e9), tenths => {
      const value = tenths / 10;
      assert.deepEqual(readArea(FORMATS.fr.area(value)), {value});
    }),
    {seed: 1},
  );
});
