import type { Audience, CheckedInput, Post, Visibility } from '@evenway/core';
import type { Media } from '../lib/media.ts';
import { canSeeTrail, notBlocked, selectViewerAndFriendIds } from './access.ts';
import type { Queryable } from './database.ts';
import { isDeletedId } from './deletedIds.ts';
import { buildPersonColumns, toPerson, type PersonRow } from './people.ts';
import {
  toTrailSummary,
  trailSummaryColumns,
  type TrailSummaryRow,
} from './trailSummaries.ts';

export interface PostRow extends PersonRow, TrailSummaryRow {
  id: string;
  walk: Post['walk'];
  caption: string;
  rating: number | null;
  audience: Audience;
  likeCount: number;
  liked: boolean;
  createdAt: string;
}

/**
 * The rows `p` of `source` that the viewer `$1` may see, with their trails `t`.
 * OFFSET 0 keeps the planner from starting at the trails.
 */
function filterVisiblePosts(source: string): string {
  return `${source} p,
    LATERAL (SELECT * FROM trail t WHERE t.id = p.trail_id AND ${canSeeTrail('t', '$1')} OFFSET 0) t
    WHERE NOT p.hidden AND (p.audience = 'public' AND ${notBlocked('p.user_id', '$1')}
      OR p.user_id = ANY (${selectViewerAndFriendIds('$1')}))`;
}

export const VISIBLE_POSTS = filterVisiblePosts('post');

/** A recording is scaled to its trail `t`: the difference in length would tell how far the trimmed ends reach. */
const WALK_TOTALS = `(
  SELECT json_build_object('distanceM', (distance_m * ratio)::int, 'durationS', (duration_s * ratio)::int)
  FROM walk w, LATERAL (SELECT CASE
    WHEN w.kind = 'record' AND w.trail_id = t.id AND distance_m > t.length_m
    THEN t.length_m::float8 / distance_m ELSE 1 END AS ratio) shown
  WHERE w.id = p.walk_id)`;

/** Selects a `PostRow` for each visible row of `source`. More conditions may be appended. */
export const buildPostQuery = (source: string): string => `
  SELECT p.id, ${buildPersonColumns('a')}, p.caption, p.rating, p.audience,
    p.like_count AS "likeCount", iso_time(p.created_at) AS "createdAt",
    p.like_count > 0 AND EXISTS (SELECT FROM post_like WHERE post_id = p.id AND user_id = $1 OFFSET 0) AS liked,
    ${WALK_TOTALS} AS walk,
    ${trailSummaryColumns('t', '$1')}
  FROM account a, ${filterVisiblePosts(source)} AND a.id = p.user_id`;

const POST_BY_ID = `${buildPostQuery('post')} AND p.id = $2`;

export function toPost(row: PostRow, media: Media): Post {
  const { userId, nickname, avatarUrl } = toPerson(row, media);
  const trail = toTrailSummary(row);
  return {
    id: row.id,
    userId,
    nickname,
    avatarUrl,
    trailId: trail.id,
    trail,
    walk: row.walk,
    caption: row.caption,
    rating: row.rating,
    audience: row.audience,
    likeCount: row.likeCount,
    liked: row.liked,
    createdAt: row.createdAt,
  };
}

export function findPost(
  db: Queryable,
  viewerId: string,
  postId: string,
): Promise<PostRow | undefined> {
  return db.row(POST_BY_ID, [viewerId, postId]);
}

export async function findPostAuthorId(
  db: Queryable,
  postId: string,
): Promise<string | undefined> {
  const post = await db.row<{ authorId: string }>(
    'SELECT user_id AS "authorId" FROM post WHERE id = $1',
    [postId],
  );
  return post?.authorId;
}

/** Undefined if `trailId` is not visible to the author, or `walkId` is not their finished walk. */
export function findTrailToShare(
  db: Queryable,
  authorId: string,
  { trailId, walkId }: CheckedInput<'createPost'>,
): Promise<{ ownerId: string | null; visibility: Visibility } | undefined> {
  return db.row(
    `SELECT owner_id AS "ownerId", visibility FROM trail t
     WHERE id = $2 AND ${canSeeTrail('t', '$1')} AND ($3::uuid IS NULL OR EXISTS (
       SELECT FROM walk WHERE id = $3 AND user_id = $1 AND status = 'finished'))`,
    [authorId, trailId, walkId],
  );
}

export async function insertPost(
  db: Queryable,
  authorId: string,
  post: CheckedInput<'createPost'>,
  now: Date,
): Promise<void> {
  await db.run(
    `INSERT INTO post (user_id, id, trail_id, walk_id, caption, audience, created_at, rating)
     VALUES ($1, $2, $3, $4, $5, $6, $7, coalesce($8, (
       SELECT rating FROM review WHERE $9 AND user_id = $1 AND trail_id = $3 AND NOT hidden)))
     ON CONFLICT DO NOTHING`,
    [
      authorId,
      post.id,
      post.trailId,
      post.walkId,
      post.caption,
      post.audience,
      now,
      post.rating,
      post.rating === undefined,
    ],
  );
}

/** Returns true if the post is now deleted, including by an earlier request. */
export async function deleteOwnPost(
  db: Queryable,
  authorId: string,
  postId: string,
): Promise<boolean> {
  await db.run('DELETE FROM post WHERE id = $2 AND user_id = $1', [
    authorId,
    postId,
  ]);
  return isDeletedId(db, postId);
}

const LIKE = `INSERT INTO post_like (post_id, user_id)
  SELECT p.id, $1 FROM ${VISIBLE_POSTS} AND p.id = $2 ON CONFLICT DO NOTHING`;
const UNLIKE = 'DELETE FROM post_like WHERE user_id = $1 AND post_id = $2';
const LIKE_COUNT = `SELECT p.like_count AS "likeCount" FROM ${VISIBLE_POSTS} AND p.id = $2`;

/** Returns the new count, or undefined if the post is not visible to the viewer. */
export async function setLike(
  db: Queryable,
  viewerId: string,
  postId: string,
  liked: boolean,
): Promise<Pick<Post, 'likeCount' | 'liked'> | undefined> {
  await db.run(liked ? LIKE : UNLIKE, [viewerId, postId]);
  const post = await db.row<{ likeCount: number }>(LIKE_COUNT, [
    viewerId,
    postId,
  ]);
  return post && { likeCount: post.likeCount, liked };
}
