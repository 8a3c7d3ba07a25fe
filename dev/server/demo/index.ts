import type { ServerContext } from '@pawmanac/server/context';
import { seedDiary } from './diary';
import { DEMO_EMAILS } from './household';

/** Creates the demo household, once per database. */
export async function seedDemo(context: ServerContext): Promise<void> {
  if (await context.database.stores.auth.findUserByEmail(DEMO_EMAILS.owner)) return;
  await seedDiary(context);
}
