import {cityCodeOf} from '@lopin/domain/commune';
import {refOfPlotId} from '../../atlas/ids';
import type {Services} from '../../services';
import type matchTask from '../match/matchTask';
import {MAX_MUNICIPALITIES} from '../match/thresholds';
import {openCertificate, type Listing, type Located} from './step';

const missingFrom = (listing: Listing): Located['missing'] => {
  const {communeCodes} = listing;
  if (communeCodes.length === 0 || communeCodes.length > MAX_MUNICIPALITIES) {
    const cities = new Set(communeCodes.map(cityCodeOf));
    return cities.size === 1 ? 'arrondissement' : 'town';
  }
  const figure =
    listing.propertyType === 'land'
      ? listing.landAreaM2
      : (listing.livingAreaM2 ??
        listing.certificateDate ??
        (listing.consumptionKwhM2Year && listing.yearlyCostMinEur));
  return figure ? undefined : 'area';
};

/** Holds the listing against every certificate of its municipality, or every plot for bare land. */
export const byRecords = async (
  listing: Listing,
  {atlas, workers}: Services,
): Promise<Located> => {
  const missing = missingFrom(listing);
  const {communeCodes, ...facts} = listing;
  const part = facts.propertyType === 'land' ? 'addresses' : 'certificates';
  if (missing === 'area') {
    // They load while the user fills in the form.
    communeCodes.forEach(code => atlas.request(code, part, 'area'));
  }
  if (missing) {
    return {outcome: 'needsFacts', missing};
  }

  // On part of the records, a wrong plot can look like a clear winner.
  await Promise.all(
    communeCodes.map(code => atlas.ensure(code, [part], 'tap')),
  );
  const {leaders, isClear, isCrowded} = await workers.run<typeof matchTask>(
    new URL('../match/matchTask.ts', import.meta.url),
    {communeCodes, facts},
  );

  const [first] = leaders;
  const winner = isClear && atlas.certificate(first?.certificate?.id ?? '');
  if (first && winner) {
    return openCertificate(winner, first.why, atlas);
  }
  const offers = leaders.flatMap(({plot, certificate, why}) =>
    plot
      ? {
          ...why,
          cadastralRef: refOfPlotId(plot.plotId),
          address: certificate?.address,
        }
      : [],
  );
  if (offers.length > 0) {
    return {outcome: isClear ? 'match' : 'candidates', offers};
  }
  return isCrowded
    ? {outcome: 'needsFacts', missing: 'figures'}
    : {outcome: 'none'};
};
