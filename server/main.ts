import { pino } from 'pino';
import { createApp } from './app';
import { seedCatalogs } from './catalogs/seed';
import { openPostgres } from './db/postgres';
import { startHttpListener } from './http/listen';
import { createSmtpMailer } from './mail/mailer';
import { createPostgresBlobStore } from './media/postgresBlobStore';
import { resolveServerPath } from './paths';
import { parseSettings } from './settings';
import { createLocalChangeBus } from './sync/changeBus';

const logger = pino();

async function startServer(): Promise<void> {
  const settings = parseSettings(process.env);
  const database = await openPostgres(settings.DATABASE_URL, logger).catch((cause: unknown) => {
    throw new Error('DATABASE_URL: cannot open or migrate the PostgreSQL database', { cause });
  });
  await seedCatalogs(database);
  const app = createApp({
    database,
    blobs: createPostgresBlobStore(database.connection),
    mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    changes: createLocalChangeBus(),
    logger,
    getTime: Date.now,
    options: {
      webDirectory: resolveServerPath('../mobile/dist/web'),
      trustProxy: settings.TRUST_PROXY,
      publicUrl: settings.PUBLIC_URL,
      operatorEmails: settings.OPERATOR_EMAILS,
    },
  });
  const { url } = await startHttpListener(app, settings.HOST, settings.PORT);
  logger.info({ url }, 'listening');
}

startServer().catch((error: unknown) => {
  logger.fatal(error);
  process.exit(1);
});
