import type { User } from '@pawmanac/core/accounts/user';
import { listMediaKeys } from '@pawmanac/core/entities/entity';
import { AppError } from '@pawmanac/core/errors';
import { MEDIA_KEY_PATTERN } from '@pawmanac/core/media/keys';
import { applyProjections } from '@pawmanac/core/sync/applyMutation';
import { applyResentRow } from '@pawmanac/core/sync/applyResentRow';
import type { HealReply, HealRequest, Mutation, SyncRow } from '@pawmanac/core/sync/protocol';
import type { ServerContext } from '../context';
import type { Stores } from '../db/stores';
import { changeSpaces } from '../spaces/commit';
import { repeatRemoval } from '../spaces/repeatChanges';
import { listActiveRoles } from '../spaces/roles';
import { compareCursor } from './compareCursor';
import { encodeCursor } from './cursor';
import { loadWriteState } from './loadWriteState';
import { saveChanges } from './saveChanges';

/** The write that would create `row`, from which related rows and projections are derived. */
function toMutation({ space, id, type, data }: SyncRow): Mutation {
  return { id, space, type, row: id, at: 0, set: data };
}

async function ensureOwnedSpace(stores: Stores, space: string, userId: string, now: Date): Promise<void> {
  if (await stores.spaces.insertSpace(space))
    await stores.spaces.putMember({ space, userId, role: 'owner', joinedAt: now, leftAt: null });
}

async function saveResentRows(
  stores: Stores,
  user: User,
  rows: readonly SyncRow[],
  now: number,
): Promise<HealReply & { changedSpaceIds: string[] }> {
  const state = await loadWriteState(stores, user, rows.map(toMutation), now);
  // A reference to a file that was lost with the restore discloses nothing, whoever uploaded it.
  const lostKeys = await stores.rows.listMissingMediaKeys(
    rows.flatMap(listMediaKeys).filter((key) => MEDIA_KEY_PATTERN.test(key)),
  );
  const context = {
    ...state.context,
    readableMediaKeys: new Set([...state.context.readableMediaKeys, ...lostKeys]),
  };

  const changes = state.stored.fork();
  const refused: HealReply['refused'] = [];
  for (const row of rows) {
    const error = changes.tryChange((fork) => applyResentRow(fork, row, context));
    const healed = changes.findRow(row.space, row.id);
    if (error) refused.push({ id: row.id, error });
    // A projection that cannot be derived yet must not cost its source row.
    else if (healed?.space === user.id && !healed.data.purged)
      changes.tryChange((fork) => applyProjections(fork, healed, toMutation(healed), now));
  }
  return { refused, changedSpaceIds: await saveChanges(stores, state, changes) };
}

/** Merges a device's copy of a diverged space into the restored database. Repeating it changes nothing. */
export async function healSpace(
  server: ServerContext,
  { user, tokenHash }: { user: User; tokenHash: string },
  { since, space, rows, removals }: HealRequest,
): Promise<HealReply> {
  const now = server.getTime();
  const { diverged } = await compareCursor(server.database.stores, tokenHash, since);
  if (!diverged.includes(space))
    throw new AppError('conflict', `space: ${space} has not diverged from since`);
  await server.database.transaction((stores) => ensureOwnedSpace(stores, space, user.id, new Date(now)));

  // Removals come first, so that a removed carer never receives the rows.
  if (removals.length > 0) {
    await changeSpaces(server, [space], async (stores) => {
      if (space === user.id || (await listActiveRoles(stores, user.id)).get(space) !== 'owner') return;
      for (const { userId, leftAt } of removals) await repeatRemoval(stores, space, userId, new Date(leftAt));
    });
  }

  const spaceRows = rows.map((row) => ({ ...row, space, version: 0 }));
  const { refused, changedSpaceIds } = await server.database.transaction((stores) =>
    saveResentRows(stores, user, spaceRows, now),
  );
  server.changes.publish([...changedSpaceIds, user.id]);
  return { refused };
}

/** Returns `since` with `space` back at version zero, or without it if the user was never a member. */
export async function resetCursor(
  { database }: ServerContext,
  tokenHash: string,
  { since, space }: Pick<HealRequest, 'since' | 'space'>,
): Promise<string> {
  const { cursor, signingKey, memberSpaces, suspended } = await compareCursor(
    database.stores,
    tokenHash,
    since,
  );
  const current = memberSpaces.find(({ id }) => id === space);
  if (current) cursor.set(space, { version: 0, tag: current.tag, isOwner: current.isOwner });
  if (suspended.includes(space)) cursor.delete(space);
  return encodeCursor(cursor, signingKey);
}
