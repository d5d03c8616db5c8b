import {shortRef} from '@lopin/domain/cadastralRef';
import type {Point} from '@lopin/domain/geo';
import type {Place, Places} from '@lopin/domain/places';
import type {Plot} from '@lopin/domain/plot';
import {readTypedRefs} from '@lopin/domain/typedRef';
import type {TownMatch} from './gazetteer';
import {findPlotsByRef, plotQueriesIn} from './plotsByRef';
import type {Directory} from './suggestTowns';

const toPlace = ({cadastralRef, communeCode, ...plot}: Plot): Place => ({
  kind: 'plot',
  label: `${shortRef(cadastralRef)}, ${plot.communeName}`,
  detail: cadastralRef,
  communeCode,
  point: plot.centroid,
  cadastralRef,
});

const MAX_GUESSES = 3;

/** The municipality on screen for "AO 18" alone, and Juvisy-sur-Orge for "Juvisy". */
const guessTowns = (
  {atlas, gazetteer}: Directory,
  place: string,
  near?: Point,
): TownMatch[] => {
  if (!place) {
    const [onScreen] = near ? atlas.municipalitiesNear(near) : [];
    const town = onScreen && gazetteer.town(onScreen.code);
    return town ? [{town}] : [];
  }
  const longer = gazetteer.complete(place);
  return longer.length <= MAX_GUESSES ? longer : [];
};

/** The plots that a text refers to; null when it is no reference. */
export const suggestPlots = async (
  {atlas, gazetteer}: Directory,
  text: string,
  near?: Point,
): Promise<Places | null> => {
  // "Saint-Lô 50" is a town and its department.
  const readings = gazetteer.find(text).length > 0 ? [] : readTypedRefs(text);
  const queriesWhere = (townsOf: (place: string) => TownMatch[]) =>
    readings.flatMap(reading =>
      townsOf(reading.place).flatMap(match => plotQueriesIn(match, reading)),
    );

  const queries = queriesWhere(gazetteer.find);
  if (queries.length > 0) {
    const {plots, failure} = await findPlotsByRef(atlas, queries);
    const absence = plots.length === 0 ? 'refNotOnPlan' : undefined;
    return {
      items: plots.map(toPlace),
      notice: failure ? 'registryUnavailable' : absence,
    };
  }
  // A full reference under a code that no municipality has.
  if (readings.some(({place, prefix}) => prefix && /^\d\w\d{3}$/.test(place))) {
    return {items: [], notice: 'refNotOnPlan'};
  }

  const guesses = queriesWhere(place =>
    guessTowns({atlas, gazetteer}, place, near),
  );
  const {plots} = await findPlotsByRef(atlas, guesses);
  return plots.length > 0 ? {items: plots.map(toPlace)} : null;
};
