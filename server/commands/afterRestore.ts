import { parseArgs } from 'node:util';
import { readLoggedChanges } from '../restore/readLoggedChanges';
import { repairDatabase } from '../restore/repairDatabase';
import { runProcess } from '../runProcess';

await runProcess(async (context) => {
  const { values, positionals: logPaths } = parseArgs({
    allowPositionals: true,
    options: { 'without-log': { type: 'boolean' } },
  });
  if (logPaths.length === 0 && !values['without-log'])
    throw new Error('usage: after-restore LOG_FILE..., or after-restore --without-log if the log is lost');
  const changes = await readLoggedChanges(logPaths);
  await repairDatabase(context, changes);
  context.logger.info({ loggedChangeCount: changes.length }, 'restore completed');
});
