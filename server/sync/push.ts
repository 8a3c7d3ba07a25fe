import { randomUUID } from 'node:crypto';
import type { User } from '@pawmanac/core/accounts/user';
import { groupBy } from '@pawmanac/core/collections';
import { AppError, type ErrorBody } from '@pawmanac/core/errors';
import { applyMutation } from '@pawmanac/core/sync/applyMutation';
import type { Mutation, MutationResult, Write } from '@pawmanac/core/sync/protocol';
import type { ServerContext } from '../context';
import { loadWriteState } from './loadWriteState';
import { saveChanges } from './saveChanges';

/** The one write path for synced rows. Returns a result for each mutation, in order. */
export async function pushMutations(
  server: ServerContext,
  user: User,
  mutations: readonly Mutation[],
): Promise<MutationResult[]> {
  const errors = new Map<Mutation, ErrorBody>();
  const changedSpaceIds = await server.database.transaction(async (stores) => {
    const state = await loadWriteState(stores, user, mutations, server.getTime());
    const changes = state.stored.fork();
    const appliedIds = new Set<string>();
    for (const group of groupBy(mutations, (mutation) => mutation.group ?? mutation).values()) {
      const unseen = group.filter(({ id }) => !state.replayedIds.has(id) && !appliedIds.has(id));
      const error = changes.tryChange((fork) => {
        for (const mutation of unseen) applyMutation(fork, mutation, state.context);
      });
      for (const mutation of unseen) {
        if (error) errors.set(mutation, error);
        else appliedIds.add(mutation.id);
      }
    }
    return appliedIds.size > 0 ? saveChanges(stores, state, changes, [...appliedIds]) : [];
  });
  server.changes.publish(changedSpaceIds);
  return mutations.map((mutation) => ({
    id: mutation.id,
    ok: !errors.has(mutation),
    error: errors.get(mutation),
  }));
}

/** Applies `writes` as one group, and throws if it is refused. A write without `at` gets the server's time. */
export async function applyWrites(
  server: ServerContext,
  user: User,
  writes: readonly (Write & { at?: number })[],
): Promise<void> {
  const group = randomUUID();
  // Clamped to the latest stamp allowed, so the writes win even if another process's clock is ahead.
  const latestStamp = Number.MAX_SAFE_INTEGER;
  const [result] = await pushMutations(
    server,
    user,
    writes.map((write) => ({ ...write, id: randomUUID(), at: write.at ?? latestStamp, group })),
  );
  if (result?.error) throw new AppError(result.error.code, result.error.message);
}
