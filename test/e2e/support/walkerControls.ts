import { fromLineString, type LatLng, type Trail } from '@evenway/core';
import type { Page } from 'playwright-core';
import type { WalkerSettings } from '../../../dev/browser/simulator/walking.ts';

export function createWalkerControls(page: Page) {
  /** Walks straight to `points[0]`, then along `points`. Resolves on arrival. */
  const walkAlong = (points: readonly LatLng[]) =>
    page.evaluate(route => window.simulator.walking.walkAlong(route), points);

  return {
    walkAlong,
    walkTrail: ({ path }: Pick<Trail, 'path'>) =>
      walkAlong(fromLineString(path)),
    /** Like `walkAlong`, but resolves immediately. The walk continues after a relaunch. */
    startWalking: (points: readonly LatLng[]) =>
      page.evaluate(
        route => void window.simulator.walking.walkAlong(route),
        points,
      ),
    stopWalking: () => page.evaluate(() => window.simulator.walking.stop()),
    /** Advances simulated time, with one fix per second, whether or not the walker moves. */
    advanceSeconds: (seconds: number) =>
      page.evaluate(count => window.simulator.walking.pass(count), seconds),
    setPosition: (point: LatLng) =>
      page.evaluate(target => window.simulator.walking.placeAt(target), point),
    /** Returns the true position, without GPS noise. */
    getPosition: () =>
      page.evaluate(() => window.simulator.walking.status.get().at),
    updateSettings: (settings: Partial<WalkerSettings>) =>
      page.evaluate(
        changes => window.simulator.walking.settings.set(changes),
        settings,
      ),
  };
}
