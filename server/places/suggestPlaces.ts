import type {Places, PlacesQuery} from '@lopin/domain/places';
import type {Services} from '../services';
import {suggestAddresses} from './suggestAddresses';
import {suggestPlots} from './suggestPlots';
import {suggestTowns} from './suggestTowns';

/** How long the geocoder may take: briefly, when there is already something to show. */
const PATIENCE_MS = {withTowns: 600, withNothing: 5000};

/** A reference settles the search; otherwise municipalities come before addresses. */
export const suggestPlaces = async (
  services: Pick<Services, 'atlas' | 'towns' | 'sources'>,
  {q: text, kind, lat, lon}: PlacesQuery,
  signal: AbortSignal,
): Promise<Places> => {
  const directory = {
    atlas: services.atlas,
    geocoder: services.sources.geocoder,
    gazetteer: await services.towns(),
  };
  const near = lat === undefined || lon === undefined ? undefined : {lat, lon};
  const wants = (wanted: typeof kind) => (kind ?? wanted) === wanted;

  const plots = wants('plot') && (await suggestPlots(directory, text, near));
  if (plots || kind === 'plot') {
    return plots || {items: []};
  }
  const towns = wants('municipality') ? suggestTowns(directory, text) : [];
  const hasTowns = towns.length > 0;
  if (hasTowns && !wants('address')) {
    return {items: towns};
  }

  const {items, notice} = await suggestAddresses(
    directory,
    {text, near, type: wants('address') ? undefined : 'municipality'},
    {signal, patienceMs: PATIENCE_MS[hasTowns ? 'withTowns' : 'withNothing']},
  );
  const geocoded = items.filter(
    item => wants(item.kind) && !(hasTowns && item.kind === 'municipality'),
  );
  return {items: [...towns, ...geocoded], notice};
};
