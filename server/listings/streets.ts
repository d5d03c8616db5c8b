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

/** The words that count, however the address is spelt. */
export const addressWords = (address: string): string[] =>
  (foldText(address).match(/\d+|[a-z]+/g) ?? [])
    .filter(word => !PARTICLE.test(word))
    .map(word => SPELLED_OUT.get(word) ?? word);

export const hasHouseNumber = (address: string) => /^\d/.test(address);

const streetOf = (address: string) =>
  `${addressWords(address).join(' ')} `
    .replace(/^\d+ (bis |ter |quater |[a-d] )?/, '')
    .replace(/\d{5} .*/, '');

/** Whether a listing's words, which may run on past the street's name, begin with that of `recorded`. */
export const namesStreet = (written: string, recorded: string): boolean =>
  streetOf(written).startsWith(streetOf(recorded) || '?');

/**
 * A geocoder answers any text with its nearest guess. This holds its guess to the
 * same number and street, which only the town may follow.
 */
export const isSameAddress = (
  written: string,
  {name, city}: {name: string; city: string},
): boolean => {
  const words = addressWords(written);
  const wanted = addressWords(name);
  const next = words[wanted.length];
  return (
    wanted.every((word, index) => word === words[index]) &&
    (!next || /^\d{5}$/.test(next) || next === addressWords(city)[0])
  );
};
