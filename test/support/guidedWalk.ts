import {
  buildCourse,
  startGuidance,
  stepGuidance,
  viewGuidance,
  type Course,
  type CourseInput,
  type Fix,
  type GuidanceAlert,
  type LatLng,
} from '@evenway/core';
import type { WalkPlan } from '../../dev/walker/index.ts';
import { simulateRoute } from './simulatedWalks.ts';

type IndexedAlert = GuidanceAlert & { index: number };

export const createCourse = (
  points: LatLng[],
  contents: Partial<CourseInput> = {},
) => buildCourse({ points, pins: [], gaps: [], landmarks: [], ...contents });

/** Feeds `fixes` to guidance. Each alert carries the index of the fix that raised it. */
export function replayFixes(
  course: Course,
  fixes: Fix[],
  initialState = startGuidance(),
) {
  let state = initialState;
  const alerts: IndexedAlert[] = [];
  const views = fixes.map((fix, index) => {
    const step = stepGuidance(course, state, fix);
    state = step.state;
    alerts.push(...step.alerts.map(alert => ({ ...alert, index })));
    return viewGuidance(course, state);
  });
  const getAlerts = <Kind extends GuidanceAlert['kind']>(kind: Kind) =>
    alerts.filter(
      (alert): alert is IndexedAlert & { kind: Kind } => alert.kind === kind,
    );
  return { state, views, alerts, getAlerts };
}

/** Guides a simulated walk along `route`. Given a `state`, it continues one second after that state's fix. */
export function walkRoute(
  course: Course,
  route: LatLng[],
  {
    state = startGuidance(),
    ...plan
  }: Partial<WalkPlan> & { state?: ReturnType<typeof startGuidance> } = {},
) {
  const { fixes, truth } = simulateRoute(route, {
    ...(state.fix && { startMs: state.fix.timeMs + 1000 }),
    ...plan,
  });
  const replay = replayFixes(course, fixes, state);
  return {
    ...replay,
    truth,
    lastView: replay.views[replay.views.length - 1],
    /** The true distance along `route` at which an alert was raised. */
    getWalkedM: ({ index }: IndexedAlert) => truth[index].alongM,
  };
}
