import {sheetSchema, type Sheet} from '@lopin/domain/sheet';
import {instantSchema} from '@lopin/domain/wire';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {z} from 'zod';
import {recentCleared} from '../../redux/recentSlice';
import type {AppThunk} from '../../redux/store';
import type {Storage} from '../device/Device';
import {mergeSheets} from './mergeSheets';
import {recordKey, storedRecord} from './records';
import {takeTurns} from './takeTurns';

const cachedSheetSchema = z.object({
  sheet: sheetSchema,
  fetchedAt: instantSchema,
});
export type CachedSheet = z.infer<typeof cachedSheetSchema>;

const KEY_PREFIX = recordKey('sheet');

type Listener = (sheet: Sheet) => void;

/** The sheets that the phone keeps for offline use, one record each. */
export const sheetCacheOf = weakMapMemoize((storage: Storage) => {
  const recordOf = (cadastralRef: string) =>
    storedRecord(storage, 'sheet', cachedSheetSchema, cadastralRef);
  const listeners = new Set<Listener>();

  // One at a time, so that no merge reads a stale entry and no write outlives an eviction.
  const inTurn = takeTurns();

  return {
    read: (cadastralRef: string) => inTurn(recordOf(cadastralRef).read),

    store: (fresh: Sheet, now: Date) =>
      inTurn(async () => {
        const record = recordOf(fresh.plot.cadastralRef);
        const sheet = mergeSheets((await record.read())?.sheet, fresh);
        await record.write({sheet, fetchedAt: now.toISOString()});
        listeners.forEach(listener => listener(sheet));
      }),

    /** Evicts every other sheet, and gives the references still stored. */
    keepOnly: (wanted: string[]) =>
      inTurn(async () => {
        const stored = (await storage.keys())
          .filter(key => key.startsWith(KEY_PREFIX))
          .map(key => key.slice(KEY_PREFIX.length));
        const kept = new Set(stored.filter(ref => wanted.includes(ref)));
        await Promise.all(
          stored
            .filter(ref => !kept.has(ref))
            .map(ref => recordOf(ref).remove()),
        );
        return kept;
      }),

    onStored: (listener: Listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
  };
});

/** Forgets the history, sheets and reports. Saved plots are then fetched again. */
export const clearSheetCache =
  (): AppThunk<Promise<void>> =>
  async (dispatch, _getState, {device}) => {
    await sheetCacheOf(device.storage).keepOnly([]);
    dispatch(recentCleared());
    await device.sharing.forgetFiles();
  };
