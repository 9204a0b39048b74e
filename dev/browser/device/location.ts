import type { Location } from '../../../mobile/src/ports/location.ts';
import { trailOnScreen } from '../simulator/seenTrails.ts';
import type { Simulator } from '../simulator/simulator.ts';

const APPROXIMATE_ACCURACY_M = 2000;
const WALK_SCREEN_OPENS_MS = 1200;

export function createLocation(simulator: Simulator): Location {
  const { output, switches, walking } = simulator;
  let isSettingOff = false;

  /** Fixes wait meanwhile, so that a jump to the trail's start is no part of the walk. */
  function setOffAlongTrail(): void {
    isSettingOff = true;
    setTimeout(() => {
      isSettingOff = false;
      const trail = trailOnScreen();
      if (trail) {
        void simulator.walkTrail(trail);
      }
    }, WALK_SCREEN_OPENS_MS);
  }

  return {
    async requestAccess() {
      const { locationApproximate, locationDenied } = switches.get();
      if (locationDenied) {
        return 'denied';
      }
      return locationApproximate ? 'approximate' : 'precise';
    },
    watch: listener =>
      walking.watch(fix => {
        const { locationApproximate, locationDenied } = switches.get();
        if (locationDenied) {
          listener.onDenied();
        } else if (locationApproximate) {
          listener.onFix({ ...fix, accuracyM: APPROXIMATE_ACCURACY_M });
        } else if (!isSettingOff) {
          listener.onFix(fix);
        }
      }),
    // The app asks for this whenever a walk starts.
    async startBackground() {
      const isStanding = walking.status.get().leftM === 0;
      if (isStanding && walking.settings.get().setsOffByItself) {
        setOffAlongTrail();
      }
      const trackingInBackground = !switches.get().backgroundDenied;
      output.set({ trackingInBackground });
      return trackingInBackground;
    },
    stopBackground: async () => output.set({ trackingInBackground: false }),
  };
}
