import type { Fix } from '../../contract/walks.ts';
import {
  boundsOf,
  cornersOf,
  distanceM,
  type LatLng,
} from '../../geo/index.ts';

const REST_WINDOW_MS = 15_000;
const REST_BOX_M = 10;
const MIN_HOP_M = 2;
/** Further than drift goes, so a very slow walk or sparse fixes still draw a line. */
const MIN_HOP_AT_REST_M = 18;
/** Bounds the window, however fast fixes arrive. */
const MIN_SAMPLE_GAP_MS = 500;

export interface TrackPoint extends LatLng {
  startsLine: boolean;
}

/** One unbroken line in the making, from which rests are left out. */
export interface Stroke {
  newest: Fix;
  fixCount: number;
  /** The fixes that await a verdict, after those that they are judged against. */
  recent: Fix[];
  waitingCount: number;
  /** The last point kept. */
  tip: LatLng;
  lengthM: number;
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
    tip: { lat: fix.lat, lng: fix.lng },
    lengthM: 0,
  };
}

function isAtRest(fix: Fix, recent: Fix[]): boolean {
  const around = recent.filter(
    ({ timeMs }) => Math.abs(timeMs - fix.timeMs) <= REST_WINDOW_MS,
  );
  return distanceM(...cornersOf(boundsOf(around))) < REST_BOX_M;
}

function drawTo({ stroke, settled }: StrokeStep, { lat, lng }: LatLng): void {
  // The first point waits for a second, so a lone bad fix is never drawn.
  if (stroke.lengthM === 0) {
    settled.push({ ...stroke.tip, startsLine: true });
  }
  settled.push({ lat, lng, startsLine: false });
  stroke.lengthM += distanceM(stroke.tip, { lat, lng });
  stroke.tip = { lat, lng };
}

/** Judges the waiting fixes up to a time. Changes the draft that it is given. */
function settle(draft: Stroke, untilMs: number): StrokeStep {
  const step: StrokeStep = { stroke: draft, settled: [] };
  for (; draft.waitingCount > 0; draft.waitingCount--) {
    const fix = draft.recent[draft.recent.length - draft.waitingCount];
    if (fix.timeMs > untilMs) {
      break;
    }
    const hopM = distanceM(draft.tip, fix);
    if (
      hopM >= MIN_HOP_AT_REST_M ||
      (hopM >= MIN_HOP_M && !isAtRest(fix, draft.recent))
    ) {
      drawTo(step, fix);
    }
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
  const { tip, newest, lengthM } = step.stroke;
  if (distanceM(tip, newest) > (lengthM > 0 ? 0 : MIN_HOP_M)) {
    drawTo(step, newest);
  }
  return step;
}
