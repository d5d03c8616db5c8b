import {plainWords} from './placeName';

/** A reference as someone wrote it, before its municipality is looked up. */
export type TypedRef = {
  /** The rest of the words: a name, a postcode, a commune code, or nothing. */
  place: string;
  prefix?: string;
  /** Both are padded as in a full reference. */
  section: string;
  number: string;
};

const CODE = '(?:\\d{2}|2[ab])\\d{3}';
const FULL_REF = new RegExp(
  `\\b(${CODE}) ?(\\d{3}) ?([0-9a-z]{2}) ?(\\d{4})\\b`,
);
const GLUED_CODE = new RegExp(`\\b(${CODE})(?=\\w)`);
const LABELS =
  /\b(?:parcelles?|plot|cadastr\w+|ref|references?|prefixe?|section|sect|numero|number|num)\b ?/g;
const LEADING_LINK =
  /^(?:sise? |situee? )?(?:(?:sur la )?commune(?: de| d)?|a|in) /;

// Rue, Placé, Cours and Chemin are municipalities, but "rue du 8" is the start of a street.
const STREET_OF_A_DATE = /\b(?:rue|place|cours|chemin) du \d/;

/** Prefix, section and number. Sections are numbers in Alsace and Moselle. */
const SHORT_FORMS = [
  /^(?:(\d{3}) ?)?(0[a-z]|[a-z]{1,2}) ?(?:no? ?)?(\d{1,4})\b/,
  /^(?:(\d{3}) )?(\d{1,2}) (?:no? ?)?(\d{1,4})\b/,
];

const toRef = (
  place: string,
  [prefix, section = '', number = '']: (string | undefined)[],
): TypedRef => ({
  place,
  prefix,
  section: section.toUpperCase().padStart(2, '0'),
  number: number.padStart(4, '0'),
});

/**
 * Every way to read a search as a reference. Words alone cannot tell "Paris 18
 * AO 18" from a section 18, so the caller keeps the readings whose place exists.
 */
export const readTypedRefs = (text: string): TypedRef[] => {
  const plain = plainWords(text.replace(/n[°º]/gi, ' ')).replace(LABELS, '');
  const [, code, ...parts] = FULL_REF.exec(plain) ?? [];
  if (code) {
    return [toRef(code, parts)];
  }
  if (STREET_OF_A_DATE.test(plain)) {
    return [];
  }
  const words = plain.replace(GLUED_CODE, '$1 ').trim().split(' ');
  return words.flatMap((_, start) => {
    const rest = words.slice(start).join(' ');
    return SHORT_FORMS.flatMap(form => {
      const [written, ...shortParts] = form.exec(rest) ?? [];
      if (!written) {
        return [];
      }
      const place =
        words.slice(0, start).join(' ') + rest.slice(written.length);
      return toRef(place.trim().replace(LEADING_LINK, ''), shortParts);
    });
  });
};

const FULL_REF_IN_PROSE =
  /\b((?:\d{2}|2[AB])\d{3})[ -]?(\d{3})[ -]?([0A-Z][A-Z])[ -]?(\d{4})\b/g;
const LABEL_IN_PROSE = /\b(?:section|parcelles?|cadastr[a-zé]{1,5})[ :]{1,3}/gi;
// Capitals only, and no measure after it: "parcelle de 612 m²" is no reference.
const SHORT_REF_IN_PROSE =
  /^(?:(\d{3}) ?)?(0?[A-Z]|[A-Z]{2})[ ,-]{0,2}(?:(?:[Nn][°ºo]|[Nn]um[ée]ro|parcelle) ?){0,2}(\d{1,4})\b/;
const MEASURE =
  /^(?:[.,]\d| \d{3}\b| ?[€%]| (?:k?m2?|mn|min(?:utes?)?|m[eè]tres?|ha|hectares?|ares?|euros?|pas)\b)/i;
const LONGEST_SHORT_REF = 40;

/**
 * The references in a description; a short one has no `place`. Numbered sections
 * are left out, since in prose they look like company numbers and measures.
 */
export const findRefsInText = (prose: string): TypedRef[] => {
  const text = prose.replace(/\s+/g, ' ');
  const full = Array.from(
    text.matchAll(FULL_REF_IN_PROSE),
    ([, code = '', ...parts]) => toRef(code, parts),
  );
  const short = Array.from(text.matchAll(LABEL_IN_PROSE)).flatMap(label => {
    const start = label.index + label[0].length;
    const after = text.slice(start, start + LONGEST_SHORT_REF);
    const [written, ...parts] = SHORT_REF_IN_PROSE.exec(after) ?? [];
    return written && !MEASURE.test(after.slice(written.length))
      ? toRef('', parts)
      : [];
  });
  return [...full, ...short];
};
