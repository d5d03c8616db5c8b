import {cityCodeOf} from '@lopin/domain/commune';
import {CREDITS, type CreditName} from '@lopin/domain/credits';
import {planningMapUrl, registryMapUrl, salesMapUrl} from '@lopin/domain/links';
import type {Plot} from '@lopin/domain/plot';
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

/** Each section's producer, and the page that it has for a plot, if any. */
const ORIGINS: Record<SectionName, [CreditName, ((plot: Plot) => string)?]> = {
  identity: ['registry', registryMapUrl],
  sales: ['sales', salesMapUrl],
  energy: ['energy'],
  risks: ['risks', riskReportUrl],
  noise: ['noise'],
  planning: ['planning', planningMapUrl],
  geohazard: ['risks', riskReportUrl],
  planningDetail: ['planning', planningMapUrl],
};

export const credited = <Name extends SectionName>(
  name: Name,
  plot: Plot,
  {status, data, reason, url, date, dateKind}: Reading<Name>,
) => {
  const [creditName, pageOf] = ORIGINS[name];
  const credit = CREDITS[creditName];
  const source = {
    name: credit.name,
    url: url ?? pageOf?.(plot) ?? credit.url,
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
