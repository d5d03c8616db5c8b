import {FORMATS} from '../../format';

export const countedEn =
  (one: string, many = `${one}s`) =>
  (count: number) =>
    FORMATS.en.quantity(count, count === 1 ? one : many);

export const countedFr =
  (one: string, many = `${one}s`) =>
  (count: number) =>
    FORMATS.fr.quantity(count, count < 2 ? one : many);
