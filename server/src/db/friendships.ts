import type { CallReply } from '@evenway/core';
import type { Queryable } from './database.ts';
import { buildPersonColumns, type PersonRow } from './people.ts';

export interface Friendship {
  id: string;
  requesterId: string;
  status: 'pending' | 'accepted' | 'declined';
  createdAt: string;
}

/** `userId` is the caller. */
export type UserPair = [userId: string, otherId: string];

/** Only a request has an `id` and a `createdAt`. */
type RelationRow = PersonRow &
  Pick<Friendship, 'id' | 'createdAt'> & { list: keyof CallReply<'friends'> };

const COLUMNS =
  'id, requester_id AS "requesterId", status, created_at AS "createdAt"';
const PAIR =
  'least(requester_id, addressee_id), greatest(requester_id, addressee_id)';
const IS_PAIR = `(${PAIR}) = (least($1::uuid, $2::uuid), greatest($1::uuid, $2::uuid))`;

// A hidden account stays in the friend list, so that it can still be unfriended.
const RELATIONS = `
  SELECT ${buildPersonColumns('a')}, list, relation.id, relation.created_at AS "createdAt"
  FROM (
    SELECT 'outgoing' AS list, addressee_id AS other_id, id, created_at
    FROM friendship WHERE requester_id = $1 AND status = 'pending'
    UNION ALL
    SELECT 'incoming', requester_id, id, created_at
    FROM friendship WHERE addressee_id = $1 AND status = 'pending'
    UNION ALL
    SELECT 'friends', unnest(friend_ids), NULL, NULL FROM account_relations WHERE user_id = $1
    UNION ALL
    SELECT 'blocked', blocked_id, NULL, NULL FROM block WHERE blocker_id = $1
  ) relation, LATERAL (SELECT * FROM account WHERE id = other_id OFFSET 0) a
  WHERE relation.id IS NULL OR NOT a.hidden
  ORDER BY relation.created_at DESC, a.nickname_key COLLATE "C"`;

/** Requests are sorted newest first; friends and blocked users by nickname. */
export function listRelations(
  db: Queryable,
  userId: string,
): Promise<RelationRow[]> {
  return db.rows(RELATIONS, [userId]);
}

/** Serializes requests and blocks between the two users until `tx` ends. */
export async function lockUserPair(
  tx: Queryable,
  pair: UserPair,
): Promise<void> {
  await tx.run('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [
    pair.toSorted().join(),
  ]);
}

export function findFriendship(
  db: Queryable,
  pair: UserPair,
): Promise<Friendship | undefined> {
  return db.row(`SELECT ${COLUMNS} FROM friendship WHERE ${IS_PAIR}`, pair);
}

export async function countFriendsAndSentRequests(
  db: Queryable,
  userId: string,
): Promise<number> {
  const [{ count }] = await db.rows<{ count: number }>(
    `SELECT (SELECT cardinality(friend_ids) FROM account_relations WHERE user_id = $1)
       + (SELECT count(*) FROM friendship WHERE requester_id = $1 AND status = 'pending') AS count`,
    [userId],
  );
  return count;
}

/** Replaces the pair's declined request, if one exists. */
export async function saveRequest(
  db: Queryable,
  pair: UserPair,
  now: Date,
): Promise<Friendship> {
  const [request] = await db.rows<Friendship>(
    `INSERT INTO friendship (requester_id, addressee_id, created_at) VALUES ($1, $2, $3)
     ON CONFLICT (${PAIR}) DO UPDATE
     SET id = excluded.id, requester_id = $1, addressee_id = $2, created_at = $3, status = 'pending'
     RETURNING ${COLUMNS}`,
    [...pair, now],
  );
  return request;
}

export function lockIncomingRequest(
  tx: Queryable,
  addresseeId: string,
  requestId: string,
): Promise<Friendship | undefined> {
  return tx.row(
    `SELECT ${COLUMNS} FROM friendship WHERE id = $2 AND addressee_id = $1 FOR UPDATE`,
    [addresseeId, requestId],
  );
}

export async function setRequestStatus(
  db: Queryable,
  requestId: string,
  status: Friendship['status'],
): Promise<void> {
  await db.run('UPDATE friendship SET status = $2 WHERE id = $1', [
    requestId,
    status,
  ]);
}

export function deleteOutgoingRequest(
  db: Queryable,
  requesterId: string,
  requestId: string,
): Promise<Friendship | undefined> {
  return db.row(
    `DELETE FROM friendship WHERE id = $2 AND requester_id = $1 AND status <> 'accepted'
     RETURNING ${COLUMNS}`,
    [requesterId, requestId],
  );
}

export async function deleteFriendship(
  db: Queryable,
  pair: UserPair,
): Promise<void> {
  await db.run(
    `DELETE FROM friendship WHERE ${IS_PAIR} AND status = 'accepted'`,
    pair,
  );
}

/** Also deletes the pair's friendship or request. Returns false if `otherId` is unknown. */
export async function saveBlock(
  db: Queryable,
  pair: UserPair,
): Promise<boolean> {
  // Locks the account before the friendship, as its deletion does, to prevent a deadlock.
  const rowCount = await db.run(
    `WITH person AS (SELECT id FROM account WHERE id = $2 AND nickname IS NOT NULL FOR KEY SHARE),
       deleted AS (DELETE FROM friendship WHERE ${IS_PAIR}),
       inserted AS (INSERT INTO block (blocker_id, blocked_id) SELECT $1, id FROM person ON CONFLICT DO NOTHING)
     SELECT FROM person`,
    pair,
  );
  return rowCount > 0;
}

export async function deleteBlock(
  db: Queryable,
  pair: UserPair,
): Promise<void> {
  await db.run(
    'DELETE FROM block WHERE blocker_id = $1 AND blocked_id = $2',
    pair,
  );
}
