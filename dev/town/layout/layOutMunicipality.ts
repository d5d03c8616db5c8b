import {joinRef} from '@lopin/domain/cadastralRef';
import type {Position, Ring} from '@lopin/domain/geo';
import polylabel from 'polylabel';
import type {Address, Identity, Municipality, Plot, Zone} from '../model';
import type {Random} from '../random';
import type {Bend} from './bend';
import {layOutBlocks, type Block, type Site} from './blocks';
import {buildOn} from './buildings';
import {cornersOf} from './cells';
import {createCarver, merge} from './clip';
import {lotsOf, numberLots, type Lot} from './lots';
import {areaOf, heading, leftOf, meanOf, midpoint, step} from './plane';
import {createStreetRegister, joinStreets} from './streets';

export type Terrain = {
  bend: Bend;
  /** Land that no ordinary plot covers, such as a river. */
  obstacles: Ring[];
};

const SMALLEST_PLOT_M2 = 25;

const zonesOf = (blocks: Block[], bend: Bend): Zone[] =>
  [...new Set(blocks.map(({zone}) => zone))].flatMap(code =>
    merge(
      blocks.filter(({zone}) => zone === code).map(({cell}) => cornersOf(cell)),
    ).map(rings => ({code, rings: rings.map(bend.ring)})),
  );

const addressOf = (
  {from, to, street}: NonNullable<Lot['front']>,
  number: number,
  bend: Bend,
  random: Random,
): Address => {
  // As in the real database, some points lie on the pavement.
  const inset = random.chance(0.08) ? -1 : 1.5;
  return {
    street,
    number,
    at: bend.point(step(midpoint(from, to), leftOf(heading(from, to)), inset)),
    declaresPlot: random.chance(0.55),
  };
};

/** Streets, plots, buildings, addresses and zones; nobody lives there yet. */
export const layOutMunicipality = (
  identity: Identity,
  site: Site,
  {bend, obstacles}: Terrain,
  random: Random,
): Municipality => {
  const {streets, lay} = createStreetRegister(random);
  const blocks = layOutBlocks(site, lay, random);
  const lots = blocks.flatMap(block => lotsOf(block, random));
  const houseNumbers = numberLots(lots);
  const carve = createCarver(obstacles);

  const sectionSizes = new Map<string, number>();
  const barePlot = (
    {section, use}: Lot,
    ring: Ring,
    centre: Position,
  ): Plot => {
    const number = (sectionSizes.get(section) ?? 0) + 1;
    sectionSizes.set(section, number);
    return {
      ref: joinRef({
        communeCode: identity.code,
        prefix: '000',
        section,
        number: String(number),
      }),
      ring,
      centre,
      areaM2: Math.round(areaOf(ring)),
      use,
      buildings: [],
      pool: null,
      address: null,
      homes: [],
      certificates: [],
    };
  };

  const plots = lots.flatMap(lot => {
    const corners = cornersOf(lot.cell);
    const ring = bend.ring(corners);
    const remains = carve(ring);
    if (remains) {
      const use = lot.front ? 'garden' : lot.use;
      return remains
        .filter(piece => areaOf(piece) > SMALLEST_PLOT_M2)
        .map(piece => {
          const [x, y] = polylabel([piece], 1);
          return barePlot({...lot, use}, piece, [x, y]);
        });
    }
    const plot = barePlot(lot, ring, bend.point(meanOf(corners)));
    Object.assign(plot, buildOn(plot, lot, bend, random));
    if (lot.front && plot.buildings.length > 0) {
      plot.address = addressOf(lot.front, houseNumbers.get(lot)!, bend, random);
    } else if (lot.front) {
      plot.use = 'garden';
    }
    return [plot];
  });

  joinStreets(streets, bend);
  return {
    ...identity,
    centre: bend.point(site.centre),
    outline: bend.ring(site.border),
    streets,
    plots,
    deeds: [],
    zones: zonesOf(blocks, bend),
  };
};
