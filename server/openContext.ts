import type { Logger } from 'pino';
import type { ServerContext } from './context';
import { openPostgres, type PostgresDatabase } from './db/postgres';
import { createSmtpMailer } from './mail/mailer';
import { openBlobStore } from './media/openBlobStore';
import { resolveServerPath } from './paths';
import type { Settings } from './settings';
import { openPostgresChangeBus, type PostgresChangeBus } from './sync/postgresChangeBus';

export interface ProductionContext extends ServerContext {
  database: PostgresDatabase;
  changes: PostgresChangeBus;
  close(): Promise<void>;
}

/** Opens the production parts, for the server and for the operator's commands. */
export async function openContext(settings: Settings, logger: Logger): Promise<ProductionContext> {
  const database = await openPostgres(settings.DATABASE_URL, logger).catch((cause: unknown) => {
    throw new Error('DATABASE_URL: cannot open or migrate the PostgreSQL database', { cause });
  });
  const changes = await openPostgresChangeBus(database, logger);
  return {
    database,
    blobs: openBlobStore(database, settings.s3),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    changes,
    logger,
    getTime: Date.now,
    options: {
      webDirectory: resolveServerPath('../mobile/dist/web'),
      trustProxy: settings.TRUST_PROXY,
      publicUrl: settings.PUBLIC_URL,
      operatorEmails: settings.OPERATOR_EMAILS,
      requestsPerMinute: settings.REQUESTS_PER_MINUTE,
    },
    async close() {
      await changes.close();
      await database.close();
    },
  };
}
