import {givesHouseNumber} from '../places/streets';
import type {Services} from '../services';
import type {GeocodedAddress} from '../sources/geocoder';
import type {Unplaced} from './query/readRows';

// The same number in a street of a similar name scores up to about this.
const MIN_SCORE = 0.7;

/** A wrong plot is worse than none, so only the very house number counts. */
const isHouseAt = ({communeCode, text}: Unplaced, found: GeocodedAddress) =>
  found.type === 'housenumber' &&
  found.communeCode === communeCode &&
  found.score >= MIN_SCORE &&
  givesHouseNumber(text, found.name);

/** Asks the geocoder for each address, twice at most, and stores its definite answers. */
export const resolveAddresses = async (
  {sources, atlas}: Pick<Services, 'sources' | 'atlas'>,
  addresses: Unplaced[],
): Promise<void> => {
  const ask = async (address: Unplaced) => {
    const {communeCode, addressKey, text} = address;
    const [best] = await sources.geocoder.search(
      {text, communeCode, limit: 1},
      {retries: 0, isBackground: true},
    );
    const match =
      best && isHouseAt(address, best)
        ? {addressId: best.id, point: best.point}
        : null;
    return {communeCode, addressKey, match};
  };

  const outcomes = await Promise.allSettled(
    addresses.map(address => ask(address).catch(() => ask(address))),
  );
  const answers = outcomes.flatMap(outcome =>
    outcome.status === 'fulfilled' ? outcome.value : [],
  );
  await Promise.all(
    [...new Set(answers.map(({communeCode}) => communeCode))].map(code =>
      atlas.placeCertificates(
        code,
        answers.filter(({communeCode}) => communeCode === code),
      ),
    ),
  );
};
