import assert from 'node:assert/strict';
import {test} from 'node:test';
import {boundsOf, type Outline, type Position} from '@lopin/domain/geo';
import fc from 'fast-check';
import {
  areaM2,
  containsPoint,
  distanceToOutlineM,
  innerPoint,
} from '../../../server/geometry/outline';
import {
  footprintM2,
  overlapAreaM2,
  piecesOf,
} from '../../../server/geometry/overlap';
import {decodeOutline, encodeOutline} from '../../../server/geometry/twkb';
import {at, box, ring} from '../../support/dataFolder';

const SEEDED = {seed: 20270107, numRuns: 300};

const assertNear = (actual: number, expected: number, tolerance: number) =>
  assert.ok(
    Math.abs(actual - expected) <= tolerance,
    `${actual} ≠ ${expected}`,
  );

const polygon = (...rings: Position[][]): Outline => ({
  type: 'Polygon',
  coordinates: rings,
});
const courtyard = polygon(
  ...box(0, 0, 30).coordinates,
  ...box(5, 5, 20).coordinates,
);

const degrees = (most: number) =>
  fc.integer({min: -most * 1e7, max: most * 1e7}).map(units => units / 1e7);
const anyRings = fc.array(
  fc.array(fc.tuple(degrees(180), degrees(90)), {size: 'medium'}),
);
const anyOutline = fc.oneof(
  anyRings.map(coordinates => ({type: 'Polygon', coordinates})),
  fc.array(anyRings).map(coordinates => ({type: 'MultiPolygon', coordinates})),
) as fc.Arbitrary<Outline>;

/** Concave shapes that never cross themselves. */
const anyStar = fc
  .array(fc.integer({min: 1, max: 200}), {
    minLength: 3,
    maxLength: 150,
    size: 'max',
  })
  .map(radii =>
    polygon(
      ring(
        ...radii.map((radius, index): Position => {
          const angle = (2 * Math.PI * index) / radii.length;
          return [radius * Math.cos(angle), radius * Math.sin(angle)];
        }),
      ),
    ),
  );

test('any outline decodes to exactly what was encoded', () => {
  fc.assert(
    fc.property(anyOutline, anyOutline, (one, other) => {
      const encoded = [one, other].map(encodeOutline);
      assert.deepEqual(encoded.map(decodeOutline), [one, other]);
    }),
    SEEDED,
  );
});

test('the bytes are standard TWKB', () => {
  const triangle = polygon([
    [0, 0],
    [2e-7, 0],
    [0, 1e-5],
    [0, 0],
  ]);
  assert.equal(
    encodeOutline(triangle).toString('hex'),
    ['e3', '00', '01', '04', '0000', '0400', '03c801', '00c701'].join(''),
  );
});

test('a hole is outside, and takes its area with it', () => {
  assert.equal(containsPoint(courtyard, at(2, 2)), true);
  assert.equal(containsPoint(courtyard, at(15, 15)), false);
  assertNear(areaM2(courtyard), 500, 1);
  assertNear(overlapAreaM2(courtyard, box(0, 0, 10)), 75, 0.5);
});

test('distance runs to the nearest edge or corner, and is 0 inside', () => {
  assert.equal(distanceToOutlineM(courtyard, at(2, 2)), 0);
  assertNear(distanceToOutlineM(courtyard, at(15, 12)), 7, 0.02);
  assertNear(distanceToOutlineM(courtyard, at(42, 10)), 12, 0.02);
  assertNear(distanceToOutlineM(courtyard, at(-3, -4)), 5, 0.02);
});

test('a footprint counts shared ground once, and both loops of a crossed ring', () => {
  assertNear(footprintM2([box(0, 0, 10), box(5, 0, 10)]), 150, 0.5);
  const bowTie = polygon(ring([0, 0], [20, 20], [20, 0], [0, 20]));
  assertNear(footprintM2([bowTie]), 200, 0.5);
});

test('the inner point lies inside any shape', () => {
  fc.assert(
    fc.property(anyStar, star => containsPoint(star, innerPoint(star))),
    {...SEEDED, examples: [[courtyard], [box(0, 0, 300, 0.2)]]},
  );
});

test('the pieces of an outline cover just what it covers', () => {
  const plot = box(-40, -25, 90);
  fc.assert(
    fc.property(anyStar, star => {
      const covered = [
        ...piecesOf(star, boundsOf(box(-150, -150, 300))),
      ].reduce((sum, piece) => sum + piece.overlapAreaM2(plot), 0);
      assertNear(covered, overlapAreaM2(star, plot), areaM2(plot) / 1000);
    }),
    {...SEEDED, numRuns: 60},
  );
});

test('a ring that is flat, a single point or crosses itself still measures as a number', () => {
  const metres = fc.integer({min: 0, max: 3}).map(step => step * 5);
  const corners = fc.array(fc.tuple(metres, metres), {minLength: 3});
  fc.assert(
    fc.property(corners, path => {
      const scribble = polygon(ring(...path));
      const {lat, lon, clearanceM} = innerPoint(scribble);
      assert.ok(Number.isFinite(lat + lon + clearanceM));
      assertNear(
        overlapAreaM2(scribble, box(-5, -5, 30)),
        footprintM2([scribble]),
        0.5,
      );
    }),
    SEEDED,
  );
});
