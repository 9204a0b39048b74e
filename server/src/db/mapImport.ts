import type { Queryable } from './database.ts';

export async function importedVersion(
  db: Queryable,
): Promise<string | undefined> {
  const row = await db.row<{ version: string }>(
    'SELECT version FROM map_import',
  );
  return row?.version;
}

/** False while another process is importing. The claim ends with the transaction. */
export async function claimImport(tx: Queryable): Promise<boolean> {
  return (
    (await tx.run(
      `SELECT WHERE pg_try_advisory_xact_lock(hashtext('map_import'))`,
    )) > 0
  );
}

export async function recordImport(
  tx: Queryable,
  version: string,
  trailsToRelink: string[],
): Promise<void> {
  await tx.run('DELETE FROM map_import');
  await tx.run('INSERT INTO map_import VALUES ($1)', [version]);
  await tx.run(
    'INSERT INTO trail_to_relink SELECT unnest($1::uuid[]) ON CONFLICT DO NOTHING',
    [trailsToRelink],
  );
}

export async function takeTrailsToRelink(
  tx: Queryable,
  count: number,
): Promise<string[]> {
  const rows = await tx.rows<{ id: string }>(
    `DELETE FROM trail_to_relink
     WHERE trail_id = ANY (ARRAY(SELECT trail_id FROM trail_to_relink ORDER BY trail_id LIMIT $1))
     RETURNING trail_id AS id`,
    [count],
  );
  return rows.map(({ id }) => id);
}
