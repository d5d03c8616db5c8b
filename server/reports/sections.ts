import {FORMATS} from '@lopin/domain/format';
import type {Language} from '@lopin/domain/language';
import {showsData} from '@lopin/domain/sectionState';
import type {Section, SectionData, SectionName} from '@lopin/domain/sheet';
import {wordCertificate, wordEnergy} from '@lopin/domain/wording/energy';
import {wordGeohazards} from '@lopin/domain/wording/geohazard';
import {wordIdentity} from '@lopin/domain/wording/identity';
import {wordNoise} from '@lopin/domain/wording/noise';
import {joined, present} from '@lopin/domain/wording/parts';
import {wordZones} from '@lopin/domain/wording/planning';
import {wordPlanningDetail} from '@lopin/domain/wording/planningDetail';
import {wordRisks} from '@lopin/domain/wording/risks';
import {wordSale, wordSales} from '@lopin/domain/wording/sales';
import {wordAbsence, wordSource} from '@lopin/domain/wording/section';
import {SECTION_TEXT} from '@lopin/domain/wording/text/sections';
import type {Content} from 'pdfmake/interfaces';
import {
  entryTable,
  factTable,
  group,
  linkText,
  note,
  paragraph,
  withRoomBelow,
  type Row,
} from './blocks';
import {certificateTable, ladderPair} from './energyBlocks';
import {REPORT_TEXT} from './text';

// Lists run newest or nearest first. Past these lengths they bury the findings.
const MAX_ROWS = {sales: 100, certificates: 25, sites: 10};

const capped = <Item>(items: Item[], max: number, language: Language) => ({
  listed: items.slice(0, max),
  more:
    items.length > max &&
    REPORT_TEXT[language].notListed(
      FORMATS[language].number(items.length - max),
    ),
});

const BODIES: {
  [Name in SectionName]: (
    data: SectionData<Name>,
    language: Language,
  ) => (Content | false | undefined)[];
} = {
  identity: (plot, language) => {
    const {reference, facts, notes} = wordIdentity(plot, language);
    return [factTable([reference, ...facts]), ...notes.map(note)];
  },

  sales: (data, language) => {
    const {notes, nearby} = wordSales(data, language);
    const {listed, more} = capped(data.items, MAX_ROWS.sales, language);
    return [
      entryTable(listed.map(sale => wordSale(sale, language))),
      ...present(more, ...notes).map(note),
      nearby && group(nearby),
    ];
  },

  energy: (data, language) => {
    const {intro, ladders, notes} = wordEnergy(data, language);
    const {listed, more} = capped(data.items, MAX_ROWS.certificates, language);
    return [
      intro && paragraph(intro),
      ladderPair(ladders),
      listed.length > 1
        ? certificateTable(listed, language)
        : entryTable(listed.map(item => wordCertificate(item, language))),
      ...present(more, ...notes).map(note),
    ];
  },

  risks: (data, language) => {
    const {intro, atPlot, inMunicipality, notes} = wordRisks(data, language);
    return [
      intro && paragraph(intro),
      ...atPlot.map(group),
      ...notes.map(note),
      inMunicipality && group(inMunicipality),
    ];
  },

  noise: (data, language) => {
    const {finding, facts, notes} = wordNoise(data, language);
    return [entryTable([finding]), factTable(facts), ...notes.map(note)];
  },

  planning: (data, language) => [entryTable(wordZones(data, language))],

  geohazard: (report, language) => [
    entryTable(
      wordGeohazards(report, language).flatMap(
        ({items = [], ...hazard}): Row[] => {
          const {listed, more} = capped(items, MAX_ROWS.sites, language);
          return [
            {...hazard, lines: present(...hazard.lines, more)},
            ...listed.map(item => ({...item, isMinor: true})),
          ];
        },
      ),
    ),
  ],

  planningDetail: (data, language) => {
    const {groups, notes} = wordPlanningDetail(data, language);
    return [...groups.map(group), ...notes.map(note)];
  },
};

export const sectionBlock = <Name extends SectionName>(
  name: Name,
  section: Section<Name>,
  language: Language,
) => {
  const text = SECTION_TEXT[language];
  const {link, date} = wordSource(section.source, language);
  const absence =
    section.status === 'unavailable'
      ? {title: text.unavailable, lines: [REPORT_TEXT[language].nothingKnown]}
      : wordAbsence(name, section, language);

  return present<Content>(
    withRoomBelow(showsData(section) ? 135 : 40, [
      {text: text.titles[name], style: 'heading'},
      {
        text: [
          `${joined(link.label, date)} · `,
          linkText({label: new URL(link.url).origin, url: link.url}),
        ],
        style: 'caption',
        marginBottom: 6,
      },
    ]),
    absence && [{text: absence.title, bold: true}, ...absence.lines],
    ...(showsData(section) && section.data
      ? BODIES[name](section.data, language)
      : []),
  );
};
