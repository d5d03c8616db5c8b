import type {Place, Places} from '@lopin/domain/places';
import type {CoreSources} from '../sources/coreSources';
import type {GeocodedAddress, GeocoderQuery} from '../sources/geocoder';
import {SourceError} from '../sources/SourceError';
import {describeTown, type Directory} from './suggestTowns';

export type AddressDirectory = Directory & Pick<CoreSources, 'geocoder'>;

type Wait = {signal: AbortSignal; patienceMs: number};

const toPlace = (
  {atlas, gazetteer}: Directory,
  hit: GeocodedAddress,
): Place => ({
  kind: 'address',
  label: hit.label,
  detail: gazetteer.departmentLabel(hit.communeCode),
  communeCode: hit.communeCode,
  point: hit.point,
  ...(hit.type === 'housenumber' && {
    addressId: hit.id,
    cadastralRef: atlas.address(hit.id)?.plotRef ?? undefined,
  }),
});

/** The geocoder's addresses, and its municipalities, since it forgives typing slips. */
export const suggestAddresses = async (
  directory: AddressDirectory,
  query: GeocoderQuery,
  {signal, patienceMs}: Wait,
): Promise<Places> => {
  const {gazetteer, geocoder} = directory;
  const patience = new AbortController();
  const giveUp = () => patience.abort();
  const timer = setTimeout(giveUp, patienceMs);
  signal.addEventListener('abort', giveUp);
  try {
    const hits = await geocoder.search(
      {...query, isBeingTyped: true},
      {signal: patience.signal, retries: 1},
    );
    return {
      items: hits.flatMap(hit => {
        if (hit.type !== 'municipality') {
          return toPlace(directory, hit);
        }
        const town = gazetteer.town(hit.communeCode);
        return town ? describeTown(directory, {town}) : [];
      }),
    };
  } catch (error) {
    if (error instanceof SourceError || patience.signal.aborted) {
      return {items: [], notice: 'geocoderUnavailable'};
    }
    throw error;
  } finally {
    clearTimeout(timer);
  }
};
