import type {Language} from '../language';
import type {RiskItem, RisksData} from '../risk';
import {present, type Concern} from './parts';
import {RISK_TEXT} from './text/risks';

const KINDS = ['natural', 'technological'] as const;

/** Worst first. A risk that applies with no grade may well be serious. */
const LEVELS: RiskItem['level'][] = ['high', 'unknown', 'medium', 'low'];

const CONCERNS: Record<RiskItem['level'], Concern> = {
  high: 'danger',
  unknown: 'warning',
  medium: 'warning',
  low: 'neutral',
};

export const wordRisk = (
  {code, label, level}: RiskItem,
  language: Language,
) => {
  const text = RISK_TEXT[language];
  const [title, meaning] = code === 'other' ? [label] : text.risks[code];
  return {
    code,
    title,
    tag: {label: text.levels[level], concern: CONCERNS[level]},
    lines: present(meaning),
  };
};

/** Worst first. */
export const risksAtPlot = ({items}: RisksData) =>
  LEVELS.flatMap(level =>
    items.filter(item => item.scope === 'plot' && item.level === level),
  );

export const wordRisks = (data: RisksData, language: Language) => {
  const text = RISK_TEXT[language];
  const byKind = (items: RiskItem[], headings: typeof text.kinds) =>
    KINDS.map(kind => ({
      heading: headings[kind],
      entries: items
        .filter(item => item.kind === kind)
        .map(item => wordRisk(item, language)),
    })).filter(({entries}) => entries.length > 0);

  const atPlot = byKind(risksAtPlot(data), text.atPlot);
  const elsewhere = data.items.filter(({scope}) => scope === 'municipality');
  const nothingAtPlot = data.isMunicipalityOnly
    ? text.municipalityOnly
    : text.noneAtPlot;

  return {
    intro: atPlot.length > 0 ? undefined : nothingAtPlot,
    atPlot,
    // Names only: the municipality's grade says nothing of the plot.
    inMunicipality: elsewhere.length > 0 && {
      heading: text.inMunicipality,
      caveat: data.isMunicipalityOnly ? undefined : text.inMunicipalityNote,
      entries: byKind(elsewhere, text.kinds).map(({heading, entries}) => ({
        title: heading,
        lines: [entries.map(({title}) => title).join(' · ')],
      })),
    },
    notes: present(atPlot.length > 0 && text.pointNote),
  };
};
