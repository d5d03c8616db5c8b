import axios from 'axios';
import {openSession} from '../auth/session';
import {signOut} from '../auth/signOut';
import {openScreen} from '../navigation/rootNavigation';
import type {Device} from '../services/device/Device';
import {selectUser} from './accountSlice';
import {keepSlicesStored, readStoredSlices} from './persistence';
import {createStore, type AppStore} from './store';

// Longer than the server's own wait for its slowest source.
const TIMEOUT_MS = 40_000;

/** The store as the last launch left it, over the app's one HTTP client. */
export const openStore = async (device: Device) => {
  const http = axios.create({
    baseURL: device.apiUrl,
    timeout: TIMEOUT_MS,
    // A proxy's page must fail, rather than be stored as the server's answer.
    responseType: 'json',
    transitional: {silentJSONParsing: false},
  });
  const [session, slices] = await Promise.all([
    openSession(device, http, () => {
      store.dispatch(signOut());
      openScreen('SignIn', {reason: 'expired'});
    }),
    readStoredSlices(device.storage),
  ]);
  const store: AppStore = createStore({device, http, session}, slices);
  keepSlicesStored(store, device.storage);

  // The keychain outlives a reinstall, and a backup restores all but the keychain.
  if (session.isOpen() !== (selectUser(store.getState()) !== null)) {
    store.dispatch(signOut());
  }
  return store;
};
