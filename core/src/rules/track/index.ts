export * from './coverage.ts';
export * from './filter.ts';
export * from './measure.ts';
export type { TrackPoint } from './stroke.ts';
export * from './trailShape.ts';
