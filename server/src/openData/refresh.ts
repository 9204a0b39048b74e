import { DAY_MS } from '@evenway/core';
import {
  readRefreshState,
  withRefreshLock,
  writeRefreshState,
  type RefreshState,
} from '../db/cityRefresh.ts';
import { buildTrails, type CityData } from './buildTrails.ts';
import type { OpenDataContext } from './context.ts';
import { ProviderError, toLogFields } from './provider.ts';
import { storeCityData } from './storeCityData.ts';

const INITIAL_BACKOFF_MS = 30_000;
const MAX_BACKOFF_MS = 15 * 60_000;

const toIsoString = (timeMs: number): string => new Date(timeMs).toISOString();

async function downloadCityData({
  provider,
  signal,
}: OpenDataContext): Promise<CityData> {
  const pieces = await provider.download(signal);
  if (!pieces.some(({ points }) => points.length > 1)) {
    throw new ProviderError('The download contains no line geometry.');
  }
  return buildTrails(pieces);
}

async function importCityData(context: OpenDataContext): Promise<RefreshState> {
  const { db, log, now, provider, settingsHash } = context;
  const data = await downloadCityData(context);
  const fetchedAt = toIsoString(now());
  const state = {
    settingsHash,
    dueAt: toIsoString(now() + DAY_MS),
    failureCount: 0,
    fetchedAt,
  };
  const counts = await db.transaction(async tx => {
    await writeRefreshState(tx, state);
    return storeCityData(tx, data, {
      fetchedAt,
      hasDetails: 'fetchDetails' in provider,
    });
  });
  log.info(
    {
      trailCount: data.trails.length,
      warningCount: data.warnings.length,
      ...counts,
    },
    'City trails refresh succeeded',
  );
  return state;
}

async function scheduleRetry(
  { db, now, settingsHash }: OpenDataContext,
  previous: RefreshState,
): Promise<RefreshState> {
  const { failureCount, fetchedAt } =
    previous.settingsHash === settingsHash
      ? previous
      : { failureCount: 0, fetchedAt: null };
  const backoffMs = Math.min(
    INITIAL_BACKOFF_MS * 2 ** failureCount,
    MAX_BACKOFF_MS,
  );
  const state = {
    settingsHash,
    dueAt: toIsoString(now() + backoffMs),
    failureCount: failureCount + 1,
    fetchedAt,
  };
  await writeRefreshState(db, state);
  return state;
}

export function isRefreshDue(
  { now, settingsHash }: OpenDataContext,
  state: RefreshState,
): boolean {
  return (
    state.settingsHash !== settingsHash || now() >= Date.parse(state.dueAt)
  );
}

/** Downloads and stores the city's trails, unless another process has just done so. */
export function refreshCityTrails(
  context: OpenDataContext,
): Promise<RefreshState> {
  const { db, log, signal } = context;
  return withRefreshLock(db, signal, async () => {
    const previous = await readRefreshState(db);
    if (!isRefreshDue(context, previous)) {
      return previous;
    }
    try {
      return await importCityData(context);
    } catch (error) {
      signal.throwIfAborted();
      const state = await scheduleRetry(context, previous);
      log.warn(
        { ...toLogFields(error), retryAt: state.dueAt },
        'City trails refresh failed',
      );
      return state;
    }
  });
}
