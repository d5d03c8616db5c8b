import {shortRef} from '@lopin/domain/cadastralRef';
import type {Place, Places} from '@lopin/domain/places';
import type {Plot} from '@lopin/domain/plot';
import {readTypedRefs} from '@lopin/domain/typedRef';
import type {GeocoderQuery} from '../sources/geocoder';
import type {TownMatch} from './gazetteer';
import {findPlotsByRef, plotQueriesIn} from './plotsByRef';
import {readRefsAmongWords} from './refsAmongWords';
import {suggestAddresses, type AddressDirectory} from './suggestAddresses';

const toPlace = ({cadastralRef, communeCode, ...plot}: Plot): Place => ({
  kind: 'plot',
  label: `${shortRef(cadastralRef)}, ${plot.communeName}`,
  detail: cadastralRef,
  communeCode,
  point: plot.centroid,
  cadastralRef,
});

const MAX_GUESSES = 3;
const CODE = /^\d\w\d{3}$/;
const GEOCODER_PATIENCE_MS = 2000;

/**
 * The municipality on screen for "AO 18" alone, Juvisy-sur-Orge for "Juvisy", and
 * the geocoder's for a postcode that the official list does not hold yet.
 */
const guessTowns = async (
  directory: AddressDirectory,
  {text: place, near}: GeocoderQuery,
  signal: AbortSignal,
): Promise<TownMatch[]> => {
  const {atlas, gazetteer} = directory;
  const withCode = (code: string) => {
    const town = gazetteer.town(code);
    return town ? [{town}] : [];
  };
  if (!place) {
    const [onScreen] = near ? atlas.municipalitiesNear(near) : [];
    return onScreen ? withCode(onScreen.code) : [];
  }
  if (/^\d{5}$/.test(place)) {
    const {items} = await suggestAddresses(
      directory,
      {text: place, postcode: place, type: 'municipality'},
      {signal, patienceMs: GEOCODER_PATIENCE_MS},
    );
    return items.flatMap(({communeCode}) => withCode(communeCode));
  }
  const longer = gazetteer.complete(place);
  return longer.length <= MAX_GUESSES ? longer : [];
};

/** The plots that a text refers to; null when it is no reference. */
export const suggestPlots = async (
  directory: AddressDirectory,
  {text, near}: GeocoderQuery,
  signal: AbortSignal,
): Promise<Places | null> => {
  const {atlas, gazetteer} = directory;
  // "Saint-Lô 50" is a town and its department.
  if (/\p{L}/u.test(text) && gazetteer.find(text).length > 0) {
    return null;
  }
  const readings = readTypedRefs(text);
  const queriesIn = (townsOfEach: TownMatch[][]) =>
    readings.flatMap((reading, index) =>
      townsOfEach[index]!.flatMap(match => plotQueriesIn(match, reading)),
    );

  const whole = queriesIn(readings.map(({place}) => gazetteer.find(place)));
  const {queries, isCertain} =
    whole.length > 0
      ? {queries: whole, isCertain: true}
      : readRefsAmongWords(text, gazetteer);
  if (queries.length > 0 && isCertain) {
    const {plots, failure} = await findPlotsByRef(atlas, queries);
    const absence = plots.length === 0 ? 'refNotOnPlan' : undefined;
    return {
      items: plots.map(toPlace),
      notice: failure ? 'registryUnavailable' : absence,
    };
  }

  const guessed = await Promise.all(
    readings.map(({place}) =>
      guessTowns(directory, {text: place, near}, signal),
    ),
  );
  const {plots} = await findPlotsByRef(atlas, [
    ...queries,
    ...queriesIn(guessed),
  ]);
  if (plots.length > 0) {
    return {items: plots.map(toPlace)};
  }
  // A full reference under a code that no municipality has.
  return readings.some(({place, prefix}) => prefix && CODE.test(place))
    ? {items: [], notice: 'refNotOnPlan'}
    : null;
};
