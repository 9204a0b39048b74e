import 'react-native-get-random-values';
import { Linking, PermissionsAndroid, Platform, Share } from 'react-native';
import { v4 as uuidV4 } from 'uuid';
import type { System } from '../ports/system.ts';
import { watchForeground } from './foreground.ts';

async function openSettingsPage(topic?: 'location'): Promise<void> {
  // With the permission granted, the system-wide switch is off, and the app's page does not show it.
  const needsLocationSwitch =
    topic === 'location' &&
    Platform.OS === 'android' &&
    (await PermissionsAndroid.check(
      PermissionsAndroid.PERMISSIONS.ACCESS_FINE_LOCATION,
    ));
  return needsLocationSwitch
    ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
    : Linking.openSettings();
}

export const system: System = {
  nowMs: () => Date.now(),
  newUuid: () => uuidV4(),
  locale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  openSettings: topic => void openSettingsPage(topic),

  async shareLink({ title, url }) {
    // Android ignores `url`.
    await Share.share(
      Platform.OS === 'ios'
        ? { message: title, url }
        : { title, message: `${title}\n${url}` },
    );
  },

  watchLinks(listener) {
    let watching = true;
    void Linking.getInitialURL().then(url => {
      if (url && watching) {
        listener(url);
      }
    });
    const subscription = Linking.addEventListener('url', ({ url }) =>
      listener(url),
    );
    return () => {
      watching = false;
      subscription.remove();
    };
  },

  watchForeground,
};
