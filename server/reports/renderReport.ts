import {createRequire} from 'node:module';
import {FORMATS} from '@lopin/domain/format';
import type {Language} from '@lopin/domain/language';
import {BRAND_COLORS} from '@lopin/domain/palette';
import {SECTION_NAMES, type Sheet} from '@lopin/domain/sheet';
import {joined} from '@lopin/domain/wording/parts';
import pdfmake from 'pdfmake';
import {workerAtlas} from '../atlas/reader';
import {firstPage} from './firstPage';
import {FONT, MARGIN, STYLES} from './look';
import {drawPlan} from './plan';
import {sectionBlock} from './sections';
import {REPORT_TEXT} from './text';

const fontFile = (weight: string) =>
  createRequire(import.meta.url).resolve(
    `@expo-google-fonts/inter/${weight}/Inter_${weight}.ttf`,
  );
const FONT_FILES = {
  normal: fontFile('400Regular'),
  bold: fontFile('600SemiBold'),
};

pdfmake.setFonts({[FONT]: FONT_FILES});
pdfmake.setLocalAccessPolicy(path => Object.values(FONT_FILES).includes(path));
pdfmake.setUrlAccessPolicy(() => false);

type ReportTask = {sheet: Sheet; language: Language; madeOn: string};

/** A task of the worker pool: the PDF's bytes. */
const renderReport = ({
  sheet,
  language,
  madeOn,
}: ReportTask): Promise<Uint8Array> => {
  const {plot, sections} = sheet;
  const text = REPORT_TEXT[language];
  const name = joined(text.title, plot.communeName, plot.cadastralRef);
  const plan = drawPlan(plot, workerAtlas(), FORMATS[language]);

  return pdfmake
    .createPdf({
      info: {title: name, creator: 'Lopin'},
      language,
      pageSize: 'A4',
      pageMargins: [MARGIN, 36, MARGIN, 48],
      defaultStyle: {
        font: FONT,
        fontSize: 9,
        lineHeight: 1.1,
        color: BRAND_COLORS.text,
      },
      styles: STYLES,
      content: [
        {stack: firstPage(sheet, plan, madeOn, language), pageBreak: 'after'},
        ...SECTION_NAMES.map(section => ({
          stack: sectionBlock(section, sections[section], language),
          marginBottom: 20,
        })),
      ],
      footer: (page, pages) => ({
        style: 'caption',
        margin: [MARGIN, 14, MARGIN, 0],
        columns: [
          joined('Lopin', name),
          {text: text.page(page, pages), width: 'auto'},
        ],
      }),
    })
    .getBuffer();
};

export default renderReport;
