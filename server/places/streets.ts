import {foldText} from '@lopin/domain/text';

/** As a pattern over folded text. */
export const STREET_KINDS =
  'rue|avenue|ave|av|boulevard|bld|bd|chemin|impasse|imp|allees?|place(?! de (?:parking|stationnement))|pl|route|rte|quai|cours|square|passage|ruelle|sentier|sente|montee|traverse|faubourg|fg|promenade|esplanade|venelle';

const SPELLED_OUT = new Map(
  Object.entries({
    av: 'avenue',
    ave: 'avenue',
    bd: 'boulevard',
    bld: 'boulevard',
    fg: 'faubourg',
    imp: 'impasse',
    pl: 'place',
    rte: 'route',
    st: 'saint',
    ste: 'sainte',
    dr: 'docteur',
    gal: 'general',
    b: 'bis',
    t: 'ter',
    q: 'quater',
  }),
);
/** After a house number, "d" is its suffix. */
const PARTICLE = /\b(?:de|du|des|la|le|les|l|(?<!\d ?)d)\b/g;

/** The words that count, spelt one way. */
const wordsOf = (address: string): string[] =>
  (
    foldText(address)
      .replace(PARTICLE, '')
      .match(/\d{5}|[1-9]\d*|[a-z]+/g) ?? []
  ).map(word => SPELLED_OUT.get(word) ?? word);

/** Each word is followed by a space, so that only whole words start a text. */
const spell = (address: string) => [...wordsOf(address), ''].join(' ');

export const hasHouseNumber = (address: string) => /^\d/.test(address);

const streetOf = (address: string) =>
  spell(address)
    .replace(/^\d+ (bis |ter |quater |[a-d] )?/, '')
    .replace(/\d{5} .*/, '');

/** Whether a listing's words, which may run on past the street's name, begin with that of `recorded`. */
export const namesStreet = (written: string, recorded: string): boolean =>
  streetOf(written).startsWith(streetOf(recorded) || '?');

const SUFFIX = /^(?:bis|ter|quater|[a-z])$/;

/** "R." and "che" for "rue" and "chemin". */
const isShortFor = (typed: string | undefined, word: string) =>
  !!typed && word.startsWith(typed.slice(0, 2));

/**
 * Whether a loosely typed address gives the house number of `name` just before its
 * street. Neither "appartement 7" nor "rue du 8 Mai" does.
 */
export const givesHouseNumber = (written: string, name: string): boolean => {
  const [number, ...street] = wordsOf(name);
  const count = SUFFIX.test(street[0] ?? '') ? 2 : 1;
  return wordsOf(written).some(
    (word, at, words) =>
      word === number &&
      street
        .slice(0, count)
        .every((next, step) => isShortFor(words[at + step + 1], next)),
  );
};

type Guess = {name: string; city: string};

/**
 * A geocoder answers any text with its nearest guess. This holds its guess to the
 * same number and street, which only the town may follow, and must if it is unknown.
 */
export const isSameAddress = (
  written: string,
  {name, city}: Guess,
  isTownKnown: boolean,
): boolean => {
  const [text, street, town] = [spell(written), spell(name), spell(city)];
  const rest = text.slice(street.length);
  return (
    text.startsWith(street) &&
    (rest.startsWith(town) || (isTownKnown && /^(\d{5} |$)/.test(rest)))
  );
};
