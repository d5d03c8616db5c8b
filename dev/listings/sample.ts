import type {ListingRequest} from '@lopin/domain/listing';

/** An item of `GET /dev/listings`. */
export type SampleListing = {
  id: string;
  label: string;
  listing: Omit<ListingRequest, 'facts'>;
  /** The plot that it was written from; null when it describes none. */
  cadastralRef: string | null;
  /** What its page says, when the site refuses to show it to the server. */
  description?: string;
};
