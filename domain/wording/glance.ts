import {RATINGS, type Rating} from '../energy';
import type {Language} from '../language';
import {isMostlyZoned} from '../planning';
import type {Section, SectionData, Sections} from '../sheet';
import {wordNoise} from './noise';
import {joined, present, type Concern} from './parts';
import {wordZones} from './planning';
import {risksAtPlot, wordRisk} from './risks';
import {wordSale} from './sales';
import {ENERGY_TEXT} from './text/energy';
import {GLANCE_TEXT} from './text/glance';

const GLANCED = ['sales', 'energy', 'planning', 'risks', 'noise'] as const;
type GlancedSection = (typeof GLANCED)[number];

type Summary = {
  value: string;
  detail?: string;
  concern?: Concern;
  /** `value` says why there is no finding. */
  isUnknown?: boolean;
  /** The best energy class, then the worst when it differs. */
  ratings?: Rating[];
};

export type Glance = Summary & {section: GlancedSection; label: string};

const MAX_NAMED = 2;

const firstFew = (names: string[]) =>
  names.slice(0, MAX_NAMED).join(', ') +
  (names.length > MAX_NAMED ? ` +${names.length - MAX_NAMED}` : '');

const yearOf = (day: string) => day.slice(0, 4);

const SUMMARIES: {
  [Name in GlancedSection]: (
    data: SectionData<Name>,
    language: Language,
  ) => Summary | undefined;
} = {
  sales: ({items: [last]}, language) => {
    const sale = last && wordSale(last, language);
    return (
      sale && {
        value: sale.value,
        detail: joined(yearOf(last.date), sale.briefTitle),
      }
    );
  },

  energy: ({items}, language) => {
    const [best, ...worse] = RATINGS.filter(rating =>
      items.some(({energyClass}) => energyClass === rating),
    );
    const ratings = present<Rating>(best, worse.pop());
    if (!items[0]) {
      return undefined;
    }
    const basis =
      items.length > 1
        ? ENERGY_TEXT[language].certificates(items.length)
        : yearOf(items[0].issuedAt);
    const isUnsure = items.every(({linkMethod}) => linkMethod === 'nearest');
    return {
      value: ratings.join(' – '),
      ratings,
      detail: isUnsure ? GLANCE_TEXT[language].unsureMatch : basis,
    };
  },

  planning: ({items}, language) =>
    isMostlyZoned(items)
      ? {
          value: firstFew(items.map(({zoneCode}) => zoneCode)),
          detail: firstFew(
            present(
              ...new Set(
                wordZones({items}, language).map(zone => zone.kindName),
              ),
            ),
          ),
        }
      : {value: GLANCE_TEXT[language].states.notPublished, isUnknown: true},

  risks: (data, language) => {
    const text = GLANCE_TEXT[language];
    const atPlot = risksAtPlot(data).map(risk => wordRisk(risk, language));
    const main = atPlot.filter(({tag}) => tag.concern !== 'neutral');
    const names = firstFew((main[0] ? main : atPlot).map(({title}) => title));
    const elsewhere = data.items.length - atPlot.length;
    const counted = names ? text.moreInMunicipality : text.inMunicipality;
    const detail = elsewhere > 0 ? counted(elsewhere) : undefined;
    if (data.isMunicipalityOnly) {
      return {value: text.risksUnknown, detail, concern: 'warning'};
    }
    if (main[0]) {
      return {value: names, detail, concern: main[0].tag.concern};
    }
    return {value: names ? text.lowRisks(names) : text.noRiskAtPlot, detail};
  },

  noise: (data, language) => {
    const {title, tag} = wordNoise(data, language).finding;
    return tag
      ? {value: title, detail: tag.label, concern: tag.concern}
      : {value: GLANCE_TEXT[language].noNoiseZone};
  },
};

const summarise = <Name extends GlancedSection>(
  name: Name,
  {status, data, reason}: Section<Name>,
  language: Language,
): Summary => {
  const {states} = GLANCE_TEXT[language];
  if (status === 'loading' || status === 'unavailable') {
    return {value: states[status], isUnknown: true};
  }
  return (
    (status === 'ok' && data && SUMMARIES[name](data, language)) || {
      value: reason ? states.notPublished : states.noData,
      isUnknown: true,
    }
  );
};

/** The plot in five findings. One that is not known says so. */
export const wordGlance = (sections: Sections, language: Language): Glance[] =>
  GLANCED.map(section => ({
    section,
    label: GLANCE_TEXT[language].labels[section],
    ...summarise(section, sections[section], language),
  }));
