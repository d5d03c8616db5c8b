import {format} from 'date-fns/format';
import {enGB} from 'date-fns/locale/en-GB';
import {fr} from 'date-fns/locale/fr';
import {parseISO} from 'date-fns/parseISO';
import type {Language} from './language';

const NBSP = '\u00a0';

const createFormat = (tag: string, locale: typeof fr, firstDay: string) => {
  const whole = new Intl.NumberFormat(tag, {maximumFractionDigits: 0});
  const decimal = new Intl.NumberFormat(tag, {maximumFractionDigits: 1});
  const percent = new Intl.NumberFormat(tag, {style: 'percent'});
  const eurosTo = (digits: number) =>
    new Intl.NumberFormat(tag, {
      style: 'currency',
      currency: 'EUR',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const [euros, cents] = [eurosTo(0), eurosTo(2)];
  const dateAs = (pattern: string) => (iso: string) =>
    format(parseISO(iso), pattern, {locale}).replace(/^1\b/, firstDay);
  // Hermes's unit style is unreliable on Android, so units are appended.
  const quantity = (value: number, unit: string) =>
    `${decimal.format(value)}${NBSP}${unit}`;

  return {
    number: (value: number) => decimal.format(value),
    quantity,
    /** From a share between 0 and 1. */
    percent: (share: number) => percent.format(share),
    euros: (amount: number) => euros.format(amount),
    /** Farmland goes for cents. */
    eurosPerM2: (amount: number) =>
      `${(amount < 10 ? cents : euros).format(amount)}/m²`,
    area: (m2: number) => quantity(m2, 'm²'),
    distance: (metres: number) =>
      metres < 999.5
        ? `${whole.format(metres)}${NBSP}m`
        : quantity(metres / 1000, 'km'),
    /** These take a day or an instant, in ISO form. */
    date: dateAs('d MMMM yyyy'),
    shortDate: dateAs(`d${NBSP}MMM${NBSP}yyyy`),
    month: dateAs('MMMM yyyy'),
    dateTime: dateAs('d MMM yyyy, HH:mm'),
  };
};

export type Format = ReturnType<typeof createFormat>;

export const FORMATS: Record<Language, Format> = {
  fr: createFormat('fr-FR', fr, '1er'),
  en: createFormat('en-GB', enGB, '1'),
};
