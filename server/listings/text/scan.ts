// Every pattern in this folder repeats a bounded number of times, and looks at a
// bounded stretch around each hit, so that reading takes linear time on any text.

const SENTENCE_END = /[.!?]\s/;
export const CLAUSE_END = /[.!?;]\s|[\n|•]|\s-\s/;

/** "1200", "1 200", "1.200", "87,5" or "1230.00", but not the tail of "T3 120". */
export const NUMBER = String.raw`(?<![a-z\d]|\d[.,/])(?:\d{1,3}(?:[ .]\d{3}){1,2}|\d{1,8})(?:[.,]\d{1,2})?(?!\d)`;

export type Hit = {
  groups: Partial<Record<string, string>>;
  found: string;
  before: string;
  after: string;
};

/** `until` ends the context sooner; with null it runs across sentences. */
type Context = {reach: number; until?: RegExp | null};

/** Each match of a global pattern, with the rest of its sentence on either side. */
export const scan = (
  text: string,
  pattern: RegExp,
  {reach, until = SENTENCE_END}: Context,
): Hit[] =>
  Array.from(text.matchAll(pattern), ({0: found, index, groups = {}}) => {
    const end = index + found.length;
    const before = text.slice(Math.max(0, index - reach), index);
    const after = text.slice(end, end + reach);
    return {
      groups,
      found: found.trim(),
      before: until ? before.split(until).at(-1)! : before,
      after: until ? after.split(until)[0]! : after,
    };
  });

export const lastClause = (before: string): string =>
  before.split(CLAUSE_END).at(-1)!;

/** Which named group of a global pattern matches last: the label nearest to a figure. */
export const lastCue = (before: string, cues: RegExp): string | undefined => {
  const groups = [...before.matchAll(cues)].at(-1)?.groups ?? {};
  return Object.keys(groups).find(name => groups[name] !== undefined);
};

/** What stands between that label and the figure; all of `before` when it has no label. */
export const sinceLastCue = (before: string, cues: RegExp): string =>
  before.split(cues).at(-1)!;

/** A global pattern for `lastCue`, with one group of words for each kind of cue. */
export const cuesOf = (kinds: Record<string, string>): RegExp =>
  new RegExp(
    Object.entries(kinds)
      .map(([kind, words]) => String.raw`\b(?<${kind}>${words})\b`)
      .join('|'),
    'g',
  );

/** The value on which all mentions agree. A legend or a list of homes has none. */
export const unanimous = <Value>(values: Value[]): Value | undefined =>
  new Set(values).size === 1 ? values[0] : undefined;

/** Words after which a place is one that the property is near, not in. */
export const NEARBY_WORDS = String.raw`proches?|proximite|pres|pas d[eu]|min|mn|minutes?|km|metres|\d{1,4} ?m|heures?|face|a cote|derriere|l'angle|voisine?s?|limite|limitrophe|lisiere|bordure|jouxt[a-z]{1,3}|chere? que|encablures|portes|entre|vers|direction|acces|axe|metro|rer|tram|tramway|bus|station|arret|gare|loin|(?:nord|sud|ouest|l'est) de?|peripherie|agglomeration|vue(?: [a-z]{1,12})? sur`;
export const NEARBY = new RegExp(
  String.raw`\b(?:${NEARBY_WORDS})\b[^,:()]{0,25}\(?$`,
);
