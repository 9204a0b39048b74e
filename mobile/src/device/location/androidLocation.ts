import { palettes } from '@evenway/core';
import Geolocation from '@react-native-community/geolocation';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';
import type { Location, LocationAccess } from '../../ports/location.ts';
import { createSerialQueue } from '../../utils/serialQueue.ts';
import { createPositionWatch } from './positionWatch.ts';

const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION, POST_NOTIFICATIONS } =
  PermissionsAndroid.PERMISSIONS;
const ANDROID_13 = 33;
/** Lets the app end the watch first: one stopped just after it began is never released. */
const RETRY_DELAY_MS = 1000;

async function checkAccess(): Promise<LocationAccess> {
  if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) {
    return 'precise';
  }
  return (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))
    ? 'approximate'
    : 'denied';
}

/** The service only has to exist: it keeps fixes and JavaScript timers coming. */
const idleUntilStopped = (): Promise<void> => new Promise(() => {});

export function createAndroidLocation(): Location {
  Geolocation.setRNConfiguration({
    // The library's own request would prompt an approximate-only user at every watch.
    skipPermissionRequests: true,
    // The platform's provider is GPS alone, silent indoors. It is used where Play Services is missing.
    locationProvider: 'playServices',
  });

  const positions = createPositionWatch();
  let access: LocationAccess = 'denied';
  let prompt: Promise<unknown> | undefined;
  let backgroundRequested = false;
  // BackgroundService.isRunning() is stale while a start or a stop is pending.
  const enqueueServiceChange = createSerialQueue();

  const startService: Location['startBackground'] = async ({ title, text }) => {
    // Android kills an app that starts a location service without the permission.
    if ((await checkAccess()) === 'denied') {
      return false;
    }
    try {
      if (Number(Platform.Version) >= ANDROID_13) {
        // If this is denied, the service runs without a visible notification.
        await PermissionsAndroid.request(POST_NOTIFICATIONS);
      }
      if (backgroundRequested && !BackgroundService.isRunning()) {
        await BackgroundService.start(idleUntilStopped, {
          taskName: 'walk',
          taskTitle: title,
          taskDesc: text,
          taskIcon: { name: 'ic_notification', type: 'drawable' },
          color: palettes.light.brandDeep,
          foregroundServiceType: ['location'],
        });
      }
      return backgroundRequested;
    } catch {
      return false;
    }
  };

  return {
    async requestAccess() {
      if ((await checkAccess()) === 'denied') {
        // Once a launch: closing the prompt foregrounds the app, which asks again.
        prompt ??= PermissionsAndroid.requestMultiple([
          ACCESS_FINE_LOCATION,
          ACCESS_COARSE_LOCATION,
        ]);
        await prompt;
      }
      access = await checkAccess();
      return access;
    },

    watch(listener) {
      let refused = false;
      let retry: ReturnType<typeof setTimeout> | undefined;

      function onDenied(): void {
        refused = true;
        listener.onDenied();
      }

      function start(): void {
        refused = false;
        if (access === 'denied') {
          onDenied();
        } else {
          positions.start(
            { ...listener, onDenied },
            { precise: access === 'precise' },
          );
        }
      }

      start();
      // A watch begun with location switched off stays dead. The switch is in the
      // notification shade, and closing that gives focus but no change of state.
      const focus = AppState.addEventListener('focus', () => {
        if (refused) {
          clearTimeout(retry);
          retry = setTimeout(start, RETRY_DELAY_MS);
        }
      });
      return () => {
        focus.remove();
        clearTimeout(retry);
        positions.stop();
      };
    },

    startBackground(notice) {
      backgroundRequested = true;
      return enqueueServiceChange(() => startService(notice));
    },

    stopBackground() {
      backgroundRequested = false;
      return enqueueServiceChange(() => BackgroundService.stop());
    },
  };
}
