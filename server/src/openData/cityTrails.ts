import { hash } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import type { CityTrailsStatus } from '@evenway/core';
import { readRefreshState, type RefreshState } from '../db/cityRefresh.ts';
import type { Settings } from '../lib/settings.ts';
import type { OpenDataContext } from './context.ts';
import { createProvider } from './createProvider.ts';
import { createDetailsFetcher } from './details.ts';
import { isRefreshDue, refreshCityTrails } from './refresh.ts';

/** No method rejects because of a provider failure. */
export interface CityTrails {
  /** Starts a refresh if one is due. Waits for it only if no download is cached. */
  ensureFresh(): Promise<CityTrailsStatus>;
  completeDetails(trailId: string): Promise<void>;
  close(): Promise<void>;
}

interface PendingRefresh {
  completion: Promise<void>;
  /** Shared by all requests, so a hanging provider delays only the earliest ones. */
  completionOrTimeout: Promise<void>;
}

const FIRST_IMPORT_TIMEOUT_MS = 5000;

export function createCityTrails({
  settings,
  db,
  log,
  now,
}: { settings: Settings } & Pick<
  OpenDataContext,
  'db' | 'log' | 'now'
>): CityTrails {
  const shutdown = new AbortController();
  const { signal } = shutdown;
  const provider = createProvider(settings.openData, log);
  const settingsHash = hash('sha256', JSON.stringify(settings.openData));
  const context = provider && { db, log, now, provider, settingsHash, signal };
  // Cached to save a query per request. A refresh rereads it under the lock.
  let state: RefreshState | undefined;
  let pending: PendingRefresh | undefined;

  async function runRefresh(context: OpenDataContext): Promise<void> {
    try {
      state = await refreshCityTrails(context);
    } catch (err) {
      if (!signal.aborted) {
        log.error({ err }, 'City trails refresh failed on a database error');
      }
    } finally {
      pending = undefined;
    }
  }

  function startRefresh(context: OpenDataContext): PendingRefresh {
    const completion = runRefresh(context);
    const timeout = setTimeout(FIRST_IMPORT_TIMEOUT_MS, undefined, {
      ref: false,
    });
    return {
      completion,
      completionOrTimeout: Promise.race([completion, timeout]),
    };
  }

  return {
    async ensureFresh() {
      if (!state) {
        // A concurrent request may assign a newer state during this query.
        const storedState = await readRefreshState(db);
        state ??= storedState;
      }
      if (context && isRefreshDue(context, state)) {
        pending ??= startRefresh(context);
      }
      // A download made with other settings may be of another city.
      if (!state.fetchedAt || state.settingsHash !== settingsHash) {
        await pending?.completionOrTimeout;
      }
      if (pending && state.settingsHash !== settingsHash) {
        return 'loading';
      }
      return state.fetchedAt ? 'ready' : 'unavailable';
    },

    completeDetails: context ? createDetailsFetcher(context) : async () => {},

    async close() {
      shutdown.abort();
      await pending?.completion;
    },
  };
}
