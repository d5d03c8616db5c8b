import {GEOHAZARD_LINES} from '@lopin/domain/geohazard';
import {createLines, type Fields} from './geohazardLines';
import {
  asMissing,
  retrievedAt,
  UNAVAILABLE,
  type ContextStores,
  type Reader,
} from './reading';
import type {ReportOf} from './risks';

const UNKNOWN: Fields = {
  clayShrinkSwell: null,
  radonClass: null,
  seismicZone: null,
  floodZone: null,
  floodFrequency: null,
  cavityNearby: null,
  cavities: null,
  sevesoSites: null,
  pollutedSites: null,
  preventionPlans: null,
  disasters: null,
};

const isFinding = (value: Fields[keyof Fields]) =>
  Array.isArray(value) ? value.length > 0 : Boolean(value) && value !== 'none';

export const geohazardReader = (
  stores: ContextStores,
  reportOf: ReportOf,
): Reader<'geohazard'> => {
  const lines = createLines(stores, reportOf);

  return async (plot, signal) => {
    const byLine = await Promise.all(
      GEOHAZARD_LINES.map(name =>
        lines[name](plot, signal).catch(asMissing(stores.log)),
      ),
    );
    const answers = byLine.filter(answer => answer !== null);
    if (answers.length === 0) {
      return UNAVAILABLE;
    }
    const fields = answers.reduce(
      (all, {value}) => ({...all, ...value}),
      UNKNOWN,
    );
    const failed = GEOHAZARD_LINES.filter((_, index) => !byLine[index]);
    const isEmpty = !failed.length && !Object.values(fields).some(isFinding);
    return {
      status: isEmpty ? 'empty' : 'ok',
      data: {plotRef: plot.cadastralRef, ...fields, failed},
      ...retrievedAt(...answers.map(({fetchedAt}) => fetchedAt)),
    };
  };
};
