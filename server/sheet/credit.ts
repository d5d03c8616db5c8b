import {cityCodeOf} from '@lopin/domain/commune';
import {CREDITS} from '@lopin/domain/credits';
import {planningMapUrl, registryMapUrl, salesMapUrl} from '@lopin/domain/links';
import type {Plot} from '@lopin/domain/plot';
import {SECTION_CREDITS} from '@lopin/domain/sectionState';
import type {Section, SectionName, SectionStatus} from '@lopin/domain/sheet';
import {UNAVAILABLE, type Reading} from './reading';

const riskReportUrl = ({centroid, communeCode, communeName, addresses}: Plot) =>
  `${CREDITS.risks.url}/mes-risques/connaitre-les-risques-pres-de-chez-moi/rapport2?${new URLSearchParams(
    {
      typeForm: 'adresse',
      city: communeName,
      codeInsee: cityCodeOf(communeCode),
      lon: String(centroid.lon),
      lat: String(centroid.lat),
      adresse: addresses?.[0]?.label ?? communeName,
    },
  )}`;

/** The producer's own page for a plot, where it has one. */
const PLOT_PAGES: Partial<Record<SectionName, (plot: Plot) => string>> = {
  identity: registryMapUrl,
  sales: salesMapUrl,
  risks: riskReportUrl,
  planning: planningMapUrl,
  geohazard: riskReportUrl,
  planningDetail: planningMapUrl,
};

export const credited = <Name extends SectionName>(
  name: Name,
  plot: Plot,
  {status, data, reason, url, date, dateKind}: Reading<Name>,
) => {
  const credit = SECTION_CREDITS[name];
  const source = {
    name: credit.name,
    url: url ?? PLOT_PAGES[name]?.(plot) ?? credit.url,
    date,
    dateKind,
  };
  return {status, source, data, reason} as Section<Name>;
};

export const withoutData = (
  name: SectionName,
  plot: Plot,
  status: SectionStatus,
): Section => credited(name, plot, {...UNAVAILABLE, status});
