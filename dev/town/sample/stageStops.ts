import type {Position} from '@lopin/domain/geo';
import {subMonths} from 'date-fns/subMonths';
import {subYears} from 'date-fns/subYears';
import {
  areaOf,
  distance,
  heading,
  leftOf,
  rectangle,
  step,
} from '../layout/plane';
import type {Deed, Municipality, Plot} from '../model';
import {deedsOf, unitOf} from '../records/deeds';
import {flatsOf} from '../records/homes';
import type {Registrar} from '../records/settle';
import {rezone, type Town} from './buildTown';
import {riverAt, RUNWAY} from './geography';

export const nearest = (
  {plots}: Municipality,
  to: Position,
  suits: (plot: Plot) => unknown,
): Plot =>
  plots
    .filter(suits)
    .reduce((best, plot) =>
      distance(plot.centre, to) < distance(best.centre, to) ? plot : best,
    );

const isHouse = ({use}: Plot) => use === 'house';
const isRatedHouse = (plot: Plot) =>
  isHouse(plot) && plot.certificates.length === 1;

const replaceDeeds = (town: Municipality, plot: Plot, deeds: Deed[]) => {
  town.deeds = town.deeds
    .filter(({parts}) => parts.every(part => part.plot !== plot))
    .concat(deeds);
};

const stageHouse = (town: Municipality, {today, assessor}: Registrar) => {
  const plot = nearest(
    town,
    [340, -20],
    ({pool, areaM2, address, centre}) =>
      pool &&
      areaM2 < 850 &&
      address?.declaresPlot &&
      address.number > 6 &&
      distance(address.at, centre) < 20,
  );
  const home = {
    type: 'house',
    areaM2: 118.4,
    rooms: 5,
    builtYear: 1986,
  } as const;
  plot.homes = [home];
  plot.certificates = [
    assessor.issue(plot, home, {daysAgo: 850, heating: 'gas', kwhPerM2: 196}),
  ];
  const sale = (yearsAgo: number, price: number): Deed => ({
    signedOn: subYears(today, yearsAgo),
    nature: 'sale',
    price,
    parts: [{plot, units: [unitOf(home)]}],
  });
  replaceDeeds(town, plot, [sale(6, 248_000), sale(2, 312_000)]);
  return plot;
};

const stageBlock = (
  town: Municipality,
  {today, random, assessor}: Registrar,
) => {
  const footprint = ({buildings}: Plot) => areaOf(buildings[0]!.ring);
  const plot = town.plots
    .filter(({use}) => use === 'flats')
    .sort((a, b) => footprint(b) - footprint(a))[0]!;
  plot.address!.declaresPlot = true;
  plot.homes = flatsOf(200, 1977, random);
  plot.certificates = plot.homes.map(home => assessor.issue(plot, home));
  replaceDeeds(town, plot, [
    ...deedsOf([plot], today, random),
    {
      signedOn: subMonths(today, 19),
      nature: 'sale',
      price: 4_800_000,
      parts: [
        {
          plot,
          units: plot.homes
            .slice(-40)
            .map((home, index) => ({...unitOf(home), lot: 161 + index})),
        },
      ],
    },
  ]);
  return plot;
};

/** Protects the back gardens of a row of houses, which puts each plot in two zones. */
const stageSplit = (town: Municipality) => {
  const plot = nearest(town, [130, 480], isRatedHouse);
  const back = heading(plot.address!.at, plot.centre);
  const gardens = rectangle(step(plot.centre, back, 19), leftOf(back), 80, 30);
  rezone(town, {code: 'Nj', rings: [gardens]});
  return {plot, gardens};
};

/** The newest certificates in town, so that a search lists them first. */
const stageStreetOnly = (
  town: Municipality,
  {count, lacksNumber}: {count: number; lacksNumber: boolean},
  {random, assessor}: Registrar,
) =>
  random
    .shuffled(
      town.plots.filter(
        plot => isHouse(plot) && plot.homes[0]!.builtYear < 1975,
      ),
    )
    .filter(
      ({certificates, address}) =>
        certificates.length === 0 && address!.declaresPlot,
    )
    .slice(0, count)
    .forEach((plot, index) => {
      const certificate = assessor.issue(plot, plot.homes[0]!, {
        daysAgo: 8 + index,
        kwhPerM2: 350 + 25 * index,
      });
      plot.certificates = [{...certificate, isStreetOnly: true, lacksNumber}];
    });

/** Picks the plots of the tour, and gives each the history that its stop promises. */
export const stageStops = (
  {main, acrossRiver, withoutPlan}: Town,
  registrar: Registrar,
) => {
  const field = nearest(
    main,
    [-700, 1050],
    ({use, areaM2, centre}) =>
      use === 'field' &&
      areaM2 > 15_000 &&
      main.plots.every(
        ({address}) => !address || distance(address.at, centre) > 210,
      ),
  );
  replaceDeeds(main, field, []);
  const split = stageSplit(main);
  const plots = {
    house: stageHouse(main, registrar),
    block: stageBlock(main, registrar),
    field,
    riverside: nearest(
      main,
      [-120, riverAt(-120) + 55],
      plot =>
        isRatedHouse(plot) &&
        Math.abs(plot.centre[1] - riverAt(plot.centre[0])) < 80,
    ),
    airfield: nearest(
      main,
      step(RUNWAY.centre, RUNWAY.along, -1000),
      isRatedHouse,
    ),
    split: split.plot,
    rnu: nearest(withoutPlan, withoutPlan.centre, isRatedHouse),
  };
  stageStreetOnly(main, {count: 6, lacksNumber: false}, registrar);
  stageStreetOnly(acrossRiver, {count: 2, lacksNumber: true}, registrar);
  return {plots, gardens: split.gardens};
};

export type Stage = ReturnType<typeof stageStops>;
