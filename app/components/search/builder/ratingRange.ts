import type {Rating} from '@lopin/domain/energy';
import {ratingsBetween} from '@lopin/domain/search';

/** A tap outside the range stretches it, one on an end trims it, one inside keeps that class alone. */
export const rangeAfterTap = (range: Rating[], tapped: Rating): Rating[] => {
  const [min = tapped, max = tapped] = [range[0], range.at(-1)];
  if (!range.includes(tapped)) {
    return tapped < min
      ? ratingsBetween(tapped, max)
      : ratingsBetween(min, tapped);
  }
  const isEnd = tapped === min || tapped === max;
  return isEnd ? range.filter(rating => rating !== tapped) : [tapped];
};
