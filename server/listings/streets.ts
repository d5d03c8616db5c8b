import {foldText} from '@lopin/domain/text';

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
  }),
);
const PARTICLE = /^(de|du|des|d|la|le|les|l)$/;

/** The words that count, spelt one way, each followed by a space. */
const spell = (address: string): string =>
  (foldText(address).match(/\d+|[a-z]+/g) ?? [])
    .filter(word => !PARTICLE.test(word))
    .map(word => `${SPELLED_OUT.get(word) ?? word} `)
    .join('');

export const hasHouseNumber = (address: string) => /^\d/.test(address);

const streetOf = (address: string) =>
  spell(address)
    .replace(/^\d+ (bis |ter |quater |[a-d] )?/, '')
    .replace(/\d{5} .*/, '');

/** Whether a listing's words, which may run on past the street's name, begin with that of `recorded`. */
export const namesStreet = (written: string, recorded: string): boolean =>
  streetOf(written).startsWith(streetOf(recorded) || '?');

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
