import {withPlainRanks} from '@lopin/domain/placeName';
import {foldText} from '@lopin/domain/text';
import type {TownMention} from '../clues';
import {HEADLINE_LENGTH, isAgencys} from './address';
import {lastClause, NEARBY, scan, type Hit} from './scan';

const MAX_NAME_WORDS = 7;
/** Of each kind. A listing names its town early, and each mention costs a few look-ups. */
const MAX_MENTIONS = 5;

const CODE =
  /(?<![\w.,/-])(?<postcode>\d{5})(?![\w/]|[.,]\d)|\((?<department>\d{2,3}|2[AB])\)/g;
const PRICE_OR_REFERENCE = {
  before: /\b(?:prix|ref|reference|mandat|annonce|lot|n°)[\s.:n°]{0,5}$/,
  after: /^ ?(?:€|eur|e\b|fai|hai|m2|kwh)/,
};
const ARRONDISSEMENT =
  /\b(?<city>paris|lyon|marseille)[ (-]{1,2}(?<rank>\d{1,2})(?=(?:er|[eè](?:me)?)?\b(?![.,]\d| ?(?:m2|pi[eè]ce|min|km|\d{3}\b)))/gi;
/** In "métro Abbesses Paris 18e", only the stop is nearby. */
const METRO_STOP =
  /\b[Mm][eé]tro(?: \p{Lu}[\p{L}'-]{1,30}){1,3}(?= (?:Paris|Lyon|Marseille) \d)/gu;
const CAPITALISED = String.raw`\p{Lu}[\p{L}'-]{0,40}`;
const PROPER_NAME = new RegExp(
  String.raw`(?<!\p{L})${CAPITALISED}(?: (?:(?:sur|sous|en|de|du|des|la|le|les|lès|aux?|et) |[dl]'){0,2}${CAPITALISED}){0,6}`,
  'gu',
);
const INTRODUCED =
  /(?:\b(?:a|sur)|\b(?:commune|village|ville|bourg|centre|coeur) d[e']|\b(?:commune|ville|localisation)\s?:)\s?$/;
/** In a headline the town follows the property with no word between. */
const IN_HEADLINE =
  /(?:^|m2|pieces?|maison|appartement|studio|vendre|€)[ ,:-]{0,3}$/;

const HEADLINE_WORDS =
  /^(?:(?:vente|achat|exclusivit[eé]|maison|appartement|studio|terrain) )+|[ -]centre(?:.ville)?$/gi;

/** Typed text may have no capitals to go by, but its town ends it or follows the property. */
const LAST_WORDS = /(?<=(?: [aà]|,) )[\p{L}' -]{2,45}$/gu;
const AFTER_THE_PROPERTY =
  /(?<=(?:maison|appartement|studio|terrain|m2|vendre) [aà] )[\p{L}' -]{2,45}(?=[,.\n])/gu;

/** A name of unknown length, as every run of words from one end, longest first. */
const runs = (text: string, from: 'start' | 'end') => {
  const words = text.match(/[\p{L}\d'-]+/gu) ?? [];
  const longest = Math.min(words.length, MAX_NAME_WORDS);
  return Array.from({length: longest}, (_, dropped) => {
    const count = longest - dropped;
    return (
      from === 'start' ? words.slice(0, count) : words.slice(-count)
    ).join(' ');
  });
};

const isHere = ({before}: Hit) =>
  !isAgencys(before) && !NEARBY.test(lastClause(before));

/** What may be the property's town, likeliest first. Only the list of municipalities can tell. */
export const readTownMentions = (written: string): TownMention[] => {
  const text = withPlainRanks(written).replace(METRO_STOP, '$&,');
  const find = (pattern: RegExp) =>
    scan(text, pattern, {reach: 80, until: null})
      .map(hit => ({
        ...hit,
        before: foldText(hit.before),
        after: foldText(hit.after),
      }))
      .filter(isHere);

  const coded: TownMention[] = find(CODE)
    .filter(
      ({before, after}) =>
        !PRICE_OR_REFERENCE.before.test(before) &&
        !PRICE_OR_REFERENCE.after.test(after),
    )
    .map(({groups, before, after}) => ({
      ...groups,
      names: [...runs(after, 'start'), ...runs(before, 'end')],
    }));
  const arrondissements = find(ARRONDISSEMENT).map(
    ({groups: {city, rank}}) => ({names: [`${city} ${rank}`]}),
  );
  const properNames = find(PROPER_NAME);
  const introduced = properNames
    .filter(
      ({before, found}) => INTRODUCED.test(before) && !/^rue /i.test(found),
    )
    .map(({found}) => ({names: runs(found, 'start')}));
  // These count only whole: "Grand" and "Rue" are municipalities too.
  const standingAlone = [
    ...properNames.filter(
      ({before, after}) => IN_HEADLINE.test(before) && !/^ [a-z]/.test(after),
    ),
    ...find(AFTER_THE_PROPERTY),
    ...(text.length <= HEADLINE_LENGTH ? find(LAST_WORDS) : []),
  ].map(({found}) => ({names: [found.replace(HEADLINE_WORDS, '')]}));
  // Five digits with no name beside them may be any number.
  const bare = coded.map(({postcode}) => ({names: [], postcode}));

  return [coded, arrondissements, introduced, standingAlone, bare].flatMap(
    mentions => mentions.slice(0, MAX_MENTIONS),
  );
};
