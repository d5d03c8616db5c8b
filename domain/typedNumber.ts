import {foldText} from './text';

export type TypedNumber =
  | {value: number; fault?: undefined}
  | {value?: undefined; fault: 'empty' | 'notANumber' | 'ambiguous'};

/** Each spelling captures the whole part, then the decimals. */
const SPELLINGS = [
  /^(\d{1,3}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^(\d*)(?:[.,](\d*))?$/,
];

/** "1,200" is 1200 in English and 1.2 in French. "1.200" is how France writes 1200. */
const AMBIGUOUS = /^[1-9]\d{0,2},\d{3}$/;

/**
 * Reads a number as people type it: "1 200", "1200,5", "1.200,5", "1 200 m²".
 * `unit` may follow it; any other unit is refused rather than misread.
 */
export const readTypedNumber = (typed: string, unit = ''): TypedNumber => {
  // Folding also turns "²" into "2".
  const text = foldText(typed).replace(/\s+/g, ' ').trim();
  if (!text) {
    return {fault: 'empty'};
  }
  const suffix = foldText(unit);
  const signed = text.endsWith(suffix)
    ? text.slice(0, text.length - suffix.length)
    : text;
  const digits = signed.replace(/^[-−+]/, '').trim();
  if (AMBIGUOUS.test(digits)) {
    return {fault: 'ambiguous'};
  }
  const [, whole = '', decimals = ''] =
    SPELLINGS.map(spelling => spelling.exec(digits)).find(Boolean) ?? [];
  const size = Number(`${whole.replace(/\D/g, '')}.${decimals}`);
  if (!Number.isFinite(size)) {
    return {fault: 'notANumber'};
  }
  return {value: /^[-−]/.test(signed) ? -size : size};
};
