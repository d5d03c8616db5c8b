import {requestOf} from '@lopin/domain/saved';
import {z} from 'zod';
import {signOut} from '../../app/auth/signOut';
import {openStore} from '../../app/redux/openStore';
import {storedRecord} from '../../app/services/storage/records';
import {sheetCacheOf} from '../../app/services/storage/sheetCache';
import {syncSheetCache} from '../../app/services/storage/sheetCacheSync';
import {RECORDS} from '../frozen/phone-1.0.0';
import {memoryStorage} from '../support/memoryStorage';

const REF = '81901000AB0012';

const storageWith = (records: object) =>
  memoryStorage(
    new Map(
      Object.entries(records).map(([key, value]) => [
        key,
        JSON.stringify({version: 0, value}),
      ]),
    ),
  );

const launch = async (storage: object) => {
  const sharing = {forgetFiles: jest.fn(async () => {})};
  const store = await openStore({
    storage,
    secureStorage: storage,
    sharing,
  } as any);
  store.dispatch((_dispatch, _getState, {http}) => {
    http.defaults.adapter = () => Promise.reject(new Error('offline'));
  });
  return {store, sharing};
};

describe('what release 1.0.0 stored', () => {
  it('opens whole, and still signed in', async () => {
    const storage = storageWith(RECORDS);
    const {store} = await launch(storage);
    expect(store.getState()).toMatchObject({
      account: RECORDS['lopin/account/'],
      consent: RECORDS['lopin/consent/'],
      preferences: RECORDS['lopin/preferences/'],
      recent: RECORDS['lopin/recent/'],
      saved: RECORDS['lopin/saved/'],
    });
    expect(await sheetCacheOf(storage).read(REF)).toMatchObject(
      RECORDS[`lopin/sheet/${REF}`],
    );
  });

  it('is gone after signing out, even offline, and so are shared files', async () => {
    const storage = storageWith(RECORDS);
    const {store, sharing} = await launch(storage);
    store.dispatch(signOut());
    const pass = {isOnline: false, isPro: false, settled: new Map()};
    await store.dispatch(syncSheetCache(pass, new AbortController().signal));
    expect([...storage.disk].join()).not.toMatch(
      /81901|first@|0b0c5a52|refresh|true/,
    );
    expect(sharing.forgetFiles).toHaveBeenCalled();
  });
});

test('saved items open even if today’s rules would refuse them', async () => {
  const {plots, searches} = RECORDS['lopin/saved/'];
  const {id, userId, createdAt} = searches[0];
  const request = {
    areaMode: 'isochrone',
    minutes: 90,
    filters: {hasWell: true},
  };
  const saved = {
    plots: [{...plots[0], note: 'n'.repeat(501)}],
    searches: [{...request, id, userId, createdAt, name: 'n'.repeat(61)}],
  };
  const {store} = await launch(
    storageWith({...RECORDS, 'lopin/saved/': saved}),
  );
  expect(store.getState().saved).toEqual(saved);
  expect(requestOf(store.getState().saved.searches[0])).toEqual(request);
});

test('a record that the phone cannot read neither stops the app nor is removed', async () => {
  const storage = storageWith(RECORDS);
  const {store} = await launch({
    ...storage,
    get: (key: string) =>
      key === 'lopin/recent/'
        ? Promise.reject(new Error('disk'))
        : storage.get(key),
  });
  expect(store.getState().saved.plots).toHaveLength(1);
  expect(storage.disk.has('lopin/recent/')).toBe(true);
});

test('a record goes through the migrations that it lacks, in order and once', async () => {
  const steps = [(text: any) => `${text}1`, (text: any) => `${text}2`];
  for (const [version, migrated] of ['x12', 'x2', 'x', 'x'].entries()) {
    const storage = memoryStorage();
    storage.disk.set('lopin/saved/', JSON.stringify({version, value: 'x'}));
    const record = storedRecord(storage, 'saved', z.string(), '', steps);
    expect(await record.read()).toBe(migrated);
    await record.write(migrated);
    expect(await record.read()).toBe(migrated);
  }
});
