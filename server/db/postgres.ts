import { SECOND_MS } from '@pawmanac/core/limits';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';
import { resolveServerPath } from '../paths';
import type { Connection } from './connection';
import { createStores, type Database } from './stores';
import { isTransientError } from './transientErrors';

export interface PostgresDatabase extends Database {
  pool: pg.Pool;
  /** For single statements. Drizzle's own pooled transaction leaks its client if BEGIN fails. */
  connection: Connection;
  runTransaction<Result>(
    run: (connection: Connection) => Promise<Result>,
    config?: PgTransactionConfig,
  ): Promise<Result>;
  /** Runs `job` unless another process is running the job called `name`. Returns whether it ran. */
  runExclusively(name: string, job: () => Promise<unknown>): Promise<boolean>;
  close(): Promise<void>;
}

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

const CONNECTION_CONFIG: pg.ClientConfig = {
  connectionTimeoutMillis: 10 * SECOND_MS,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30 * SECOND_MS,
};

const QUERY_TIMEOUTS: pg.ClientConfig = {
  statement_timeout: 60 * SECOND_MS,
  // Enforced by the client, for a database host that stops answering.
  query_timeout: 65 * SECOND_MS,
  // Frees the space locks of a server machine that has disappeared.
  idle_in_transaction_session_timeout: 60 * SECOND_MS,
};

/** The statement in progress rejects with the error; an `error` event without a listener would end the process. */
function ignoreErrorEvents(client: pg.ClientBase): void {
  client.on('error', () => undefined);
}

/** Runs `run` on a connection outside the pool. Its advisory locks end with it, also after a crash. */
async function runInSession<Result>(
  config: pg.ClientConfig,
  run: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(config);
  ignoreErrorEvents(client);
  await client.connect();
  try {
    return await run(client);
  } finally {
    await client.end();
  }
}

async function applyMigrations(client: pg.Client): Promise<void> {
  // Drizzle's migrator takes no lock, so processes that start together would both apply a migration.
  await client.query("select pg_advisory_lock(hashtext('migrations'))");
  await migrate(drizzle(client, DRIZZLE_CONFIG), { migrationsFolder: resolveServerPath('db/migrations') });
}

function createTransactionRunner(pool: pg.Pool): PostgresDatabase['runTransaction'] {
  const connectionByClient = new WeakMap<pg.PoolClient, Connection>();
  return async (run, config) => {
    const client = await pool.connect();
    const connection = connectionByClient.get(client) ?? drizzle(client, DRIZZLE_CONFIG);
    connectionByClient.set(client, connection);
    let isBroken = false;
    try {
      return await connection.transaction(run, config);
    } catch (error) {
      isBroken = isTransientError(error);
      throw error;
    } finally {
      client.release(isBroken);
    }
  };
}

/** Connects to the server at `databaseUrl` and applies pending migrations. */
export async function openPostgres(databaseUrl: string, logger: Logger): Promise<PostgresDatabase> {
  const config = { ...CONNECTION_CONFIG, connectionString: databaseUrl };
  await runInSession(config, applyMigrations);

  const pool = new pg.Pool({ ...config, ...QUERY_TIMEOUTS });
  pool.on('connect', ignoreErrorEvents);
  pool.on('error', (error) => logger.warn({ message: error.message }, 'idle database connection failed'));
  const connection = drizzle(pool, DRIZZLE_CONFIG);
  const runTransaction = createTransactionRunner(pool);
  return {
    pool,
    connection,
    runTransaction,
    stores: createStores(connection),
    transaction: (run) => runTransaction((transaction) => run(createStores(transaction))),
    readSnapshot: (run) =>
      runTransaction((transaction) => run(createStores(transaction)), {
        isolationLevel: 'repeatable read',
        accessMode: 'read only',
      }),
    runExclusively: (name, job) =>
      runInSession(config, async (client) => {
        const { rowCount } = await client.query('select where pg_try_advisory_lock(hashtext($1))', [name]);
        if (rowCount === 1) await job();
        return rowCount === 1;
      }),
    close: () => pool.end(),
  };
}
