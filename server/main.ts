import { once } from 'node:events';
import { SECOND_MS } from '@pawmanac/core/limits';
import { createApp } from './app';
import { seedCatalogs } from './catalogs/seed';
import { startHttpListener } from './http/listen';
import { installMessageClasses } from './http/messageClasses';
import { runProcess } from './runProcess';
import { scheduleCleanup } from './scheduleCleanup';

const REQUEST_GRACE_PERIOD_MS = 20 * SECOND_MS;
const SHUTDOWN_TIMEOUT_MS = 25 * SECOND_MS;

await runProcess(async (context, settings) => {
  const { logger } = context;
  const stopRequested = Promise.race([once(process, 'SIGTERM'), once(process, 'SIGINT')]);
  await seedCatalogs(context.database);
  const app = createApp(context);
  const listener = await startHttpListener(app, settings.HOST, settings.PORT, installMessageClasses(app));
  logger.info({ url: listener.url }, 'listening');
  void scheduleCleanup(context);

  await stopRequested;
  logger.info('shutting down');
  setTimeout(() => {
    logger.fatal('shutdown timed out');
    process.exit(1);
  }, SHUTDOWN_TIMEOUT_MS);
  context.changes.endWaits();
  await listener.close(REQUEST_GRACE_PERIOD_MS);
});
