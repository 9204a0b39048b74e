import type { Fix } from '../../contract/walks.ts';
import { boundsOf, cornersOf, distanceM } from '../../geo/index.ts';
import { liftPen, movePen, type Pen, type TrackPoint } from './pen.ts';

const REST_WINDOW_MS = 15_000;
const REST_BOX_M = 10;
/** A slow hairpin on a ramp looks like a rest, but not for this long. */
const MIN_REST_MS = 35_000;
/** It takes more to end a long rest than to begin one. */
const LONG_REST_MS = 60_000;
const LONG_REST_BOX_M = 12;
/** Further than drift goes, so a very slow walk or sparse fixes still draw a line. */
const BEYOND_DRIFT_M = 18;
/** Bounds the window, however fast fixes arrive. */
const MIN_SAMPLE_GAP_MS = 800;

/** One unbroken line in the making, from which rests are left out. */
export interface Stroke extends Pen {
  newest: Fix;
  fixCount: number;
  /** The fixes that await a verdict, after those that they are judged against. */
  recent: Fix[];
  waitingCount: number;
  /** The time of the last fix that was judged to be moving. */
  movingAtMs: number;
  /** The fixes since then, until they prove to be a rest. */
  lull: Fix[];
}

export interface StrokeStep {
  stroke: Stroke;
  settled: TrackPoint[];
}

export function startStroke(fix: Fix): Stroke {
  return {
    newest: fix,
    fixCount: 1,
    recent: [fix],
    waitingCount: 0,
    movingAtMs: fix.timeMs,
    lull: [],
    tip: { lat: fix.lat, lng: fix.lng },
    straight: [],
    lengthM: 0,
  };
}

/** The diagonal of the box that holds the fixes on either side of this one. */
function spreadM(fix: Fix, recent: Fix[]): number {
  const around = recent.filter(
    ({ timeMs }) => Math.abs(timeMs - fix.timeMs) <= REST_WINDOW_MS,
  );
  return distanceM(...cornersOf(boundsOf(around)));
}

function judge({ stroke, settled }: StrokeStep, fix: Fix): void {
  const stillMs = fix.timeMs - stroke.movingAtMs;
  const boxM = stillMs >= LONG_REST_MS ? LONG_REST_BOX_M : REST_BOX_M;
  const lull = stillMs >= MIN_REST_MS ? [fix] : [...stroke.lull, fix];
  const moving =
    spreadM(fix, stroke.recent) >= boxM ||
    distanceM(stroke.straight.at(-1) ?? stroke.tip, fix) > BEYOND_DRIFT_M;
  if (moving) {
    lull.forEach(point => movePen(stroke, point, settled));
    stroke.movingAtMs = fix.timeMs;
  }
  stroke.lull = moving ? [] : lull;
}

/** Judges the waiting fixes up to a time. Changes the draft that it is given. */
function settle(draft: Stroke, untilMs: number): StrokeStep {
  const step: StrokeStep = { stroke: draft, settled: [] };
  for (; draft.waitingCount > 0; draft.waitingCount--) {
    const fix = draft.recent[draft.recent.length - draft.waitingCount];
    if (fix.timeMs > untilMs) {
      break;
    }
    judge(step, fix);
  }
  return step;
}

export function extendStroke(stroke: Stroke, fix: Fix): StrokeStep {
  const draft = { ...stroke, newest: fix, fixCount: stroke.fixCount + 1 };
  const sampledAtMs = stroke.recent[stroke.recent.length - 1].timeMs;
  if (fix.timeMs - sampledAtMs >= MIN_SAMPLE_GAP_MS) {
    const firstNeeded = stroke.recent.findIndex(
      ({ timeMs }) => timeMs >= sampledAtMs - 2 * REST_WINDOW_MS,
    );
    draft.recent = stroke.recent.slice(firstNeeded);
    draft.recent.push(fix);
    draft.waitingCount++;
  }
  return settle(draft, fix.timeMs - REST_WINDOW_MS);
}

export function finishStroke(stroke: Stroke): StrokeStep {
  const step = settle({ ...stroke }, Infinity);
  liftPen(step.stroke, stroke.newest, step.settled);
  return step;
}
