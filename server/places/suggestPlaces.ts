import type {Places, PlacesQuery} from '@lopin/domain/places';
import type {Services} from '../services';
import {suggestAddresses} from './suggestAddresses';
import {suggestPlots} from './suggestPlots';
import {suggestTowns} from './suggestTowns';

/** How long the geocoder may take: briefly, when there is already something to show. */
const PATIENCE_MS = {withAnswer: 600, withNothing: 5000};
const WORD = /\p{L}{3}/u;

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

  const plots = wants('plot')
    ? await suggestPlots(directory, {text, near}, signal)
    : null;
  // "RN 7 Lyon" is no plot on the plan, but its words may still be an address.
  if (
    kind === 'plot' ||
    (plots && (plots.items.length > 0 || !WORD.test(text)))
  ) {
    return plots ?? {items: []};
  }
  const towns = wants('municipality') ? suggestTowns(directory, text) : [];
  if (towns.length > 0 && !wants('address')) {
    return {items: towns};
  }

  const hasAnswer = towns.length > 0 || plots !== null;
  const {items, notice} = await suggestAddresses(
    directory,
    {text, near, type: wants('address') ? undefined : 'municipality'},
    {signal, patienceMs: PATIENCE_MS[hasAnswer ? 'withAnswer' : 'withNothing']},
  );
  const geocoded = items.filter(
    item => wants(item.kind) && !(hasAnswer && item.kind === 'municipality'),
  );
  return {items: [...towns, ...geocoded], notice: plots?.notice ?? notice};
};
