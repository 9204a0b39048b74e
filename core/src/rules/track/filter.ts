import type { Fix } from '../../contract/walks.ts';
import { distanceM } from '../../geo/index.ts';
import { MAX_FIX_ACCURACY_M, MAX_WALKING_SPEED_MPS } from '../limits.ts';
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
  dissenters: Fix[];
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
    dissenters: [],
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
    state: { ...state, finishedLinesM, stroke: null, dissenters: [] },
    settled,
  };
}

function count({ state, settled }: TrackChange, fixes: Fix[]): TrackStep {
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
    state: { ...state, stroke, pointCount, dissenters: [] },
    settled,
    outcome: 'counted',
  };
}

export function stepTrack(before: TrackState, fix: Fix): TrackStep {
  if (fix.timeMs <= before.clockMs) {
    return { state: before, settled: [], outcome: 'stale' };
  }
  const state = {
    ...before,
    clockMs: fix.timeMs,
    timing: true,
    durationMs:
      before.durationMs + (before.timing ? fix.timeMs - before.clockMs : 0),
  };
  if (fix.accuracyM > MAX_FIX_ACCURACY_M) {
    return { state, settled: [], outcome: 'weak' };
  }
  if (!state.stroke || isWalkable(state.stroke.newest, fix)) {
    return count({ state, settled: [] }, [fix]);
  }

  const previous = state.dissenters.at(-1);
  const dissenters =
    previous && isWalkable(previous, fix) ? [...state.dissenters, fix] : [fix];
  // A line that has barely begun is outvoted sooner: its first fix may be a cached one.
  const needed = Math.min(FIXES_TO_REANCHOR, state.stroke.fixCount + 1);
  return dissenters.length >= needed
    ? count(finishLine(state), dissenters)
    : { state: { ...state, dissenters }, settled: [], outcome: 'tooFast' };
}

/** For a pause, a relaunch or the end. Nothing counts from here to the next fix. */
export function breakTrack(before: TrackState): TrackChange {
  const { state, settled } = finishLine(before);
  return { state: { ...state, timing: false }, settled };
}
