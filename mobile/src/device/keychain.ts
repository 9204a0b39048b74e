import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keychain, Storage } from '../ports/storage.ts';

const service = 'app.evenway.session';
const WRITTEN_KEY = 'keychainWritten';

/**
 * iOS keeps keychain items after an uninstall. A mark in `installation`, which
 * goes with the app, keeps a fresh install from opening the last one's account.
 */
export function createKeychain(installation: Storage): Keychain {
  return {
    async read() {
      if (!(await installation.getItem(WRITTEN_KEY))) {
        return null;
      }
      const credentials = await getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },

    async write(secret) {
      await installation.setItem(WRITTEN_KEY, 'yes');
      const saved = await setGenericPassword('session', secret, {
        service,
        // Tokens are refreshed mid-walk, with the phone locked in a pocket.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!saved) {
        throw new Error('The keychain did not store the session.');
      }
    },

    async clear() {
      await resetGenericPassword({ service });
    },
  };
}
