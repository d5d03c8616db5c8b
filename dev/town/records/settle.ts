import type {Municipality} from '../model';
import {createRandom} from '../random';
import {createAssessor} from './certificates';
import {deedsOf} from './deeds';
import {homesOn} from './homes';

/** What the records of one data set share. */
export const createRegistrar = (today: Date, seed: number) => {
  const random = createRandom(seed);
  return {today, random, assessor: createAssessor(today, random)};
};

export type Registrar = ReturnType<typeof createRegistrar>;

const CERTIFIED_SHARE = 0.36;

/** Fills a municipality's buildings with homes, and gives them certificates and sales. */
export const settle = (
  municipality: Municipality,
  {today, random, assessor}: Registrar,
  certifiedHomes?: number,
) => {
  const {plots} = municipality;
  const homes = plots.flatMap(plot => {
    plot.homes = homesOn(plot, today, random);
    return plot.homes.map(home => ({plot, home}));
  });
  const count = certifiedHomes ?? homes.length * CERTIFIED_SHARE;
  for (const {plot, home} of random.shuffled(homes).slice(0, count)) {
    plot.certificates.push(
      ...(home.type === 'house' && random.chance(0.04)
        ? assessor.issueTwice(plot, home)
        : [assessor.issueInBuilding(plot, home)]),
    );
  }
  municipality.deeds = deedsOf(plots, today, random);
};
