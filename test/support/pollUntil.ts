import assert from 'node:assert/strict';
import { setTimeout } from 'node:timers/promises';

const POLL_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 20;

/** Calls `getValue` until `predicate` accepts its result, and returns that result. */
export async function pollUntil(getValue, predicate) {
  const deadline = Date.now() + POLL_TIMEOUT_MS;
  let value = await getValue();
  while (!predicate(value)) {
    assert.ok(Date.now() < deadline, `Timed out waiting for ${predicate}`);
    await setTimeout(POLL_INTERVAL_MS);
    value = await getValue();
  }
  return value;
}
