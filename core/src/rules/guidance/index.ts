export { alongTheWay, isHazard } from './alongTheWay.ts';
export { buildCourse, type Course } from './course.ts';
export { noteOwnPin, startGuidance, type GuidanceState } from './state.ts';
export { stepGuidance, turnBack, type GuidanceStep } from './step.ts';
export * from './types.ts';
export { listEntriesAhead, viewGuidance } from './view.ts';
