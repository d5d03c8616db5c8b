import type {Position, Ring} from '@lopin/domain/geo';
import type {Lettering, Pen} from '../../server/tiles/pen';
import {distance, heading, step} from '../town/layout/plane';

const NAME_SPACING = 900;

export const fillRing = (pen: Pen, ring: Ring, color: string) => {
  pen.trace([ring.map(pen.toPixels)]);
  pen.fill(color);
};

export const strokeLine = (
  pen: Pen,
  line: Position[],
  color: string,
  width: number,
) => {
  pen.context.lineCap = 'round';
  pen.trace([line.map(pen.toPixels)]);
  pen.stroke(color, width);
};

/** Writes a name along a line, upright, as many times as it has room for. */
export const writeAlong = (
  pen: Pen,
  name: string,
  line: Position[],
  lettering: Lettering,
) => {
  const points = line.map(pen.toPixels);
  let length = 0;
  const legs = points.slice(1).map((to, index) => {
    const from = points[index]!;
    length += distance(from, to);
    return {to, way: heading(from, to), end: length};
  });
  const placeAt = (along: number) => {
    const {to, way, end} = legs.find(leg => leg.end >= along)!;
    return {at: step(to, way, along - end), way};
  };

  const width = pen.widthOf(name, lettering.size);
  const count = length > width + 40 ? Math.ceil(length / NAME_SPACING) : 0;
  for (let repeat = 0; repeat < count; repeat++) {
    const middle = (length * (repeat + 0.5)) / count;
    const sign = placeAt(middle).way[0] < 0 ? -1 : 1;
    [...name].forEach((letter, index) => {
      const offset =
        pen.widthOf(name.slice(0, index + 1), lettering.size) -
        pen.widthOf(letter, lettering.size) / 2;
      const {at, way} = placeAt(middle + sign * (offset - width / 2));
      pen.context.translate(...at);
      pen.context.rotate(Math.atan2(sign * way[1], sign * way[0]));
      pen.write(letter, [0, 0], lettering);
      pen.context.resetTransform();
    });
  }
};
