import type { Fix, LatLng } from '@evenway/core';
import type { NoiseLevel } from './noise.ts';
import { createWalker, WHEELCHAIR_SPEED_MPS } from './walker.ts';

export interface WalkPlan {
  seed: number;
  noise: NoiseLevel;
  /** The time of the first fix. */
  startMs: number;
  speedMps?: number;
  /** Whole seconds between fixes. */
  everyS?: number;
  /** In order along the line. */
  rests?: readonly { atM: number; seconds: number }[];
}

export interface SimulatedWalk {
  fixes: Fix[];
  /** Where the walker really was at each fix. */
  truth: { point: LatLng; alongM: number }[];
}

/** Walks a line from end to end. One point with a rest is someone standing still. */
export function simulateWalk(
  points: readonly LatLng[],
  plan: WalkPlan,
): SimulatedWalk {
  const { speedMps = WHEELCHAIR_SPEED_MPS, everyS = 1, rests = [] } = plan;
  const walker = createWalker({ ...plan, at: points[0] });
  const walk: SimulatedWalk = { fixes: [], truth: [] };
  let second = 0;

  function tick(metres: number): void {
    walker.setSpeed(metres);
    const fix = walker.step(plan.startMs + second * 1000);
    if (fix && second % everyS === 0) {
      walk.fixes.push(fix);
      walk.truth.push({ point: walker.position(), alongM: walker.progressM() });
    }
    second++;
  }

  function walkTo(atM: number): void {
    while (walker.isWalking() && walker.progressM() < atM) {
      tick(speedMps);
    }
  }

  walker.walkAlong(points);
  tick(0);
  for (const { atM, seconds } of rests) {
    walkTo(atM);
    for (let rested = 0; rested < seconds; rested++) {
      tick(0);
    }
  }
  walkTo(Infinity);
  // Waits at the end for one more fix.
  while ((second - 1) % everyS !== 0) {
    tick(0);
  }
  return walk;
}
