import type {Bounds, Position} from '@lopin/domain/geo';
import {TILE_POINTS} from '@lopin/domain/layers';
import {fromWorld, toWorld} from '@lopin/domain/mercator';
import {zoomIdentity, type ZoomTransform} from 'd3-zoom';
import type {Viewport} from '../../../app/services/device/MapView';

export type Size = [width: number, height: number];

/** The world's width in points, at the farthest and the nearest zoom. */
export const SCALE_RANGE: [number, number] = [
  TILE_POINTS * 2 ** 3,
  TILE_POINTS * 2 ** 20,
];

export const fitBounds = (bounds: Bounds, [width, height]: Size) => {
  const [left, top] = toWorld([bounds.west, bounds.north]);
  const [right, bottom] = toWorld([bounds.east, bounds.south]);
  return zoomIdentity
    .translate(width / 2, height / 2)
    .scale(
      Math.min(width / (right - left), height / (bottom - top), SCALE_RANGE[1]),
    )
    .translate(-(left + right) / 2, -(top + bottom) / 2);
};

export const toScreen = (camera: ZoomTransform, position: Position) =>
  camera.apply(toWorld(position));

export const fromScreen = (camera: ZoomTransform, pixel: Position) =>
  fromWorld(camera.invert(pixel));

export const viewportOf = (camera: ZoomTransform, size: Size): Viewport => {
  const [west, north] = fromScreen(camera, [0, 0]);
  const [east, south] = fromScreen(camera, size);
  return {
    bounds: {west, south, east, north},
    zoom: Math.log2(camera.k / TILE_POINTS),
  };
};
