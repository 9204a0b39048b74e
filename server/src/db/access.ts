import type { Queryable } from './database.ts';

// Each argument is a piece of SQL: a table's alias, a column, or a parameter such
// as '$1'. The lists of friends and blocks are read once per statement, and only
// if some row needs them.

function selectRelatedIds(ids: string, viewer: string): string {
  return `(SELECT ${ids} FROM account_relations WHERE account_relations.user_id = ${viewer})::uuid[]`;
}

/** An array of the viewer and their friends. */
export function selectViewerAndFriendIds(viewer: string): string {
  return selectRelatedIds('friend_ids || user_id', viewer);
}

/** An array of those whom the viewer blocked, or who blocked the viewer. */
export function selectBlockedIds(viewer: string): string {
  return selectRelatedIds('blocked_ids || blocker_ids', viewer);
}

/** Neither of the two has blocked the other. The author may be null. */
export function notBlocked(author: string, viewer: string): string {
  return `(${author} = ANY (${selectBlockedIds(viewer)})) IS NOT TRUE`;
}

/** The one rule for who may see a trail. A viewer of 'NULL' is a stranger. */
export function canSeeTrail(trail: string, viewer: string): string {
  const owner = `${trail}.owner_id`;
  return `(${trail}.deleted_at IS NULL AND NOT ${trail}.hidden AND (
    ${trail}.visibility = 'public' AND ${notBlocked(owner, viewer)}
    OR ${owner} = ${viewer}
    OR ${trail}.visibility = 'friends' AND ${owner} = ANY (${selectViewerAndFriendIds(viewer)})))`;
}

const IS_VISIBLE = `SELECT FROM trail t WHERE t.id = $2 AND ${canSeeTrail('t', '$1')}`;

export async function isTrailVisible(
  db: Queryable,
  viewerId: string,
  trailId: string,
): Promise<boolean> {
  return (await db.run(IS_VISIBLE, [viewerId, trailId])) > 0;
}
