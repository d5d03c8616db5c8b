import {AxiosError} from 'axios';
import {showSections} from '../../app/components/plotSheet/showSections';
import {signedOut} from '../../app/redux/events';
import {plotViewed} from '../../app/redux/recentSlice';
import {createStore} from '../../app/redux/store';
import {
  clearSheetCache,
  sheetCacheOf,
} from '../../app/services/storage/sheetCache';
import {syncSheetCache} from '../../app/services/storage/sheetCacheSync';
import {memoryStorage} from '../support/memoryStorage';
import {
  aGeohazardReport,
  aPlot,
  aSection,
  aSheet,
  REF,
} from '../support/sheets';

const NOW = new Date('2027-01-07T12:00:00Z');
const refOf = (number: number) =>
  `81901000AB${String(number).padStart(4, '0')}`;
const sheetOf = (cadastralRef: string) => aSheet({}, aPlot({cadastralRef}));
const geohazard = aSection('ok', aGeohazardReport());

/** `refusals` holds the statuses that the server gives for a plot before its sheet. */
const aPhone = (
  saved: string[] = [],
  refusals: Record<string, number[]> = {},
) => {
  const storage = memoryStorage();
  const steps: string[] = [];
  const clock = {
    now: () => NOW,
    at: (_instant: Date, callback: () => void) => {
      steps.push('pause');
      setTimeout(callback);
      return () => {};
    },
  };
  const get = async (path: string) => {
    const ref = path.split('/')[2];
    steps.push(ref);
    const status = refusals[ref]?.shift();
    if (status) {
      throw Object.assign(new AxiosError(), {response: {status, headers: {}}});
    }
    return {data: sheetOf(ref)};
  };
  const sharing = {forgetFiles: async () => {}};
  const store = createStore(
    {device: {storage, clock, sharing}, http: {get}} as any,
    {
      saved: {plots: saved.map(plotRef => ({plotRef}) as any), searches: []},
    },
  );
  const cache = sheetCacheOf(storage);
  const settled = new Map();

  return {
    disk: storage.disk,
    store,
    cache,
    steps,
    asked: () => steps.splice(0).filter(step => step !== 'pause'),
    sync: (changes = {}) =>
      store.dispatch(
        syncSheetCache(
          {isOnline: true, isPro: false, settled, ...changes},
          new AbortController().signal,
        ),
      ),
    view: (ref: string) => {
      const sheet = sheetOf(ref);
      store.dispatch(
        plotViewed({plot: sheet.plot, viewedAt: NOW.toISOString()}),
      );
      return cache.store(sheet, NOW);
    },
  };
};

describe('a stored section', () => {
  const afterStoring = async (...versions: any[]) => {
    const {cache} = aPhone();
    versions.forEach(section => cache.store(aSheet({geohazard: section}), NOW));
    return (await cache.read(REF))!.sheet.sections.geohazard;
  };

  it('survives a failed, unfinished or partial one', async () => {
    const partial = aSection(
      'ok',
      aGeohazardReport({radonClass: null, failed: ['radon']}),
    );
    for (const worse of [
      aSection('unavailable'),
      aSection('loading'),
      partial,
    ]) {
      expect(await afterStoring(geohazard, worse)).toEqual(geohazard);
    }
  });

  it('gives way to a newer answer, even an empty one', async () => {
    expect(await afterStoring(geohazard, aSection('empty'))).toEqual(
      aSection('empty'),
    );
  });

  it('is erased by a lock, which a later failure does not keep', async () => {
    const [locked, failed] = [aSection('locked'), aSection('unavailable')];
    expect(await afterStoring(geohazard, locked)).toEqual(locked);
    expect(await afterStoring(locked, failed)).toEqual(failed);
  });

  it('is locked offline for a free user, and never for a Pro', () => {
    const shown = (section: any, isPro: boolean) =>
      showSections(aPlot(), aSheet({geohazard: section}).sections, {
        isPro,
        isCutOff: true,
        hasAnswer: false,
      }).geohazard;
    expect(shown(geohazard, false)).toMatchObject({
      status: 'locked',
      data: null,
    });
    expect(shown(aSection('locked'), true).status).toBe('unavailable');
  });
});

describe('the cache', () => {
  it('drops a corrupt entry', async () => {
    const {cache, disk} = aPhone();
    for (const text of [
      '{"version":0,"val',
      '{"version":0,"value":{"sheet":{}}}',
    ]) {
      disk.set(`lopin/sheet/${REF}`, text);
      expect(await cache.read(REF)).toBeNull();
      expect(disk.size).toBe(0);
    }
  });

  it('keeps the last 50 viewed sheets and every saved one', async () => {
    const {cache, disk, sync, view} = aPhone([refOf(1)]);
    for (let number = 1; number <= 53; number++) {
      await view(refOf(number));
    }
    await view(refOf(2));
    await sync({isOnline: false});
    expect(disk.size).toBe(51);
    const isKept = async (number: number) =>
      !!(await cache.read(refOf(number)));
    expect(await Promise.all([1, 2, 3, 4, 5].map(isKept))).toEqual([
      true,
      true,
      false,
      false,
      true,
    ]);
  });

  it('holds nothing once the user signs out', async () => {
    const {disk, store, sync, view} = aPhone([refOf(1)]);
    await view(refOf(1));
    view(refOf(2));
    store.dispatch(signedOut());
    await sync();
    expect(disk.size).toBe(0);
    expect(store.getState().recent.items).toEqual([]);
  });
});

describe('saved plots', () => {
  const [first, second] = [refOf(1), refOf(2)];

  it('are fetched one at a time, once, and again after the cache is cleared', async () => {
    const {asked, steps, store, sync} = aPhone([first, second]);
    await sync();
    expect(steps.splice(0)).toEqual([first, 'pause', second, 'pause']);
    await sync({settled: new Map()});
    expect(asked()).toEqual([]);
    await store.dispatch(clearSheetCache());
    await sync();
    expect(asked()).toEqual([first, second]);
  });

  it('are not held up by one that fails, which is tried again', async () => {
    const {asked, sync} = aPhone([first, second], {[first]: [503]});
    await sync();
    expect(asked()).toEqual([first, second, first]);
  });

  it('are asked for no more once they have left the plan', async () => {
    const {asked, sync} = aPhone([first], {[first]: [404]});
    await sync();
    await sync();
    expect(asked()).toEqual([first]);
  });

  it('are completed when their copy is unfinished, old, or locked for a Pro', async () => {
    const isFetched = async (section: any, isPro: boolean, storedAt = NOW) => {
      const {asked, cache, sync} = aPhone([REF]);
      await cache.store(aSheet({geohazard: section}), storedAt);
      await sync({isPro});
      return asked().length > 0;
    };
    expect(await isFetched(aSection('locked'), false)).toBe(false);
    expect(await isFetched(aSection('locked'), true)).toBe(true);
    expect(await isFetched(aSection('loading'), true)).toBe(true);
    expect(await isFetched(geohazard, true, new Date('2026-11-01'))).toBe(true);
  });
});
