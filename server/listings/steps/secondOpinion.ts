import {MAX_CANDIDATES} from '@lopin/domain/listing';
import {ApiError} from '../../http/ApiError';
import type {Services} from '../../services';
import {byRecords} from './byRecords';
import type {Listing, Located, Offer} from './step';

/** What the records say of a listing that already has a lead; nothing if they cannot be had. */
export const secondOpinion = (
  listing: Listing,
  services: Services,
): Promise<Located> =>
  byRecords(listing, services).catch(error => {
    if (error instanceof ApiError) {
      return {outcome: 'none'};
    }
    throw error;
  });

/** When two leads disagree, the user chooses. */
export const inDoubt = (first: Offer[], second: Offer[]): Located => {
  const isNew = ({cadastralRef}: Offer) =>
    first.every(offer => offer.cadastralRef !== cadastralRef);
  const offers = [...first, ...second.filter(isNew)].slice(0, MAX_CANDIDATES);
  return {outcome: offers.length > 0 ? 'candidates' : 'none', offers};
};
