import {
  boundsOf,
  metresPerDegree,
  type Outline,
  type Ring,
} from '@lopin/domain/geo';
import {
  EndType,
  inflatePaths,
  isPositive,
  JoinType,
  pointInPolygon,
  PointInPolygonResult,
  type Path64,
} from 'clipper2-ts';
import {toPaths} from '../geometry/overlap';
import {UNITS_PER_DEGREE} from '../geometry/twkb';

const toRing = (path: Path64): Ring =>
  [...path, path[0]!].map(({x, y}) => [
    x / UNITS_PER_DEGREE,
    y / UNITS_PER_DEGREE,
  ]);

/** The outline with its edges moved in by at least `metres`; null when nothing is left. */
export const insetOutline = (
  outline: Outline,
  metres: number,
): Outline | null => {
  const degrees = metres / metresPerDegree(boundsOf(outline).south).lon;
  const paths = inflatePaths(
    toPaths(outline),
    -degrees * UNITS_PER_DEGREE,
    JoinType.Miter,
    EndType.Polygon,
  );
  const holesIn = (outer: Path64) =>
    paths.filter(
      path =>
        !isPositive(path) &&
        pointInPolygon(path[0]!, outer) !== PointInPolygonResult.IsOutside,
    );
  const coordinates = paths
    .filter(isPositive)
    .map(outer => [outer, ...holesIn(outer)].map(toRing));
  return coordinates.length > 0 ? {type: 'MultiPolygon', coordinates} : null;
};
