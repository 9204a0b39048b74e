import {
  RateLimiterMemory,
  RateLimiterPostgres,
  RateLimiterRes,
  type RateLimiterAbstract,
} from 'rate-limiter-flexible';
import type { Database } from '../db/database.ts';
import { RateRefusal, Refusal } from '../lib/refusal.ts';

const MINUTE_S = 60;
const HOUR_S = 3600;
const DAY_S = 86_400;

// Limits on an IP address are wide: a mobile network or a care home puts many people behind one.

/** Counted by each process for itself. */
const LOCAL_LIMITS = {
  requestsPerUser: { points: 1200, duration: MINUTE_S },
  writesPerUser: { points: 300, duration: MINUTE_S },
  filesPerUser: { points: 120, duration: MINUTE_S },
  anonymousPerIp: { points: 3000, duration: MINUTE_S },
  socketsPerIp: { points: 10_000, duration: MINUTE_S },
  messagesPerSocket: { points: 600, duration: MINUTE_S },
};

/** Counted in the database, so that they hold across processes. Their keys are hashes. */
const SHARED_LIMITS = {
  codesPerEmail: { points: 5, duration: 15 * MINUTE_S },
  dailyCodesPerEmail: { points: 20, duration: DAY_S },
  codesPerIp: { points: 300, duration: HOUR_S },
  signInsPerIp: { points: 600, duration: HOUR_S },
};

type LimitName = keyof typeof LOCAL_LIMITS | keyof typeof SHARED_LIMITS;

export interface RateLimits {
  /** Counts one use, and refuses once the limit is passed. */
  spend(name: LimitName, key: string): Promise<unknown>;
  refund(name: LimitName, key: string): Promise<unknown>;
  deleteExpired(): Promise<unknown>;
}

function refuse(cause: unknown): never {
  throw cause instanceof RateLimiterRes
    ? new RateRefusal(cause.msBeforeNext)
    : new Refusal('unavailable', {}, { cause });
}

export function createRateLimits(db: Database, factor: number): RateLimits {
  const limiters = Object.fromEntries(
    Object.entries({ ...LOCAL_LIMITS, ...SHARED_LIMITS }).map(
      ([name, { points, duration }]) => {
        const limit = { points: Math.ceil(points * factor), duration };
        const limiter =
          name in LOCAL_LIMITS
            ? new RateLimiterMemory({ ...limit, keyPrefix: '' })
            : new RateLimiterPostgres({
                ...limit,
                keyPrefix: name,
                storeClient: db.pool,
                storeType: 'pool',
                tableName: 'rate_limit',
                tableCreated: true,
                clearExpiredByTimeout: false,
              });
        return [name, limiter as RateLimiterAbstract];
      },
    ),
  );

  return {
    spend: (name, key) => limiters[name].consume(key).catch(refuse),
    refund: (name, key) => limiters[name].reward(key).catch(refuse),
    deleteExpired: () =>
      db.run('DELETE FROM rate_limit WHERE expire < $1', [Date.now()]),
  };
}
