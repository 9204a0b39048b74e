import assert from 'node:assert/strict';

export function assertNear(
  actual: number,
  expected: number,
  tolerance: number,
) {
  assert.ok(
    Math.abs(actual - expected) < tolerance,
    `expected ${expected} ± ${tolerance}, got ${actual}`,
  );
}
