import {BRAND_COLORS} from '@lopin/domain/palette';
import {
  present,
  type Entry,
  type EntryGroup,
  type Fact,
  type Link,
} from '@lopin/domain/wording/parts';
import type {Content, CustomTableLayout, TableCell} from 'pdfmake/interfaces';
import {CONCERN_COLORS} from './look';
import {drawing} from './svg';

const LABEL_WIDTH = 150;

/** Hairlines between rows, and no padding at the table's two sides. */
export const ruled = (padding = 4): CustomTableLayout => ({
  hLineWidth: () => 0.5,
  hLineColor: () => BRAND_COLORS.hairline,
  vLineWidth: () => 0,
  paddingLeft: column => (column === 0 ? 0 : 2 * padding),
  paddingRight: () => 0,
  paddingTop: () => padding,
  paddingBottom: () => padding,
});

export const linkText = ({label, url}: Link): Content => ({
  text: label,
  link: url,
  style: 'link',
});

/**
 * Moves a heading to the next page unless `points` are free under it.
 * pdfmake's `pageBreakBefore` would lay the whole document out again for each.
 */
export const withRoomBelow = (points: number, heading: Content): Content => ({
  unbreakable: true,
  stack: [heading, drawing([1, points], [])],
  marginBottom: -points,
});

export const paragraph = (text: string): Content => ({text, marginBottom: 5});

export const note = (text: string): Content => ({
  text,
  style: 'caption',
  marginTop: 4,
});

export const factTable = (facts: Fact[]) =>
  facts.length > 0 && {
    layout: ruled(),
    table: {
      widths: [LABEL_WIDTH, '*'],
      dontBreakRows: true,
      body: facts.map(({label, value, detail}): TableCell[] => [
        {text: label, style: 'muted'},
        {
          text: present<Content>(
            {text: value, bold: true},
            detail && {text: ` · ${detail}`, style: 'muted'},
          ),
        },
      ]),
    },
  };

export type Row = Entry & {isMinor?: boolean};

const entryRow = ({
  title,
  value,
  tag,
  lines,
  link,
  isMinor,
}: Row): TableCell[] => [
  isMinor ? {text: title, marginLeft: 10} : {text: title, bold: true},
  {stack: present<Content>(...lines, link && linkText(link)), style: 'muted'},
  {
    text: tag?.label ?? value ?? '',
    color: CONCERN_COLORS[tag?.concern ?? 'neutral'].color,
    bold: !isMinor,
    alignment: 'right',
  },
];

export const entryTable = (entries: Row[]) => {
  const hasValues = entries.some(({value, tag}) => value ?? tag);
  const widths = hasValues ? [LABEL_WIDTH, '*', 96] : [LABEL_WIDTH, '*'];
  return (
    entries.length > 0 && {
      layout: ruled(),
      table: {
        widths,
        dontBreakRows: true,
        body: entries.map(entry => entryRow(entry).slice(0, widths.length)),
      },
    }
  );
};

export const group = ({heading, entries, caveat}: EntryGroup) =>
  present<Content>(
    withRoomBelow(70, {text: heading, style: 'group', margin: [0, 9, 0, 3]}),
    entryTable(entries),
    caveat && note(caveat),
  );
