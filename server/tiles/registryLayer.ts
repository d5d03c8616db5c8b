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
  const fill = faded(color, opacity);
  for (const outline of outlines) {
    pen.trace(pen.ringsOf(outline));
    pen.fill(fill);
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
  const outlines = plots.map(({outline}) => pen.ringsOf(outline));
  const strokeAll = (color: string, width: number) => {
    for (const rings of outlines) {
      pen.trace(rings);
      pen.stroke(color, width);
    }
  };

  if (pen.zoom < STREET_ZOOM) {
    // Lines over a pixel wide cost twice as much, so the pale one is shifted instead.
    pen.context.translate(0.7, 0.7);
    strokeAll(faded(BRAND_COLORS.surface, 0.4), 1);
    pen.context.resetTransform();
    strokeAll(faded(MAP_COLORS.boundary, pen.zoom === 16 ? 0.5 : 0.32), 1);
    return;
  }
  const width = Math.min(2.5, 1 + (pen.zoom - STREET_ZOOM) / 2);
  strokeAll(faded(BRAND_COLORS.surface, 0.45), width + 2);
  strokeAll(faded(MAP_COLORS.boundary, 0.85), width);
};
