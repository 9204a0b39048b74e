import fc from 'fast-check';

/** Checks a property on a fixed seed. Set `FIRST_SEED` to try another. */
export function assertProperty<Values>(
  property: fc.IProperty<Values>,
  runCount = 300,
) {
  const seed = Number(process.env.FIRST_SEED ?? 1);
  fc.assert(property, { seed, numRuns: runCount });
}
