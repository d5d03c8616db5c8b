import type {NeighbourhoodPrices, Period} from '@lopin/domain/sale';

type HomeType = NeighbourhoodPrices['propertyType'];
/** The prices per m² of the homes sold within a distance, in any order. */
export type PriceFinder = (type: HomeType, radiusM: number) => number[];

const HOME_TYPES: HomeType[] = ['house', 'flat'];
const RADII_M = [100, 250, 500, 1000, 2000];
// The circle stops growing here: a wider one would mix in other streets' prices.
const ENOUGH_SALES = 15;
// Under this, quartiles are anecdotes.
const MIN_SALES = 5;
// The official statistics' threshold for a recording error.
const MAX_PRICE_PER_M2 = 100_000;

export const isComparable = (pricePerM2: number | null): boolean =>
  pricePerM2 !== null && pricePerM2 < MAX_PRICE_PER_M2;

const quantile = (sorted: Float64Array, share: number): number => {
  const rank = (sorted.length - 1) * share;
  const below = sorted[Math.floor(rank)] ?? NaN;
  const above = sorted[Math.ceil(rank)] ?? NaN;
  return Math.round(below + (above - below) * (rank % 1));
};

/** The smallest circle with enough sales, or else the smallest that holds them all. */
const nearestSales = (type: HomeType, pricesWithin: PriceFinder) => {
  let best = {radiusM: 0, prices: [] as number[]};
  for (const radiusM of RADII_M) {
    const prices = pricesWithin(type, radiusM);
    if (prices.length > best.prices.length) {
      best = {radiusM, prices};
    }
    if (prices.length >= ENOUGH_SALES) {
      break;
    }
  }
  return best;
};

export const neighbourhoodPrices = (
  pricesWithin: PriceFinder,
  period: Period,
): NeighbourhoodPrices[] =>
  HOME_TYPES.flatMap(propertyType => {
    const {radiusM, prices} = nearestSales(propertyType, pricesWithin);
    if (prices.length < MIN_SALES) {
      return [];
    }
    const sorted = Float64Array.from(prices).sort();
    return {
      propertyType,
      count: prices.length,
      radiusM,
      period,
      lowerQuartile: quantile(sorted, 0.25),
      median: quantile(sorted, 0.5),
      upperQuartile: quantile(sorted, 0.75),
    };
  });
