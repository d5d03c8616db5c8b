import type {Position, Ring} from '@lopin/domain/geo';
import {TILE_PIXELS} from '@lopin/domain/layers';
import {BRAND_COLORS, ZONE_COLORS} from '@lopin/domain/palette';
import {area, rectClip} from 'clipper2-ts';
import polylabel from 'polylabel';
import type {ZoneShape} from '../atlas/read/shapes';
import {faded, type Pen} from './pen';

export type ZoneTag = {
  text: string;
  color: string;
  at: Position;
  width: number;
};

export const TAG_HEIGHT = 34;
const LETTER_SIZE = 21;
const LONGEST_CODE = 14;
// The least distance from a tag's middle to its zone's edge.
const ROOM = 13;

/** The roomiest spot of a zone where a tag of this width stays whole in the tile. */
const spotFor = (rings: Ring[], width: number): Position | null => {
  const [left, top] = [Math.ceil(width / 2), TAG_HEIGHT / 2];
  const visible = rectClip(
    {left, top, right: TILE_PIXELS - left, bottom: TILE_PIXELS - top},
    rings.map(ring =>
      ring.map(([x, y]) => ({x: Math.round(x), y: Math.round(y)})),
    ),
  ).sort((a, b) => Math.abs(area(b)) - Math.abs(area(a)));
  if (visible.length === 0) {
    return null;
  }
  const pole = polylabel(
    visible.map(path => path.map(({x, y}) => [x, y])),
    4,
  );
  return pole.distance >= ROOM ? [pole[0], pole[1]] : null;
};

/** Tints the zones, and returns their tags, which go on top of every layer. */
export const drawZones = (pen: Pen, zones: ZoneShape[]): ZoneTag[] =>
  zones.flatMap(({outline, zoneType, zoneCode}) => {
    const color = ZONE_COLORS[zoneType ?? 'other'];
    const rings = pen.ringsOf(outline);
    pen.trace(rings);
    pen.fill(faded(color, 0.2));
    pen.stroke(faded(color, 0.85), 3.5);

    const text =
      zoneCode.length > LONGEST_CODE
        ? `${zoneCode.slice(0, LONGEST_CODE - 1)}…`
        : zoneCode;
    const width = Math.max(TAG_HEIGHT, pen.widthOf(text, LETTER_SIZE) + 22);
    const at = spotFor(rings, width);
    return at ? [{text, color, at, width}] : [];
  });

export const drawZoneTags = (pen: Pen, tags: ZoneTag[]) => {
  for (const {text, color, at, width} of tags) {
    pen.context.beginPath();
    pen.context.roundRect(
      at[0] - width / 2,
      at[1] - TAG_HEIGHT / 2,
      width,
      TAG_HEIGHT,
      8,
    );
    pen.fill(BRAND_COLORS.surface);
    pen.stroke(color, 3);
    pen.write(text, at, {size: LETTER_SIZE, color: BRAND_COLORS.text});
  }
};
