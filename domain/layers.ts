import {z} from 'zod';
import {queryNumber} from './wire';

/** Drawn from the atlas into one image, bottom first. */
export const ATLAS_LAYERS = ['planning', 'energy', 'registry'] as const;
export type AtlasLayer = (typeof ATLAS_LAYERS)[number];

export const LAYERS = ['registry', 'energy', 'risks', 'planning'] as const;
export type Layer = (typeof LAYERS)[number];

export const MIN_ATLAS_ZOOM = 15;
export const MIN_RISK_ZOOM = 11;
export const MAX_TILE_ZOOM = 21;

/** A tile covers 256 points and holds twice as many pixels, for dense screens. */
export const TILE_POINTS = 256;
export const TILE_PIXELS = 512;

/** Names joined by commas, in any order. */
export const atlasLayersSchema = z
  .string()
  .transform(text => text.split(','))
  .pipe(z.array(z.enum(ATLAS_LAYERS)))
  .transform(names => ATLAS_LAYERS.filter(layer => names.includes(layer)));

const wholeNumber = (min: number, max: number) =>
  queryNumber(min, max).pipe(z.int());

export const tileSchemaFrom = (minZoom: number) =>
  z
    .object({
      z: wholeNumber(minZoom, MAX_TILE_ZOOM),
      x: wholeNumber(0, 2 ** MAX_TILE_ZOOM),
      y: wholeNumber(0, 2 ** MAX_TILE_ZOOM),
    })
    .refine(tile => tile.x < 2 ** tile.z, {path: ['x'], error: 'Off the map'})
    .refine(tile => tile.y < 2 ** tile.z, {path: ['y'], error: 'Off the map'});

export const boundsQuerySchema = z.object({
  west: queryNumber(-180, 180),
  south: queryNumber(-90, 90),
  east: queryNumber(-180, 180),
  north: queryNumber(-90, 90),
});

/** The answer of `GET /tiles/{layers}/state`, for the area on screen. */
export const tileStateSchema = z.object({
  state: z.enum(['ready', 'loading', 'unavailable']),
  /** When the area's newest data arrived, in ms; 0 for none. A rise means new tiles. */
  revision: z.number(),
});
export type TileState = z.infer<typeof tileStateSchema>;
