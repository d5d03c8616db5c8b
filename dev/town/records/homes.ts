import {areaOf} from '../layout/plane';
import type {Home, Plot} from '../model';
import type {Random} from '../random';

// The part of a floor that is living space, walls and stairs aside.
const LIVING_SHARE = 0.8;
const USUAL_FLAT_M2 = 56;

const home = (type: Home['type'], areaM2: number, builtYear: number): Home => ({
  type,
  areaM2: Math.round(areaM2 * 10) / 10,
  rooms: Math.min(9, Math.max(1, Math.round(areaM2 / 23))),
  builtYear,
});

export const flatsOf = (count: number, builtYear: number, random: Random) =>
  Array.from({length: count}, () =>
    home('flat', Math.max(14, USUAL_FLAT_M2 * random.spread(0.36)), builtYear),
  );

/** The homes that a plot's main building has room for. */
export const homesOn = (plot: Plot, today: Date, random: Random): Home[] => {
  const floorM2 = areaOf(plot.buildings[0]?.ring ?? []) * LIVING_SHARE;
  const house = (floors: number, year: number) => [
    home('house', Math.max(32, floorM2 * floors), year),
  ];
  const flats = (floors: number, year: number) =>
    flatsOf(Math.ceil((floorM2 * floors) / USUAL_FLAT_M2), year, random);
  const oldYear = random.integer(1780, 1940);
  const recentYear = today.getFullYear() - random.integer(1, 72);

  switch (plot.use) {
    case 'house':
      return house(random.pick([1, 1.3, 1.7]), recentYear);
    case 'farm':
      return house(1.3, oldYear);
    case 'townhouse':
      return floorM2 > 95 ? flats(2, oldYear) : house(1.8, oldYear);
    case 'tenement':
      return flats(random.integer(3, 6), oldYear);
    case 'flats':
      return flats(random.integer(2, 5), recentYear);
    default:
      return [];
  }
};
