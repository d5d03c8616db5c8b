import type {Position} from '@lopin/domain/geo';
import {STREET_WIDTHS_M, type Street} from '../model';
import type {Random} from '../random';
import {distance, dot, heading, leftOf, minus, step, turn} from './plane';

/** A convex piece of land. Each corner names the street, if any, on the side that leaves it. */
export type Cell = {at: Position; street: Street | null}[];
export type Side = {from: Position; to: Position; street: Street | null};

export const cornersOf = (cell: Cell) => cell.map(({at}) => at);
export const lengthOf = ({from, to}: Side) => distance(from, to);

/** Longest first. */
export const sidesOf = (cell: Cell): Side[] =>
  cell
    .map(({at, street}, index) => ({
      from: at,
      to: cell[(index + 1) % cell.length]!.at,
      street,
    }))
    .sort((a, b) => lengthOf(b) - lengthOf(a));

/** The part of a cell on the left of a line. */
export const keepLeft = (
  cell: Cell,
  through: Position,
  way: Position,
  street: Street | null = null,
): Cell => {
  const inward = leftOf(way);
  const kept: Cell = [];
  cell.forEach((corner, index) => {
    const next = cell[(index + 1) % cell.length]!.at;
    const here = dot(minus(corner.at, through), inward);
    const there = dot(minus(next, through), inward);
    if (here > 0) {
      kept.push(corner);
    }
    if (here > 0 !== there > 0) {
      kept.push({
        at: step(corner.at, minus(next, corner.at), here / (here - there)),
        street: here > 0 ? street : corner.street,
      });
    }
  });
  return kept;
};

/** The parts on the left and on the right of a line. */
export const cut = (
  cell: Cell,
  through: Position,
  way: Position,
  street: Street | null = null,
): [Cell, Cell] => [
  keepLeft(cell, through, way, street),
  keepLeft(cell, through, minus([0, 0], way), street),
];

/** The parts beyond and within a depth from one side. */
export const cutAtDepth = (
  cell: Cell,
  {from, to}: Side,
  depth: number,
  street: Street | null = null,
) => {
  const along = heading(from, to);
  return cut(cell, step(from, leftOf(along), depth), along, street);
};

/** Gives up the land that the surrounding streets take. */
export const withoutStreets = (cell: Cell): Cell =>
  sidesOf(cell).reduce(
    (rest, side) =>
      side.street && lengthOf(side) > 0.01
        ? cutAtDepth(
            rest,
            side,
            STREET_WIDTHS_M[side.street.kind] / 2,
            side.street,
          )[0]
        : rest,
    cell,
  );

/** The box around a cell that rests on one of its sides. */
export const boxOn = (cell: Cell, {from, to}: Side) => {
  const along = heading(from, to);
  const across = leftOf(along);
  const reach = (way: Position) =>
    cell.map(({at}) => dot(minus(at, from), way));
  const start = Math.min(...reach(along));
  return {
    origin: step(from, along, start),
    along,
    across,
    length: Math.max(...reach(along)) - start,
    depth: Math.max(...reach(across)),
  };
};

/** The largest piece wanted, and how far from square a cut may be, in radians. */
type Grain = {length: number; depth: number; skew: number};

/** Halves a cell until its pieces fit the grain, laying a street along each cut if asked. */
export const divide = (
  cell: Cell,
  grain: Grain,
  random: Random,
  layStreet?: () => Street,
): Cell[] => {
  const {origin, along, across, length, depth} = boxOn(cell, sidesOf(cell)[0]!);
  if (length <= grain.length && depth <= grain.depth) {
    return [cell];
  }
  const through = step(
    step(origin, along, length * random.between(0.4, 0.6)),
    across,
    depth * random.between(0.44, 0.56),
  );
  const way = length / grain.length > depth / grain.depth ? across : along;
  const street = layStreet?.() ?? null;
  const skewed = turn(way, random.between(-grain.skew, grain.skew));
  const halves = [skewed, way]
    .map(attempt => cut(cell, through, attempt, street))
    .find(parts => parts.every(part => part.length > 0))!;
  if (street) {
    const {from, to} = sidesOf(halves[0]).find(side => side.street === street)!;
    street.line = [from, to];
  }
  return halves.flatMap(half => divide(half, grain, random, layStreet));
};
