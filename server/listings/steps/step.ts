import type {Point} from '@lopin/domain/geo';
import {
  MAX_CANDIDATES,
  type Candidate,
  type ListingAnswer,
} from '@lopin/domain/listing';
import type {Atlas} from '../../atlas/openAtlas';
import type {StoredCertificate} from '../../atlas/read/certificates';
import type {Services} from '../../services';
import type {SourceName} from '../../sources/baseUrls';
import {SourceError} from '../../sources/SourceError';
import type {Clues} from '../clues';
import {NEARBY_RADIUS_M} from '../match/thresholds';

export type Offer = Pick<Candidate, 'cadastralRef' | 'reasons'> &
  Partial<Pick<Candidate, 'address' | 'differences'>>;

export type Located = Pick<
  ListingAnswer,
  'outcome' | 'missing' | 'unplacedAddress'
> & {offers?: Offer[]};

/** What is known of a listing, and the municipalities that it may be in. */
export type Listing = Clues & {communeCodes: string[]};

/** One way to place a listing. Undefined leaves it to the next. */
export type Step = (
  listing: Listing,
  services: Services,
) => Promise<Located | undefined>;

const SOURCE_PATIENCE_MS = 10_000;

/** A source whose rate limit is spent would hold a call for a minute. */
export const briefly = (source: SourceName) => {
  const patience = new AbortController();
  const giveUp = () => patience.abort(new SourceError(source, 'took too long'));
  setTimeout(giveUp, SOURCE_PATIENCE_MS).unref();
  return {signal: patience.signal};
};

/** `first`, then the plots around a point, nearest first. */
export const withNeighbours = async (
  first: Offer[],
  point: Point,
  atlas: Atlas,
): Promise<Offer[]> => {
  const nearby = await atlas.findPlotsWithin(point, NEARBY_RADIUS_M);
  const taken = first.map(({cadastralRef}) => cadastralRef);
  const others = nearby
    .filter(({cadastralRef}) => !taken.includes(cadastralRef))
    .map(({cadastralRef, distanceM}): Offer => ({
      cadastralRef,
      reasons: [{kind: 'distance', value: Math.round(distanceM)}],
    }));
  return [...first, ...others].slice(0, MAX_CANDIDATES);
};

/** One plot opens, and several are candidates. */
export const oneOrSeveral = (offers: Offer[]): Located | undefined =>
  offers.length > 0
    ? {outcome: offers.length === 1 ? 'match' : 'candidates', offers}
    : undefined;

type Placed = Partial<
  Pick<StoredCertificate, 'plotRef' | 'linkMethod' | 'address' | 'point'>
>;

/** The plot of the listing's certificate, with its neighbours when the link between the two is approximate. */
export const openCertificate = async (
  {plotRef, linkMethod, address, point}: Placed,
  why: Omit<Offer, 'cadastralRef'>,
  atlas: Atlas,
): Promise<Located> => {
  if (!plotRef) {
    return {outcome: 'none', unplacedAddress: address ?? undefined};
  }
  const own = [{...why, cadastralRef: plotRef, address}];
  return {
    outcome: 'match',
    offers:
      linkMethod === 'nearest' && point
        ? await withNeighbours(own, point, atlas)
        : own,
  };
};
