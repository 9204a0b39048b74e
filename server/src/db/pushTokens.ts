import type { CheckedInput } from '@evenway/core';
import type { Queryable } from './database.ts';

/** Stores one token per session. A known `token` is reassigned to the session that registers it. */
export async function savePushToken(
  db: Queryable,
  session: { userId: string; sessionId: string },
  { token, platform }: CheckedInput<'registerPushToken'>,
): Promise<void> {
  await db.run(
    `WITH replaced AS (DELETE FROM push_token WHERE session_id = $2 AND token <> $3)
     INSERT INTO push_token (user_id, session_id, token, platform) VALUES ($1, $2, $3, $4)
     ON CONFLICT (token) DO UPDATE SET user_id = $1, session_id = $2, platform = $4`,
    [session.userId, session.sessionId, token, platform],
  );
}
