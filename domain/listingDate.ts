import {foldText} from './text';
import {daySchema} from './wire';

/** How each month begins, in French and in English. */
const MONTHS = [
  'jan',
  'fe[vb]',
  'mar',
  'a[vp]r',
  'ma[iy]',
  'jui?n',
  'jui?l',
  'aou|aug',
  'sep',
  'oct',
  'nov',
  'dec',
];

/** A day in folded text: "2025-03-12", "12/03/2025", "12.3.25" or "1er mars 2025". */
export const WRITTEN_DAY = `(20\\d\\d-\\d\\d-\\d\\d)|(\\d{1,2})(?:er)?[ /.-]{1,3}(\\d{1,2}|(?:${MONTHS.join('|')})[a-z]{0,6})[ /.-]{1,3}(20\\d\\d|\\d\\d)`;

/** The day, `YYYY-MM-DD`, that a text names with its day first; undefined if it names none. */
export const readWrittenDay = (text: string): string | undefined => {
  const written = foldText(text)
    .trim()
    .replace(/^(\d\d)(\d\d)(20\d\d)$/, '$1/$2/$3');
  const [, iso, day = '', month = '', year = ''] =
    new RegExp(`^(?:${WRITTEN_DAY})$`).exec(written) ?? [];
  const named = MONTHS.findIndex(start => new RegExp(start).test(month)) + 1;
  return daySchema.safeParse(
    iso ??
      [
        year.padStart(4, '20'),
        String(named || month).padStart(2, '0'),
        day.padStart(2, '0'),
      ].join('-'),
  ).data;
};
