import type { Queryable } from './database.ts';

/** Whether `id` belonged to a walk, pin or post that has been deleted. A retried delete then succeeds. */
export async function isDeletedId(db: Queryable, id: string): Promise<boolean> {
  return (await db.run('SELECT FROM deleted_id WHERE id = $1', [id])) > 0;
}
