import {BRAND_COLORS, MEANING_COLORS} from '@lopin/domain/palette';
import type {Concern} from '@lopin/domain/wording/parts';
import type {StyleDictionary} from 'pdfmake/interfaces';

export const FONT = 'Inter';

/** In points, on A4. */
export const MARGIN = 42;
export const TEXT_WIDTH = 595.28 - 2 * MARGIN;

export const CONCERN_COLORS: Record<
  Concern,
  {color: string; fillColor: string}
> = {
  neutral: {color: BRAND_COLORS.text, fillColor: BRAND_COLORS.fill},
  warning: {
    color: MEANING_COLORS.warning,
    fillColor: MEANING_COLORS.warningSoft,
  },
  danger: {color: MEANING_COLORS.danger, fillColor: MEANING_COLORS.dangerSoft},
};

export const STYLES: StyleDictionary = {
  title: {fontSize: 21, bold: true},
  heading: {fontSize: 13.5, bold: true, color: BRAND_COLORS.accentText},
  group: {fontSize: 10, bold: true},
  muted: {color: BRAND_COLORS.muted},
  caption: {fontSize: 7.5, color: BRAND_COLORS.muted},
  link: {color: BRAND_COLORS.accentText},
};
