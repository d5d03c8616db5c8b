import {z} from 'zod';

export const CADASTRAL_REF = /^(\d{2}|2[AB])\d{6}[0-9A-Z]{2}\d{4}$/;

export const cadastralRefSchema = z
  .string()
  .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(CADASTRAL_REF, 'Expected a 14-character cadastral reference');

export const refParamsSchema = z.object({ref: cadastralRefSchema});

type RefParts = {
  communeCode: string;
  prefix: string;
  section: string;
  number: string;
};

export const splitRef = (ref: string): RefParts => ({
  communeCode: ref.slice(0, 5),
  prefix: ref.slice(5, 8),
  section: ref.slice(8, 10),
  number: ref.slice(10),
});

export const joinRef = ({communeCode, prefix, section, number}: RefParts) =>
  communeCode +
  prefix.padStart(3, '0') +
  section.padStart(2, '0') +
  number.padStart(4, '0');

/** As a deed writes it: "AO 18", or "101 A 329" under a prefix. */
export const shortRef = (ref: string): string => {
  const {prefix, section, number} = splitRef(ref);
  const short = `${section.replace(/^0/, '')} ${Number(number)}`;
  return prefix === '000' ? short : `${prefix} ${short}`;
};
