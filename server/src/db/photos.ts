import { Refusal } from '../lib/refusal.ts';
import type { Queryable } from './database.ts';

/** Gives the name that the upload has: the one offered, or on a repeat the first. */
export async function registerPhoto(
  db: Queryable,
  photo: { name: string; ownerId: string; uploadId: string; uploadedAt: Date },
): Promise<string> {
  const [{ name }] = await db.rows<{ name: string }>(
    `INSERT INTO photo (name, owner_id, upload_id, uploaded_at) VALUES ($1, $2, $3, $4)
     ON CONFLICT (owner_id, upload_id) DO UPDATE SET uploaded_at = $4
     RETURNING name`,
    [photo.name, photo.ownerId, photo.uploadId, photo.uploadedAt],
  );
  return name;
}

export async function hasPhotoOwner(
  db: Queryable,
  name: string,
): Promise<boolean> {
  const rowCount = await db.run(
    'SELECT FROM photo WHERE name = $1 AND owner_id IS NOT NULL',
    [name],
  );
  return rowCount > 0;
}

/**
 * Makes these the only photos of a pin or an account, and lets its others go.
 * Each must be the owner's upload and in use nowhere else.
 */
export async function attachPhotos(
  tx: Queryable,
  ownerId: string,
  holderId: string,
  names: string[],
): Promise<void> {
  const attached = await tx.run(
    `WITH released AS (
       UPDATE photo SET owner_id = NULL, attached_to = NULL
       WHERE attached_to = $2 AND name <> ALL ($3))
     UPDATE photo SET attached_to = $2
     WHERE name = ANY ($3) AND owner_id = $1 AND coalesce(attached_to, $2) = $2`,
    [ownerId, holderId, names],
  );
  if (attached < names.length) {
    throw new Refusal('photoUnknown');
  }
}

export async function releaseUnattachedPhotos(
  db: Queryable,
  uploadedBefore: Date,
): Promise<void> {
  await db.run(
    'UPDATE photo SET owner_id = NULL WHERE attached_to IS NULL AND uploaded_at < $1',
    [uploadedBefore],
  );
}

export async function listReleasedPhotos(db: Queryable): Promise<string[]> {
  const rows = await db.rows<{ name: string }>(
    'SELECT name FROM photo WHERE owner_id IS NULL',
  );
  return rows.map(({ name }) => name);
}

export async function forgetPhotos(
  db: Queryable,
  names: string[],
): Promise<void> {
  await db.run('DELETE FROM photo WHERE name = ANY ($1)', [names]);
}
