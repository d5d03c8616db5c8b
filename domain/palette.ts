import type {Rating} from './energy';
import type {ZoneType} from './planning';

// Colours that the app, the tiles and the report must agree on.

export const BRAND_COLORS = {
  accent: '#C8482B',
  accentText: '#A83A20',
  accentSoft: '#FCEEE9',
  text: '#1B1A19',
  muted: '#66625E',
  hairline: '#E6E3E0',
  fill: '#F5F4F2',
  surface: '#FFFFFF',
} as const;

export const MEANING_COLORS = {
  danger: '#B3261E',
  dangerSoft: '#FCECEA',
  warning: '#7A4E00',
  warningSoft: '#FFF3D6',
} as const;

export type Swatch = {fill: string; text: string};
const light = (fill: string): Swatch => ({fill, text: '#000000'});
const dark = (fill: string): Swatch => ({fill, text: '#FFFFFF'});

export const ENERGY_COLORS: Record<Rating, Swatch> = {
  A: light('#00A06D'),
  B: light('#52B153'),
  C: light('#A5CC74'),
  D: light('#F4E70F'),
  E: light('#F0B40F'),
  F: light('#EB8235'),
  G: dark('#D7221F'),
};

export const GHG_COLORS: Record<Rating, Swatch> = {
  A: light('#A4DBF8'),
  B: light('#8CB4D3'),
  C: light('#7792B1'),
  D: dark('#606F8F'),
  E: dark('#4D5271'),
  F: dark('#393551'),
  G: dark('#281B35'),
};

export const ZONE_COLORS: Record<ZoneType | 'other', string> = {
  U: '#D6336C',
  AU: '#F08C00',
  A: '#E0C200',
  N: '#2F9E44',
  other: '#7A7FA6',
};

export const MAP_COLORS = {
  boundary: '#6B4A3A',
  building: '#D9A58F',
  pool: '#4DB8E8',
  flood: '#2F6FDE',
  clayLow: '#F2DF8C',
  clayMedium: '#E8A95B',
  clayHigh: '#B85C38',
} as const;
