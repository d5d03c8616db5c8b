import type {Position, Ring} from '@lopin/domain/geo';

type Side = {from: Position; to: Position; length: number};

// A boundary has a vertex wherever a neighbour's meets it, without turning there.
const MAX_BEND = (6 * Math.PI) / 180;

export const headingOf = ({from, to}: Side) =>
  Math.atan2(to[1] - from[1], to[0] - from[0]);

const continues = (side: Side, next: Side) =>
  Math.cos(headingOf(side) - headingOf(next)) > Math.cos(MAX_BEND);

const join = (side: Side, next: Side): Side => ({
  from: side.from,
  to: next.to,
  length: side.length + next.length,
});

/** The straight stretches of a closed, projected ring. */
export const sidesOf = (ring: Ring): Side[] => {
  const sides: Side[] = [];
  ring.slice(1).forEach((to, index) => {
    const from = ring[index]!;
    const edge = {
      from,
      to,
      length: Math.hypot(to[0] - from[0], to[1] - from[1]),
    };
    const last = sides.at(-1);
    if (edge.length > 0) {
      sides.push(
        last && continues(last, edge) ? join(sides.pop()!, edge) : edge,
      );
    }
  });
  const [first, last] = [sides[0], sides.at(-1)];
  return first && last && first !== last && continues(last, first)
    ? [join(last, first), ...sides.slice(1, -1)]
    : sides;
};

/** 1 when the ring's inside lies a quarter turn on from each side's heading, else -1. */
export const windingOf = (sides: Side[]) =>
  Math.sign(
    sides.reduce(
      (sum, {from, to}) => sum + from[0] * to[1] - to[0] * from[1],
      0,
    ),
  );
