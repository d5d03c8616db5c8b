import assert from 'node:assert/strict';
import {toPosition, type Point} from '@lopin/domain/geo';
import {TILE_PIXELS} from '@lopin/domain/layers';
import {toWorld} from '@lopin/domain/mercator';
import sharp from 'sharp';
import {tileAt, tilePath} from '../../bench/harness/paths';

export const pathOf = (layers: string, point: Point, zoom: number) =>
  tilePath(layers, tileAt(point, zoom));

export const decode = (png: Buffer) =>
  sharp(png).ensureAlpha().raw().toBuffer();

/** The RGBA pixels of the square around a point, as far as its own tile holds it. */
export const pixelsAround = async (
  png: Buffer,
  point: Point,
  zoom: number,
  reach = 0,
) => {
  const pixels = await decode(png);
  const [columns, rows] = toWorld(toPosition(point)).map(world => {
    const middle = Math.floor(((world * 2 ** zoom) % 1) * TILE_PIXELS);
    return Array.from(
      {length: 2 * reach + 1},
      (_, step) => middle - reach + step,
    ).filter(index => index >= 0 && index < TILE_PIXELS);
  });
  return rows.flatMap(y =>
    columns.map(x => [
      ...pixels.subarray((y * TILE_PIXELS + x) * 4).subarray(0, 4),
    ]),
  );
};

export const hasHue = (pixel: number[], color: string) =>
  pixel[3] > 0 &&
  Buffer.from(color.slice(1), 'hex').every(
    (value, channel) => Math.abs(value - pixel[channel]) <= 16,
  );

export const assertHue = ([pixel]: number[][], color: string) =>
  assert.ok(hasHue(pixel, color), `${pixel} is not ${color}`);
