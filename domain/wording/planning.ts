import {FORMATS} from '../format';
import type {Language} from '../language';
import {ZONE_COLORS} from '../palette';
import type {PlanningData, PlanningZone} from '../planning';
import {joined, linkTo, present} from './parts';
import {IDENTITY_TEXT} from './text/identity';
import {PLANNING_TEXT} from './text/planning';
import {SECTION_TEXT} from './text/sections';

type ZoneKind = keyof typeof PLANNING_TEXT.en.kinds;

const CARTE_SECTORS = new Map<string | null, ZoneKind>([
  ['01', 'buildable'],
  ['02', 'business'],
  ['03', 'notBuildable'],
]);

/** Less is a gap between two maps drawn apart. */
const MIN_UNZONED_PERCENT = 5;

const shareTag = (share: number, language: Language) => ({
  label: IDENTITY_TEXT[language].ofThePlot(FORMATS[language].percent(share)),
  concern: 'neutral' as const,
});

const kindOf = ({documentType, sourceType, zoneType}: PlanningZone) => {
  if (documentType === 'RNU') {
    return 'national';
  }
  return documentType === 'carte' ? CARTE_SECTORS.get(sourceType) : zoneType;
};

const wordZone = (zone: PlanningZone, language: Language) => {
  const text = PLANNING_TEXT[language];
  const format = FORMATS[language];
  const kind = kindOf(zone);
  const {name, meaning} = kind ? text.kinds[kind] : {};
  const isNational = kind === 'national';
  return {
    title: joined(!isNational && text.zone(zone.zoneCode), name),
    kindName: name,
    color: ZONE_COLORS[zone.zoneType ?? 'other'],
    tag: shareTag(zone.share, language),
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

const wordUnzoned = (share: number, language: Language) => ({
  title: PLANNING_TEXT[language].unzoned,
  kindName: undefined,
  color: ZONE_COLORS.other,
  tag: shareTag(share, language),
  lines: [SECTION_TEXT[language].reasons.planNotPublished],
  link: undefined,
});

export const wordZones = ({items}: PlanningData, language: Language) => {
  // Running totals are rounded, so that 60.5% and 39.5% do not add up to 101%.
  const percentUpTo = (end: number) =>
    Math.round(
      100 * items.slice(0, end).reduce((sum, {share}) => sum + share, 0),
    );
  const zones = items.map((zone, index) =>
    wordZone(
      {...zone, share: (percentUpTo(index + 1) - percentUpTo(index)) / 100},
      language,
    ),
  );
  const unzoned = 100 - percentUpTo(items.length);
  return unzoned < MIN_UNZONED_PERCENT
    ? zones
    : [...zones, wordUnzoned(unzoned / 100, language)];
};
