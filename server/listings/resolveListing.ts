import {splitRef} from '@lopin/domain/cadastralRef';
import type {Candidate, ListingAnswer} from '@lopin/domain/listing';
import type {Atlas} from '../atlas/openAtlas';
import type {Services} from '../services';
import {keepValid, mergeClues, type Clues} from './clues';
import {findTown} from './findTown';
import {byCertificateNumber, byReference} from './steps/byIdentifier';
import {byAddress, byExactPoint, byLoosePlace} from './steps/byPlace';
import {byRecords} from './steps/byRecords';
import type {Listing, Located, Offer} from './steps/step';

/** Land has no certificate, and nothing else is sold by its land area alone. */
const propertyTypeOf = (clues: Clues) => {
  const {propertyType, livingAreaM2, landAreaM2} = clues;
  if (clues.energyClass || clues.certificateDate) {
    return propertyType === 'land' ? 'house' : propertyType;
  }
  return propertyType ?? (landAreaM2 && !livingAreaM2 ? 'land' : undefined);
};

const locate = async (
  listing: Listing,
  services: Services,
): Promise<Located> => {
  const settled =
    (await byReference(listing, services)) ??
    (await byCertificateNumber(listing, services)) ??
    (await byAddress(listing, services)) ??
    (await byExactPoint(listing, services));
  if (settled) {
    return settled;
  }
  const matched = await byRecords(listing, services);
  return matched.offers || matched.unplacedAddress
    ? matched
    : ((await byLoosePlace(listing, services)) ?? matched);
};

const toCandidates = (offers: Offer[], atlas: Atlas): Candidate[] =>
  offers.flatMap(({cadastralRef, address, reasons, differences = []}) => {
    const plot = atlas.plot(cadastralRef);
    const label = address ?? plot?.addresses?.[0]?.label ?? null;
    return plot
      ? {cadastralRef, address: label, reasons, differences, plot}
      : [];
  });

export const resolveListing = async (
  layers: Clues[],
  services: Services,
): Promise<ListingAnswer> => {
  const clues = mergeClues(layers);
  const listing: Listing = {
    ...clues,
    ...(await findTown(layers, clues.pin, services)),
    propertyType: propertyTypeOf(clues),
  };
  const {offers = [], ...verdict} = await locate(listing, services);
  // Without their addresses, candidates still go by their references.
  await Promise.allSettled(
    offers.map(({cadastralRef}) =>
      services.atlas.ensure(
        splitRef(cadastralRef).communeCode,
        ['addresses'],
        'tap',
      ),
    ),
  );
  return {
    ...verdict,
    candidates: toCandidates(offers, services.atlas),
    facts: keepValid(listing),
  };
};
