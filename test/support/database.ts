import { randomBytes } from 'node:crypto';
import pg from 'pg';
import {
  DEV_DATABASE_URL,
  ensureDatabase,
  replaceDatabaseName,
  runDatabaseCommand,
} from '../../dev/server/database';

/** A new empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase() {
  const url = replaceDatabaseName(DEV_DATABASE_URL, `pawmanac_test_${randomBytes(6).toString('hex')}`);
  await ensureDatabase(url);
  return { url, drop: () => runDatabaseCommand(url, 'DROP DATABASE', 'WITH (FORCE)') };
}

export async function runQueries(databaseUrl: string, run: (client: pg.Client) => Promise<unknown>) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await run(client).finally(() => client.end());
}
