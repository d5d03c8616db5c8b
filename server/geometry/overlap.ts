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
  union,
  type Paths64,
} from 'clipper2-ts';
import {toUnits, UNITS_PER_DEGREE} from './twkb';

const toVertex = (position: Position) => ({
  x: toUnits(position[0]),
  y: toUnits(position[1]),
});

/** Outer rings turn one way and holes the other, whatever the source did. */
export const toPaths = (outline: Outline): Paths64 =>
  polygonsOf(outline).flatMap(rings =>
    rings.map((ring, index) => {
      const path = ring.map(toVertex);
      return isPositive(path) === (index === 0) ? path : path.reverse();
    }),
  );

const measureM2 = (paths: Paths64): number => {
  const scale = metresPerDegree((paths[0]?.[0]?.y ?? 0) / UNITS_PER_DEGREE);
  return (areaPaths(paths) * scale.lat * scale.lon) / UNITS_PER_DEGREE ** 2;
};

export const overlapAreaM2 = (one: Outline, other: Outline): number =>
  measureM2(intersect(toPaths(one), toPaths(other), FillRule.NonZero));

/** Ground covered by several outlines counts once, and a ring may cross itself. */
export const footprintM2 = (outlines: Outline[]): number =>
  measureM2(union(outlines.flatMap(toPaths), FillRule.NonZero));

/** How much of `outline` lies under `cover`, from 0 to 1. */
export const overlapShare = (outline: Outline, cover: Outline): number => {
  const overlap = overlapAreaM2(outline, cover);
  return overlap > 0 ? Math.min(1, overlap / footprintM2([outline])) : 0;
};

/** Clipping costs by the vertex, and a planning zone can have tens of thousands. */
const MAX_PIECE_VERTICES = 32;
/** About a metre. */
const MIN_PIECE_UNITS = 100;

type Piece = {
  bounds: Bounds;
  overlapAreaM2: (outline: Outline) => number;
};

const scaleBounds = (bounds: Bounds, scale: (value: number) => number) => ({
  west: scale(bounds.west),
  south: scale(bounds.south),
  east: scale(bounds.east),
  north: scale(bounds.north),
});

function* cut(whole: Paths64, window: Bounds): Generator<Piece> {
  const frame = [
    {x: window.west, y: window.south},
    {x: window.east, y: window.south},
    {x: window.east, y: window.north},
    {x: window.west, y: window.north},
  ];
  const paths = intersect(whole, [frame], FillRule.NonZero);
  if (paths.length === 0) {
    return;
  }
  const {left, top, right, bottom} = getBoundsPaths(paths);
  const box = {west: left, south: top, east: right, north: bottom};
  const [width, height] = [right - left, bottom - top];
  if (
    paths.flat().length <= MAX_PIECE_VERTICES ||
    Math.max(width, height) <= MIN_PIECE_UNITS
  ) {
    yield {
      bounds: scaleBounds(box, units => units / UNITS_PER_DEGREE),
      overlapAreaM2: outline =>
        measureM2(intersect(paths, toPaths(outline), FillRule.NonZero)),
    };
  } else if (width > height) {
    const middle = Math.round(left + width / 2);
    yield* cut(paths, {...box, east: middle});
    yield* cut(paths, {...box, west: middle});
  } else {
    const middle = Math.round(top + height / 2);
    yield* cut(paths, {...box, north: middle});
    yield* cut(paths, {...box, south: middle});
  }
}

/** The part of a large outline within the bounds, in pieces that are quick to clip against. */
export const piecesOf = (outline: Outline, bounds: Bounds): Iterable<Piece> =>
  cut(toPaths(outline), scaleBounds(bounds, toUnits));
