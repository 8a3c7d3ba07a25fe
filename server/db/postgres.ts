import { SECOND_MS } from '@pawmanac/core/limits';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { resolveServerPath } from '../paths';
import type { Connection } from './connection';
import { createStores, type Database, type Stores } from './stores';
import { isTransientError } from './transientErrors';

export interface PostgresDatabase extends Database {
  pool: pg.Pool;
  /** For single statements. Drizzle's own pooled transaction leaks its client if BEGIN fails. */
  connection: Connection;
  runTransaction<Result>(run: (connection: Connection) => Promise<Result>): Promise<Result>;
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

/** Built once for each pooled client, because the stores prepare their statements when they are created. */
interface ClientContext {
  connection: Connection;
  stores: Stores;
}

const contextByClient = new WeakMap<pg.PoolClient, ClientContext>();

function createClientContext(client: pg.PoolClient): ClientContext {
  const connection = drizzle(client, DRIZZLE_CONFIG);
  return { connection, stores: createStores(connection) };
}

/** Sends BEGIN and COMMIT through the driver, because Drizzle builds both statements again for each transaction. */
async function runInTransaction<Result>(
  pool: pg.Pool,
  run: (context: ClientContext) => Promise<Result>,
  beginStatement = 'begin',
): Promise<Result> {
  const client = await pool.connect();
  const context = contextByClient.get(client) ?? createClientContext(client);
  contextByClient.set(client, context);
  let isBroken = false;
  try {
    await client.query(beginStatement);
    // `context` sends every statement through `client`, and so inside this transaction.
    const result = await run(context);
    await client.query('commit');
    return result;
  } catch (error) {
    // The pool closes a broken client, which also rolls back.
    isBroken = isTransientError(error);
    if (!isBroken) await client.query('rollback').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

/** Connects to the server at `databaseUrl` and applies pending migrations. */
export async function openPostgres(databaseUrl: string, logger: Logger): Promise<PostgresDatabase> {
  const config = { ...CONNECTION_CONFIG, connectionString: databaseUrl };
  await runInSession(config, applyMigrations);

  const pool = new pg.Pool({ ...config, ...QUERY_TIMEOUTS });
  pool.on('connect', ignoreErrorEvents);
  pool.on('error', (error) => logger.warn({ message: error.message }, 'idle database connection failed'));
  const connection = drizzle(pool, DRIZZLE_CONFIG);
  return {
    pool,
    connection,
    runTransaction: (run) => runInTransaction(pool, (context) => run(context.connection)),
    stores: createStores(connection),
    transaction: (run) => runInTransaction(pool, ({ stores }) => run(stores)),
    readSnapshot: (run) =>
      runInTransaction(pool, ({ stores }) => run(stores), 'begin isolation level repeatable read read only'),
    runExclusively: (name, job) =>
      runInSession(config, async (client) => {
        const { rowCount } = await client.query('select where pg_try_advisory_lock(hashtext($1))', [name]);
        if (rowCount === 1) await job();
        return rowCount === 1;
      }),
    close: () => pool.end(),
  };
}
