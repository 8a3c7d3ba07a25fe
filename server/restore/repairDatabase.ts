import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { deleteAccount } from '../account/deleteAccount';
import type { ServerContext } from '../context';
import type { Connection } from '../db/connection';
import { oneTimeCodes, tokens } from '../db/schema/auth';
import { invites } from '../db/schema/care';
import { mediaDeletions } from '../db/schema/cleanup';
import { operatorSessions } from '../db/schema/operators';
import { syncRows } from '../db/schema/sync';
import type { ProductionContext } from '../openContext';
import { saveOffer } from '../sharing/handover';
import { changeSpaces } from '../spaces/commit';
import { repeatHandover, repeatRemoval } from '../spaces/repeatChanges';
import type { LoggedChange } from './readLoggedChanges';

/** The backup holds credentials that have been used or revoked since. */
async function deleteCredentials(connection: Connection): Promise<void> {
  for (const table of [tokens, oneTimeCodes, invites, operatorSessions]) await connection.delete(table);
}

/** An offer that is open in the backup can have been withdrawn since. */
async function withdrawHandoverOffers(context: ProductionContext): Promise<void> {
  const offers = await context.database.connection
    .select({ petId: syncRows.space, userId: sql<string>`${syncRows.data} ->> 'authorId'` })
    .from(syncRows)
    .where(and(eq(syncRows.type, 'handover'), isNotNull(sql`${syncRows.data} ->> 'toUserId'`)));
  for (const offer of offers)
    await changeSpaces(context, [offer.petId], (stores) => saveOffer(stores, offer, null, context.getTime()));
}

/** Keeps the clean-up from purging what a user has restored since the backup, before their device heals it. */
async function restartRetention(connection: Connection, now: Date): Promise<void> {
  await connection.update(syncRows).set({ deletedAt: now }).where(isNotNull(syncRows.deletedAt));
  await connection.delete(mediaDeletions);
}

/** A change that the backup already holds has no effect. */
async function repeatChanges(context: ServerContext, changes: readonly LoggedChange[]): Promise<void> {
  // Handovers come first, because deleting an account deletes the pets that it owns.
  const handovers = changes.filter((change) => change.msg === 'pet handed over');
  const lastHandoverByPetId = new Map(handovers.map((handover) => [handover.petId, handover]));
  for (const { petId, userId, time } of lastHandoverByPetId.values())
    await changeSpaces(context, [petId], (stores) => repeatHandover(stores, petId, userId, new Date(time)));

  for (const { petId, userId, time } of changes.filter((change) => change.msg === 'member removed'))
    await changeSpaces(context, [petId], (stores) => repeatRemoval(stores, petId, userId, new Date(time)));

  for (const { userId } of changes.filter((change) => change.msg === 'account deleted'))
    await deleteAccount(context, userId);
}

/** Makes a database that was restored from a backup safe to serve. Repeating it is harmless. */
export async function repairDatabase(
  context: ProductionContext,
  changes: readonly LoggedChange[],
): Promise<void> {
  const { connection } = context.database;
  await deleteCredentials(connection);
  await withdrawHandoverOffers(context);
  await restartRetention(connection, new Date(context.getTime()));
  await repeatChanges(context, changes);
}
