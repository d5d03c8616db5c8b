import {FORMATS} from '../format';
import type {Language} from '../language';
import {ZONE_COLORS} from '../palette';
import type {PlanningZone} from '../planning';
import {joined, linkTo, present} from './parts';
import {IDENTITY_TEXT} from './text/identity';
import {PLANNING_TEXT} from './text/planning';

type ZoneKind = keyof typeof PLANNING_TEXT.en.kinds;

const CARTE_SECTORS = new Map<string | null, ZoneKind>([
  ['01', 'buildable'],
  ['02', 'business'],
  ['03', 'notBuildable'],
]);

const kindOf = ({documentType, sourceType, zoneType}: PlanningZone) => {
  if (documentType === 'RNU') {
    return 'national';
  }
  return documentType === 'carte' ? CARTE_SECTORS.get(sourceType) : zoneType;
};

export const wordZone = (zone: PlanningZone, language: Language) => {
  const text = PLANNING_TEXT[language];
  const format = FORMATS[language];
  const kind = kindOf(zone);
  const {name, meaning} = kind ? text.kinds[kind] : {};
  const isNational = kind === 'national';
  return {
    title: joined(!isNational && text.zone(zone.zoneCode), name),
    kindName: name,
    color: ZONE_COLORS[zone.zoneType ?? 'other'],
    tag: {
      label: IDENTITY_TEXT[language].ofThePlot(format.percent(zone.share)),
      concern: 'neutral' as const,
    },
    lines: present(
      meaning,
      !isNational && zone.description && text.quoted(zone.description),
      joined(
        zone.documentType && text.documents[zone.documentType],
        zone.documentDate && format.date(zone.documentDate),
      ),
    ),
    link: linkTo(text.regulation, zone.regulationUrl),
  };
};
