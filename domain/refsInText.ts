import {toRef, type TypedRef} from './typedRef';

const FULL_REF =
  /\b((?:\d{2}|2[AB])\d{3})[ -]?(\d{3})[ -]?([0A-Z][A-Z])[ -]?(\d{4})\b/gi;

const NUMBER_LABEL = String.raw`(?:sous les? )?(?:(?:n[°ºo]s?|num[ée]ros?|parcelles?)[ :.]{0,3}){0,2}`;
const MEASURE = String.raw`[.,]\d| \d{3}\b| ?[€%]| (?:k?m2?|mn|min(?:utes?)?|m[eè]tres?|ha|ca|a \d|hectares?|ares?|euros?|pas)\b`;
/** "18p" is part of plot 18, and in Alsace "45/7" is plot 45, cut from plot 7. */
const NUMBER = String.raw`\d{1,4}(?:p|/\d{1,4})?\b(?!${MEASURE})`;
/** The 8 of "n° 18, 8 rue Haute" is no second plot. */
const NUMBERS = String.raw`${NUMBER}(?:, ${NUMBER_LABEL}${NUMBER}(?=[,.;)]| et |$)){0,20}(?: et ${NUMBER_LABEL}${NUMBER})?`;
/** With no label on both sides, a numbered section looks like any two numbers. */
const NUMBERED_SECTION = String.raw`(?<=section[ :]{1,3})\d{1,2}(?=,? (?:n[°ºou]|parcelle))`;
const SHORT_REF = new RegExp(
  String.raw`(?<![\p{L}\d'’])(?<label>(?:sections?|parcelles?|cadastr\p{L}{1,5})[ :]{1,3})?(?:(?<prefix>\d{3}) ?)?(?<section>0?[a-z]|[a-z]{2}|${NUMBERED_SECTION})[ ,-]{0,3}${NUMBER_LABEL}(?<numbers>${NUMBERS})`,
  'giu',
);
/** "Parcelle 18 de la section AO", and the registry's own "Parcelle 18 - Feuille 000 AO 01". */
const NUMBER_FIRST = new RegExp(
  String.raw`\bparcelles? ${NUMBER_LABEL}(${NUMBERS})[ ,-]{1,3}(?:de la )?(?:section|feuille) ((?:\d{3} )?0?[a-z]{1,2})\b(?: 0\d\b)?`,
  'gi',
);
const EVERYDAY_WORD = /^(?:a|au|d[eu]|e[nt]|l[ae]|m|no?|ou|un)$/;

type Groups = Partial<Record<string, string>>;

/** "Parcelle de 612" is no reference, though "parcelle DE 612" and "section a 251" are. */
const isSection = ({label = '', section = ''}: Groups) =>
  !EVERYDAY_WORD.test(section) || (/^s/i.test(label) && section.length === 1);

const refsOf = ({prefix, section, numbers = ''}: Groups) =>
  Array.from(numbers.matchAll(/(?<![\d/])\d+/g), ([number]) =>
    toRef('', [prefix, section, number]),
  );

/**
 * The short references among other words, and the text with a comma in place of each.
 * With `needsLabel`, a word such as "section" must announce each one, or its list.
 */
export const takeShortRefs = (prose: string, needsLabel: boolean) => {
  const text = prose
    .replace(/\s+/g, ' ')
    .replace(NUMBER_FIRST, 'section $2 $1');
  const refs: TypedRef[] = [];
  let [rest, end] = ['', 0];
  for (const {0: written, index, groups = {}} of text.matchAll(SHORT_REF)) {
    const gap = text.slice(end, index);
    const isInList = end > 0 && /^(?:,| et) $/.test(gap);
    if ((groups.label || isInList || !needsLabel) && isSection(groups)) {
      refs.push(...refsOf(groups));
      rest += `${gap},`;
      end = index + written.length;
    }
  }
  return {refs, rest: rest + text.slice(end)};
};

/**
 * The references in a description; a short one has no `place`. A full one with a
 * numbered section is left out, since it looks like a company's number.
 */
export const findRefsInText = (prose: string): TypedRef[] => [
  ...Array.from(
    prose.replace(/\s+/g, ' ').matchAll(FULL_REF),
    ([, code = '', ...parts]) => toRef(code, parts),
  ),
  ...takeShortRefs(prose, true).refs,
];
