import { setTimeout } from 'node:timers/promises';
import type { Database, Queryable } from './database.ts';

export interface RefreshState {
  settingsHash: string | null;
  dueAt: string;
  failureCount: number;
  fetchedAt: string | null;
}

const TRY_LOCK = `SELECT WHERE pg_try_advisory_lock(hashtext('city_refresh'))`;
const LOCK_POLL_INTERVAL_MS = 200;

export async function readRefreshState(db: Queryable): Promise<RefreshState> {
  const [state] = await db.rows<RefreshState>(
    `SELECT settings_hash AS "settingsHash", due_at AS "dueAt",
       failure_count AS "failureCount", fetched_at AS "fetchedAt"
     FROM city_refresh`,
  );
  return state;
}

export async function writeRefreshState(
  db: Queryable,
  { settingsHash, dueAt, failureCount, fetchedAt }: RefreshState,
): Promise<void> {
  await db.run(
    'UPDATE city_refresh SET settings_hash = $1, due_at = $2, failure_count = $3, fetched_at = $4',
    [settingsHash, dueAt, failureCount, fetchedAt],
  );
}

/**
 * Runs `callback` in one process at a time, under a session-level advisory
 * lock. `signal` cancels the wait for the lock.
 */
export async function withRefreshLock<Result>(
  db: Database,
  signal: AbortSignal,
  callback: () => Promise<Result>,
): Promise<Result> {
  const connection = await db.pool.connect();
  try {
    while ((await connection.query(TRY_LOCK)).rowCount === 0) {
      await setTimeout(LOCK_POLL_INTERVAL_MS, undefined, { signal });
    }
    return await callback();
  } finally {
    // Closing the connection releases the lock, as a crash would.
    connection.release(true);
  }
}
