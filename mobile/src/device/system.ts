import 'react-native-get-random-values';
import { Linking, Platform, Share } from 'react-native';
import { v4 as uuidV4 } from 'uuid';
import type { System } from '../ports/system.ts';
import { watchForeground } from './foreground.ts';

export const system: System = {
  nowMs: () => Date.now(),
  newUuid: () => uuidV4(),
  locale: () => new Intl.DateTimeFormat().resolvedOptions().locale,
  openSettings: () => void Linking.openSettings(),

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
