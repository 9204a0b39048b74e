import type { Fix } from '../../contract/walks.ts';
import type { LatLng } from '../../geo/index.ts';
import { MIN_RECORDING_POINTS, MIN_TRAIL_LENGTH_M } from '../limits.ts';
import {
  breakTrack,
  startTrack,
  stepTrack,
  type TrackChange,
  type TrackState,
} from './filter.ts';
import type { TrackPoint } from './pen.ts';

/** Whole numbers, rounded once. */
export interface TrackTotals {
  distanceM: number;
  durationS: number;
  /** The fixes that passed the accuracy and speed filters. */
  pointCount: number;
}

export interface WalkMeasure extends TrackTotals {
  /** Each has two points or more. */
  lines: LatLng[][];
}

/** The live figures, provisional tail included: what the walk measures if it ends now. */
export function trackTotals(track: TrackState): TrackTotals {
  const { finishedLinesM, durationMs, pointCount } = breakTrack(track).state;
  return {
    distanceM: Math.round(finishedLinesM),
    durationS: Math.round(durationMs / 1000),
    pointCount,
  };
}

/** Adds settled points to the lines in place, so it also suits a Redux draft. */
export function appendSettled(
  lines: LatLng[][],
  settled: readonly TrackPoint[],
): void {
  for (const { lat, lng, startsLine } of settled) {
    if (startsLine) {
      lines.push([]);
    }
    lines[lines.length - 1].push({ lat, lng });
  }
}

export function measureWalk(
  segments: readonly (readonly Fix[])[],
  startedAtMs: number,
): WalkMeasure {
  const lines: LatLng[][] = [];
  let track = startTrack(startedAtMs);
  const apply = ({ state, settled }: TrackChange): void => {
    track = state;
    appendSettled(lines, settled);
  };
  for (const fixes of segments) {
    for (const fix of fixes) {
      apply(stepTrack(track, fix));
    }
    apply(breakTrack(track));
  }
  return { lines, ...trackTotals(track) };
}

export function canSaveRecording({
  distanceM,
  pointCount,
}: Pick<TrackTotals, 'distanceM' | 'pointCount'>): boolean {
  return distanceM >= MIN_TRAIL_LENGTH_M && pointCount >= MIN_RECORDING_POINTS;
}
