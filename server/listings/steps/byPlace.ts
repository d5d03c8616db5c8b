import {cityCodeOf} from '@lopin/domain/commune';
import {hasHouseNumber, isSameAddress} from '../../places/streets';
import type {Services} from '../../services';
import {MAX_MUNICIPALITIES} from '../match/thresholds';
import {byRecords} from './byRecords';
import {inDoubt, secondOpinion} from './secondOpinion';
import {
  briefly,
  oneOrSeveral,
  withNeighbours,
  type Listing,
  type Offer,
  type Step,
} from './step';

/** The house number, if there is exactly one such in the listing's municipalities. */
const geocode = async (
  address: string | undefined,
  communeCodes: string[],
  {atlas, sources}: Services,
) => {
  if (!address || !hasHouseNumber(address)) {
    return undefined;
  }
  const [firstCode] = communeCodes;
  const city = firstCode && atlas.municipality(cityCodeOf(firstCode))?.name;
  const queries =
    firstCode && communeCodes.length <= MAX_MUNICIPALITIES
      ? communeCodes.map(communeCode => ({text: address, communeCode}))
      : [{text: `${address} ${city ?? ''}`}];
  const guesses = await Promise.all(
    queries.map(query =>
      sources.geocoder.search(
        {...query, type: 'housenumber'},
        briefly('geocoder'),
      ),
    ),
  );
  const found = guesses
    .flat()
    .filter(({communeCode}) => !firstCode || communeCodes.includes(communeCode))
    .filter(guess => isSameAddress(address, guess, !!firstCode));
  return found.length === 1 ? found[0] : undefined;
};

/** The plot that the listing's certificate clearly is on, if its figures can tell. */
const certifiedPlot = async (listing: Listing, services: Services) => {
  const {certificateDate, consumptionKwhM2Year, yearlyCostMinEur} = listing;
  if (!certificateDate && !consumptionKwhM2Year && !yearlyCostMinEur) {
    return undefined;
  }
  const {outcome, offers} = await secondOpinion(listing, services);
  return outcome === 'match' ? offers?.[0] : undefined;
};

/** An address may be the agency's after all, so a certificate elsewhere puts it in doubt. */
export const byAddress: Step = async (listing, services) => {
  const found = await geocode(listing.address, listing.communeCodes, services);
  if (!found) {
    return undefined;
  }
  const {id: addressId, communeCode, point, label} = found;
  const {atlas} = services;
  const link = await atlas.findPlotOfAddress({communeCode, addressId, point});
  if (!link) {
    const nearby = oneOrSeveral(await withNeighbours([], point, atlas));
    return nearby ?? {outcome: 'none', unplacedAddress: label};
  }
  const own: Offer = {
    cadastralRef: link.plotRef,
    address: label,
    reasons: [{kind: 'address'}],
  };
  const certified = await certifiedPlot(
    {...listing, address: undefined, communeCodes: [communeCode]},
    services,
  );
  return certified && certified.cadastralRef !== own.cadastralRef
    ? inDoubt([certified], [own])
    : {outcome: 'match', offers: await withNeighbours([own], point, atlas)};
};

/** Among several plots around the point, the records may still single one out. */
export const byExactPoint: Step = async (listing, services) => {
  const {pin} = listing;
  if (pin?.radiusM !== 0) {
    return undefined;
  }
  const nearby = await withNeighbours([], pin, services.atlas);
  if (nearby.length < 2) {
    return oneOrSeveral(nearby) ?? {outcome: 'none'};
  }
  const {outcome, offers = []} = await byRecords(listing, services);
  return {
    outcome: outcome === 'match' ? 'match' : 'candidates',
    offers: await withNeighbours(offers, pin, services.atlas),
  };
};

/** An address or a point that nothing vouches for gives candidates, and never a match. */
export const byLoosePlace: Step = async (listing, services) => {
  const {looseAddress, communeCodes, pin} = listing;
  const found = await geocode(looseAddress, communeCodes, services);
  const point = found?.point ?? (pin?.radiusM === null && pin);
  const offers = point ? await withNeighbours([], point, services.atlas) : [];
  return offers.length > 0 ? {outcome: 'candidates', offers} : undefined;
};
