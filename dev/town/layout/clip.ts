import type {Position, Ring} from '@lopin/domain/geo';
import {
  difference,
  EndType,
  FillRule,
  getBounds,
  inflatePaths,
  intersect,
  isPositive,
  JoinType,
  pointInPolygon,
  PointInPolygonResult,
  rectClip,
  type Path64,
} from 'clipper2-ts';

const UNITS_PER_M = 1000;
const SEAM_M = 0.05;

const toPath = (ring: Ring): Path64 =>
  ring.map(([x, y]) => ({
    x: Math.round(x * UNITS_PER_M),
    y: Math.round(y * UNITS_PER_M),
  }));
const toRing = (path: Path64): Ring =>
  path.map(({x, y}) => [x / UNITS_PER_M, y / UNITS_PER_M]);

/** Each outline, followed by its holes. */
const toPolygons = (paths: Path64[]): Ring[][] =>
  paths
    .filter(isPositive)
    .map(outer =>
      [
        outer,
        ...paths.filter(
          hole =>
            !isPositive(hole) &&
            pointInPolygon(hole[0]!, outer) !== PointInPolygonResult.IsOutside,
        ),
      ].map(toRing),
    );

const grow = (paths: Path64[], metres: number) =>
  inflatePaths(paths, metres * UNITS_PER_M, JoinType.Miter, EndType.Polygon);

/** Joins pieces that touch, closing the seams that rounding leaves between them. */
export const merge = (rings: Ring[]) =>
  toPolygons(grow(grow(rings.map(toPath), SEAM_M), -SEAM_M));

export const without = (rings: Ring[], removed: Ring[]) =>
  toPolygons(
    difference(rings.map(toPath), removed.map(toPath), FillRule.NonZero),
  );

export const within = (rings: Ring[], limit: Ring) =>
  toPolygons(intersect(rings.map(toPath), [toPath(limit)], FillRule.NonZero));

/** The strip of a given width along a line. */
export const ribbon = (line: Position[], widthM: number): Ring =>
  toPolygons(
    inflatePaths(
      [toPath(line)],
      (widthM / 2) * UNITS_PER_M,
      JoinType.Miter,
      EndType.Butt,
    ),
  )[0]![0]!;

/** What is left of a ring beside large obstacles, or null if they are nowhere near. */
export const createCarver = (obstacles: Ring[]) => {
  const paths = obstacles.map(toPath);
  return (ring: Ring): Ring[] | null => {
    const near = paths.length ? rectClip(getBounds(toPath(ring)), paths) : [];
    return near.length > 0
      ? without([ring], near.map(toRing)).map(([outer]) => outer!)
      : null;
  };
};
