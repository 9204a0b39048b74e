import { DAY_MS, type Tokens } from '@evenway/core';
import type { AppContext } from '../context.ts';
import { deleteSession, rotateSession } from '../db/sessions.ts';
import { Refusal } from '../lib/refusal.ts';

/** The longest that a replaced refresh token stays valid while its successor is unused. */
const RETRY_WINDOW_MS = 7 * DAY_MS;
/** Within this period, a replayed token may be a delayed duplicate of the client's own request. */
const DUPLICATE_WINDOW_MS = 10 * 60_000;

export async function endSession(
  { db, keys, gatekeeper }: AppContext,
  refreshToken: string,
): Promise<void> {
  const claim = keys.readRefreshToken(refreshToken);
  if (claim) {
    await deleteSession(db, claim.sessionId);
    await gatekeeper.catchUp();
  }
}

/** A client that lost the reply can retry with the same `refreshToken` until either new token is used. */
export async function renewTokens(
  context: AppContext,
  refreshToken: string,
): Promise<Tokens> {
  const { db, keys, now } = context;
  const claim = keys.readRefreshToken(refreshToken);
  const session = claim && (await rotateSession(db, claim, new Date(now())));
  if (!session) {
    throw new Refusal('signedOut');
  }

  const { generation, rotatedAt, firstUsedAt } = session;
  const elapsedMs = now() - Date.parse(firstUsedAt ?? rotatedAt);
  const isSuccessorUnused = generation === claim.generation + 1 && !firstUsedAt;
  if (isSuccessorUnused && elapsedMs <= RETRY_WINDOW_MS) {
    return keys.issue(session);
  }
  if (elapsedMs > DUPLICATE_WINDOW_MS) {
    // The token may have been stolen, and either holder could be the thief.
    await endSession(context, refreshToken);
  }
  throw new Refusal('signedOut');
}
