import type { ServerContext } from '@pawmanac/server/context';
import { seedCare } from './care';
import { seedCommunity } from './community';
import { seedDiary } from './diary';
import { seedExpenses } from './expenses';
import { seedHealth } from './health';
import { DEMO_EMAILS } from './household';
import { seedKitchen } from './kitchen';

/** Creates the demo household, once per database. */
export async function seedDemo(context: ServerContext): Promise<void> {
  if (await context.database.stores.auth.findUserByEmail(DEMO_EMAILS.owner)) return;
  const household = await seedDiary(context);
  await seedCare(household);
  await seedHealth(household);
  await seedExpenses(household);
  await seedKitchen(household);
  await seedCommunity(household);
}
