import {setImmediate, setTimeout} from 'node:timers/promises';

const SLICE_MS = 10;
/** An urgent job that has been silent this long is waiting for its source. */
const URGENT_SILENCE_MS = 30;

let urgentWorkedAt = -Infinity;

/**
 * Jobs share the loader's one thread by working in slices, and stand aside
 * while an urgent one has work to do. Returns a job's `forEach`.
 */
export const pacedLoop = (isUrgent: boolean) => {
  let sliceEndsAt = 0;

  const giveWay = async () => {
    if (isUrgent) {
      urgentWorkedAt = performance.now();
    }
    await setImmediate();
    while (
      !isUrgent &&
      performance.now() - urgentWorkedAt < URGENT_SILENCE_MS
    ) {
      await setTimeout(URGENT_SILENCE_MS);
    }
    sliceEndsAt = performance.now() + SLICE_MS;
  };

  return async <Item>(items: Iterable<Item>, visit: (item: Item) => void) => {
    for (const item of items) {
      if (performance.now() > sliceEndsAt) {
        await giveWay();
      }
      visit(item);
    }
  };
};
