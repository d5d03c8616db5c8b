import {FORMATS} from '@lopin/domain/format';
import type {Language} from '@lopin/domain/language';
import {BRAND_COLORS, MAP_COLORS} from '@lopin/domain/palette';
import {isPartial} from '@lopin/domain/sectionState';
import {SECTION_NAMES, type Sections, type Sheet} from '@lopin/domain/sheet';
import {wordGlance} from '@lopin/domain/wording/glance';
import {wordArea} from '@lopin/domain/wording/identity';
import {
  joined,
  present,
  type Concern,
  type Fact,
} from '@lopin/domain/wording/parts';
import {plotHeading} from '@lopin/domain/wording/plotHeading';
import {SECTION_TEXT} from '@lopin/domain/wording/text/sections';
import type {Content, CustomTableLayout, TableCell} from 'pdfmake/interfaces';
import {note} from './blocks';
import {CONCERN_COLORS} from './look';
import type {Plan} from './plan';
import {REPORT_TEXT} from './text';

/** White gutters between filled cells. */
const TILES: CustomTableLayout = {
  hLineWidth: () => 5,
  vLineWidth: (line, {table}) =>
    line === 0 || line === table.body[0]?.length ? 0 : 5,
  hLineColor: () => BRAND_COLORS.surface,
  vLineColor: () => BRAND_COLORS.surface,
  paddingLeft: () => 10,
  paddingRight: () => 8,
  paddingTop: () => 7,
  paddingBottom: () => 6,
};

type Tile = Fact & {concern?: Concern};

const tile = ({
  label,
  value,
  detail,
  concern = 'neutral',
}: Tile): TableCell => ({
  ...CONCERN_COLORS[concern],
  stack: present<Content>(
    {text: label, style: 'caption'},
    {text: value, bold: true, fontSize: 11.5},
    detail && {text: detail, style: 'caption'},
  ),
});

const summary = ({plot, sections}: Sheet, language: Language): Content => {
  const tiles = [
    wordArea(plot, language),
    ...wordGlance(sections, language),
  ].map(tile);
  return {
    layout: TILES,
    table: {widths: ['*', '*', '*'], body: [tiles.slice(0, 3), tiles.slice(3)]},
  };
};

const gaps = (sections: Sections, language: Language): Content | false => {
  const text = REPORT_TEXT[language];
  const sources = SECTION_NAMES.flatMap(name => {
    const section = sections[name];
    const source = `${SECTION_TEXT[language].titles[name]} (${section.source.name})`;
    return present(
      section.status === 'unavailable' && source,
      isPartial(section) && text.partly(source),
    );
  });
  const cell: TableCell = {
    ...CONCERN_COLORS.warning,
    fontSize: 8,
    stack: [{text: text.gaps, bold: true}, joined(...sources)],
  };
  return (
    sources.length > 0 && {
      layout: TILES,
      table: {widths: ['*'], body: [[cell]]},
    }
  );
};

const legend = ({plot}: Sheet, language: Language): Content => {
  const names = REPORT_TEXT[language].legend;
  const keys = [
    {name: names.plot, color: BRAND_COLORS.accent},
    {
      name: plot.buildingCount === null ? names.noBuildings : names.building,
      color: MAP_COLORS.building,
    },
    {name: names.pool, color: MAP_COLORS.pool},
  ];
  return {
    style: 'caption',
    marginTop: 5,
    text: keys.flatMap(({name, color}) => [
      {text: '■ ', color},
      `${name}     `,
    ]),
  };
};

export const firstPage = (
  sheet: Sheet,
  plan: Plan,
  madeOn: string,
  language: Language,
) => {
  const text = REPORT_TEXT[language];
  const format = FORMATS[language];
  const {title, subtitle} = plotHeading(sheet.plot, language);
  return present<Content>(
    {
      columns: [
        {text: 'Lopin', bold: true, fontSize: 16, color: BRAND_COLORS.accent},
        {
          text: joined(text.title, text.madeOn(format.date(madeOn))),
          style: 'muted',
          alignment: 'right',
          marginTop: 6,
        },
      ],
    },
    {text: title, style: 'title', marginTop: 10},
    {
      text: joined(subtitle, sheet.plot.cadastralRef),
      style: 'muted',
      fontSize: 11,
      marginBottom: 6,
    },
    summary(sheet, language),
    {stack: [plan.picture], marginTop: 4},
    legend(sheet, language),
    note(text.planCaveat(format.number(plan.scale))),
    gaps(sheet.sections, language),
    note(SECTION_TEXT[language].disclaimer),
  );
};
