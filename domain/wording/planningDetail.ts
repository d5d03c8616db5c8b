import type {Language} from '../language';
import {
  PLANNING_RULE_KINDS,
  type PlanningDetail,
  type PlanningRule,
} from '../planning';
import {foldText} from '../text';
import {linkTo, present, type Entry} from './parts';
import {PLANNING_TEXT} from './text/planning';
import {PLANNING_DETAIL_TEXT} from './text/planningDetail';
import {SECTION_TEXT} from './text/sections';

const wordRule = (rule: PlanningRule, language: Language): Entry => {
  const text = PLANNING_DETAIL_TEXT[language];
  const {code, label} = rule;
  const known: Record<string, string[]> = text.rules[rule.kind];
  const [title = label ?? text.otherRule(code.toUpperCase()), meaning] =
    known[`${code}-${rule.subCode}`] ?? known[code] ?? [];
  return {
    title,
    lines: present(
      meaning,
      label &&
        foldText(label) !== foldText(title) &&
        PLANNING_TEXT[language].quoted(label),
    ),
    link: linkTo(text.document, rule.documentUrl),
  };
};

export const wordPlanningDetail = (
  {items, failed}: PlanningDetail,
  language: Language,
) => {
  const text = PLANNING_DETAIL_TEXT[language];
  return {
    groups: PLANNING_RULE_KINDS.map(kind => {
      const rules = items.filter(rule => rule.kind === kind);
      const ifAnswered = rules.length > 0 ? undefined : text.nonePublished;
      return {
        heading: text.headings[kind],
        caveat: failed.includes(kind)
          ? SECTION_TEXT[language].unavailable
          : ifAnswered,
        entries: rules.map(rule => wordRule(rule, language)),
      };
    }),
    notes: [text.caveat],
  };
};
