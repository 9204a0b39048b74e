import Geolocation from '@react-native-community/geolocation';
import type { Location, LocationListener } from '../../ports/location.ts';
import { isInForeground, watchForeground } from '../foreground.ts';
import { createPositionWatch } from './positionWatch.ts';

/** A change made in Settings arrives a moment after the app is back in front. */
const SETTINGS_CHANGE_DELAY_MS = 500;
/** The library does not tell whether Precise Location is off, but such fixes are kilometres wide. */
const APPROXIMATE_FROM_M = 2000;

/**
 * The library answers its first request with the present state, and later ones
 * only when that changes. One request is kept waiting, to hear every change.
 */
function followAuthorization(listener: (allowed: boolean) => void): void {
  const answer = (allowed: boolean) => (): void => {
    listener(allowed);
    followAuthorization(listener);
  };
  Geolocation.requestAuthorization(answer(true), answer(false));
}

export function createIosLocation(): Location {
  // Only this pair of options turns on background updates.
  Geolocation.setRNConfiguration({
    skipPermissionRequests: false,
    authorizationLevel: 'always',
  });

  const positions = createPositionWatch();
  let firstAnswer: Promise<void> | undefined;
  let allowed = false;
  let approximate = false;
  let onWalk = false;
  let watcher: LocationListener | undefined;
  let served: LocationListener | undefined;

  // Background updates cannot be turned off again, so outside a walk the watch itself stops.
  function followOnlyWhenWanted(): void {
    const wanted = onWalk || isInForeground() ? watcher : undefined;
    if (!wanted) {
      positions.stop();
    } else if (wanted !== served) {
      positions.start(wanted, { precise: true });
    }
    served = wanted;
  }

  watchForeground(followOnlyWhenWanted);

  return {
    async requestAccess() {
      if (firstAnswer && !allowed) {
        await new Promise<void>(resolve =>
          setTimeout(resolve, SETTINGS_CHANGE_DELAY_MS),
        );
      }
      firstAnswer ??= new Promise(resolve =>
        followAuthorization(answer => {
          allowed = answer;
          resolve();
        }),
      );
      await firstAnswer;
      if (!allowed) {
        return 'denied';
      }
      return approximate ? 'approximate' : 'precise';
    },

    watch(listener) {
      const thisWatcher: LocationListener = {
        onFix(fix) {
          approximate = fix.accuracyM >= APPROXIMATE_FROM_M;
          listener.onFix(fix);
        },
        onDenied: () => listener.onDenied(),
      };
      watcher = thisWatcher;
      followOnlyWhenWanted();
      return () => {
        if (watcher === thisWatcher) {
          watcher = undefined;
          followOnlyWhenWanted();
        }
      };
    },

    // "While using the app" is enough for a watch that began in the foreground.
    async startBackground() {
      onWalk = true;
      followOnlyWhenWanted();
      return allowed;
    },

    async stopBackground() {
      onWalk = false;
      followOnlyWhenWanted();
    },
  };
}
