import {polygonsOf, type Position} from '@lopin/domain/geo';
import {select} from 'd3-selection';
import {tile} from 'd3-tile';
import type {ZoomTransform} from 'd3-zoom';
import type {MapShape, TileLayer} from '../../../app/services/device/MapView';
import {shapeColors} from '../../../app/styles/tokens';
import {toScreen, type Size} from './camera';

export type Scene = {tiles: TileLayer[]; shapes: MapShape[]};

const WORLD_CENTRE: Position = [0.5, 0.5];

const imagesOf = (layer: TileLayer, camera: ZoomTransform, size: Size) => {
  const grid = tile()
    .size(size)
    .scale(camera.k)
    .translate(camera.apply(WORLD_CENTRE))();
  const edge = (index: number, axis: 0 | 1) =>
    Math.round((index + grid.translate[axis]) * grid.scale);
  return grid
    .filter(([, , z]) => z >= layer.minZoom)
    .map(([x, y, z]) => ({
      url: layer.urlTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`),
      // Whole pixels, or hairlines show between tiles.
      box: `left:${edge(x, 0)}px;top:${edge(y, 1)}px;width:${edge(x + 1, 0) - edge(x, 0)}px;height:${edge(y + 1, 1) - edge(y, 1)}px`,
    }));
};

/** Moves the DOM itself, as a native map does, so that panning renders no component. */
export const drawScene = (
  element: HTMLElement,
  {tiles, shapes}: Scene,
  camera: ZoomTransform,
  size: Size,
) => {
  const root = select(element);
  root
    .select('.tiles')
    .selectAll<HTMLElement, TileLayer>('div')
    .data(tiles, layer => layer.id)
    .join('div')
    .selectAll<HTMLImageElement, {url: string}>('img')
    .data(
      layer => imagesOf(layer, camera, size),
      image => image.url,
    )
    .join(entering =>
      entering
        .append('img')
        .attr('alt', '')
        .attr('src', image => image.url)
        .on('error', ({target}) => ((target as HTMLElement).hidden = true)),
    )
    .attr('style', image => image.box);

  root
    .select('svg')
    .selectAll('path')
    .data(shapes)
    .join('path')
    .attr('data-tone', shape => shape.tone)
    .attr('fill', shape => shapeColors[shape.tone].fill)
    .attr('stroke', shape => shapeColors[shape.tone].stroke)
    .attr('stroke-width', shape => shapeColors[shape.tone].width)
    .attr('d', ({outline}) =>
      polygonsOf(outline)
        .flat()
        .map(
          ring => `M${ring.map(corner => toScreen(camera, corner)).join('L')}Z`,
        )
        .join(''),
    );

  for (const mark of element.querySelectorAll<HTMLElement>('.mark')) {
    const {lon, lat} = mark.dataset;
    const [x, y] = toScreen(camera, [Number(lon), Number(lat)]);
    mark.style.translate = `calc(${x}px - 50%) calc(${y}px - 50%)`;
  }
};
