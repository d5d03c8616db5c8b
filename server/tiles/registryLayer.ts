import type {Outline} from '@lopin/domain/geo';
import {BRAND_COLORS, MAP_COLORS} from '@lopin/domain/palette';
import type {PlotShape} from '../atlas/read/shapes';
import {faded, type Pen} from './pen';

/** From here in, a house is large enough for edges and full-width lines. */
const STREET_ZOOM = 17;

const drawFootprints = (
  pen: Pen,
  outlines: Outline[],
  color: string,
  opacity: number,
) => {
  pen.context.fillStyle = faded(color, opacity);
  for (const outline of outlines) {
    pen.trace(pen.ringsOf(outline));
    pen.context.fill('evenodd');
    if (pen.zoom >= STREET_ZOOM) {
      pen.stroke(color, pen.zoom > STREET_ZOOM ? 1.5 : 1);
    }
  }
};

// Roofs show through, on the aerial map.
export const drawBuildings = (pen: Pen, outlines: Outline[]) =>
  drawFootprints(pen, outlines, MAP_COLORS.building, 0.6);

export const drawPools = (pen: Pen, outlines: Outline[]) =>
  drawFootprints(pen, outlines, MAP_COLORS.pool, 0.8);

/** Dark lines for the plain map, on a pale edge for the aerial one. */
export const drawBoundaries = (pen: Pen, plots: PlotShape[]) => {
  const rings = plots.flatMap(({outline}) => pen.ringsOf(outline));
  if (pen.zoom >= STREET_ZOOM) {
    const width = Math.min(2.4, 1.2 + (pen.zoom - STREET_ZOOM) * 0.4);
    pen.trace(rings);
    // A faint tint tells plots from streets.
    pen.fill(faded(MAP_COLORS.building, 0.08));
    pen.stroke(faded(BRAND_COLORS.surface, 0.62), width + 2.2);
    pen.stroke(faded(MAP_COLORS.boundary, 0.9), width);
    return;
  }
  // Lines over a pixel wide cost many times more, so the pale one is shifted instead.
  pen.context.translate(0.7, 0.7);
  pen.trace(rings);
  pen.stroke(faded(BRAND_COLORS.surface, 0.4), 1);
  pen.context.resetTransform();
  pen.trace(rings);
  pen.stroke(faded(MAP_COLORS.boundary, pen.zoom === 16 ? 0.5 : 0.32), 1);
};
