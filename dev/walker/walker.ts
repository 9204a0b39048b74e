import {
  bearingDeg,
  measureLine,
  offsetBy,
  pointAlong,
  type Fix,
  type LatLng,
} from '@evenway/core';
import {
  createDrift,
  NOISE_LEVELS,
  seededRandom,
  type NoiseLevel,
} from './noise.ts';

export const WHEELCHAIR_SPEED_MPS = 0.67;
const STRAY_M = 70;
const WEAK_SIGNAL = { sigmaM: 25, accuracyM: 65 };

export type Signal = 'good' | 'weak' | 'lost';

export interface WalkerOptions {
  seed: number;
  at: LatLng;
  noise: NoiseLevel;
}

export interface Walker {
  /** Jumps there and stands still. */
  placeAt(point: LatLng): void;
  /** Walks straight to the first point, then along the rest. */
  walkAlong(points: readonly LatLng[]): void;
  walkToward(point: LatLng): void;
  stop(): void;
  /** Veers 70 m to the right and carries on there; switched off, comes back. */
  stray(on: boolean): void;
  setSignal(signal: Signal): void;
  setNoise(noise: NoiseLevel): void;
  /** Above 3 m/s nothing counts as walked. To hurry a walk, step more often. */
  setSpeed(metresPerSecond: number): void;
  /** Moves one second on and stamps the fix with this time. Null with no signal. */
  step(timeMs: number): Fix | null;
  /** Where the walker really is. */
  position(): LatLng;
  /** Metres along the present route. */
  progressM(): number;
  isWalking(): boolean;
}

export function createWalker({ seed, at, noise }: WalkerOptions): Walker {
  const random = seededRandom(seed);
  const driftEast = createDrift(random);
  const driftNorth = createDrift(random);
  let route = measureLine([at]);
  let progressM = 0;
  let speedMps = WHEELCHAIR_SPEED_MPS;
  let signal: Signal = 'good';
  let straying = false;
  let asideM = 0;
  let asideRad = 0;

  function position(): LatLng {
    return offsetBy(
      pointAlong(route, progressM),
      asideM * Math.sin(asideRad),
      asideM * Math.cos(asideRad),
    );
  }

  function setRoute(points: LatLng[]): void {
    route = measureLine(points);
    progressM = 0;
    asideM = 0;
  }

  function move(): void {
    const wantedM = (straying ? STRAY_M : 0) - asideM;
    if (wantedM === 0) {
      progressM = Math.min(route.lengthM, progressM + speedMps);
      return;
    }
    if (asideM === 0) {
      const headingDeg = bearingDeg(
        pointAlong(route, progressM - 1),
        pointAlong(route, progressM + 1),
      );
      asideRad = ((headingDeg + 90) * Math.PI) / 180;
    }
    const movedM = asideM + Math.sign(wantedM) * speedMps;
    asideM = Math.max(0, Math.min(STRAY_M, movedM));
  }

  function placeAt(point: LatLng): void {
    straying = false;
    setRoute([point]);
  }

  return {
    placeAt,
    walkAlong: points => setRoute([position(), ...points]),
    walkToward: point => setRoute([position(), point]),
    stop: () => placeAt(position()),
    stray(on) {
      straying = on;
    },
    setSignal(next) {
      signal = next;
    },
    setNoise(next) {
      noise = next;
    },
    setSpeed(metresPerSecond) {
      speedMps = metresPerSecond;
    },
    step(timeMs) {
      move();
      const { sigmaM, accuracyM } =
        signal === 'weak' ? WEAK_SIGNAL : NOISE_LEVELS[noise];
      const { lat, lng } = offsetBy(
        position(),
        driftEast() * sigmaM,
        driftNorth() * sigmaM,
      );
      return signal === 'lost' ? null : { lat, lng, accuracyM, timeMs };
    },
    position,
    progressM: () => progressM,
    isWalking: () => progressM < route.lengthM,
  };
}
