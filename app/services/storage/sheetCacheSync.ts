import {isAnswered} from '@lopin/domain/sectionState';
import {differenceInDays} from 'date-fns/differenceInDays';
import type {AppThunk} from '../../redux/store';
import {toFailure} from '../api/failure';
import {createSheetLoader} from '../api/sheetLoader';
import type {Clock} from '../device/Device';
import {sheetCacheOf, type CachedSheet} from './sheetCache';

// Leaves most of the server's rate limit to what the user is doing.
const PAUSE_MS = 1500;
const PAUSE_AFTER_FAILURE_MS = 60_000;
const REFRESH_AFTER_DAYS = 30;

type Pass = {
  isOnline: boolean;
  isPro: boolean;
  /** What earlier passes have dealt with; `gone` is no longer on the plan. */
  settled: Map<string, 'stored' | 'gone'>;
};

const pause = (clock: Clock, ms: number, signal: AbortSignal) =>
  new Promise<void>(resolve => {
    const end = () => {
      cancel();
      signal.removeEventListener('abort', end);
      resolve();
    };
    const cancel = clock.at(new Date(clock.now().getTime() + ms), end);
    signal.addEventListener('abort', end);
  });

const isGoodCopy = (copy: CachedSheet | null, isPro: boolean, now: Date) =>
  copy !== null &&
  differenceInDays(now, copy.fetchedAt) < REFRESH_AFTER_DAYS &&
  Object.values(copy.sheet.sections).every(
    section => isAnswered(section) || (section.status === 'locked' && !isPro),
  );

/** Evicts sheets that are neither saved nor recent, then fetches the saved ones, one at a time. */
export const syncSheetCache =
  (
    {isOnline, isPro, settled}: Pass,
    signal: AbortSignal,
  ): AppThunk<Promise<void>> =>
  async (dispatch, getState, {device: {storage, clock}}) => {
    const cache = sheetCacheOf(storage);
    const saved = getState().saved.plots.map(({plotRef}) => plotRef);
    const recent = getState().recent.items.map(({plot}) => plot.cadastralRef);
    const stored = await cache.keepOnly([...saved, ...recent]);

    const queue = [
      ...saved.filter(ref => !stored.has(ref) && settled.get(ref) !== 'gone'),
      ...saved.filter(ref => stored.has(ref) && !settled.has(ref)),
    ];
    for (let ref; isOnline && !signal.aborted && (ref = queue.shift());) {
      if (isGoodCopy(await cache.read(ref), isPro, clock.now())) {
        settled.set(ref, 'stored');
        continue;
      }
      const failure = await dispatch(createSheetLoader(ref, signal))
        .load()
        .catch(toFailure);
      if (signal.aborted) {
        return;
      }
      if (failure && failure.status !== 404) {
        queue.push(ref);
        await pause(clock, PAUSE_AFTER_FAILURE_MS, signal);
      } else {
        settled.set(ref, failure ? 'gone' : 'stored');
        await pause(clock, PAUSE_MS, signal);
      }
    }
  };
