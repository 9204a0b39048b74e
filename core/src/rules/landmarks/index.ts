export * from './byTrail.ts';
