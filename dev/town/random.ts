import {randomLcg, randomLogNormal} from 'd3-random';

/** Draws that depend on the seed alone. */
export const createRandom = (seed: number) => {
  const next = randomLcg(seed);
  const logNormal = randomLogNormal.source(next)(0, 1);
  const between = (min: number, max: number) => min + next() * (max - min);
  const integer = (min: number, max: number) =>
    Math.floor(between(min, max + 1));
  return {
    between,
    integer,
    chance: (probability: number) => next() < probability,
    /** A factor around 1, skewed upwards as prices and sizes are. */
    spread: (sigma: number) => logNormal() ** sigma,
    pick: <Item>(items: readonly Item[]) =>
      items[integer(0, items.length - 1)]!,
    shuffled: <Item>(items: readonly Item[]) =>
      items
        .map(item => ({item, rank: next()}))
        .sort((a, b) => a.rank - b.rank)
        .map(({item}) => item),
  };
};

export type Random = ReturnType<typeof createRandom>;
