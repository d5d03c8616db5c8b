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

/** A postcode or a commune code, in folded text. */
export const TYPED_CODE = '(?:\\d{2}|2[ab])\\d{3}';
const FULL_REF = new RegExp(
  `\\b(${TYPED_CODE}) ?(\\d{3}) ?([0-9a-z]{2}) ?(\\d{4})\\b`,
  'g',
);
/** The tax office's files put one more digit after the department. */
const TAX_OFFICE_DIGIT = /\b(\d\d|2[ab])\d(?=\d{6}[0a-z][a-z]\d{4}\b)/g;
const GLUED_CODE = new RegExp(`\\b(${TYPED_CODE})(?=\\w)`);
const LABELS =
  /\b(?:parcelles?|plot|cadastr\w+|ref|references?|prefixe?|section|sect|numero|number|num)\b ?/g;
const LEADING_LINK = /^(?:sise? |situee? )?(?:sur la|a|in) /;

// Rue, Placé, Cours and Chemin are municipalities, but "rue du 8" is the start of a street.
const STREET_OF_A_DATE = /\b(?:rue|place|cours|chemin) du \d/;

/** Prefix, section and number. Sections are numbers in Alsace and Moselle. */
const SHORT_FORMS = [
  /^(?:(\d{3}) ?)?(0[a-z]|[a-z]{1,2}) ?(?:no? ?)?(\d{1,4})\b/,
  /^(?:(\d{3}) )?(\d{1,2}) (?:no? ?)?(\d{1,4})\b/,
];

export const toRef = (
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
  const plain = plainWords(text.replace(/n[°º]/gi, ' '))
    .replace(LABELS, '')
    .replace(TAX_OFFICE_DIGIT, '$1');
  const full = Array.from(plain.matchAll(FULL_REF), ([, code = '', ...parts]) =>
    toRef(code, parts),
  );
  if (full.length > 0) {
    return full;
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
