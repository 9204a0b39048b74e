export * from './bounds.ts';
export * from './formats.ts';
export * from './line.ts';
export * from './point.ts';
