import type {AsyncStorage} from '@react-native-async-storage/async-storage';
import type * as Keychain from 'react-native-keychain';
import {takeTurns} from '../../storage/takeTurns';
import type {KeyValueStore, Storage} from '../Device';

export const createStorage = (database: AsyncStorage): Storage => {
  // Native calls may run side by side, and an older write must not land last.
  const inTurn = takeTurns();
  return {
    get: key => inTurn(() => database.getItem(key)),
    set: (key, value) => inTurn(() => database.setItem(key, value)),
    remove: key => inTurn(() => database.removeItem(key)),
    keys: () => inTurn(() => database.getAllKeys()),
  };
};

export const createSecureStorage = (
  keychain: typeof Keychain,
): KeyValueStore => ({
  get: async service => {
    const entry = await keychain.getGenericPassword({service});
    return entry ? entry.password : null;
  },
  set: async (service, value) => {
    await keychain.setGenericPassword('lopin', value, {
      service,
      // No backup carries the tokens to another phone.
      accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  remove: async service => {
    await keychain.resetGenericPassword({service});
  },
});
