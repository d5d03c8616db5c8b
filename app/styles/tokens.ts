import {BRAND_COLORS, MEANING_COLORS} from '@lopin/domain/palette';
import type {TextStyle} from 'react-native';

export const colors = {
  ...BRAND_COLORS,
  ...MEANING_COLORS,
  border: '#8F8A85',
  backdrop: '#1B1A19',
  success: '#1E6B3E',
  successSoft: '#E6F4EA',
  info: '#1F55B0',
  infoSoft: '#E8F0FD',
} as const;
export type ColorName = keyof typeof colors;

/** A text colour and the pale ground that it is legible on. */
export const tones = {
  neutral: {color: 'text', ground: colors.fill},
  accent: {color: 'accentText', ground: colors.accentSoft},
  danger: {color: 'danger', ground: colors.dangerSoft},
  warning: {color: 'warning', ground: colors.warningSoft},
  success: {color: 'success', ground: colors.successSoft},
  info: {color: 'info', ground: colors.infoSoft},
} as const satisfies Record<string, {color: ColorName; ground: string}>;
export type Tone = keyof typeof tones;

export const space = {xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32} as const;

export const radius = {
  badge: 6,
  card: 12,
  field: 14,
  sheet: 20,
  pill: 999,
} as const;

export const TOUCH_TARGET = 44;

/** How far the phone's text size may enlarge a word that has no room to wrap. */
export const TIGHT_TEXT_SCALE = 1.15;

export const shadows = {
  card: '0 1px 4px rgba(27, 26, 25, 0.08)',
  floating: '0 2px 10px rgba(27, 26, 25, 0.18)',
} as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semibold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

export const typography = {
  title: {fontFamily: fonts.bold, fontSize: 22, lineHeight: 28},
  heading: {fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24},
  strong: {fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22},
  body: {fontFamily: fonts.regular, fontSize: 16, lineHeight: 22},
  label: {fontFamily: fonts.medium, fontSize: 14, lineHeight: 20},
  small: {fontFamily: fonts.regular, fontSize: 14, lineHeight: 20},
  badge: {fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16},
  caption: {fontFamily: fonts.regular, fontSize: 12, lineHeight: 16},
} as const satisfies Record<string, TextStyle>;

export const shapeColors = {
  plot: {stroke: colors.accent, fill: 'rgba(200, 72, 43, 0.18)', width: 3},
  zone: {stroke: colors.info, fill: 'rgba(31, 85, 176, 0.1)', width: 2},
} as const;
