import {splitRef} from '@lopin/domain/cadastralRef';
import type {Rating} from '@lopin/domain/energy';
import {toPosition, type Position} from '@lopin/domain/geo';
import {TILE_PIXELS} from '@lopin/domain/layers';
import {BRAND_COLORS, ENERGY_COLORS, MAP_COLORS} from '@lopin/domain/palette';
import type {PlotShape, RatedShape} from '../atlas/read/shapes';
import {faded, type Pen} from './pen';
import {meetsTag, type ZoneTag} from './planningLayer';

// A label depends on its plot and the zoom alone, so its halves meet across tiles.

/** No label reaches further than this from its plot's centre, in pixels. */
export const LABEL_REACH = 40;

const LARGEST_BADGE_RADIUS = 17;
const SMALLEST_BADGE_RADIUS = 10;
const DIGIT_WIDTH = 0.62;

const roomIn = (pen: Pen, {clearanceM}: PlotShape) =>
  clearanceM * pen.pixelsPerM;
const middleOf = (pen: Pen, {centroid}: PlotShape) =>
  pen.toPixels(toPosition(centroid));

const drawBadge = (pen: Pen, rating: Rating, at: Position, room: number) => {
  const radius = Math.min(
    LARGEST_BADGE_RADIUS,
    SMALLEST_BADGE_RADIUS + Math.max(0, pen.zoom - 16) * 3,
  );
  if (room < radius * (pen.zoom < 16 ? 1.1 : 0.7)) {
    return;
  }
  const {fill, text} = ENERGY_COLORS[rating];
  pen.context.beginPath();
  pen.context.arc(at[0], at[1], radius, 0, 2 * Math.PI);
  pen.fill(fill);
  pen.stroke(BRAND_COLORS.surface, radius / 7);
  pen.write(rating, at, {size: radius + 5, color: text});
};

/** A number that crosses the tile's edge always stays, since the next tile knows no such tag. */
const givesWay = (
  [x, y]: Position,
  width: number,
  size: number,
  tags: ZoneTag[],
) =>
  Math.min(x, TILE_PIXELS - x) > width / 2 + size / 4 &&
  Math.min(y, TILE_PIXELS - y) > size &&
  meetsTag(tags, [x, y], width + size / 2, size);

/** Each plot's energy letter and number, as far as it has room; the letter comes first. */
export const drawPlotLabels = (
  pen: Pen,
  numbered: PlotShape[],
  rated: RatedShape[],
  tags: ZoneTag[],
) => {
  const size = Math.min(25, Math.max(17, 19 + (pen.zoom - 17) * 2));
  const lettering = {
    size,
    color: MAP_COLORS.boundary,
    halo: faded(BRAND_COLORS.surface, 0.9),
  };
  // From afar only fields are numbered, or a few gardens would stand out at random.
  const leastRoom = size * (pen.zoom < 17 ? 1.4 : 0.75);
  const ratedRefs = new Set(rated.map(({cadastralRef}) => cadastralRef));
  const holdsBoth = (plot: PlotShape) =>
    numbered.length > 0 && roomIn(pen, plot) > size * 1.6;

  for (const plot of numbered) {
    const text = String(Number(splitRef(plot.cadastralRef).number));
    const width = text.length * size * DIGIT_WIDTH;
    const isRated = ratedRefs.has(plot.cadastralRef);
    if (
      isRated
        ? holdsBoth(plot)
        : roomIn(pen, plot) > Math.max(width / 2, leastRoom)
    ) {
      const [x, y] = middleOf(pen, plot);
      const at: Position = [x, isRated ? y + size : y];
      if (!givesWay(at, width, size, tags)) {
        pen.write(text, at, lettering);
      }
    }
  }
  for (const plot of rated) {
    const [x, y] = middleOf(pen, plot);
    const at: Position = [x, holdsBoth(plot) ? y - size / 2 : y];
    drawBadge(pen, plot.energyClass, at, roomIn(pen, plot));
  }
};
