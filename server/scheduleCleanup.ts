import { waitForDelay } from '@pawmanac/core/async';
import { HOUR_MS, MINUTE_MS } from '@pawmanac/core/limits';
import { runCleanup } from './cleanup/runCleanup';
import { describeFailure } from './describeFailure';
import type { ProductionContext } from './openContext';

/** Lets processes that started together take turns, since each also cleans its own temporary directory. */
const MAX_JITTER_MS = 10 * MINUTE_MS;

/** Runs the clean-up at start and about hourly, in one process at a time. It is safe to interrupt. */
export async function scheduleCleanup(context: ProductionContext): Promise<never> {
  const { database, logger } = context;
  for (;;) {
    try {
      if (await database.runExclusively('cleanup', () => runCleanup(context)))
        logger.info('cleanup finished');
    } catch (error) {
      logger.error({ failure: describeFailure(error) }, 'cleanup failed');
    }
    await waitForDelay(HOUR_MS + Math.random() * MAX_JITTER_MS);
  }
}
