import type {Ring} from '@lopin/domain/geo';
import pointInPolygon from 'point-in-polygon-hao';
import type {LandUse, Plot} from '../model';
import type {Random} from '../random';
import type {Bend} from './bend';
import {cornersOf, cutAtDepth, lengthOf, type Side} from './cells';
import type {Lot} from './lots';
import {
  closed,
  distance,
  heading,
  leftOf,
  midpoint,
  rectangle,
  step,
} from './plane';

type Range = [min: number, max: number];
type Built = Pick<Plot, 'buildings' | 'pool'>;

const SIZES: Partial<
  Record<LandUse, {length: Range; width: Range; setback: Range}>
> = {
  house: {length: [9.5, 15], width: [7.5, 10], setback: [3.5, 8]},
  farm: {length: [16, 24], width: [8, 10], setback: [8, 16]},
  flats: {length: [32, 52], width: [12, 15], setback: [6, 12]},
  business: {length: [24, 44], width: [15, 26], setback: [7, 12]},
  church: {length: [26, 32], width: [9, 11], setback: [30, 40]},
};
const POOL_SHARE = 0.27;
const NOTHING: Built = {buildings: [], pool: null};

const detached = (
  {use, ring, centre}: Plot,
  front: Side,
  random: Random,
): Built => {
  const size = SIZES[use];
  if (!size) {
    return NOTHING;
  }
  const outline = [closed(ring)];
  const fits = (shape: Ring) =>
    shape.every(corner => pointInPolygon(corner, outline));
  const gate = midpoint(front.from, front.to);
  const along = heading(front.from, front.to);
  const back = leftOf(along);
  const inwards = heading(gate, centre);

  const width = random.between(...size.width);
  const setback = random.between(...size.setback) + width / 2;
  const at = step(gate, inwards, Math.min(setback, distance(gate, centre)));
  const wanted = random.between(...size.length);
  const length = [wanted, wanted * 0.8, wanted * 0.62].find(attempt =>
    fits(rectangle(at, along, attempt + 1.5, width + 1.5)),
  );
  if (!length) {
    return NOTHING;
  }

  const hand = random.pick([-1, 1]);
  const wingDepth = random.between(3, 5.5);
  const wing = rectangle(
    step(step(at, along, hand * length * 0.29), back, (width + wingDepth) / 2),
    along,
    length * 0.42,
    wingDepth,
  );
  const garage = rectangle(
    step(at, along, -hand * (length / 2 + 1.6)),
    along,
    3.2,
    5.8,
  );
  const shed =
    use === 'farm'
      ? rectangle(step(at, inwards, 24), along, 24, 12)
      : rectangle(step(step(at, inwards, 21), along, hand * 5), along, 3.5, 3);
  const pool = rectangle(
    step(
      step(at, inwards, width / 2 + random.between(9, 11)),
      along,
      -hand * 2,
    ),
    along,
    random.between(7, 10),
    random.between(3.5, 4.5),
  );
  const isHouse = use === 'house';
  const extras = [
    {ring: wing, isLight: false, share: 0.45},
    {ring: garage, isLight: true, share: isHouse ? 0.4 : 0},
    {ring: shed, isLight: true, share: use === 'farm' ? 1 : isHouse ? 0.2 : 0},
  ].filter(extra => random.chance(extra.share) && fits(extra.ring));
  return {
    buildings: [
      {ring: rectangle(at, along, length, width), isLight: false},
      ...extras.map(extra => ({ring: extra.ring, isLight: extra.isLight})),
    ],
    pool: isHouse && random.chance(POOL_SHARE) && fits(pool) ? pool : null,
  };
};

/** Old houses fill their frontage from wall to wall; newer ones stand square in a garden. */
export const buildOn = (
  plot: Plot,
  {cell, front}: Lot,
  bend: Bend,
  random: Random,
): Built => {
  if (!front) {
    return NOTHING;
  }
  if (plot.use === 'townhouse' || plot.use === 'tenement') {
    const depth = random.between(8, 14) + (lengthOf(front) < 7 ? 2 : 0);
    const [, footprint] = cutAtDepth(cell, front, depth);
    return {
      buildings: [{ring: bend.ring(cornersOf(footprint)), isLight: false}],
      pool: null,
    };
  }
  const [from, to] = [bend.point(front.from), bend.point(front.to)];
  return detached(plot, {...front, from, to}, random);
};
