import {foldText} from './text';

const CITY = '(?<city>paris|lyon|marseille)';
const ORDINAL = '(?:er|i?[eè](?:me)?)';
const NUMERALS =
  'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(
    ' ',
  );
/** Before a number, as in "Marseille I 12", one or two letters are a section. */
const ROMAN_RANK = new RegExp(
  String.raw`(?<=\b${CITY}[ (-]{1,2})(?![a-z]{1,2}[ -](?:n°|\d{1,4}\b))([ivx]{1,5})${ORDINAL}?(?![\p{L}\d])`,
  'giu',
);
const RANK_FIRST = new RegExp(
  String.raw`\b(?<rank>\d\d?)${ORDINAL} (?:arr[a-z]{0,11}[.,]? (?:de |[aà] )?|de |(?<=\ble \S{2,6} )(?:[aà] |\())${CITY}\b`,
  'giu',
);
const GLUED_RANK = new RegExp(String.raw`\b${CITY}(?=\d)`, 'gi');

/** "Paris XVIIIe" and "18e arrondissement de Paris" both become "Paris 18e". */
export const withPlainRanks = (text: string): string =>
  text
    .replace(ROMAN_RANK, (written, _city, numeral: string) => {
      const rank = NUMERALS.indexOf(numeral.toLowerCase()) + 1;
      return rank ? `${rank}e` : written;
    })
    .replace(RANK_FIRST, '$<city> $<rank>e')
    .replace(GLUED_RANK, '$& ');

/** Folded words, one space apart, with "18ème arrondissement" cut down to "18". */
export const plainWords = (text: string): string =>
  withPlainRanks(foldText(text))
    .replace(/\bs\/(?= ?[a-z]{2})/g, 'sur ')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b([1-9]\d?)(?:er?| ?i?eme)\b/g, '$1')
    .replace(/ (?:arrondissement|arrdt|arr|cedex(?: \d\d?)?)\b/g, '')
    .trim();

/** The same for every spelling of a name: case, accents, hyphens, apostrophes, "St". */
export const placeKey = (name: string): string =>
  plainWords(name)
    .replace(/\bst(es?|s)?\b/g, 'saint$1')
    .replace(/\b0(\d)$/, '$1');
