import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { resolveServerPath } from '../paths';
import type { Connection } from './connection';
import { createStores, type Database } from './stores';

export interface PostgresDatabase extends Database {
  connection: Connection;
  close(): Promise<void>;
}

const CONNECTION_TIMEOUT_MS = 10_000;

/** Connects to the server at `databaseUrl` and applies pending migrations. */
export async function openPostgres(databaseUrl: string, logger: Logger): Promise<PostgresDatabase> {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: CONNECTION_TIMEOUT_MS });
  pool.on('error', (error) => logger.warn({ message: error.message }, 'idle database connection failed'));
  const connection = drizzle(pool, { casing: 'snake_case' });
  await migrate(connection, { migrationsFolder: resolveServerPath('db/migrations') });
  return {
    connection,
    stores: createStores(connection),
    transaction: (run) => connection.transaction((transaction) => run(createStores(transaction))),
    readSnapshot: (run) =>
      connection.transaction((transaction) => run(createStores(transaction)), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      }),
    close: () => pool.end(),
  };
}
