import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  createDatabase,
  databaseExists,
  onServer,
  type Database,
} from '../../dev/database.ts';
import { migrate } from '../../server/src/db/migrate.ts';
import { MIGRATIONS_DIR } from '../../server/src/server.ts';

const migrationsText = readdirSync(MIGRATIONS_DIR)
  .map(file => file + readFileSync(join(MIGRATIONS_DIR, file), 'utf8'))
  .join();

/** Made once for each role and version of the schema, and kept between runs. */
function ensureTemplate(): Promise<string> {
  return onServer(async client => {
    const version = createHash('sha256')
      .update(client.user + migrationsText)
      .digest('hex');
    const name = `evenway_template_${version.slice(0, 12)}`;
    await client.query('SELECT pg_advisory_lock(hashtext($1))', [name]);
    if (!(await databaseExists(name))) {
      const draft = await createDatabase();
      try {
        await migrate(draft.url, MIGRATIONS_DIR);
        await client.query(`ALTER DATABASE ${draft.name} RENAME TO ${name}`);
      } finally {
        await draft.drop();
      }
    }
    return name;
  });
}

/** A throw-away database with the schema in place. Copying one is quicker than migrating. */
export async function createMigratedDatabase(): Promise<Database> {
  return createDatabase({ template: await ensureTemplate() });
}
