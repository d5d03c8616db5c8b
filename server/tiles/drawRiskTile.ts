import {TILE_PIXELS} from '@lopin/domain/layers';
import type {Tile} from '@lopin/domain/mercator';
import {MAP_COLORS} from '@lopin/domain/palette';
import {loadImage} from '@napi-rs/canvas';
import {faded, startTile} from './pen';

/** `clay` and `flood` are the provider's images of `source`, the tile or one that holds it. */
type Order = {tile: Tile; source: Tile; clay: Uint8Array; flood: Uint8Array};

const OPACITY = 0.45;

/** A worker's task: floods in our own blue, over clay in the provider's three shades. */
const drawRiskTile = async ({tile, source, clay, flood}: Order) => {
  const images = {clay: await loadImage(clay), flood: await loadImage(flood)};
  const {context, toPng} = startTile(tile);
  const scale = 2 ** (tile.z - source.z);
  const place = [
    (source.x * scale - tile.x) * TILE_PIXELS,
    (source.y * scale - tile.y) * TILE_PIXELS,
    scale * TILE_PIXELS,
    scale * TILE_PIXELS,
  ] as const;
  const wash = (operation: 'source-in' | 'destination-in', color: string) => {
    context.globalCompositeOperation = operation;
    context.fillStyle = color;
    context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
  };

  context.drawImage(images.flood, ...place);
  wash('source-in', MAP_COLORS.flood);
  context.globalCompositeOperation = 'destination-over';
  context.drawImage(images.clay, ...place);
  wash('destination-in', faded('#000000', OPACITY));
  return toPng();
};

export default drawRiskTile;
