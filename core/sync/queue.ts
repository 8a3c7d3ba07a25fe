import type { ErrorBody } from '../errors';
import { LIMITS } from '../limits';
import type { Mutation } from './protocol';

export interface QueueEntry {
  mutation: Mutation;
  /** Replay order. */
  sequence: number;
  /** True if the device knew no such row when the write was made. */
  isCreate: boolean;
  /** The server's reason, once it has refused the mutation. */
  error?: ErrorBody;
}

/** A refused entry followed by the entries that wait for it; they are retried or discarded together. */
export interface Refusal {
  cause: QueueEntry;
  error: ErrorBody;
  entries: QueueEntry[];
}

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

function listStrings(value: unknown): string[] {
  if (typeof value === 'string') return [value];
  return typeof value === 'object' && value ? Object.values(value).flatMap(listStrings) : [];
}

/** Splits the queue into entries that can be sent, and refusals with their dependents. */
export function partitionQueue(queue: readonly QueueEntry[]): {
  pending: readonly QueueEntry[];
  refusals: Refusal[];
} {
  if (!queue.some((entry) => entry.error)) return { pending: queue, refusals: [] };
  const pending: QueueEntry[] = [];
  const refusals: Refusal[] = [];
  const refusalByBlockedId = new Map<string, Refusal>();
  for (const entry of queue) {
    const { space, row, type, group, set } = entry.mutation;
    let refusal = listStrings([space, row, group, set])
      .map((id) => refusalByBlockedId.get(id))
      .find(Boolean);
    if (!refusal && entry.error) {
      refusal = { cause: entry, error: entry.error, entries: [] };
      refusals.push(refusal);
    }
    if (!refusal) {
      pending.push(entry);
      continue;
    }
    refusal.entries.push(entry);
    if (group) refusalByBlockedId.set(group, refusal);
    // Settings and pet order rows reuse the id of a space, which exists without them.
    if (entry.isCreate && type !== 'settings' && type !== 'petOrder') refusalByBlockedId.set(row, refusal);
  }
  return { pending, refusals };
}

/** Packs `groups`, in order, into pushes within the count and size limits. */
export function packPushes<Item>(groups: Iterable<Item[]>): Item[][] {
  const pushes: Item[][] = [];
  let byteCount = 0;
  for (const group of groups) {
    const groupByteCount = JSON.stringify(group).length * MAX_UTF8_BYTES_PER_CODE_UNIT;
    const push = pushes.at(-1);
    if (
      push &&
      push.length + group.length <= LIMITS.pushMutations &&
      byteCount + groupByteCount <= LIMITS.pushBytes
    ) {
      push.push(...group);
      byteCount += groupByteCount;
    } else {
      pushes.push([...group]);
      byteCount = groupByteCount;
    }
  }
  return pushes;
}
