import type {EnergyCert} from '@lopin/domain/energy';
import {FORMATS} from '@lopin/domain/format';
import type {Language} from '@lopin/domain/language';
import {
  BRAND_COLORS,
  ENERGY_COLORS,
  GHG_COLORS,
  type Swatch,
} from '@lopin/domain/palette';
import {wordCertificate, type Ladder} from '@lopin/domain/wording/energy';
import {present} from '@lopin/domain/wording/parts';
import {ENERGY_TEXT} from '@lopin/domain/wording/text/energy';
import type {Content, TableCell} from 'pdfmake/interfaces';
import {note, ruled} from './blocks';
import {TEXT_WIDTH} from './look';
import {drawing, label, shapes} from './svg';
import {REPORT_TEXT} from './text';

const STEP = 14;

const drawLadder = ({steps, isSpread}: Ladder) =>
  steps.flatMap(({rating, swatch, count, length}, index) => {
    const [top, tip] = [index * STEP + 1, 26 + length * 170];
    const isMarked = count > 0 && !isSpread;
    const arrow = shapes(
      [
        [
          [1, top],
          [tip - 6, top],
          [tip, top + 6],
          [tip - 6, top + 12],
          [1, top + 12],
        ],
      ],
      {
        fill: swatch.fill,
        stroke: isMarked ? BRAND_COLORS.text : 'none',
        width: 1.4,
      },
    );
    return present(
      arrow,
      label(rating, [10, top + 6], {size: 9, color: swatch.text, isBold: true}),
      count > 0 &&
        label(isSpread ? String(count) : `◀ ${rating}`, [tip + 16, top + 6], {
          size: isSpread ? 9 : 11,
          isBold: true,
        }),
    );
  });

export const ladderPair = (ladders: Ladder[]): Content => ({
  unbreakable: true,
  marginBottom: 8,
  columns: ladders.map(ladder => [
    {text: ladder.title, bold: true, marginBottom: 3},
    drawing([TEXT_WIDTH / 2, ladder.steps.length * STEP], drawLadder(ladder)),
  ]),
});

const classCell = (rating: string, {fill, text}: Swatch): TableCell => ({
  text: `\u00a0\u00a0${rating}\u00a0\u00a0`,
  bold: true,
  color: text,
  background: fill,
  preserveLeadingSpaces: true,
  preserveTrailingSpaces: true,
});

export const certificateTable = (items: EnergyCert[], language: Language) => {
  const {columns} = REPORT_TEXT[language];
  const text = ENERGY_TEXT[language];
  const format = FORMATS[language];
  const figure = (value: number | null) =>
    value === null ? '–' : format.number(value);
  const isApproximate = (item: EnergyCert) => item.linkMethod === 'nearest';

  const headings = [
    columns.issuedAt,
    columns.home,
    columns.energy,
    text.consumptionUnit,
    columns.ghg,
    text.emissionsUnit,
    columns.certificate,
  ].map((heading): TableCell => ({text: heading, style: 'caption'}));
  const rows = items.map((item): TableCell[] => {
    const {title, link} = wordCertificate(item, language);
    return [
      format.shortDate(item.issuedAt),
      isApproximate(item) ? `${title} *` : title,
      classCell(item.energyClass, ENERGY_COLORS[item.energyClass]),
      figure(item.consumptionKwhM2Year),
      classCell(item.ghgClass, GHG_COLORS[item.ghgClass]),
      figure(item.emissionsKgCo2M2Year),
      {text: item.id, link: link.url, style: 'link'},
    ];
  });

  return present<Content>(
    {
      layout: ruled(2),
      fontSize: 8,
      table: {
        headerRows: 1,
        widths: [66, '*', 32, 64, 26, 70, 78],
        body: [headings, ...rows],
      },
    },
    items.some(isApproximate) && note(`* ${text.approximate}`),
  );
};
