import {
  metresPerDegree,
  polygonsOf,
  type Bounds,
  type Outline,
  type Position,
} from '@lopin/domain/geo';
import {
  areaPaths,
  FillRule,
  getBoundsPaths,
  intersect,
  isPositive,
  Rect64Utils,
  union,
  type Paths64,
  type Point64,
  type Rect64,
} from 'clipper2-ts';
import {toUnits, UNITS_PER_DEGREE} from './twkb';

/** Clipping costs by the vertex, and a planning zone can have tens of thousands. */
const MAX_PIECE_VERTICES = 32;
/** About a metre. */
const MIN_PIECE_UNITS = 100;

const toVertex = (position: Position, origin: Point64 = {x: 0, y: 0}) => ({
  x: toUnits(position[0]) - origin.x,
  y: toUnits(position[1]) - origin.y,
});

/**
 * Outer rings turn one way and holes the other, whatever the source did. A
 * nearby origin keeps the numbers small: large ones send Clipper to BigInt.
 */
export const toPaths = (outline: Outline, origin?: Point64): Paths64 => {
  const paths: Paths64 = [];
  for (const rings of polygonsOf(outline)) {
    for (const ring of rings) {
      const path = ring.map(position => toVertex(position, origin));
      paths.push(
        isPositive(path) === (ring === rings[0]) ? path : path.reverse(),
      );
    }
  }
  return paths;
};

const originOf = (outline: Outline) =>
  toVertex(polygonsOf(outline)[0]![0]![0]!);

const measureM2 = (paths: Paths64, origin: Point64): number => {
  const scale = metresPerDegree(
    (origin.y + (paths[0]?.[0]?.y ?? 0)) / UNITS_PER_DEGREE,
  );
  return (areaPaths(paths) * scale.lat * scale.lon) / UNITS_PER_DEGREE ** 2;
};

const coveredM2 = (cover: Paths64, origin: Point64, outline: Outline) =>
  measureM2(
    intersect(cover, toPaths(outline, origin), FillRule.NonZero),
    origin,
  );

export const overlapAreaM2 = (one: Outline, other: Outline): number => {
  const origin = originOf(one);
  return coveredM2(toPaths(one, origin), origin, other);
};

/** Ground covered by several outlines counts once, and a ring may cross itself. */
export const footprintM2 = (outlines: Outline[]): number => {
  const origin = originOf(outlines[0]!);
  const paths = outlines.flatMap(outline => toPaths(outline, origin));
  return measureM2(union(paths, FillRule.NonZero), origin);
};

export type Piece = {
  bounds: Bounds;
  overlapAreaM2: (outline: Outline) => number;
};

// Clipper's `top` is the lesser y, hence the south.
function* cut(
  whole: Paths64,
  origin: Point64,
  frame: Rect64,
): Generator<Piece> {
  const paths = intersect(whole, [Rect64Utils.asPath(frame)], FillRule.NonZero);
  if (paths.length === 0) {
    return;
  }
  const box = getBoundsPaths(paths);
  const [width, height] = [box.right - box.left, box.bottom - box.top];
  if (
    paths.flat().length <= MAX_PIECE_VERTICES ||
    Math.max(width, height) <= MIN_PIECE_UNITS
  ) {
    yield {
      bounds: {
        west: (origin.x + box.left) / UNITS_PER_DEGREE,
        south: (origin.y + box.top) / UNITS_PER_DEGREE,
        east: (origin.x + box.right) / UNITS_PER_DEGREE,
        north: (origin.y + box.bottom) / UNITS_PER_DEGREE,
      },
      overlapAreaM2: coveredM2.bind(null, paths, origin),
    };
  } else if (width > height) {
    const middle = Math.round(box.left + width / 2);
    yield* cut(paths, origin, {...box, right: middle});
    yield* cut(paths, origin, {...box, left: middle});
  } else {
    const middle = Math.round(box.top + height / 2);
    yield* cut(paths, origin, {...box, bottom: middle});
    yield* cut(paths, origin, {...box, top: middle});
  }
}

/** The part of a large outline within the bounds, in pieces that are quick to clip against. */
export const piecesOf = (
  outline: Outline,
  {west, south, east, north}: Bounds,
): Iterable<Piece> => {
  const origin = toVertex([west, south]);
  const {x: right, y: bottom} = toVertex([east, north], origin);
  return cut(toPaths(outline, origin), origin, {
    left: 0,
    top: 0,
    right,
    bottom,
  });
};
