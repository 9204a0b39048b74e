export { seededRandom, type NoiseLevel } from './noise.ts';
export * from './simulateWalk.ts';
export * from './walker.ts';
