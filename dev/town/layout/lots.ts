import type {LandUse, Street} from '../model';
import type {Random} from '../random';
import type {Block} from './blocks';
import {
  boxOn,
  cornersOf,
  cut,
  cutAtDepth,
  divide,
  lengthOf,
  sidesOf,
  withoutStreets,
  type Cell,
  type Side,
} from './cells';
import {areaOf, distance, dot, heading, midpoint, step} from './plane';

type Front = Side & {street: Street};
export type Lot = {
  cell: Cell;
  use: LandUse;
  section: string;
  front: Front | undefined;
};

/** A usual lot's width on the street, and the block depth from which there are two rows. */
const TOWN_LOTS: Partial<Record<LandUse, {width: number; twoRows: number}>> = {
  townhouse: {width: 8, twoRows: 20},
  tenement: {width: 14, twoRows: 24},
  house: {width: 20, twoRows: 44},
  flats: {width: 58, twoRows: 76},
  business: {width: 55, twoRows: 76},
};
const FURLONG = {length: 380, depth: 260, skew: 0.1};
const NARROWEST_FRONT_M = 4;

const sizeOf = (cell: Cell) => areaOf(cornersOf(cell));
const frontsOf = (cell: Cell) =>
  sidesOf(cell).filter(
    (side): side is Front =>
      side.street !== null && lengthOf(side) > NARROWEST_FRONT_M,
  );

/** Slices a cell across one side. A slice too small to be a lot joins the next. */
const stripsOf = (cell: Cell, side: Side, width: number, random: Random) => {
  const {origin, along, across, length, depth} = boxOn(cell, side);
  const smallest = width * depth * 0.4;
  const nextWidth = () => width * random.between(0.7, 1.35);
  const strips: Cell[] = [];
  let rest = cell;
  for (let at = nextWidth(); at < length; at += nextWidth()) {
    const parts = cut(rest, step(origin, along, at), across);
    if (parts.every(part => sizeOf(part) > smallest)) {
      strips.push(parts[0]);
      rest = parts[1];
    }
  }
  return [...strips, rest];
};

const townLots = (
  cell: Cell,
  use: LandUse,
  {width, twoRows}: {width: number; twoRows: number},
  random: Random,
) => {
  const base = sidesOf(cell)[0]!;
  const {depth} = boxOn(cell, base);
  const rows =
    depth > twoRows
      ? cutAtDepth(cell, base, depth * random.between(0.42, 0.54))
      : [cell];
  const usualWidth = width * random.between(0.85, 1.25);
  return rows.flatMap(row => {
    const side = frontsOf(row)[0] ?? base;
    return stripsOf(row, side, usualWidth, random).map(strip => {
      const fronts = frontsOf(strip);
      const front =
        fronts.find(({street}) => street === side.street) ?? fronts[0];
      const isBuilt = front && random.chance(0.94);
      return {cell: strip, front, use: isBuilt ? use : ('garden' as const)};
    });
  });
};

const countryLots = (cell: Cell, blockUse: LandUse, random: Random) =>
  divide(cell, FURLONG, random).flatMap(furlong => {
    const use =
      blockUse === 'field' && random.chance(0.4)
        ? random.pick(['meadow', 'meadow', 'vineyard', 'wood'] as const)
        : blockUse;
    const side = random.pick(sidesOf(furlong).slice(0, 3));
    const width = random.pick([34, 55, 85, 130]);
    return stripsOf(furlong, side, width, random).flatMap(strip => {
      const field = {cell: strip, use, front: undefined};
      const front = frontsOf(strip).find(
        candidate => lengthOf(candidate) > 35 && lengthOf(candidate) < 80,
      );
      if (!front || use === 'wood' || !random.chance(0.07)) {
        return [field];
      }
      const [behind, yard] = cutAtDepth(strip, front, 55);
      return sizeOf(behind) > 500
        ? [
            {cell: yard, use: 'farm' as const, front},
            {...field, cell: behind},
          ]
        : [field];
    });
  });

export const lotsOf = ({cell, use, section}: Block, random: Random): Lot[] => {
  const land = withoutStreets(cell);
  if (sizeOf(land) < 30) {
    return [];
  }
  if (use === 'church') {
    return [{cell: land, use, section, front: frontsOf(land)[0]}];
  }
  const size = TOWN_LOTS[use];
  return (
    size ? townLots(land, use, size, random) : countryLots(land, use, random)
  ).map(lot => ({...lot, section}));
};

/** Odd numbers on the left of each street and even ones on the right, from its start. */
export const numberLots = (lots: Lot[]): Map<Lot, number> => {
  const lastNumbers = new Map<string, number>();
  return new Map(
    lots
      .flatMap(lot => {
        if (!lot.front) {
          return [];
        }
        const {from, to, street} = lot.front;
        const [start, end] = [street.line[0]!, street.line.at(-1)!];
        const isOdd = dot(heading(from, to), heading(start, end)) > 0;
        const along = distance(start, midpoint(from, to));
        return [{lot, isOdd, along, pavement: `${street.code}${isOdd}`}];
      })
      .sort((a, b) => a.along - b.along)
      .map(({lot, isOdd, pavement}) => {
        const number = (lastNumbers.get(pavement) ?? (isOdd ? -1 : 0)) + 2;
        lastNumbers.set(pavement, number);
        return [lot, number];
      }),
  );
};
