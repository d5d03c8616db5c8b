import {splitRef} from '@lopin/domain/cadastralRef';
import {departmentOf, registryCodesOf} from '@lopin/domain/commune';
import type {Plot} from '@lopin/domain/plot';
import type {TypedRef} from '@lopin/domain/typedRef';
import type {Atlas} from '../atlas/openAtlas';
import type {Priority} from '../atlas/parts';
import {ApiError} from '../http/ApiError';
import type {TownMatch} from './gazetteer';

/** A reference whose municipality is settled; its prefix may still be open. */
type PlotQuery = Omit<TypedRef, 'place'> & {communeCode: string};

const DEPARTMENTS_WITH_NUMBERED_SECTIONS = ['57', '67', '68'];
const NO_PREFIX = '000';
// "Paris AO 18" loads twenty arrondissements, which must not hold up others' taps.
const MAX_URGENT_LOADS = 3;

/** Elsewhere, "Paris 18 12" is the start of an address rather than section 18. */
const isPlausible = ({communeCode, prefix, section}: PlotQuery) =>
  prefix !== undefined ||
  /[A-Z]/.test(section) ||
  DEPARTMENTS_WITH_NUMBERED_SECTIONS.includes(departmentOf(communeCode));

export const plotQueriesIn = (
  {town, former}: TownMatch,
  {prefix, section, number}: Omit<TypedRef, 'place'>,
): PlotQuery[] => {
  // At a merger, plots take the end of their old commune code as prefix.
  const isMerged =
    former && former.code !== town.code && (prefix ?? NO_PREFIX) === NO_PREFIX;
  return registryCodesOf(town.code)
    .map(communeCode => ({communeCode, prefix, section, number}))
    .filter(isPlausible)
    .map(query =>
      isMerged ? {...query, prefix: former.code.slice(2)} : query,
    );
};

const plotsOf = async (
  atlas: Atlas,
  query: PlotQuery,
  priority: Priority,
): Promise<Plot[]> => {
  const {communeCode, prefix, section, number} = query;
  await atlas.ensureMunicipalities();
  if (!atlas.municipality(communeCode)) {
    return [];
  }
  await atlas.ensure(communeCode, ['plots'], priority);
  return atlas
    .refsNumbered(communeCode, section, number)
    .filter(ref => prefix === undefined || splitRef(ref).prefix === prefix)
    .flatMap(ref => atlas.plot(ref) ?? []);
};

/** The plots that exist. With a `failure`, a municipality could not be searched. */
export const findPlotsByRef = async (atlas: Atlas, queries: PlotQuery[]) => {
  const priority = queries.length > MAX_URGENT_LOADS ? 'area' : 'tap';
  let failure: ApiError | undefined;
  const found = await Promise.all(
    queries.map(query =>
      plotsOf(atlas, query, priority).catch(error => {
        if (!(error instanceof ApiError)) {
          throw error;
        }
        failure = error;
        return [];
      }),
    ),
  );
  const byRef = new Map(found.flat().map(plot => [plot.cadastralRef, plot]));
  return {plots: [...byRef.values()], failure};
};
