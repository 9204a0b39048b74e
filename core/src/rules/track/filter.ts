import type { Fix } from '../../contract/walks.ts';
import { distanceM } from '../../geo/index.ts';
import {
  CLOCK_CHANGE_MS,
  MAX_FIX_ACCURACY_M,
  MAX_WALKING_SPEED_MPS,
} from '../limits.ts';
import type { TrackPoint } from './pen.ts';
import {
  extendStroke,
  finishStroke,
  startStroke,
  type Stroke,
} from './stroke.ts';

/** The receiver's clock and the phone's differ a little. */
const CLOCK_SKEW_MS = 5000;
const FIXES_TO_REANCHOR = 5;

/** Plain JSON of a bounded size. */
export interface TrackState {
  /** A fix must be newer than this. */
  clockMs: number;
  /** False until the first fix after a start or a break. */
  timing: boolean;
  durationMs: number;
  pointCount: number;
  finishedLinesM: number;
  stroke: Stroke | null;
  /** The latest fixes that were too fast for the line but agree with each other. */
  outlierFixes: Fix[];
  /** The latest consecutive fixes dated more than CLOCK_CHANGE_MS before `clockMs`. */
  backdatedFixes: Fix[];
  /** What the newest fix added to `durationMs`. */
  lastIntervalMs: number;
}

export type FixOutcome = 'counted' | 'weak' | 'tooFast' | 'stale';

export interface TrackChange {
  state: TrackState;
  /** The points that have just become final. */
  settled: TrackPoint[];
}

export interface TrackStep extends TrackChange {
  outcome: FixOutcome;
}

export function startTrack(startedAtMs: number): TrackState {
  return {
    clockMs: startedAtMs - CLOCK_SKEW_MS,
    timing: false,
    durationMs: 0,
    pointCount: 0,
    finishedLinesM: 0,
    stroke: null,
    outlierFixes: [],
    backdatedFixes: [],
    lastIntervalMs: 0,
  };
}

function isWalkable(from: Fix, to: Fix): boolean {
  const seconds = (to.timeMs - from.timeMs) / 1000;
  return distanceM(from, to) <= MAX_WALKING_SPEED_MPS * seconds;
}

function finishLine(state: TrackState): TrackChange {
  if (!state.stroke) {
    return { state, settled: [] };
  }
  const { stroke, settled } = finishStroke(state.stroke);
  const finishedLinesM = state.finishedLinesM + stroke.lengthM;
  return {
    state: { ...state, finishedLinesM, stroke: null, outlierFixes: [] },
    settled,
  };
}

function countFixes({ state, settled }: TrackChange, fixes: Fix[]): TrackStep {
  let { stroke } = state;
  for (const fix of fixes) {
    if (stroke) {
      const step = extendStroke(stroke, fix);
      stroke = step.stroke;
      settled.push(...step.settled);
    } else {
      stroke = startStroke(fix);
    }
  }
  const pointCount = state.pointCount + fixes.length;
  return {
    state: { ...state, stroke, pointCount, outlierFixes: [] },
    settled,
    outcome: 'counted',
  };
}

/** True for a fix that is dated in the past but continues from the walker's current position. */
function isAfterClockChange(state: TrackState, fix: Fix): boolean {
  if (
    !state.stroke ||
    fix.accuracyM > MAX_FIX_ACCURACY_M ||
    fix.timeMs >= state.clockMs - CLOCK_CHANGE_MS
  ) {
    return false;
  }
  const previous = state.backdatedFixes.at(-1);
  return previous
    ? fix.timeMs > previous.timeMs && isWalkable(previous, fix)
    : distanceM(state.stroke.newest, fix) <= MAX_FIX_ACCURACY_M;
}

/** Starts a new line on the earlier clock once FIXES_TO_REANCHOR fixes agree on it. */
function stepAfterClockChange(before: TrackState, fix: Fix): TrackStep {
  const backdatedFixes = [...before.backdatedFixes, fix];
  if (backdatedFixes.length < FIXES_TO_REANCHOR) {
    return {
      state: { ...before, backdatedFixes },
      settled: [],
      outcome: 'weak',
    };
  }
  // If one future-dated fix caused the change, its interval was not real time.
  const durationMs =
    before.durationMs -
    before.lastIntervalMs +
    fix.timeMs -
    backdatedFixes[0].timeMs;
  const state = {
    ...before,
    clockMs: fix.timeMs,
    durationMs,
    backdatedFixes: [],
    lastIntervalMs: 0,
  };
  return countFixes(finishLine(state), backdatedFixes);
}

export function stepTrack(before: TrackState, fix: Fix): TrackStep {
  if (isAfterClockChange(before, fix)) {
    return stepAfterClockChange(before, fix);
  }
  if (fix.timeMs <= before.clockMs) {
    return { state: before, settled: [], outcome: 'stale' };
  }
  const lastIntervalMs = before.timing ? fix.timeMs - before.clockMs : 0;
  const state = {
    ...before,
    clockMs: fix.timeMs,
    timing: true,
    durationMs: before.durationMs + lastIntervalMs,
    backdatedFixes: [],
    lastIntervalMs,
  };
  if (fix.accuracyM > MAX_FIX_ACCURACY_M) {
    return { state, settled: [], outcome: 'weak' };
  }
  if (!state.stroke || isWalkable(state.stroke.newest, fix)) {
    return countFixes({ state, settled: [] }, [fix]);
  }

  const previous = state.outlierFixes.at(-1);
  const outlierFixes =
    previous && isWalkable(previous, fix)
      ? [...state.outlierFixes, fix]
      : [fix];
  // A short line is replaced sooner, because its first fix may be a cached one.
  const requiredFixCount = Math.min(
    FIXES_TO_REANCHOR,
    state.stroke.fixCount + 1,
  );
  return outlierFixes.length >= requiredFixCount
    ? countFixes(finishLine(state), outlierFixes)
    : { state: { ...state, outlierFixes }, settled: [], outcome: 'tooFast' };
}

/** For a pause, a relaunch or the end. Nothing counts from here to the next fix. */
export function breakTrack(before: TrackState): TrackChange {
  const { state, settled } = finishLine(before);
  return { state: { ...state, timing: false }, settled };
}
