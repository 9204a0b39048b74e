import { setTimeout } from 'node:timers/promises';

export const DEFAULT_TIMEOUT_MS = 45_000;
const POLL_INTERVAL_MS = 100;

/**
 * Calls `assertion` until it does not throw, and returns its result.
 * Rethrows its last error after `timeoutMs`.
 */
export async function waitUntil<Result>(
  assertion: () => Result | Promise<Result>,
  timeoutMs = DEFAULT_TIMEOUT_MS,
) {
  const deadlineMs = Date.now() + timeoutMs;
  while (true) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadlineMs) {
        throw error;
      }
      await setTimeout(POLL_INTERVAL_MS);
    }
  }
}
