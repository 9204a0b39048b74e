import assert from 'node:assert/strict';
import pg from 'pg';
import { waitUntil } from '../e2e/support/waitUntil.ts';

export const IMPORT_TIMEOUT_MS = 180_000;

/** The import runs in the background, and changes trails' tags and verdicts until it ends. */
export async function waitForMapImport(databaseUrl: string) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await waitUntil(async () => {
    const { rowCount } = await client.query(
      'select from map_import where not exists (select from trail_to_relink)',
    );
    assert.equal(rowCount, 1, 'The map import did not finish');
  }, IMPORT_TIMEOUT_MS).finally(() => client.end());
}
