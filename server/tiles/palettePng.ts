/* eslint-disable no-bitwise -- a pixel is four bytes read as one number */
import {crc32, deflateSync} from 'node:zlib';

// A palette makes a tile a quarter of the size. An image library takes longer
// to choose one than the tile takes to draw, and drops rare colours such as a pool's.
// Those that accept ours compress in JavaScript, which makes a tile half as slow again.

const MAX_COLOURS = 256;
/** A colour this common is a fill, and stays exact so that no seam shows between tiles. */
const FILL_PIXELS = 600;
/** How far any other colour may be moved, over channels of 0 to 255. */
const TOLERANCE = 22;
const SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const EIGHT_BIT_PALETTE = [8, 3, 0, 0, 0];

/** The top five bits of each channel. */
const binOf = (pixel: number) =>
  ((pixel >>> 3) & 0x1f) |
  ((pixel >>> 6) & 0x3e0) |
  ((pixel >>> 9) & 0x7c00) |
  ((pixel >>> 12) & 0xf8000);
const BIN_COUNT = 2 ** 20;
const counts = new Uint32Array(BIN_COUNT);
const samples = new Int32Array(BIN_COUNT);
const indexes = new Uint8Array(BIN_COUNT);

const binsByFrequency = (pixels: Int32Array) => {
  const used: number[] = [];
  counts.fill(0);
  for (let at = 0; at < pixels.length; at++) {
    const pixel = pixels[at]!;
    const bin = binOf(pixel);
    if (counts[bin]!++ === 0) {
      used.push(bin);
      samples[bin] = pixel;
    } else if (at > 1 && pixel === pixels[at - 1] && pixel === pixels[at - 2]) {
      samples[bin] = pixel;
    }
  }
  return used.sort((a, b) => counts[b]! - counts[a]!);
};

/** Weighted by opacity, since the hue of a faint pixel hardly shows. */
const colourOf = (pixel: number) => {
  const [red, green, blue] = [
    pixel & 255,
    (pixel >> 8) & 255,
    (pixel >> 16) & 255,
  ];
  const alpha = pixel >>> 24;
  const weight = alpha / 255;
  return {
    rgb: [red, green, blue],
    r: (red * weight) | 0,
    g: (green * weight) | 0,
    b: (blue * weight) | 0,
    alpha,
  };
};

/** Commonest first, each colour takes a close entry or makes its own. Fills `indexes`. */
const choosePalette = (pixels: Int32Array) => {
  const palette: ReturnType<typeof colourOf>[] = [];
  for (const bin of binsByFrequency(pixels)) {
    const colour = colourOf(samples[bin]!);
    const tolerated = counts[bin]! < FILL_PIXELS ? TOLERANCE ** 2 : 0;
    let least = Infinity;
    for (
      let index = 0;
      index < palette.length && least > tolerated / 2;
      index++
    ) {
      const {r, g, b, alpha} = palette[index]!;
      const gap =
        (r - colour.r) ** 2 +
        (g - colour.g) ** 2 +
        (b - colour.b) ** 2 +
        (alpha - colour.alpha) ** 2;
      if (gap < least) {
        least = gap;
        indexes[bin] = index;
      }
    }
    if (least > tolerated && palette.length < MAX_COLOURS) {
      indexes[bin] = palette.push(colour) - 1;
    }
  }
  return palette;
};

const uint32 = (value: number) => {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
};

const chunk = (type: string, data: Uint8Array | number[]) => {
  const body = Buffer.concat([Buffer.from(type), Buffer.from(data)]);
  return [uint32(data.length), body, uint32(crc32(body))];
};

/** Encodes a square of RGBA pixels. */
export const toPalettePng = (rgba: Uint8ClampedArray, side: number): Buffer => {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, side * side);
  const palette = choosePalette(pixels);
  // Each row starts with its filter, which stays 0 for none.
  const rows = Buffer.alloc(side * (side + 1));
  for (let row = 0; row < side; row++) {
    for (let at = row * side; at < (row + 1) * side; at++) {
      rows[at + row + 1] = indexes[binOf(pixels[at]!)]!;
    }
  }
  return Buffer.concat([
    SIGNATURE,
    ...chunk('IHDR', [...uint32(side), ...uint32(side), ...EIGHT_BIT_PALETTE]),
    ...chunk(
      'PLTE',
      palette.flatMap(({rgb}) => rgb),
    ),
    ...chunk(
      'tRNS',
      palette.map(({alpha}) => alpha),
    ),
    ...chunk('IDAT', deflateSync(rows, {level: 3})),
    ...chunk('IEND', []),
  ]);
};
