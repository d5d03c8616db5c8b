import {FORMATS} from '../format';
import type {Language} from '../language';
import type {NoiseZone} from '../noise';
import {linkTo, present, type Entry, type Fact} from './parts';
import {NOISE_TEXT} from './text/noise';

type NoiseWords = {finding: Entry; facts: Fact[]; notes: string[]};

export const wordNoise = (
  {zone, airport, orderDate, orderUrl}: NoiseZone,
  language: Language,
): NoiseWords => {
  const text = NOISE_TEXT[language];
  if (zone === 'none') {
    return {
      finding: {title: text.none, lines: [text.noneMeaning]},
      facts: [],
      notes: [],
    };
  }
  return {
    finding: {
      title: text.zone(zone),
      tag: {
        label: text.levels[zone],
        concern: zone <= 'B' ? 'danger' : 'warning',
      },
      lines: [text.meanings[zone]],
      link: linkTo(text.order, orderUrl),
    },
    facts: present(
      airport && {label: text.airport, value: airport},
      orderDate && {
        label: text.orderDate,
        value: FORMATS[language].date(orderDate),
      },
    ),
    notes: [text.statementNote],
  };
};
