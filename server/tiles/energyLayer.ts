import {ENERGY_COLORS} from '@lopin/domain/palette';
import type {RatedShape} from '../atlas/read/shapes';
import {faded, type Pen} from './pen';

// Any paler, and neighbouring classes are hard to tell apart.
const OPACITY = 0.68;

export const drawRatedPlots = (pen: Pen, plots: RatedShape[]) => {
  for (const {outline, energyClass} of plots) {
    pen.trace(pen.ringsOf(outline));
    pen.fill(faded(ENERGY_COLORS[energyClass].fill, OPACITY));
  }
};
