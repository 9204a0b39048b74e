import {
  buildCourse,
  distanceM,
  measureLine,
  offsetBy,
  PIN_ON_TRAIL_M,
  pointAlong,
  startGuidance,
  stepGuidance,
  viewGuidance,
  type Course,
  type Fix,
  type GuidanceAlert,
  type LatLng,
  type Pin,
} from '@evenway/core';
import {
  seededRandom,
  simulateWalk,
  type SimulatedWalk,
} from '../../dev/walker/index.ts';
import { pinAt, START_MS } from './lines.ts';

const MIN_NOTICE_M = 20;
const DIRECTION_SHOWS_M = 15;
const MAX_END_ERROR_M = 50;
const SETTLED_AFTER_M = 100;
/** The arrival distance, and four times the GPS error. */
const EARLY_ARRIVAL_M = 30;

type Truth = SimulatedWalk['truth'];

export const courseOf = (points: LatLng[], pins: Pin[] = []) =>
  buildCourse({ points, pins, gaps: [], landmarks: [] });

/** Feeds fixes to guidance. Each alert carries the index of the fix that raised it. */
export function guide(course: Course, fixes: Fix[], state = startGuidance()) {
  const alerts: (GuidanceAlert & { index: number })[] = [];
  const views = fixes.map((fix, index) => {
    const step = stepGuidance(course, state, fix);
    state = step.state;
    alerts.push(...step.alerts.map(alert => ({ ...alert, index })));
    return viewGuidance(course, state);
  });
  const ofKind = <Kind extends GuidanceAlert['kind']>(kind: Kind) =>
    alerts.filter(
      (alert): alert is (typeof alerts)[number] & { kind: Kind } =>
        alert.kind === kind,
    );
  return { state, views, alerts, ofKind };
}

interface Pass {
  /** How far the walker had come when first at the pin. */
  atM: number;
  /** False where the walk only starts or ends near a pin that it passes elsewhere. */
  met: boolean;
}

function truePasses(truth: Truth, awayM: number[], reachM: number): Pass[] {
  const passes: number[][] = [];
  awayM.forEach((metres, index) => {
    if (metres <= reachM) {
      if (!(awayM[index - 1] <= reachM)) {
        passes.push([]);
      }
      passes[passes.length - 1].push(index);
    }
  });
  return passes.map(pass => {
    const nearestM = Math.min(...pass.map(index => awayM[index]));
    const first = pass.find(index => awayM[index] <= nearestM + 0.1)!;
    const atAnEnd = [0, awayM.length - 1].some(
      end => pass.includes(end) && awayM[end] <= nearestM + 0.1,
    );
    return { atM: truth[first].alongM, met: !atAnEnd || passes.length === 1 };
  });
}

/** One alert in good time for each pass that was met, and none after a pass. */
function areTimely(
  [pass, ...passes]: Pass[],
  toldAtM: number[],
  graceM: number,
): boolean {
  if (!pass) {
    return toldAtM.length === 0;
  }
  return (
    (toldAtM[0] <= Math.max(graceM, pass.atM - MIN_NOTICE_M) &&
      areTimely(passes, toldAtM.slice(1), graceM)) ||
    (!pass.met && areTimely(passes, toldAtM, graceM))
  );
}

function hazardFault(
  pin: Pin,
  truth: Truth,
  toldAtM: number[],
  graceM: number,
) {
  const awayM = truth.map(({ point }) => distanceM(point, pin));
  // A line that just grazes the pin's reach may count as a pass or not.
  const readings = [0, -1, -0.5, -0.2, 0.2, 0.5, 1, 2].map(slackM =>
    truePasses(truth, awayM, PIN_ON_TRAIL_M + slackM),
  );
  const passesM = readings[0].map(({ atM }) => Math.round(atM));
  const afterGraceM =
    graceM > 0 && toldAtM[0] <= graceM ? toldAtM.slice(1) : toldAtM;
  return readings.some(
    passes =>
      areTimely(passes, toldAtM, graceM) ||
      areTimely(passes, afterGraceM, graceM),
  )
    ? []
    : [
        `hazard passed at [${passesM}] m, announced at [${toldAtM.map(Math.round)}] m`,
      ];
}

/** Walks a whole line with street noise and random pins, and holds guidance against the truth. */
export function auditWalk(points: LatLng[], seed: number, reverse: boolean) {
  const random = seededRandom(-seed);
  const line = measureLine(points);
  const pins = ['a', 'b', 'c'].map(id => {
    const place = pointAlong(line, random() * line.lengthM);
    return pinAt(id, offsetBy(place, random() * 8 - 4, random() * 8 - 4));
  });
  const route = reverse ? points.toReversed() : points;
  const exact = simulateWalk(route, { seed, noise: 'none', startMs: START_MS });
  // Until someone has moved, nothing shows that they will take a loop the other way round.
  const isLoop = distanceM(points[0], points[points.length - 1]) < 20;
  const graceM = reverse && isLoop ? DIRECTION_SHOWS_M : 0;
  const { fixes, truth } = simulateWalk(route, {
    seed,
    noise: 'street',
    startMs: START_MS,
    everyS: seed % 3 ? 1 : 6,
    rests: [
      { atM: random() * line.lengthM, seconds: 120 },
      { atM: Infinity, seconds: 60 },
    ],
  });
  const { views, ofKind } = guide(courseOf(points, pins), fixes);

  const faults = pins.flatMap(pin =>
    hazardFault(
      pin,
      exact.truth,
      ofKind('hazard')
        .filter(({ hazard }) => hazard.kind === 'pin' && hazard.pin === pin)
        .map(({ index }) => truth[index].alongM),
      graceM,
    ),
  );
  const endErrorM = truth.reduce(
    (worstM, { alongM }, index) =>
      alongM < SETTLED_AFTER_M
        ? worstM
        : Math.max(
            worstM,
            Math.abs(views[index].toEndM - (line.lengthM - alongM)),
          ),
    0,
  );
  const arrivalsM = ofKind('arrived').map(({ index }) =>
    Math.round(line.lengthM - truth[index].alongM),
  );
  if (endErrorM > MAX_END_ERROR_M) {
    faults.push(`distance to the end out by ${Math.round(endErrorM)} m`);
  }
  if (arrivalsM.length !== 1 || arrivalsM[0] > EARLY_ARRIVAL_M) {
    faults.push(`arrived with [${arrivalsM}] m to go`);
  }
  if (ofKind('offRoute').length > 0) {
    faults.push('off route');
  }
  return { faults, endErrorM, arrivalsM };
}
