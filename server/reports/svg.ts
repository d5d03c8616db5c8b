import type {Position, Ring} from '@lopin/domain/geo';
import {BRAND_COLORS} from '@lopin/domain/palette';
import type {Content} from 'pdfmake/interfaces';
import {FONT} from './look';

const place = ([x, y]: Position) => `${x.toFixed(2)} ${y.toFixed(2)}`;

/** Whatever overflows the drawing is cut off. */
export const drawing = (
  [width, height]: Position,
  parts: string[],
): Content => ({
  svg: `<svg width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${parts.join('')}</svg>`,
});

/** One path for all the rings, in which a ring inside another is a hole. */
export const shapes = (
  rings: Ring[],
  {fill = 'none', stroke = 'none', width = 0.5},
) => {
  const path = rings.map(ring => `M${ring.map(place).join('L')}Z`).join('');
  return `<path d="${path}" fill="${fill}" fill-rule="evenodd" stroke="${stroke}" stroke-width="${width}" stroke-linejoin="round"/>`;
};

type LabelLook = {
  size: number;
  color?: string;
  isBold?: boolean;
  degrees?: number;
};

/** Centred on `centre`. For figures and letters of our own: `text` is not escaped. */
export const label = (
  text: string,
  centre: Position,
  {size, color = BRAND_COLORS.text, isBold, degrees = 0}: LabelLook,
) =>
  `<text transform="translate(${place(centre)}) rotate(${degrees.toFixed(1)})" y="${size * 0.36}" text-anchor="middle" font-family="${FONT}" font-size="${size}" font-weight="${isBold ? 'bold' : 'normal'}" fill="${color}">${text}</text>`;
