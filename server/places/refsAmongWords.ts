import {takeShortRefs} from '@lopin/domain/refsInText';
import {foldText} from '@lopin/domain/text';
import type {Gazetteer} from './gazetteer';
import {plotQueriesIn} from './plotsByRef';
import {STREET_KINDS} from './streets';

const CADASTRAL_WORD = /\b(?:section|parcelle|cadastr)/i;
const STREET = new RegExp(`\\b(?:${STREET_KINDS})\\b`);
const CODE = /^\W*\d{5}\W*$/;
const MAX_NAME_WORDS = 7;
const CLAUSE_END =
  /(?<!lieu.?dit)[,;.]| (?=cadastr|figurant|lieu.?dit|pour |d['’]une )/;
const INTRODUCTION = /\b(?:commune(?: deleguee)?(?: de| d['’]| ?:)?|a\b)/g;

/** Each five digits with the words before or after them, longest first. */
const aroundCodes = (words: string[]) =>
  words.flatMap((word, at) =>
    Array.from({length: CODE.test(word) ? MAX_NAME_WORDS : 0}, (_, dropped) => {
      const reach = MAX_NAME_WORDS - dropped;
      return [
        words.slice(Math.max(0, at - reach), at + 1).join(' '),
        words.slice(at, at + reach + 1).join(' '),
      ].filter(run => run !== word);
    }).flat(),
  );

/**
 * What may name the municipality, likeliest first. A name counts only where a deed
 * would put it: "Le Val" and "Saint-Ouen" are towns, but also a hamlet and an avenue.
 */
const placesIn = (folded: string): string[] => {
  const words = folded.split(' ');
  const clauses = folded.split(CLAUSE_END);
  const introduced = clauses.flatMap(clause =>
    Array.from(clause.matchAll(INTRODUCTION), ({0: link, index}) =>
      clause.slice(index + link.length),
    ),
  );
  return [
    ...aroundCodes(words),
    ...introduced,
    ...clauses,
    ...words.filter(word => CODE.test(word)),
  ];
};

const queriesOf = (text: string, gazetteer: Gazetteer) => {
  const labelled = takeShortRefs(text, true);
  // "Bât. A 12 rue Haute" is an address.
  const needsLabel =
    labelled.refs.length > 0 ||
    (!CADASTRAL_WORD.test(text) && STREET.test(foldText(text)));
  const {refs, rest} = needsLabel ? labelled : takeShortRefs(text, false);
  const towns = (refs.length > 0 ? placesIn(foldText(rest)) : [])
    .map(gazetteer.find)
    .find(matches => matches.length > 0);
  return refs.flatMap(
    ref => towns?.flatMap(match => plotQueriesIn(match, ref)) ?? [],
  );
};

/** Reads a deed's sentence, or a list of plots. `isCertain` when its words are the registry's. */
export const readRefsAmongWords = (text: string, gazetteer: Gazetteer) => {
  // Each plot of a list may come with a municipality of its own.
  const parts = text
    .split(/ et |[;\n]/)
    .map(part => queriesOf(part, gazetteer));
  return {
    isCertain: CADASTRAL_WORD.test(text),
    queries: parts.every(queries => queries.length > 0)
      ? parts.flat()
      : queriesOf(text, gazetteer),
  };
};
