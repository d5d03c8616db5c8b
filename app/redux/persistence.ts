import type {Storage} from '../services/device/Device';
import {storedRecord} from '../services/storage/records';
import {accountStateSchema} from './accountSlice';
import {consentStateSchema} from './consentSlice';
import {preferencesSchema} from './preferencesSlice';
import {recentStateSchema} from './recentSlice';
import {savedStateSchema} from './savedSlice';
import type {AppStore, RootState} from './store';

const STORED_SLICES = [
  ['account', accountStateSchema],
  ['consent', consentStateSchema],
  ['preferences', preferencesSchema],
  ['recent', recentStateSchema],
  ['saved', savedStateSchema],
] as const;

export const readStoredSlices = async (
  storage: Storage,
): Promise<Partial<RootState>> => {
  const slices = await Promise.all(
    STORED_SLICES.map(async ([name, schema]) => [
      name,
      await storedRecord<unknown>(storage, name, schema).read(),
    ]),
  );
  return Object.fromEntries(slices.filter(([, value]) => value !== null));
};

export const keepSlicesStored = (store: AppStore, storage: Storage) => {
  let written = store.getState();
  store.subscribe(() => {
    const state = store.getState();
    for (const [name, schema] of STORED_SLICES) {
      if (state[name] !== written[name]) {
        storedRecord<unknown>(storage, name, schema)
          .write(state[name])
          .catch(console.warn);
      }
    }
    written = state;
  });
};
