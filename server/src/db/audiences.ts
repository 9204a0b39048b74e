import {
  canSeeTrail,
  selectBlockedIds,
  selectViewerAndFriendIds,
} from './access.ts';
import type { Queryable } from './database.ts';

/** Tests whether `userId` may receive an event. One query serves any number of sockets. */
export type Audience = (userId: string) => boolean;

// Visibility differs from the default only for the owner, their friends and blocked users.
const TRAIL_AUDIENCE = `
  SELECT visible_by_default AS "visibleByDefault", ARRAY(
    SELECT candidate_id FROM unnest(${selectViewerAndFriendIds('t.owner_id')} || ${selectBlockedIds('t.owner_id')}) candidate_id
    WHERE (${canSeeTrail('t', 'candidate_id')} IS TRUE) <> visible_by_default) AS exceptions
  FROM trail t, LATERAL (SELECT ${canSeeTrail('t', 'NULL')} IS TRUE AS visible_by_default) rule
  WHERE t.id = $1`;

export async function findTrailAudience(
  db: Queryable,
  trailId: string,
): Promise<Audience> {
  const rule = await db.row<{
    visibleByDefault: boolean;
    exceptions: string[];
  }>(TRAIL_AUDIENCE, [trailId]);
  const exceptions = new Set(rule?.exceptions);
  return userId => exceptions.has(userId) !== (rule?.visibleByDefault ?? false);
}

const BLOCKED_IDS = `SELECT ${selectBlockedIds('$1')} AS ids`;

export async function findAuthorAudience(
  db: Queryable,
  authorId: string,
): Promise<Audience> {
  const [{ ids }] = await db.rows<{ ids: string[] | null }>(BLOCKED_IDS, [
    authorId,
  ]);
  const blocked = new Set(ids);
  return userId => !blocked.has(userId);
}
