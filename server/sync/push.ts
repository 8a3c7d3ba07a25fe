import { randomUUID } from 'node:crypto';
import type { User } from '@pawmanac/core/accounts/user';
import { groupBy } from '@pawmanac/core/collections';
import { AppError, type ErrorBody } from '@pawmanac/core/errors';
import { applyMutation, type WriteContext } from '@pawmanac/core/sync/applyMutation';
import type { Mutation, MutationResult, Write } from '@pawmanac/core/sync/protocol';
import type { WorkingSet } from '@pawmanac/core/sync/workingSet';
import type { ServerContext } from '../context';
import { loadWriteState } from './loadWriteState';
import { saveChanges } from './saveChanges';

/** Applies all of `group` to `changes`, or none of it and returns the reason. */
function applyGroup(
  changes: WorkingSet,
  group: readonly Mutation[],
  context: WriteContext,
): ErrorBody | undefined {
  const fork = changes.fork();
  try {
    for (const mutation of group) applyMutation(fork, mutation, context);
  } catch (error) {
    if (error instanceof AppError) return error.toBody();
    throw error;
  }
  changes.mergeFork(fork);
  return undefined;
}

/** The one write path for synced rows. Returns a result for each mutation, in order. */
export async function pushMutations(
  server: ServerContext,
  user: User,
  mutations: readonly Mutation[],
): Promise<MutationResult[]> {
  const errors = new Map<Mutation, ErrorBody>();
  const changedSpaceIds = await server.database.transaction(async (stores) => {
    const state = await loadWriteState(stores, user, mutations, server.getTime());
    const replayedIds = new Set(
      await stores.rows.listAcceptedIds(
        user.id,
        mutations.map(({ id }) => id),
      ),
    );
    const acceptedIds = new Set<string>();
    const changes = state.stored.fork();
    for (const group of groupBy(mutations, (mutation) => mutation.group ?? mutation).values()) {
      const unseen = group.filter(({ id }) => !replayedIds.has(id) && !acceptedIds.has(id));
      const error = applyGroup(changes, unseen, state.context);
      for (const mutation of unseen) {
        if (error) errors.set(mutation, error);
        else acceptedIds.add(mutation.id);
      }
    }
    if (acceptedIds.size === 0) return [];
    await stores.rows.insertAcceptedIds(user.id, [...acceptedIds]);
    return saveChanges(stores, state, changes);
  });
  server.changes.publish(changedSpaceIds);
  return mutations.map((mutation) => ({
    id: mutation.id,
    ok: !errors.has(mutation),
    error: errors.get(mutation),
  }));
}

/** Applies `writes` as one group stamped with the server's time, and throws if it is refused. */
export async function applyWrites(
  server: ServerContext,
  user: User,
  writes: readonly Write[],
): Promise<void> {
  const group = randomUUID();
  const at = server.getTime();
  const [result] = await pushMutations(
    server,
    user,
    writes.map((write) => ({ ...write, id: randomUUID(), at, group })),
  );
  if (result?.error) throw new AppError(result.error.code, result.error.message);
}
