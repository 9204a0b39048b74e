const MEMORY_S = 60;
const SMOOTHING_S = 8;
const WARM_UP_S = 40;

/** The error on each axis, and the accuracy that a phone would claim for it. */
export const NOISE_LEVELS = {
  none: { sigmaM: 0, accuracyM: 3 },
  open: { sigmaM: 2, accuracyM: 5 },
  street: { sigmaM: 4, accuracyM: 10 },
} as const;

export type NoiseLevel = keyof typeof NOISE_LEVELS;

/** Numbers from 0 up to 1: a counter, scrambled by MurmurHash3's finaliser. */
export function seededRandom(seed: number): () => number {
  let counter = Math.imul(seed, 0x2c1b3c6d);
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}

/** Gauss-Markov drift of unit variance, then smoothed. Each call is one second on. */
export function createDrift(random: () => number): () => number {
  const gaussian = (): number =>
    Math.sqrt(-2 * Math.log(1 - random())) * Math.cos(2 * Math.PI * random());
  const kept = Math.exp(-1 / MEMORY_S);
  const followed = 1 - Math.exp(-1 / SMOOTHING_S);
  let raw = gaussian();
  let smooth = raw;
  const next = (): number => {
    raw = raw * kept + gaussian() * Math.sqrt(1 - kept * kept);
    smooth += (raw - smooth) * followed;
    return smooth;
  };
  for (let second = 0; second < WARM_UP_S; second++) {
    next();
  }
  return next;
}
