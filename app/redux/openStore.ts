import axios from 'axios';
import type {Device} from '../services/device/Device';
import {keepSlicesStored, readStoredSlices} from './persistence';
import {createStore} from './store';

// Longer than the server's own wait for its slowest source.
const TIMEOUT_MS = 40_000;

/** The store as the last launch left it, over the app's one HTTP client. */
export const openStore = async (device: Device) => {
  const http = axios.create({baseURL: device.apiUrl, timeout: TIMEOUT_MS});
  const store = createStore(
    {device, http},
    await readStoredSlices(device.storage),
  );
  keepSlicesStored(store, device.storage);
  return store;
};
