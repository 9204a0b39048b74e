import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { Keychain, Storage } from '../../../mobile/src/ports/storage.ts';

const KEYCHAIN_KEY = 'keychain';

/** The library's web build keeps its data in IndexedDB. */
export const storage: Storage = createAsyncStorage('evenway');

export const keychain: Keychain = {
  read: async () => localStorage.getItem(KEYCHAIN_KEY),
  write: async secret => localStorage.setItem(KEYCHAIN_KEY, secret),
  clear: async () => localStorage.removeItem(KEYCHAIN_KEY),
};
