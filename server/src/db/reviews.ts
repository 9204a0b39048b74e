import type { CheckedInput, Review } from '@evenway/core';
import type { Media } from '../lib/media.ts';
import { canSeeTrail, notBlocked } from './access.ts';
import type { Queryable } from './database.ts';
import { PAGE_LIMIT, readCursor } from './paging.ts';
import { buildPersonColumns, toPerson, type PersonRow } from './people.ts';

export type ReviewRow = Omit<Review, 'avatarUrl'> & PersonRow;

/** The columns of a `ReviewRow`, from the review `r` and its author `a`. */
export const REVIEW_COLUMNS = `r.id, ${buildPersonColumns('a')},
  r.rating, r.body, iso_time(r.created_at) AS "createdAt"`;

/** The reviews `r` that the viewer `$1` may see. */
export const VISIBLE_REVIEWS = `review r JOIN trail t ON t.id = r.trail_id
  WHERE NOT r.hidden AND ${notBlocked('r.user_id', '$1')} AND ${canSeeTrail('t', '$1')}`;

const LIST = `
  SELECT ${REVIEW_COLUMNS} FROM account a, ${VISIBLE_REVIEWS}
    AND a.id = r.user_id AND t.id = $2 AND (r.created_at, r.id) < ($3, $4)
  ORDER BY r.created_at DESC, r.id DESC LIMIT ${PAGE_LIMIT}`;

const SAVE = `
  WITH r AS (
    INSERT INTO review (user_id, trail_id, rating, body, created_at)
    SELECT $1::uuid, t.id, $3, $4, $5 FROM trail t WHERE t.id = $2 AND ${canSeeTrail('t', '$1')}
    ON CONFLICT (user_id, trail_id) DO UPDATE SET rating = $3, body = $4 WHERE NOT review.hidden
    RETURNING *)
  SELECT ${REVIEW_COLUMNS} FROM r JOIN account a ON a.id = r.user_id`;

export function toReview(row: ReviewRow, media: Media): Review {
  const { id, rating, body, createdAt } = row;
  return Object.assign(toPerson(row, media), { id, rating, body, createdAt });
}

export function listReviews(
  db: Queryable,
  viewerId: string,
  { trailId, cursor }: CheckedInput<'reviews'>,
): Promise<ReviewRow[]> {
  return db.rows(LIST, [viewerId, trailId, ...readCursor(cursor)]);
}

/**
 * Undefined if the trail is not visible to the author, or their review is hidden.
 * A trigger updates the trail's rating.
 */
export function saveReview(
  db: Queryable,
  authorId: string,
  { trailId, rating, body }: CheckedInput<'reviewTrail'>,
  now: Date,
): Promise<ReviewRow | undefined> {
  return db.row(SAVE, [authorId, trailId, rating, body, now]);
}

export async function deleteOwnReview(
  db: Queryable,
  authorId: string,
  trailId: string,
): Promise<void> {
  await db.run('DELETE FROM review WHERE user_id = $1 AND trail_id = $2', [
    authorId,
    trailId,
  ]);
}
