import {
  distanceM,
  measureLine,
  sliceLine,
  type Fix,
  type LatLng,
} from '@evenway/core';
import {
  createWalker,
  type NoiseLevel,
  type Signal,
  type Walker,
} from '../../walker/index.ts';
import { clock } from './clock.ts';
import { createStore, type Store } from './store.ts';

const FIX_EVERY_MS = 1000;
const TICK_MS = 50;
/** Lets the app draw between batches, however far a busy machine falls behind. */
const MAX_FIXES_PER_TICK = 10;

export interface WalkerSettings {
  /** Simulated seconds per real one, while the walker has something to do. */
  speedUp: number;
  paceMps: number;
  noise: NoiseLevel;
  signal: Signal;
  straying: boolean;
  setsOffByItself: boolean;
  seed: number;
}

interface WalkerStatus {
  at: LatLng;
  doneM: number;
  leftM: number;
}

/** The promises settle when the walker has finished, or is told something else. */
export interface Walking {
  settings: Store<WalkerSettings>;
  status: Store<WalkerStatus>;
  placeAt(point: LatLng): void;
  walkAlong(points: readonly LatLng[]): Promise<void>;
  /** Lets simulated time pass at speed, whether the walker moves or not. */
  pass(seconds: number): Promise<void>;
  stop(): void;
  watch(listener: (fix: Fix) => void): () => void;
}

/** Puts a walker back where it was before a reload, astray if it was. */
function restoreWalker(
  ahead: LatLng[],
  { at }: WalkerStatus,
  settings: WalkerSettings,
): Walker {
  const walker = createWalker({ ...settings, at: ahead[0] });
  walker.walkAlong(ahead);
  walker.stray(true);
  walker.setSpeed(distanceM(ahead[0], at));
  walker.step(0);
  return walker;
}

/** Runs the walker in time: one fix for each second on the phone's clock. */
export function startWalking(firstPlace: LatLng): Walking {
  const settings = createStore<WalkerSettings>('walkerSettings', {
    speedUp: 5,
    paceMps: 1,
    noise: 'open',
    signal: 'good',
    straying: false,
    setsOffByItself: true,
    seed: 1,
  });
  const status = createStore('walker', { at: firstPlace, doneM: 0, leftM: 0 });
  const route = createStore('route', { points: [status.get().at] });
  const listeners = new Set<(fix: Fix) => void>();
  let line = measureLine(route.get().points);
  let waits: { isOver(): boolean; end(): void }[] = [];
  let second = 0;
  let moved = false;
  let lastFixMs = 0;
  let lastStepRealMs = -Infinity;

  const ahead = sliceLine(line, status.get().doneM, line.lengthM);
  const walker = restoreWalker(ahead, status.get(), settings.get());

  function report(): void {
    const doneM = walker.progressM();
    const leftM = walker.isWalking() ? line.lengthM - doneM : 0;
    status.set({ at: walker.position(), doneM, leftM });
  }

  function noteRoute(points: LatLng[]): void {
    line = measureLine(points);
    route.set({ points });
    waits.splice(0).forEach(wait => wait.end());
    report();
  }

  function until(isOver: () => boolean): Promise<void> {
    return new Promise(end => waits.push({ isOver, end }));
  }

  function step(isHurried: boolean): void {
    const { noise, paceMps, signal, straying } = settings.get();
    walker.setNoise(noise);
    walker.setSignal(signal);
    walker.setSpeed(paceMps);
    walker.stray(straying);
    if (isHurried) {
      clock.advanceTo(Math.min(lastFixMs, clock.nowMs()) + FIX_EVERY_MS);
    }
    lastFixMs = clock.nowMs();
    second++;
    const before = walker.position();
    const fix = walker.step(lastFixMs);
    moved = distanceM(before, walker.position()) > 0;
    if (fix) {
      listeners.forEach(listener => listener(fix));
    }
    waits.filter(wait => wait.isOver()).forEach(wait => wait.end());
    waits = waits.filter(wait => !wait.isOver());
  }

  function tick(): void {
    const isBusy = (): boolean =>
      moved || walker.isWalking() || waits.length > 0;
    const everyMs = FIX_EVERY_MS / (isBusy() ? settings.get().speedUp : 1);
    const sinceMs = performance.now() - lastStepRealMs;
    let due = Math.min(Math.floor(sinceMs / everyMs), MAX_FIXES_PER_TICK);
    if (due === 0) {
      return;
    }
    lastStepRealMs = performance.now() - (sinceMs % everyMs || 0);
    do {
      step(everyMs < FIX_EVERY_MS);
    } while (--due > 0 && isBusy());
    report();
  }

  function placeAt(point: LatLng): void {
    settings.set({ straying: false });
    walker.placeAt(point);
    noteRoute([point]);
  }

  noteRoute(ahead);
  setInterval(tick, TICK_MS);

  return {
    settings,
    status,
    placeAt(point) {
      placeAt(point);
      step(false);
    },
    walkAlong(points) {
      const from = walker.position();
      walker.walkAlong(points);
      noteRoute([from, ...points]);
      return until(() => !walker.isWalking());
    },
    pass(seconds) {
      const last = second + seconds;
      return until(() => second >= last);
    },
    stop: () => placeAt(walker.position()),
    watch(listener) {
      listeners.add(listener);
      // A new watch gets its first fix with the next tick.
      if (!moved) {
        lastStepRealMs = performance.now() - FIX_EVERY_MS;
      }
      return () => listeners.delete(listener);
    },
  };
}
