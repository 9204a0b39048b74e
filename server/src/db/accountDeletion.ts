import type { Queryable } from './database.ts';

/** Erases what ON DELETE CASCADE does not. Triggers update ratings, like counts and completions. */
const ERASE_STATEMENTS = [
  // A resolved pin stays resolved. An open pin loses the vote, or a new account could vote twice.
  `UPDATE pin SET resolver_ids = CASE status
     WHEN 'open' THEN array_remove(resolver_ids, $1)
     ELSE array_replace(resolver_ids, $1, gen_random_uuid()) END
   WHERE $1::uuid = ANY (resolver_ids)
     AND id IN (SELECT pin_id FROM pin_comment WHERE author_id = $1 AND action = 'resolve')`,
  `UPDATE pin_comment c SET body = '', action = 'none' FROM pin
   WHERE c.author_id = $1 AND action = 'resolve' AND pin.id = pin_id AND pin.status = 'open'`,
  `UPDATE pin_comment SET body = '' WHERE author_id = $1 AND body <> ''`,
  `UPDATE pin SET author_id = NULL, note = '', photos = '{}' WHERE author_id = $1`,
  // A shared `trail_id` would link the pins along a deleted trail back into a route.
  `UPDATE pin SET trail_id = NULL WHERE trail_id IN (SELECT id FROM trail WHERE owner_id = $1)`,
  `UPDATE report SET note = '' WHERE reporter_id = $1`,
  'DELETE FROM account WHERE id = $1',
];

/** Returns the ids of the account's trails, whose geometry the caller must erase. */
export async function eraseAccountRows(
  tx: Queryable,
  userId: string,
): Promise<string[]> {
  // The row lock waits for the account's in-flight inserts and blocks new ones.
  await tx.run('SELECT FROM account WHERE id = $1 FOR UPDATE', [userId]);
  const trails = await tx.rows<{ id: string }>(
    `UPDATE trail SET deleted_at = coalesce(deleted_at, now()), name = '', search_key = '', description = ''
     WHERE owner_id = $1 RETURNING id`,
    [userId],
  );
  for (const statement of ERASE_STATEMENTS) {
    await tx.run(statement, [userId]);
  }
  return trails.map(trail => trail.id);
}
