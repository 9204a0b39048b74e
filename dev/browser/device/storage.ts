import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Keychain, Storage } from '../../../mobile/src/ports/storage.ts';
import { storageActivity } from '../simulator/storageActivity.ts';

const KEYCHAIN_KEY = 'keychain';

/** The library's web build keeps its data in IndexedDB. */
const database = createAsyncStorage('evenway');
const { trackOperation } = storageActivity;

export const storage: Storage = {
  getItem: (...args) => trackOperation(database.getItem(...args)),
  getMany: (...args) => trackOperation(database.getMany(...args)),
  getAllKeys: (...args) => trackOperation(database.getAllKeys(...args)),
  setItem: (...args) => trackOperation(database.setItem(...args)),
  setMany: (...args) => trackOperation(database.setMany(...args)),
  removeMany: (...args) => trackOperation(database.removeMany(...args)),
};

export const keychain: Keychain = {
  read: async () => localStorage.getItem(KEYCHAIN_KEY),
  write: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
  clear: async () => localStorage.removeItem(KEYCHAIN_KEY),
};
