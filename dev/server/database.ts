import pg from 'pg';

export const DEV_DATABASE_URL = process.env.DATABASE_URL ?? 'postgres://postgres@127.0.0.1:5432/pawmanac_dev';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `command` followed by the name of the database in `databaseUrl`, from the maintenance database. */
export async function runDatabaseCommand(databaseUrl: string, command: string, suffix = ''): Promise<void> {
  const client = new pg.Client(replaceDatabaseName(databaseUrl, 'postgres'));
  await client.connect();
  try {
    await client.query(`${command} ${pg.escapeIdentifier(new URL(databaseUrl).pathname.slice(1))} ${suffix}`);
  } finally {
    await client.end();
  }
}

const UNDEFINED_DATABASE_CODE = '3D000';

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const client = new pg.Client(databaseUrl);
  try {
    await client.connect();
    await client.end();
  } catch (error) {
    if (error instanceof pg.DatabaseError && error.code === UNDEFINED_DATABASE_CODE)
      return runDatabaseCommand(databaseUrl, 'CREATE DATABASE');
    throw new Error(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${String(error)}). Start it, or set DATABASE_URL to its address, such as postgres://user:password@localhost:5432/pawmanac_dev.`,
    );
  }
}
