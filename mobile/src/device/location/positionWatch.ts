import Geolocation, {
  type GeolocationError,
} from '@react-native-community/geolocation';
import type { LocationListener } from '../../ports/location.ts';

const PERMISSION_DENIED = 1;
// Android gives lost signal and the location switch being off one code; only the words differ.
const SWITCHED_OFF = /No location provider|FusedLocationProvider\/settings/;
const FIX_INTERVAL_MS = 1000;

function isRefusal({ code, message }: GeolocationError): boolean {
  return code === PERMISSION_DENIED || SWITCHED_OFF.test(message);
}

interface PositionWatch {
  /** Replaces the running watch, if there is one. */
  start(listener: LocationListener, options: { precise: boolean }): void;
  stop(): void;
}

/**
 * The library honours only its first watch's options, and on iOS a call to
 * `getCurrentPosition` ends the watch. So this is the only source of positions.
 */
export function createPositionWatch(): PositionWatch {
  let watchId: number | undefined;

  function stop(): void {
    if (watchId !== undefined) {
      Geolocation.clearWatch(watchId);
      watchId = undefined;
    }
  }

  return {
    start(listener, { precise }) {
      stop();
      watchId = Geolocation.watchPosition(
        ({ coords, timestamp }) => {
          // iOS marks a position that it does not believe with a negative accuracy.
          if (coords.accuracy >= 0) {
            listener.onFix({
              lat: coords.latitude,
              lng: coords.longitude,
              accuracyM: coords.accuracy,
              timeMs: Math.round(timestamp),
            });
          }
        },
        error => {
          if (isRefusal(error)) {
            listener.onDenied();
          }
        },
        {
          enableHighAccuracy: precise,
          distanceFilter: 0,
          maximumAge: 0,
          interval: FIX_INTERVAL_MS,
          fastestInterval: FIX_INTERVAL_MS,
        },
      );
    },
    stop,
  };
}
