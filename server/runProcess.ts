import { destination, pino } from 'pino';
import { openContext, type ProductionContext } from './openContext';
import { parseSettings, type Settings } from './settings';

/** Runs an entry point with the settings from the environment, then exits: with status 1 if it threw. */
export async function runProcess(
  run: (context: ProductionContext, settings: Settings) => Promise<void>,
): Promise<never> {
  // Synchronous, so that a crash loses none of the lines that `after-restore` reads.
  const logger = pino(destination({ sync: true }));
  try {
    const settings = parseSettings(process.env);
    const context = await openContext(settings, logger);
    await run(context, settings);
    await context.close();
  } catch (error) {
    logger.fatal(error);
    process.exit(1);
  }
  process.exit(0);
}
