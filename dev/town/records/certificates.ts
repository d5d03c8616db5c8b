import {departmentOf} from '@lopin/domain/commune';
import {differenceInDays} from 'date-fns/differenceInDays';
import {isWeekend} from 'date-fns/isWeekend';
import {subDays} from 'date-fns/subDays';
import type {Certificate, Heating, Home, Plot} from '../model';
import type {Random} from '../random';

/** Kilograms of CO2 and euros for each primary kWh, all uses together. */
const ENERGIES: Record<Heating, {kgCo2: number; eur: number}> = {
  electricity: {kgCo2: 0.032, eur: 0.085},
  gas: {kgCo2: 0.19, eur: 0.078},
  oil: {kgCo2: 0.27, eur: 0.102},
  wood: {kgCo2: 0.03, eur: 0.052},
  district: {kgCo2: 0.15, eur: 0.08},
};
const HEATINGS: Record<Home['type'], Heating[]> = {
  house: ['electricity', 'electricity', 'gas', 'gas', 'oil', 'wood'],
  flat: ['electricity', 'electricity', 'gas', 'gas', 'district'],
};
/** Usual consumption by the last year of each thermal regulation. */
const KWH_BY_PERIOD = [
  [1947, 285],
  [1974, 265],
  [1988, 205],
  [2005, 160],
  [2012, 115],
  [Infinity, 66],
] as const;
const STANDING_CHARGE_EUR = 140;
const OLDEST_DAYS = 1990;

type Choices = Partial<Pick<Certificate, 'heating' | 'kwhPerM2'>> & {
  daysAgo?: number;
};

const workingDay = (day: Date) => (isWeekend(day) ? subDays(day, 3) : day);

/** Issues certificates whose figures agree with each other, under numbers that never repeat. */
export const createAssessor = (today: Date, random: Random) => {
  let issued = 0;
  const issue = (
    plot: Plot,
    home: Home,
    choices: Choices = {},
  ): Certificate => {
    const usualKwh = KWH_BY_PERIOD.find(([year]) => home.builtYear <= year)![1];
    const {
      daysAgo = random.integer(20, OLDEST_DAYS),
      heating = random.pick(HEATINGS[home.type]),
      kwhPerM2 = Math.round(usualKwh * random.spread(0.27)),
    } = choices;
    const issuedOn = workingDay(subDays(today, daysAgo));
    const isNewHome = today.getFullYear() - home.builtYear <= 5;
    const {kgCo2, eur} = ENERGIES[heating];
    const cost = kwhPerM2 * home.areaM2 * eur * random.between(0.9, 1.1);
    // A multiplier prime to ten million visits every seven-digit serial once.
    const serial = String((++issued * 2_654_437) % 1e7).padStart(7, '0');
    const checkLetter = String.fromCharCode(random.integer(65, 90));
    return {
      id: `${issuedOn.getFullYear() % 100}${departmentOf(plot.ref)}${isNewHome ? 'N' : 'E'}${serial}${checkLetter}`,
      home,
      isNewHome,
      issuedOn,
      visitedOn: workingDay(subDays(issuedOn, random.pick([0, 0, 1, 2, 4, 7]))),
      heating,
      kwhPerM2,
      kgCo2PerM2: Math.ceil(kwhPerM2 * kgCo2 * random.between(0.92, 1.05)),
      yearlyCostEur: Math.round((cost + STANDING_CHARGE_EUR) * 10) / 10,
    };
  };

  /** Flats of one building share their heating, and often the assessor's day there. */
  const issueInBuilding = (plot: Plot, home: Home): Certificate => {
    const neighbour = plot.certificates.at(-1);
    if (!neighbour || random.chance(0.75)) {
      return issue(plot, home, {heating: neighbour?.heating});
    }
    const {heating, kwhPerM2, issuedOn, visitedOn} = neighbour;
    const alike = issue(plot, home, {
      heating,
      kwhPerM2: Math.round(kwhPerM2 * random.spread(0.08)),
      daysAgo: differenceInDays(today, issuedOn),
    });
    return {...alike, visitedOn};
  };

  /** A first certificate, and the one that replaced it after works. */
  const issueTwice = (plot: Plot, home: Home): Certificate[] => {
    const daysAgo = random.integer(400, OLDEST_DAYS);
    const first = issue(plot, home, {daysAgo});
    const second = issue(plot, home, {
      daysAgo: daysAgo - random.integer(30, 360),
      heating: first.heating,
      kwhPerM2: Math.round(first.kwhPerM2 * 0.75),
    });
    return [first, {...second, replaces: first.id}];
  };

  return {issue, issueInBuilding, issueTwice};
};
