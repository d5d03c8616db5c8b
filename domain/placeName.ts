import {foldText} from './text';

/** Folded words, one space apart, with "18ème arrondissement" cut down to "18". */
export const plainWords = (text: string): string =>
  foldText(text)
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b([1-9]\d?)(?:er?| ?i?eme)\b/g, '$1')
    .replace(/ (?:arrondissement|arrdt|arr|cedex(?: \d\d?)?)\b/g, '')
    .trim();

/** The same for every spelling of a name: case, accents, hyphens, apostrophes, "St". */
export const placeKey = (name: string): string =>
  plainWords(name)
    .replace(/\bst(es?|s)?\b/g, 'saint$1')
    .replace(/\b0(\d)$/, '$1');
