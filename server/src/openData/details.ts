import { setTimeout } from 'node:timers/promises';
import { readPendingDetails, writeCityDetails } from '../db/cityTrails.ts';
import type { OpenDataContext } from './context.ts';
import { toLogFields } from './provider.ts';

const WAIT_TIMEOUT_MS = 1500;
const RETRY_DELAY_MS = 5 * 60_000;

interface Attempt {
  completion: Promise<void>;
  retryAtMs: number;
}

/** Returns a function that fetches and stores a trail's width and surface. It never rejects. */
export function createDetailsFetcher({
  db,
  log,
  now,
  provider,
  signal,
}: OpenDataContext): (trailId: string) => Promise<void> {
  // Pending and failed attempts, by trail id.
  const attempts = new Map<string, Attempt>();
  // After a timeout, callers do not wait until a request has succeeded again.
  let isServiceSlow = false;

  async function fetchAndStoreDetails(trailId: string): Promise<void> {
    try {
      const pending = await readPendingDetails(db, trailId);
      if (pending && provider.fetchDetails) {
        const details = await provider.fetchDetails(pending.rowIds, signal);
        await writeCityDetails(db, trailId, pending.digest, details);
        isServiceSlow = false;
      }
      attempts.delete(trailId);
    } catch (error) {
      if (!signal.aborted) {
        log.warn(toLogFields(error), 'City trail details request failed');
      }
    }
  }

  return async trailId => {
    let attempt = attempts.get(trailId);
    if (!attempt || now() >= attempt.retryAtMs) {
      attempt = {
        completion: fetchAndStoreDetails(trailId),
        retryAtMs: now() + RETRY_DELAY_MS,
      };
      attempts.set(trailId, attempt);
    }
    if (!isServiceSlow) {
      const timeout = setTimeout(WAIT_TIMEOUT_MS, 'timeout', { ref: false });
      if ((await Promise.race([attempt.completion, timeout])) === 'timeout') {
        isServiceSlow = true;
      }
    }
  };
}
