import type { PinComment } from '@evenway/core';
import { notBlocked } from './access.ts';
import type { Queryable } from './database.ts';
import type { CommentJson } from './events.ts';

const MAX_THREAD_LENGTH = 200;

export interface CommentRecord {
  comment: CommentJson;
  authorId: string | null;
}

/** Removes `body` and `nickname`. `action` stays: omitting a blocked user's vote would identify the voter. */
export function redactComment<Comment extends CommentJson>(
  comment: Comment,
): Comment {
  return { ...comment, body: '', nickname: null };
}

const THREAD = `
  SELECT comment_json(c) AS comment, c.author_id AS "authorId", readable
  FROM pin_comment c,
    LATERAL (SELECT body <> '' AND NOT hidden AND ${notBlocked('author_id', '$1')} AS readable) text
  WHERE pin_id = $2 AND (readable OR action <> 'none')
  ORDER BY position DESC LIMIT ${MAX_THREAD_LENGTH}`;

export async function listComments(
  db: Queryable,
  viewerId: string,
  pinId: string,
): Promise<PinComment[]> {
  const rows = await db.rows<CommentRecord & { readable: boolean }>(THREAD, [
    viewerId,
    pinId,
  ]);
  return rows.map(({ comment, authorId, readable }) => ({
    ...(readable ? comment : redactComment(comment)),
    mine: authorId === viewerId,
  }));
}

export function findComment(
  db: Queryable,
  commentId: string,
): Promise<CommentRecord | undefined> {
  return db.row(
    'SELECT comment_json(c) AS comment, author_id AS "authorId" FROM pin_comment c WHERE id = $1',
    [commentId],
  );
}

/** Returns undefined if `id` already exists. */
export async function insertComment(
  tx: Queryable,
  authorId: string,
  {
    id,
    pinId,
    body,
    action,
  }: Pick<PinComment, 'id' | 'pinId' | 'body' | 'action'>,
  now: Date,
): Promise<CommentJson | undefined> {
  const inserted = await tx.row<{ comment: CommentJson }>(
    `INSERT INTO pin_comment AS c (id, pin_id, author_id, body, action, created_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING RETURNING comment_json(c) AS comment`,
    [id, pinId, authorId, body, action, now],
  );
  return inserted?.comment;
}

export async function updateCommentBody(
  tx: Queryable,
  commentId: string,
  body: string,
): Promise<void> {
  await tx.run(
    'UPDATE pin_comment SET body = $2 WHERE id = $1 AND body <> $2',
    [commentId, body],
  );
}
