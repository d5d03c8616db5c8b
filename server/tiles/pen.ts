import {createRequire} from 'node:module';
import {setImmediate} from 'node:timers/promises';
import {
  centreOf,
  metresPerDegree,
  polygonsOf,
  type Bounds,
  type Outline,
  type Position,
} from '@lopin/domain/geo';
import {TILE_PIXELS} from '@lopin/domain/layers';
import {tileBounds, toWorld, type Tile} from '@lopin/domain/mercator';
import {createCanvas, GlobalFonts} from '@napi-rs/canvas';
import {toPalettePng} from './palettePng';

GlobalFonts.registerFromPath(
  createRequire(import.meta.url).resolve(
    '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  ),
  'Inter',
);
// Each worker draws one tile at a time.
const context = createCanvas(TILE_PIXELS, TILE_PIXELS).getContext('2d');

export type Lettering = {size: number; color: string; halo?: string};

/** A `#RRGGBB` colour at an opacity from 0 to 1. */
export const faded = (color: string, opacity: number) =>
  color +
  Math.round(opacity * 255)
    .toString(16)
    .padStart(2, '0');

const trace = (paths: Position[][]) => {
  context.beginPath();
  for (const path of paths) {
    path.forEach(([x, y], index) =>
      index === 0 ? context.moveTo(x, y) : context.lineTo(x, y),
    );
  }
};

/** Starts a blank tile. Everything is drawn in its pixels. */
export const startTile = (tile: Tile) => {
  context.reset();
  context.lineJoin = 'round';
  context.textAlign = 'center';
  const count = 2 ** tile.z;
  const bounds = tileBounds(tile);
  const widthM =
    (bounds.east - bounds.west) * metresPerDegree(centreOf(bounds).lat).lon;
  const toPixels = (position: Position): Position => {
    const [x, y] = toWorld(position);
    return [
      (x * count - tile.x) * TILE_PIXELS,
      (y * count - tile.y) * TILE_PIXELS,
    ];
  };
  let fontSize = 0;
  const setFont = (size: number) => {
    if (size !== fontSize) {
      fontSize = size;
      context.font = `${size}px Inter`;
    }
  };

  return {
    context,
    zoom: tile.z,
    pixelsPerM: TILE_PIXELS / widthM,

    /** What lies this close to the tile may reach into it. */
    boundsWithin: (pixels: number): Bounds => {
      const lon = ((bounds.east - bounds.west) * pixels) / TILE_PIXELS;
      const lat = ((bounds.north - bounds.south) * pixels) / TILE_PIXELS;
      return {
        west: bounds.west - lon,
        south: bounds.south - lat,
        east: bounds.east + lon,
        north: bounds.north + lat,
      };
    },

    toPixels,
    ringsOf: (outline: Outline) =>
      polygonsOf(outline).flatMap(rings =>
        rings.map(ring => ring.map(toPixels)),
      ),

    /** Sets the shape that `fill` and `stroke` then draw. */
    trace,
    fill: (color: string) => {
      context.fillStyle = color;
      context.fill('evenodd');
    },
    stroke: (color: string, width: number) => {
      context.strokeStyle = color;
      context.lineWidth = width;
      context.stroke();
    },

    widthOf: (text: string, size: number) => {
      setFont(size);
      return context.measureText(text).width;
    },
    /** Centres capitals and digits on a position. */
    write: (text: string, [x, y]: Position, {size, color, halo}: Lettering) => {
      setFont(size);
      const baseline = y + size * 0.365;
      if (halo) {
        context.strokeStyle = halo;
        context.lineWidth = size / 4;
        context.strokeText(text, x, baseline);
      }
      context.fillStyle = color;
      context.fillText(text, x, baseline);
    },

    toPng: async (): Promise<Uint8Array> => {
      const {data} = context.getImageData(0, 0, TILE_PIXELS, TILE_PIXELS);
      const png = toPalettePng(data, TILE_PIXELS);
      // Earlier tiles' pixels are freed only when the event loop turns, and a busy worker's never does.
      await setImmediate();
      return png;
    },
  };
};

export type Pen = ReturnType<typeof startTile>;
