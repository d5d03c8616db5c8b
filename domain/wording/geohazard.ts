import {FORMATS} from '../format';
import {
  GEOHAZARD_LINES,
  NEARBY_RADIUS_M,
  type GeohazardLine,
  type GeohazardReport,
} from '../geohazard';
import type {Language} from '../language';
import {
  joined,
  linkTo,
  present,
  type Concern,
  type Entry,
  type Tag,
} from './parts';
import {GEOHAZARD_TEXT} from './text/geohazard';
import {RISK_TEXT} from './text/risks';
import {SECTION_TEXT} from './text/sections';

type Finding = {tag: Tag; lines: string[]; items?: Entry[]};

/** Null where the report knows nothing. */
type Reader = (report: GeohazardReport, language: Language) => Finding | null;

const concernOf = (isNotable: boolean, isSerious = false): Concern => {
  if (isSerious) {
    return 'danger';
  }
  return isNotable ? 'warning' : 'neutral';
};

const tally = (count: number, language: Language): Tag => ({
  label: count
    ? FORMATS[language].number(count)
    : GEOHAZARD_TEXT[language].noneRecorded,
  concern: concernOf(count > 0),
});

type Site = {name: string | null; distanceM: number | null; url: string | null};

const nearby = <Kind extends Site>(
  sites: Kind[] | null,
  radiusM: number,
  language: Language,
  kindOf: (site: Kind) => string | null,
): Finding | null => {
  const text = GEOHAZARD_TEXT[language];
  const {distance} = FORMATS[language];
  return (
    sites && {
      tag: tally(sites.length, language),
      lines: [
        (sites.length ? text.within : text.noneWithin)(distance(radiusM)),
      ],
      items: sites.map(site => ({
        title: site.name ?? text.unnamed,
        value: site.distanceM === null ? undefined : distance(site.distanceM),
        lines: present(kindOf(site)),
        link: linkTo(text.siteRecord, site.url),
      })),
    }
  );
};

const READERS: Record<GeohazardLine, Reader> = {
  clay: ({clayShrinkSwell: level}, language) => {
    const text = GEOHAZARD_TEXT[language];
    const needsStudy = level === 'medium' || level === 'high';
    return (
      level && {
        tag: {
          label: text.clay[level],
          concern: concernOf(needsStudy, level === 'high'),
        },
        lines: present(
          level === 'none' ? text.clayNone : RISK_TEXT[language].risks.clay[1],
          needsStudy && text.claySoilStudy,
        ),
      }
    );
  },

  radon: ({radonClass: step}, language) => {
    const {outOf, radon, toDisclose} = GEOHAZARD_TEXT[language];
    return step === null
      ? null
      : {
          tag: {label: outOf(step, 3), concern: concernOf(step > 1, step > 2)},
          lines: present(radon[step - 1], step > 2 && toDisclose),
        };
  },

  seismic: ({seismicZone: step}, language) => {
    const {outOf, seismic, toDisclose} = GEOHAZARD_TEXT[language];
    return step === null
      ? null
      : {
          tag: {label: outOf(step, 5), concern: concernOf(step > 2, step > 3)},
          lines: present(seismic[step - 1], step > 1 && toDisclose),
        };
  },

  flood: ({floodZone, floodFrequency}, language) => {
    const text = GEOHAZARD_TEXT[language];
    if (floodZone === null) {
      return null;
    }
    const reach = floodFrequency
      ? text.floodFrequencies[floodFrequency]
      : RISK_TEXT[language].risks.flood[1];
    return floodZone
      ? {tag: {label: text.floodYes, concern: 'danger'}, lines: [reach]}
      : {
          tag: {label: text.floodNo, concern: 'neutral'},
          lines: [text.floodNoMeaning],
        };
  },

  cavities: ({cavities}, language) =>
    nearby(cavities, NEARBY_RADIUS_M.cavities, language, ({type}) => type),

  preventionPlans: ({preventionPlans: plans}, language) => {
    const text = GEOHAZARD_TEXT[language];
    return (
      plans && {
        tag: tally(plans.length, language),
        lines: [plans.length ? text.plansScope : text.municipalityWide],
        items: plans.map(({name, kind}) => ({
          title: name,
          lines: [text.planKinds[kind]],
        })),
      }
    );
  },

  disasters: ({disasters}, language) => {
    const text = GEOHAZARD_TEXT[language];
    return (
      disasters && {
        tag: tally(disasters.length, language),
        lines: [text.municipalityWide],
        items: [...new Set(disasters.map(({label}) => label))].map(title => {
          const orders = disasters.filter(({label}) => label === title);
          const latest = orders[0]?.date;
          return {
            title,
            lines: [
              joined(
                text.orders(orders.length),
                latest && text.latest(FORMATS[language].month(latest)),
              ),
            ],
          };
        }),
      }
    );
  },

  sevesoSites: ({sevesoSites}, language) =>
    nearby(
      sevesoSites,
      NEARBY_RADIUS_M.sevesoSites,
      language,
      ({tier}) => GEOHAZARD_TEXT[language].tiers[tier],
    ),

  pollutedSites: ({pollutedSites}, language) =>
    nearby(
      pollutedSites,
      NEARBY_RADIUS_M.pollutedSites,
      language,
      ({kind}) => GEOHAZARD_TEXT[language].pollution[kind],
    ),
};

export const wordGeohazards = (report: GeohazardReport, language: Language) => {
  const text = GEOHAZARD_TEXT[language];
  const unknown = (label: string, ...lines: string[]): Finding => ({
    tag: {label, concern: 'neutral'},
    lines,
  });
  return GEOHAZARD_LINES.map(line => ({
    title: text.titles[line],
    ...(READERS[line](report, language) ??
      (report.failed.includes(line)
        ? unknown(SECTION_TEXT[language].unavailable)
        : unknown(text.notMapped, text.notMappedMeaning))),
  }));
};
