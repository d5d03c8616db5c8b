import {
  boundsAround,
  centreOf,
  polygonsOf,
  toPoint,
  type Bounds,
  type Outline,
  type Point,
} from '@lopin/domain/geo';
import {areaM2, distanceToOutlineM} from '../../geometry/outline';
import {footprintM2, overlapAreaM2} from '../../geometry/overlap';
import {decodeOutline} from '../../geometry/twkb';
import {nearestFirst, type PlotFinder} from '../linking';
import type {Job} from './job';
import {mergeOutlines, toShape, type Shape} from './tables';

/** Corners are rounded to the centimetre, so walls that touch can be drawn slightly apart. */
const TOUCHING_M = 0.05;
/** At least as much, in degrees. */
const TOUCHING_DEGREES = 1e-6;
/** A structure with less than this on any plot stands on public land. */
const MIN_SHARE = 0.01;

/** Squares of about 100 m. */
const BUNDLES_PER_DEGREE = 1000;

const boundsTouch = (one: Bounds, other: Bounds) =>
  Math.max(
    one.west - other.east,
    other.west - one.east,
    one.south - other.north,
    other.south - one.north,
  ) <= TOUCHING_DEGREES;

const someCorner = (outline: Outline, test: (corner: Point) => boolean) =>
  polygonsOf(outline).some(rings =>
    rings[0]!.some(position => test(toPoint(position))),
  );

/** The plot that holds the largest share of a building or a pool. */
export const holderOf = <Plot extends Shape & {id: number}>(
  structure: Shape,
  plots: PlotFinder<Plot>,
): Plot | undefined => {
  const outline = decodeOutline(structure.outline);
  const centre = centreOf(structure.bounds);
  // Most lie wholly in one plot, which needs no clipping to tell.
  const [under] = nearestFirst(
    plots.meeting(boundsAround(centre, 0)),
    centre,
    0,
  );
  if (
    under &&
    !someCorner(
      outline,
      corner => distanceToOutlineM(under.outline, corner) > TOUCHING_M,
    )
  ) {
    return under.plot;
  }

  const wholeM2 = areaM2(outline);
  let largestM2 = wholeM2 * MIN_SHARE;
  let holder: Plot | undefined;
  for (const plot of plots.meeting(structure.bounds)) {
    const heldM2 = overlapAreaM2(outline, decodeOutline(plot.outline));
    if (heldM2 > largestM2) {
      [holder, largestM2] = [plot, heldM2];
    }
  }
  return holder;
};

type Polygon = {outline: Outline; bounds: Bounds};

const reaches = (one: Polygon, other: Polygon) =>
  someCorner(
    one.outline,
    corner => distanceToOutlineM(other.outline, corner) <= TOUCHING_M,
  );

const touch = (one: Polygon, other: Polygon) =>
  boundsTouch(one.bounds, other.bounds) &&
  (reaches(one, other) || reaches(other, one));

/** The registry draws a house, its porch and its garage apart: polygons that touch are one building. */
export const measureBuildings = (shapes: Shape[]) => {
  const left = new Set(
    shapes.map(({outline, bounds}) => ({
      outline: decodeOutline(outline),
      bounds,
    })),
  );
  let [count, builtM2] = [0, 0];
  for (const first of left) {
    left.delete(first);
    const building = [first];
    for (const member of building) {
      for (const other of left) {
        if (touch(member, other)) {
          left.delete(other);
          building.push(other);
        }
      }
    }
    count += 1;
    builtM2 +=
      building.length === 1
        ? areaM2(first.outline)
        : footprintM2(building.map(({outline}) => outline));
  }
  return {count, builtM2};
};

/** Structures are only ever drawn, so neighbours share a row: a city then holds the lock far less long. */
export const bundle = async (job: Job, shapes: Shape[]): Promise<Shape[]> => {
  const squares = new Map<string, Shape[]>();
  await job.each(shapes, shape => {
    const {west, south} = shape.bounds;
    const key = `${Math.floor(west * BUNDLES_PER_DEGREE)} ${Math.floor(south * BUNDLES_PER_DEGREE)}`;
    const square = squares.get(key) ?? [];
    square.push(shape);
    squares.set(key, square);
  });
  const bundles: Shape[] = [];
  await job.each(squares.values(), square =>
    bundles.push(toShape(mergeOutlines(square))),
  );
  return bundles;
};
