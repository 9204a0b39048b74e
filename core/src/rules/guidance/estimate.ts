import { bearingDeg } from '../../geo/index.ts';
import type { Course, Progress } from './course.ts';
import { progressOf, type Guess } from './matcher.ts';
import type { GuidanceState } from './state.ts';
import { angleBetweenDeg } from './turns.ts';

const DIRECTION_KNOWN_AFTER_M = 16;
const PLAUSIBLE_DIRECTION_COST = 2.5;
/** Above the cost at which the matcher holds an alternative that fits as well as the best. */
const PLAUSIBLE_POSITION_COST = 3.5;
const SAME_HEADING_DEG = 60;
/** How far the best match can lag: two runs of a ramp, or a side branch out and back. */
const MAX_LAG_M = 100;

/** The matcher's result with its uncertainty. */
export interface ProgressEstimate {
  likeliest: Progress;
  /** The other direction while it is plausible too, as on joining a loop or the middle of a line. */
  opposite: Progress | null;
  /** The plausible position furthest ahead. A warning is timed from it, so that it is never late. */
  furthest: Progress;
}

function getHeadingDeg(
  { points }: Course,
  { station, direction }: Guess,
): number {
  return bearingDeg(
    points[station - direction] ?? points[station],
    points[station + direction] ?? points[station],
  );
}

function hasHeading(course: Course, guess: Guess, headingDeg: number): boolean {
  const angleDeg = angleBetweenDeg(headingDeg, getHeadingDeg(course, guess));
  return Math.abs(angleDeg) < SAME_HEADING_DEG;
}

/** Whether two matches describe the same movement, on the two legs of a line that doubles back. */
export function areMirrored(
  course: Course,
  first: Guess,
  second: Guess,
): boolean {
  return (
    first.direction !== second.direction &&
    hasHeading(course, first, getHeadingDeg(course, second))
  );
}

function findOpposite(course: Course, guesses: Guess[]): Guess | undefined {
  const [best] = guesses;
  if (best.walked * course.spacingM > DIRECTION_KNOWN_AFTER_M) {
    return undefined;
  }
  return guesses.find(
    guess =>
      guess.cost < PLAUSIBLE_DIRECTION_COST &&
      guess.direction !== best.direction &&
      !areMirrored(course, guess, best),
  );
}

function findFurthest(course: Course, guesses: Guess[]): Guess {
  const [best] = guesses;
  let furthest = { guess: best, leadM: 0 };
  for (const guess of guesses) {
    const leadM =
      (guess.station - best.station) * best.direction * course.spacingM;
    const isPlausible =
      guess.cost < PLAUSIBLE_POSITION_COST &&
      guess.direction === best.direction &&
      leadM <= MAX_LAG_M;
    if (isPlausible && leadM > furthest.leadM) {
      furthest = { guess, leadM };
    }
  }
  return furthest.guess;
}

/** `state.guesses` must not be empty. */
export function estimateProgress(
  course: Course,
  { guesses, stride }: GuidanceState,
): ProgressEstimate {
  const [best] = guesses;
  const furthest = progressOf(course, findFurthest(course, guesses));
  const opposite = findOpposite(course, guesses);
  if (!opposite) {
    return { likeliest: progressOf(course, best), opposite: null, furthest };
  }

  // The measured heading shows the direction a few strides before the matcher's costs do.
  const headingDeg = stride?.headingDeg ?? null;
  const headsOpposite =
    headingDeg !== null &&
    hasHeading(course, opposite, headingDeg) &&
    !hasHeading(course, best, headingDeg);
  return {
    likeliest: progressOf(course, headsOpposite ? opposite : best),
    opposite: progressOf(course, headsOpposite ? best : opposite),
    furthest,
  };
}
