import type {Plot} from '@lopin/domain/plot';
import {milliseconds} from 'date-fns/milliseconds';
import type {Cached} from '../cache/openCache';
import {
  risksAtPoint,
  type Risk,
  type RiskReport,
} from '../sources/georisquesReport';
import {
  asMissing,
  retrievedAt,
  statusOfList,
  UNAVAILABLE,
  type ContextStores,
  type Reader,
} from './reading';
import {withPatience} from './waiting';

const MAX_AGE_MS = milliseconds({days: 30});

/** Leaves the section time to fall back on the municipality's list. */
const REPORT_PATIENCE_MS = 13_000;

const GRAVEST_FIRST: Risk['level'][] = ['high', 'medium', 'unknown', 'low'];
const rankOf = ({scope, level}: Risk) =>
  scope === 'plot' ? GRAVEST_FIRST.indexOf(level) : GRAVEST_FIRST.length;

const itemsOf = ({cadastralRef}: Plot, risks: Risk[]) =>
  risks
    .map(risk => ({plotRef: cadastralRef, ...risk}))
    .sort((a, b) => rankOf(a) - rankOf(b));

export type ReportOf = (
  plot: Plot,
  signal: AbortSignal,
) => Promise<Cached<RiskReport>>;

/** The report for a plot's centre, which the risks and geohazard sections share. */
export const riskReports = ({cache, sources}: ContextStores): ReportOf => {
  const reports = cache.answers<RiskReport>('riskReport', MAX_AGE_MS);
  return (plot, signal) =>
    reports(
      plot.cadastralRef,
      wanted => sources.georisques.reportAt(plot.centroid, {signal: wanted}),
      signal,
    );
};

export const risksReader = (
  {cache, sources, log}: ContextStores,
  reportOf: ReportOf,
): Reader<'risks'> => {
  const lists = cache.answers<Risk[]>('municipalityRisks', MAX_AGE_MS);

  return async (plot, signal) => {
    const report = await withPatience(
      REPORT_PATIENCE_MS,
      patience => reportOf(plot, patience),
      signal,
    ).catch(asMissing(log));
    if (report && report.value.risks.length > 0) {
      return {
        status: 'ok',
        data: {
          items: itemsOf(plot, report.value.risks),
          isMunicipalityOnly: risksAtPoint(report.value).length === 0,
        },
        url: report.value.url,
        ...retrievedAt(report.fetchedAt),
      };
    }

    const list = await lists(
      plot.communeCode,
      wanted => sources.georisques.risksIn(plot.communeCode, {signal: wanted}),
      signal,
    );
    if (!report && list.value.length === 0) {
      return UNAVAILABLE;
    }
    return {
      status: statusOfList(list.value),
      data: {
        items: itemsOf(plot, list.value),
        isMunicipalityOnly: list.value.length > 0,
      },
      ...retrievedAt(list.fetchedAt),
    };
  };
};
