import { selectViewerAndFriendIds } from './access.ts';
import type { Queryable } from './database.ts';
import { PAGE_LIMIT, readCursor } from './paging.ts';
import { buildPostQuery, VISIBLE_POSTS, type PostRow } from './posts.ts';

/** Scanning this many posts by time costs about as much as an index scan for each of 50 friends. */
const MAX_SCANNED_POSTS = 300;

const NEWEST_FIRST = `ORDER BY p.created_at DESC, p.id DESC`;

const FEED_BY_TIME = `
  ${buildPostQuery(`(
    SELECT * FROM post p WHERE (created_at, id) < ($2, $3) ${NEWEST_FIRST} LIMIT ${MAX_SCANNED_POSTS})`)}
  ${NEWEST_FIRST} LIMIT ${PAGE_LIMIT}`;

// One page of public posts bounds the time range of an index scan for each friend.
const FEED_BY_AUDIENCE = `
  WITH public_page AS (
    SELECT p.created_at, p.id FROM ${VISIBLE_POSTS}
      AND p.audience = 'public' AND (p.created_at, p.id) < ($2, $3)
    ${NEWEST_FIRST} LIMIT ${PAGE_LIMIT}
  ), candidate AS (
    TABLE public_page UNION ALL
    SELECT created_at, id FROM post
    WHERE user_id = ANY (${selectViewerAndFriendIds('$1')}) AND audience = 'friends'
      AND created_at <= $2 AND (created_at < $2 OR id < $3)
      AND created_at >= coalesce((SELECT min(created_at) FROM public_page HAVING count(*) = ${PAGE_LIMIT}), '-infinity')
    ORDER BY created_at DESC, id DESC
  )
  SELECT visible_post.*
  FROM candidate, LATERAL (${buildPostQuery('post')} AND p.id = candidate.id OFFSET 0) visible_post
  ORDER BY candidate.created_at DESC, candidate.id DESC LIMIT ${PAGE_LIMIT}`;

/**
 * The scan by time is the faster query, but it reads strangers' friends-only posts too.
 * Where those fill its range, the other query finds the page without reading them.
 */
export async function listFeed(
  db: Queryable,
  viewerId: string,
  cursor: string | undefined,
): Promise<PostRow[]> {
  const values = [viewerId, ...readCursor(cursor)];
  const rows = await db.rows<PostRow>(FEED_BY_TIME, values);
  return rows.length === PAGE_LIMIT ? rows : db.rows(FEED_BY_AUDIENCE, values);
}
