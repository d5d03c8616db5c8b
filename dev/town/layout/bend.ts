import type {Position, Ring} from '@lopin/domain/geo';
import type {Random} from '../random';
import {closed, minus, step} from './plane';

const WAVES = [
  {lengthM: 370, heightM: 10},
  {lengthM: 1270, heightM: 34},
];

/** Slides each position sideways, by a wave of its place along `axis`. */
const createShear = (axis: 0 | 1, knotM: number, random: Random) => {
  const waves = WAVES.map(wave => ({...wave, phase: random.between(0, 7)}));
  const shiftAt = (knot: number) =>
    waves.reduce(
      (sum, {lengthM, heightM, phase}) =>
        sum +
        heightM * Math.sin((2 * Math.PI * knot * knotM) / lengthM + phase),
      0,
    );
  const sideways: Position = axis === 0 ? [0, 1] : [1, 0];
  const move = (at: Position) => {
    const knot = Math.floor(at[axis] / knotM);
    const past = at[axis] / knotM - knot;
    return step(
      at,
      sideways,
      shiftAt(knot) * (1 - past) + shiftAt(knot + 1) * past,
    );
  };

  return (line: Position[]) => {
    const moved = [move(line[0]!)];
    for (let index = 1; index < line.length; index++) {
      const [from, to] = [line[index - 1]!, line[index]!];
      const [start, end] = [from[axis] / knotM, to[axis] / knotM];
      const way = Math.sign(end - start);
      const first = way > 0 ? Math.floor(start) + 1 : Math.ceil(start) - 1;
      for (let knot = first; (end - knot) * way > 0; knot += way) {
        moved.push(
          move(step(from, minus(to, from), (knot - start) / (end - start))),
        );
      }
      moved.push(move(to));
    }
    return moved;
  };
};

/**
 * Curves a plan drawn with straight lines. It is linear between knots and adds
 * a corner at each, so neighbours still meet exactly and areas are unchanged.
 */
export const createBend = (knotM: number, random: Random) => {
  const shearNorth = createShear(0, knotM, random);
  const shearEast = createShear(1, knotM, random);
  const line = (positions: Position[]) => shearEast(shearNorth(positions));
  return {
    line,
    point: (at: Position) => line([at])[0]!,
    ring: (ring: Ring): Ring => line(closed(ring)).slice(1),
  };
};

export type Bend = ReturnType<typeof createBend>;
