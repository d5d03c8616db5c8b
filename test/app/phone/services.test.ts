import {AppState} from 'react-native';
import {releaseApiUrl} from '../../../app/config/apiUrl';
import {createClock} from '../../../app/services/device/createClock';
import {createConnectivity} from '../../../app/services/device/phone/connectivity';
import {createLocator} from '../../../app/services/device/phone/location';
import {createSharing} from '../../../app/services/device/phone/sharing';
import {
  createSecureStorage,
  createStorage,
} from '../../../app/services/device/phone/storage';
import {createStreetImagery} from '../../../app/services/device/phone/streetImagery';

const POINT = {lat: 48.5, lon: 2.25};

afterEach(() => jest.useRealTimers());

test('location tells a position, a refusal and a failure apart', async () => {
  const locate = getCurrentPosition =>
    createLocator({setRNConfiguration() {}, getCurrentPosition}).locate();
  const failWith = code => (_found, fail) => fail({code, PERMISSION_DENIED: 1});

  expect(
    await locate(found => found({coords: {latitude: 48.5, longitude: 2.25}})),
  ).toEqual({status: 'found', point: POINT});
  expect(await locate(failWith(1))).toEqual({status: 'denied'});
  expect(await locate(failWith(3))).toEqual({status: 'unavailable'});
});

test('a rough position serves when there is no precise one, but not after a refusal', async () => {
  const locateAfter = code =>
    createLocator({
      setRNConfiguration() {},
      getCurrentPosition: (found, fail, {enableHighAccuracy}) =>
        enableHighAccuracy
          ? fail({code, PERMISSION_DENIED: 1})
          : found({coords: {latitude: 48.5, longitude: 2.25}}),
    }).locate();
  expect(await locateAfter(3)).toEqual({status: 'found', point: POINT});
  expect(await locateAfter(1)).toEqual({status: 'denied'});
});

test('connectivity is read again when the app comes back', () => {
  const netInfo = {configure() {}, refresh: jest.fn()};
  createConnectivity(netInfo);
  ['background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(netInfo.refresh).toHaveBeenCalledTimes(1);
});

test('connectivity calls no third party, and unknown is not offline', () => {
  const netInfo = {
    configure: jest.fn(),
    addEventListener: report =>
      [null, false, true].forEach(isConnected => report({isConnected})),
  };
  const listener = jest.fn();
  createConnectivity(netInfo).subscribe(listener);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
  expect(netInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(
    false,
  );
});

test('a file is shared from the cache under a plain name, and cancelling is no error', async () => {
  const share = {open: jest.fn()};
  const files = {dirs: {CacheDir: '/cache'}, writeFile: jest.fn()};
  await createSharing(share, files, {}).shareFile({
    name: '../été 1.pdf',
    mimeType: 'application/pdf',
    bytes: Uint8Array.of(37, 255),
  });
  expect(files.writeFile).toHaveBeenCalledWith(
    '/cache/shared/..__t__1.pdf',
    'Jf8=',
    'base64',
  );
  expect(share.open).toHaveBeenCalledWith({
    url: 'file:///cache/shared/..__t__1.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

test('forgetting shared files removes their folder, if there is one', async () => {
  const files = {dirs: {CacheDir: '/cache'}, unlink: jest.fn()};
  for (const isThere of [false, true]) {
    await createSharing(
      {},
      {...files, exists: async () => isThere},
      {},
    ).forgetFiles();
  }
  expect(files.unlink.mock.calls).toEqual([['/cache/shared']]);
});

test('a slow write does not land after a later one, nor does a failed one block it', async () => {
  let stored;
  const storage = createStorage({
    getItem: async () => stored,
    removeItem: () => Promise.reject(new Error('disk')),
    setItem: async (_key, value) => {
      await new Promise(resolve =>
        setTimeout(resolve, value === 'old' ? 20 : 0),
      );
      stored = value;
    },
  });
  await Promise.allSettled([
    storage.set('key', 'old'),
    storage.remove('other'),
    storage.set('key', 'new'),
  ]);
  expect(await storage.get('key')).toBe('new');
});

test('tokens stay on this device, and a missing one reads as null', async () => {
  const entries = new Map();
  const store = createSecureStorage({
    ACCESSIBLE: {AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device'},
    STORAGE_TYPE: {},
    setGenericPassword: async (_user, password, options) =>
      entries.set(options.service, {password, ...options}),
    getGenericPassword: async ({service}) => entries.get(service) ?? false,
    resetGenericPassword: async ({service}) => entries.delete(service),
  });
  await store.set('tokens', 'secret');
  expect(await store.get('tokens')).toBe('secret');
  expect(entries.get('tokens').accessible).toBe('this device');
  await store.remove('tokens');
  expect(await store.get('tokens')).toBeNull();
});

test('imagery is "none" only when the platform says so', async () => {
  const coverage = hasImagery =>
    createStreetImagery({hasImagery}, {}).coverageAt(POINT);
  expect(await coverage(async (lat, lon) => lat === 48.5 && lon === 2.25)).toBe(
    'available',
  );
  expect(await coverage(async () => false)).toBe('none');
  expect(await coverage(() => Promise.reject(new Error('timeout')))).toBe(
    'unknown',
  );
});

test.each([
  ['ios', '18.4', 'available', 'maps.apple.com'],
  ['ios', '26.0.1', 'available', 'maps.apple.com'],
  ['ios', '18.3.2', 'available', 'www.google.com'],
  ['ios', '26.0', 'unknown', 'www.google.com'],
  ['android', 36, 'available', 'www.google.com'],
])('on %s %s, %s imagery opens on %s', (OS, Version, coverage, host) => {
  const link = createStreetImagery({}, {OS, Version}).linkTo(POINT, coverage);
  expect(link).toMatch(new RegExp(`^https://${host}/.*48.5(,|%2C)2.25$`));
});

test('an alarm rings once, also when the phone slept through it', () => {
  jest.useFakeTimers();
  let time = 0;
  let wake;
  const clock = createClock(
    () => new Date(time),
    listener => {
      wake = listener;
      return () => (wake = () => {});
    },
  );
  const ring = jest.fn();
  const inAMonth = 31 * 86_400_000;
  clock.at(new Date(inAMonth), ring);
  jest.advanceTimersByTime(120_000);
  expect(ring).not.toHaveBeenCalled();

  time = inAMonth;
  wake();
  wake();
  jest.advanceTimersByTime(120_000);
  expect(ring).toHaveBeenCalledTimes(1);
});

test('a release talks to its server over https only', () => {
  expect(releaseApiUrl('https://api.example.org/')).toBe(
    'https://api.example.org',
  );
  expect(() => releaseApiUrl('http://api.example.org')).toThrow(
    'LOPIN_API_URL',
  );
  expect(() => releaseApiUrl('')).toThrow('LOPIN_API_URL');
});
