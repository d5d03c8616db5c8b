import {differenceInMinutes} from 'date-fns/differenceInMinutes';
import {subMinutes} from 'date-fns/subMinutes';
import {useEffect, useReducer} from 'react';
import {useDevice} from '../../services/device/useDevice';

/** Counts down to `end`, rounding up: the last minute reads 1, not 0. */
export const useMinutesLeft = (end: string | null): number => {
  const {clock} = useDevice();
  const [, tick] = useReducer(ticks => ticks + 1, 0);
  const minutes = end
    ? differenceInMinutes(end, clock.now(), {roundingMethod: 'ceil'})
    : 0;

  useEffect(() => {
    if (end) {
      return clock.at(subMinutes(end, minutes - 1), tick);
    }
  }, [clock, end, minutes]);
  return minutes;
};
