import {subDays} from 'date-fns/subDays';
import {areaOf} from '../layout/plane';
import type {Deed, Home, Plot, Unit} from '../model';
import type {Random} from '../random';

const EUR_PER_M2 = {house: 2250, flat: 2500, business: 850};
const LAND_EUR_PER_M2 = {garden: 18, building: 85, farm: 0.8};
// Shares that change hands over the whole period.
const SOLD = {home: 0.2, land: 0.04};
// A half-year's sales are published some sixteen weeks after its end.
const PUBLICATION_DAYS = 112;

/** From six years back, so that some sales are too old to show, to the last published half-year. */
export const salesPeriod = (today: Date) => {
  const known = subDays(today, PUBLICATION_DAYS);
  return {
    first: new Date(today.getFullYear() - 6, 0, 1, 12),
    last: new Date(known.getFullYear(), known.getMonth() < 6 ? 0 : 6, 0, 12),
  };
};

export const unitOf = ({type, areaM2, rooms}: Home): Unit => ({
  type,
  areaM2: Math.round(areaM2),
  rooms,
});

/** A municipality's deeds, in every shape that the real files hold. */
export const deedsOf = (plots: Plot[], today: Date, random: Random): Deed[] => {
  const {first, last} = salesPeriod(today);
  const priceLevel = random.between(0.9, 1.1);
  const deed = (
    nature: Deed['nature'],
    worth: number,
    ...parts: Deed['parts']
  ): Deed => {
    const price = worth * priceLevel * random.spread(0.16);
    const rounding = price > 30_000 ? 500 : 10;
    return {
      signedOn: new Date(random.between(+first, +last)),
      nature,
      price: random.chance(0.015)
        ? null
        : Math.ceil(price / rounding) * rounding,
      parts,
    };
  };

  const flatSale = (plot: Plot, flat: Home, lot: number) => {
    const worth = flat.areaM2 * EUR_PER_M2.flat;
    if (today.getFullYear() - flat.builtYear < 6) {
      const unit = random.chance(0.5) ? unitOf(flat) : {type: flat.type};
      return deed('offPlan', worth * 1.35, {plot, units: [{...unit, lot}]});
    }
    const cellar: Unit = {type: 'outbuilding', rooms: 0, lot: lot + 500};
    const units = [{...unitOf(flat), lot}, ...(lot % 2 ? [cellar] : [])];
    return deed('sale', worth, {plot, units});
  };

  const houseSale = (plot: Plot, house: Home, neighbour?: Plot) => {
    const outbuildings = plot.buildings
      .filter(({isLight}) => isLight)
      .slice(0, 1)
      .map((): Unit => ({type: 'outbuilding', rooms: 0}));
    return deed(
      random.chance(0.015) ? 'auction' : 'sale',
      house.areaM2 * EUR_PER_M2.house + plot.areaM2 * LAND_EUR_PER_M2.garden,
      {plot, units: [unitOf(house), ...outbuildings]},
      ...(neighbour?.use === 'garden' ? [{plot: neighbour, units: []}] : []),
    );
  };

  const otherSale = (plot: Plot, neighbour?: Plot) => {
    if (plot.use === 'business') {
      const areaM2 = Math.round(areaOf(plot.buildings[0]!.ring));
      const units: Unit[] = [{type: 'business', areaM2, rooms: 0}];
      return deed('sale', areaM2 * EUR_PER_M2.business, {plot, units});
    }
    if (plot.use === 'garden') {
      const worth = plot.areaM2 * LAND_EUR_PER_M2.building;
      return deed('buildingLand', worth, {plot, units: []});
    }
    const isPair = random.chance(0.4) && neighbour?.use === plot.use;
    const fields = isPair ? [plot, neighbour] : [plot];
    return deed(
      random.chance(0.08) ? 'exchange' : 'sale',
      fields.reduce((sum, {areaM2}) => sum + areaM2 * LAND_EUR_PER_M2.farm, 0),
      ...fields.map(field => ({plot: field, units: []})),
    );
  };

  return plots.flatMap((plot, index) => {
    const neighbour = plots[index + 1];
    if (plot.homes.length === 0) {
      const isInTown = plot.use === 'business' || plot.use === 'garden';
      const isSold = random.chance(isInTown ? SOLD.home : SOLD.land);
      return isSold && plot.use !== 'church'
        ? [otherSale(plot, neighbour)]
        : [];
    }
    return plot.homes.flatMap((home, position) => {
      if (!random.chance(SOLD.home)) {
        return [];
      }
      return home.type === 'flat'
        ? flatSale(plot, home, position + 1)
        : houseSale(plot, home, neighbour);
    });
  });
};
