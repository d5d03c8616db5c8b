import {toPoint, type Bounds} from '@lopin/domain/geo';
import {pointer, select} from 'd3-selection';
import {zoom, zoomTransform} from 'd3-zoom';
import type {MapViewProps} from '../../../app/services/device/MapView';
import {
  fitBounds,
  fromScreen,
  SCALE_RANGE,
  viewportOf,
  type Size,
} from './camera';
import {drawScene, type Scene} from './drawScene';

const TAP_SLOP_PX = 4;

/** Gives an element a camera, gestures and the scene that `current` describes. */
export const attachSurface = (
  element: HTMLElement,
  current: () => Scene & MapViewProps,
) => {
  let size: Size = [0, 0];
  let wanted: Bounds | null = current().initialBounds;
  const camera = () => zoomTransform(element);
  const draw = () =>
    size[0] > 0 && drawScene(element, current(), camera(), size);

  const gestures = zoom<HTMLElement, unknown>()
    .scaleExtent(SCALE_RANGE)
    .clickDistance(TAP_SLOP_PX)
    .on('zoom', draw)
    .on('end', () => {
      const viewport = viewportOf(camera(), size);
      element.dataset.viewport = JSON.stringify(viewport);
      current().onViewportChange?.(viewport);
    });

  const surface = select(element);
  if (!current().isStill) {
    surface.call(gestures).on('dblclick.zoom', null);
  }
  surface.on('click', (event: MouseEvent) => {
    if (!(event.target as Element).closest('button')) {
      current().onPress?.(toPoint(fromScreen(camera(), pointer(event))));
    }
  });

  // A move asked for before the first layout waits for it.
  const layOut = () => {
    const {clientWidth, clientHeight} = element;
    if (clientWidth === 0 || clientHeight === 0) {
      return;
    }
    const recentred = camera().translate(
      (clientWidth - size[0]) / 2 / camera().k,
      (clientHeight - size[1]) / 2 / camera().k,
    );
    size = [clientWidth, clientHeight];
    const next = wanted ? fitBounds(wanted, size) : recentred;
    wanted = null;
    surface.call(gestures.transform, next);
  };
  const observer = new ResizeObserver(layOut);
  observer.observe(element);

  return {
    draw,
    show: (bounds: Bounds) => {
      wanted = bounds;
      layOut();
    },
    detach: () => observer.disconnect(),
  };
};
