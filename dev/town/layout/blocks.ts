import type {Position, Ring} from '@lopin/domain/geo';
import type {LandUse, StreetKind, ZoneCode} from '../model';
import type {Random} from '../random';
import {cornersOf, cut, divide, keepLeft, type Cell} from './cells';
import {distance, dot, heading, meanOf, midpoint, minus, step} from './plane';
import type {LayStreet} from './streets';

export type Site = {
  /** Convex. */
  border: Ring;
  centre: Position;
  coreRadiusM: number;
  townRadiusM: number;
  /** A city has flats where a village has houses. */
  isCity?: boolean;
};

/** Land with streets all round. */
export type Block = {cell: Cell; use: LandUse; zone: ZoneCode; section: string};

const GRAINS = {
  core: {length: 95, depth: 56, skew: 0.22},
  suburb: {length: 230, depth: 100, skew: 0.07},
  country: {length: 850, depth: 560, skew: 0.25},
};
const SECTION_LETTERS = 'BCDEHIKLMNOPRSTVWXYZ';
// The cosine of the narrowest angle between two roads out of town.
const NARROWEST_FORK = 0.87;

const middleOf = (cell: Cell) => meanOf(cornersOf(cell));

/** Main roads meet each neighbour's halfway along the border; lanes run to its corners. */
const roadsOut = (site: Site, lay: LayStreet, random: Random) => {
  const {border, centre, coreRadiusM, townRadiusM} = site;
  const road = (kind: StreetKind, exit: Position) => {
    const way = heading(centre, exit);
    const gate = step(centre, way, coreRadiusM);
    const reach = Math.min(
      townRadiusM * random.between(1, 1.3),
      distance(centre, exit) * 0.9,
    );
    return {
      way,
      gate,
      townEnd: step(centre, way, reach),
      street: lay(kind, [gate, exit]),
    };
  };
  return border.flatMap((corner, index) => {
    const before = midpoint(border.at(index - 1)!, corner);
    const after = midpoint(corner, border[(index + 1) % border.length]!);
    const hasRoom = [before, after].every(
      exit =>
        dot(heading(centre, exit), heading(centre, corner)) < NARROWEST_FORK,
    );
    return [...(hasRoom ? [road('lane', corner)] : []), road('main', after)];
  });
};

const suburbOf = (
  cell: Cell,
  {centre, coreRadiusM, townRadiusM, isCity}: Site,
  isWorkingSide: boolean,
  random: Random,
): Pick<Block, 'use' | 'zone'> => {
  const outwards =
    (distance(centre, middleOf(cell)) - coreRadiusM) /
    (townRadiusM - coreRadiusM);
  const isOnMainRoad = cell.some(({street}) => street?.kind === 'main');
  if (
    outwards >
    random.between(townRadiusM > 500 ? 0.65 : 0.25, 0.95) +
      (isOnMainRoad ? 0.3 : 0)
  ) {
    return {
      use: random.pick(['meadow', 'vineyard', 'field'] as const),
      zone: random.pick(['1AU', '2AU', 'A', 'A'] as const),
    };
  }
  if (isWorkingSide && outwards > 0.62) {
    return {use: 'business', zone: 'UX'};
  }
  const isInner = outwards < 0.4;
  const flatShare = isCity ? 0.12 : isInner && townRadiusM > 500 ? 0.14 : 0;
  return {
    use: random.chance(flatShare) ? 'flats' : 'house',
    zone: isInner ? 'UB' : 'UC',
  };
};

const coreBlocks = (core: Cell, site: Site, lay: LayStreet, random: Random) => {
  const away = (cell: Cell) => distance(site.centre, middleOf(cell));
  const use = site.isCity ? 'tenement' : 'townhouse';
  return divide(core, GRAINS.core, random, () => lay('alley'))
    .sort((a, b) => away(a) - away(b))
    .map((cell, index): Block => ({
      cell,
      use: index === 0 ? 'church' : use,
      zone: 'UA',
      section: 'AA',
    }));
};

/** An old core inside a ring road, then suburbs and farmland between the roads out. */
export const layOutBlocks = (
  site: Site,
  lay: LayStreet,
  random: Random,
): Block[] => {
  const land: Cell = site.border.map(at => ({at, street: null}));
  const roads = roadsOut(site, lay, random);
  const sectors = roads.map((road, index) => {
    const next = roads[(index + 1) % roads.length]!;
    const ringRoad = lay('main', [road.gate, next.gate]);
    const wedge = keepLeft(
      keepLeft(land, site.centre, road.way, road.street),
      site.centre,
      minus([0, 0], next.way),
      next.street,
    );
    const [suburb, country] = cut(
      keepLeft(wedge, next.gate, heading(next.gate, road.gate), ringRoad),
      road.townEnd,
      heading(road.townEnd, next.townEnd),
      lay('track', [road.townEnd, next.townEnd]),
    );
    const gate = {at: road.gate, street: ringRoad};
    return {gate, suburb, country, letter: SECTION_LETTERS[index]!};
  });

  return [
    ...sectors.flatMap(({suburb, letter}, index) =>
      divide(suburb, GRAINS.suburb, random, () => lay('street')).map(cell => ({
        cell,
        section: `A${letter}`,
        ...suburbOf(cell, site, index === 0, random),
      })),
    ),
    ...coreBlocks(
      sectors.map(({gate}) => gate),
      site,
      lay,
      random,
    ),
    ...sectors.flatMap(({country, letter}, index) =>
      divide(country, GRAINS.country, random, () => lay('track')).map(
        (cell): Block => ({
          cell,
          section: index % 2 ? letter : `Z${letter}`,
          ...(random.chance(0.15)
            ? {use: 'wood', zone: 'N'}
            : {use: 'field', zone: 'A'}),
        }),
      ),
    ),
  ];
};
