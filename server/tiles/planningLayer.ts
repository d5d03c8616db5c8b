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

const TAG_HEIGHT = 34;
const TAG_EDGE = 3;
const LETTER_SIZE = 21;
const LONGEST_CODE = 14;
// The least distance from a tag's middle to its zone's edge.
const ROOM = 18;

export const meetsTag = (
  tags: ZoneTag[],
  [x, y]: Position,
  width: number,
  height: number,
) =>
  tags.some(
    tag =>
      Math.abs(tag.at[0] - x) < (tag.width + width) / 2 &&
      Math.abs(tag.at[1] - y) < (TAG_HEIGHT + height) / 2,
  );

/** The roomiest spot of a zone where a tag of this width stays whole in the tile. */
const spotFor = (rings: Ring[], width: number): Position | null => {
  const [left, top] = [
    Math.ceil(width / 2) + TAG_EDGE,
    TAG_HEIGHT / 2 + TAG_EDGE,
  ];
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
export const drawZones = (pen: Pen, zones: ZoneShape[]): ZoneTag[] => {
  const tags: ZoneTag[] = [];
  for (const {outline, zoneType, zoneCode} of zones) {
    const color = ZONE_COLORS[zoneType ?? 'other'];
    const rings = pen.ringsOf(outline);
    pen.trace(rings);
    pen.fill(faded(color, 0.18));
    pen.stroke(faded(color, 0.7), 3);

    const text =
      zoneCode.length > LONGEST_CODE
        ? `${zoneCode.slice(0, LONGEST_CODE - 1)}…`
        : zoneCode;
    const width = Math.max(TAG_HEIGHT, pen.widthOf(text, LETTER_SIZE) + 22);
    const at = spotFor(rings, width);
    if (at && !meetsTag(tags, at, width, TAG_HEIGHT)) {
      tags.push({text, color, at, width});
    }
  }
  return tags;
};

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
    pen.stroke(color, TAG_EDGE);
    pen.write(text, at, {size: LETTER_SIZE, color: BRAND_COLORS.text});
  }
};
