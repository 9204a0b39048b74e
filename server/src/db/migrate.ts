import { runner } from 'node-pg-migrate';
import pg from 'pg';
import { codeOf } from '../lib/errorCode.ts';
import { StartProblem } from '../lib/startProblem.ts';
import { connectionTo } from './database.ts';

const NO_SUCH_DATABASE = '3D000';
const LOGIN_REFUSED = ['28000', '28P01'];
const NOT_ALLOWED = '42501';

function explainConnectFailure(error: Error, client: pg.Client): string {
  const { host, port, user, database } = client;
  const code = codeOf(error);
  if (code === NO_SUCH_DATABASE) {
    return `PostgreSQL has no database "${database}". Make it with \`createdb ${database}\`, or correct DATABASE_URL.`;
  }
  if (LOGIN_REFUSED.includes(code) || error.message.startsWith('SASL')) {
    return `PostgreSQL refused the login of "${user ?? ''}". Put a working user and password in DATABASE_URL.`;
  }
  return `PostgreSQL cannot be reached at ${host}:${port} (${error.message || code}). Start it, or correct DATABASE_URL.`;
}

function explainMigrationFailure(error: Error, client: pg.Client): string {
  const { user, database } = client;
  const aboutPostgis = error.message.includes('postgis');
  if (codeOf(error) === NOT_ALLOWED) {
    return aboutPostgis
      ? `The role "${user}" may not add PostGIS. As a superuser, run: psql -d ${database} -c 'CREATE EXTENSION postgis'`
      : `The role "${user}" may not create tables. As a superuser, run: psql -c 'ALTER DATABASE "${database}" OWNER TO "${user}"'`;
  }
  return aboutPostgis
    ? 'PostgreSQL has no PostGIS. Install it on the server at DATABASE_URL; on Debian: `sudo apt install postgresql-postgis`.'
    : `The database could not be migrated (${error.message}). Set DATABASE_URL to an empty database, or to one that this or an older Evenway made.`;
}

/** Brings the schema up to date and names the steps taken. Processes that start together take turns. */
export async function migrate(
  databaseUrl: string,
  dir: string,
): Promise<string[]> {
  const client = new pg.Client(connectionTo(databaseUrl));
  // A lost connection also fails the query in progress, which reports it.
  client.on('error', () => {});
  try {
    await client.connect().catch((error: Error) => {
      throw new StartProblem(explainConnectFailure(error, client));
    });
    const applied = await runner({
      dbClient: client,
      dir,
      direction: 'up',
      migrationsTable: 'migration',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => {},
    }).catch((error: Error) => {
      throw new StartProblem(explainMigrationFailure(error, client));
    });
    return applied.map(({ name }) => name);
  } finally {
    await client.end();
  }
}
