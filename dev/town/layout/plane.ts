import type {Position, Ring} from '@lopin/domain/geo';

export const minus = (a: Position, b: Position): Position => [
  a[0] - b[0],
  a[1] - b[1],
];
export const dot = (a: Position, b: Position) => a[0] * b[0] + a[1] * b[1];
export const distance = (a: Position, b: Position) =>
  Math.sqrt((a[0] - b[0]) ** 2 + (a[1] - b[1]) ** 2);

export const step = (from: Position, way: Position, by: number): Position => [
  from[0] + way[0] * by,
  from[1] + way[1] * by,
];
export const midpoint = (a: Position, b: Position): Position => [
  (a[0] + b[0]) / 2,
  (a[1] + b[1]) / 2,
];

/** The unit vector from one position towards another. */
export const heading = (from: Position, to: Position): Position =>
  step([0, 0], minus(to, from), 1 / distance(from, to));
export const leftOf = ([x, y]: Position): Position => [-y, x];
export const turn = (way: Position, radians: number): Position =>
  step(step([0, 0], way, Math.cos(radians)), leftOf(way), Math.sin(radians));

export const meanOf = (positions: Position[]): Position =>
  positions.reduce<Position>(
    (sum, at) => step(sum, at, 1 / positions.length),
    [0, 0],
  );

export const areaOf = (ring: Ring) =>
  ring.reduce(
    (sum, at, index) => sum + dot(leftOf(ring.at(index - 1)!), at) / 2,
    0,
  );

export const closed = (ring: Ring): Ring => [...ring, ring[0]!];

export const rectangle = (
  centre: Position,
  along: Position,
  length: number,
  width: number,
): Ring =>
  (
    [
      [-0.5, -0.5],
      [0.5, -0.5],
      [0.5, 0.5],
      [-0.5, 0.5],
    ] as const
  ).map(([u, v]) =>
    step(step(centre, along, u * length), leftOf(along), v * width),
  );

export const ellipse = (
  centre: Position,
  along: Position,
  length: number,
  width: number,
): Ring =>
  Array.from({length: 48}, (_, index) => {
    const [u, v] = turn([0.5, 0], (index * Math.PI) / 24);
    return step(step(centre, along, u * length), leftOf(along), v * width);
  });
