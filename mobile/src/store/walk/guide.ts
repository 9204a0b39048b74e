import {
  buildCourse,
  fromLineString,
  startGuidance,
  type Course,
  type GuidanceState,
  type TrailDetail,
} from '@evenway/core';
import {
  pickProgress,
  type GuidanceProgress,
} from '../../offline/guidanceProgress.ts';

/** Shared by the sagas of one walk. The course is too large for the store. */
export interface Guide {
  course: Course;
  state: GuidanceState;
}

export function buildTrailCourse({
  trail,
  pins,
  landmarks,
}: TrailDetail): Course {
  const points = fromLineString(trail.path);
  return buildCourse(
    { points, gaps: trail.gaps, pins, landmarks },
    trail.fit.reasons,
  );
}

/** Keeps the progress, and forgets the heading and the time spent off route. */
export function resumeGuidance(
  progress: GuidanceProgress | null,
): GuidanceState {
  return {
    ...startGuidance(),
    ...(progress && pickProgress(progress)),
  };
}
