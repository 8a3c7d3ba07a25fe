import { groupBy } from '@pawmanac/core/collections';
import type { Mutation, MutationResult } from '@pawmanac/core/sync/protocol';
import { packPushes, type QueueEntry } from '@pawmanac/core/sync/queue';
import { RequestError, type ApiClient } from '@/services/api/client';
import { sendMutations } from '@/services/api/sync';
import type { SyncParts } from './parts';

/** A long queue drains over several rounds, so that progress shows and survives an interruption. */
const MAX_GROUPS_PER_ROUND = 5000;

/** Leaves out the groups that write to a suspended space; they wait for a new invite. */
export function listSendableEntries({ diary }: SyncParts): readonly QueueEntry[] {
  const { pending } = diary.replica;
  const suspended = diary.checkpoint?.suspended ?? [];
  if (suspended.length === 0) return pending;
  return groupEntries(pending)
    .filter((group) => !group.some(({ mutation }) => suspended.includes(mutation.space)))
    .flat();
}

function groupEntries(entries: readonly QueueEntry[]): QueueEntry[][] {
  return [...groupBy(entries, (entry) => entry.mutation.group ?? entry).values()];
}

/** A group past the push limits fails the whole request. Refusing it keeps it from blocking the queue. */
async function sendPush(api: ApiClient, mutations: Mutation[]): Promise<MutationResult[]> {
  try {
    return await sendMutations(api, mutations);
  } catch (error) {
    if (!(error instanceof RequestError) || (error.code !== 'invalid' && error.code !== 'too_large'))
      throw error;
    const { code, message } = error;
    return mutations.map(({ id }) => ({ id, ok: false, error: { code, message } }));
  }
}

/** Returns the accepted mutations. */
export async function pushPending(parts: SyncParts): Promise<Mutation[]> {
  const groups = groupEntries(listSendableEntries(parts)).slice(0, MAX_GROUPS_PER_ROUND);
  const entryById = new Map(groups.flat().map((entry) => [entry.mutation.id, entry]));
  const accepted: Mutation[] = [];
  for (const mutations of packPushes(groups.map((entries) => entries.map(({ mutation }) => mutation)))) {
    const refusedEntries: QueueEntry[] = [];
    for (const { id, ok, error } of await sendPush(parts.api, mutations)) {
      const entry = entryById.get(id);
      if (entry && ok) accepted.push(entry.mutation);
      if (entry && error) refusedEntries.push({ ...entry, error });
    }
    if (refusedEntries.length === 0) continue;
    // Later pushes can hold dependents of these entries; the next round leaves them out.
    await parts.diary.commitChange(() => ({ putEntries: refusedEntries }));
    break;
  }
  return accepted;
}
