export * from './coverage.ts';
export * from './filter.ts';
export * from './measure.ts';
export type { TrackPoint } from './pen.ts';
export * from './stepPins.ts';
export * from './trailShape.ts';
