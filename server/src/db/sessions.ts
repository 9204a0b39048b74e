import { DAY_MS } from '@evenway/core';
import { ACCESS_TOKEN_LIFETIME_MS, type TokenClaims } from '../lib/tokens.ts';
import type { Queryable } from './database.ts';

/** A sign-in that is not used for this long ends. */
const IDLE_LIFETIME = `interval '${180 * DAY_MS} ms'`;
/** Twice a token's life, which leaves room for clocks that differ. */
export const REVOCATION_LIFETIME_MS = 2 * ACCESS_TOKEN_LIFETIME_MS;

export interface Session extends TokenClaims {
  rotatedAt: string;
  firstUsedAt: string | null;
}

const COLUMNS = `id AS "sessionId", user_id AS "userId", generation,
  rotated_at AS "rotatedAt", first_used_at AS "firstUsedAt"`;

export async function createSession(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<Session> {
  const [session] = await db.rows<Session>(
    `INSERT INTO session (user_id, rotated_at) VALUES ($1, $2) RETURNING ${COLUMNS}`,
    [userId, now],
  );
  return session;
}

/** Moves the session on if it stands at this generation, and returns it either way. */
export function rotateSession(
  db: Queryable,
  { sessionId, generation }: Pick<Session, 'sessionId' | 'generation'>,
  now: Date,
): Promise<Session | undefined> {
  return db.row(
    `UPDATE session SET
       generation = greatest(generation, $2::int + 1),
       rotated_at = CASE WHEN generation <= $2 THEN $3 ELSE rotated_at END,
       first_used_at = CASE WHEN generation > $2 THEN first_used_at END
     WHERE id = $1 AND rotated_at > $3::timestamptz - ${IDLE_LIFETIME}
     RETURNING ${COLUMNS}`,
    [sessionId, generation, now],
  );
}

export async function recordFirstTokenUse(
  db: Queryable,
  { sessionId, generation }: TokenClaims,
  now: Date,
): Promise<void> {
  await db.run(
    'UPDATE session SET first_used_at = $3 WHERE id = $1 AND generation = $2 AND first_used_at IS NULL',
    [sessionId, generation, now],
  );
}

/** A trigger lists it as revoked and tells every process. */
export async function deleteSession(
  db: Queryable,
  sessionId: string,
): Promise<void> {
  await db.run('DELETE FROM session WHERE id = $1', [sessionId]);
}

export async function sessionExists(
  db: Queryable,
  sessionId: string,
): Promise<boolean> {
  return (await db.run('SELECT FROM session WHERE id = $1', [sessionId])) > 0;
}

export async function listRevokedSessionIds(db: Queryable): Promise<string[]> {
  const rows = await db.rows<{ id: string }>('SELECT id FROM revoked_session');
  return rows.map(({ id }) => id);
}

export async function deleteExpiredSessions(
  db: Queryable,
  now: Date,
): Promise<void> {
  await db.run(
    `DELETE FROM session WHERE rotated_at <= $1::timestamptz - ${IDLE_LIFETIME}`,
    [now],
  );
  await db.run(
    `DELETE FROM revoked_session WHERE revoked_at < now() - interval '${REVOCATION_LIFETIME_MS} ms'`,
  );
}
