import { groupBy } from '@pawmanac/core/collections';
import { toEntity } from '@pawmanac/core/entities/entity';
import { isEntityType } from '@pawmanac/core/entities/registry';
import { mergeMutation } from '@pawmanac/core/sync/merge';
import { getRowKey, type SyncRow } from '@pawmanac/core/sync/protocol';
import { partitionQueue, type QueueEntry, type Refusal } from '@pawmanac/core/sync/queue';
import { getRowMonth, type StorageChange } from '@/services/storage/contract';
import type { BucketChange } from '../actions';
import { DELETED_BUCKET } from '../diarySlice';

function getEntryRowKey({ mutation }: QueueEntry): string {
  return getRowKey(mutation.space, mutation.row);
}

function compareBySequence(left: QueueEntry, right: QueueEntry): number {
  return left.sequence - right.sequence;
}

function recordBucketChange(
  changes: Map<string, BucketChange>,
  row: SyncRow | undefined,
  isPresent: boolean,
): void {
  if (!row || row.data.purged || !isEntityType(row.type)) return;
  const bucket = row.data.deleted ? DELETED_BUCKET : getRowMonth(row);
  const key = `${row.type}/${row.space}/${bucket}`;
  const change = changes.get(key) ?? { type: row.type, space: row.space, bucket, entityById: new Map() };
  change.entityById.set(row.id, isPresent ? toEntity(row) : undefined);
  changes.set(key, change);
}

/** The server's rows with the write queue laid over them, indexed by row. */
export class Replica {
  pending: readonly QueueEntry[] = [];
  refusals: readonly Refusal[] = [];
  private readonly userId: string;
  private readonly serverRows = new Map<string, SyncRow>();
  private readonly visibleRows = new Map<string, SyncRow>();
  private readonly entryById = new Map<string, QueueEntry>();
  private readonly entriesByRowKey = new Map<string, QueueEntry[]>();
  private refusedEntries = new Set<QueueEntry>();

  constructor(userId: string) {
    this.userId = userId;
  }

  findRow(space: string, id: string): SyncRow | undefined {
    return this.visibleRows.get(getRowKey(space, id));
  }

  listVisibleRows(): SyncRow[] {
    return [...this.visibleRows.values()];
  }

  listServerRows(spaceIds: readonly string[]): SyncRow[] {
    return spaceIds.length === 0
      ? []
      : [...this.serverRows.values()].filter(({ space }) => spaceIds.includes(space));
  }

  findServerRow({ space, id }: Pick<SyncRow, 'space' | 'id'>): SyncRow | undefined {
    return this.serverRows.get(getRowKey(space, id));
  }

  /** Applies a committed change and returns what it did to the visible rows. */
  applyChange(change: StorageChange): BucketChange[] {
    const bucketChanges = new Map<string, BucketChange>();
    for (const rowKey of new Set([...this.updateServerRows(change), ...this.updateQueue(change)])) {
      const row = this.overlayQueue(rowKey);
      recordBucketChange(bucketChanges, this.visibleRows.get(rowKey), false);
      recordBucketChange(bucketChanges, row, true);
      if (row) this.visibleRows.set(rowKey, row);
      else this.visibleRows.delete(rowKey);
    }
    return [...bucketChanges.values()];
  }

  /** Returns the keys of the affected rows. */
  private updateServerRows({ removedSpaces = [], rows = [] }: StorageChange): string[] {
    const rowKeys = this.listServerRows(removedSpaces).map(({ space, id }) => getRowKey(space, id));
    for (const rowKey of rowKeys) this.serverRows.delete(rowKey);
    for (const row of rows) {
      const rowKey = getRowKey(row.space, row.id);
      this.serverRows.set(rowKey, row);
      rowKeys.push(rowKey);
    }
    return rowKeys;
  }

  /** Returns the keys of the affected rows. */
  private updateQueue({ putEntries = [], deleteEntryIds = [] }: StorageChange): string[] {
    if (putEntries.length === 0 && deleteEntryIds.length === 0) return [];
    const deletedEntries = deleteEntryIds.flatMap((id) => this.entryById.get(id) ?? []);
    for (const entry of putEntries) this.entryById.set(entry.mutation.id, entry);
    for (const id of deleteEntryIds) this.entryById.delete(id);

    const changedEntriesByRowKey = groupBy([...putEntries, ...deletedEntries], getEntryRowKey);
    for (const [rowKey, changedEntries] of changedEntriesByRowKey) {
      const candidates = new Set([...(this.entriesByRowKey.get(rowKey) ?? []), ...changedEntries]);
      const entries = [...candidates].filter((entry) => this.entryById.get(entry.mutation.id) === entry);
      if (entries.length > 0) this.entriesByRowKey.set(rowKey, entries.sort(compareBySequence));
      else this.entriesByRowKey.delete(rowKey);
    }

    const { pending, refusals } = partitionQueue([...this.entryById.values()].sort(compareBySequence));
    const previouslyRefused = this.refusedEntries;
    this.pending = pending;
    this.refusals = refusals;
    this.refusedEntries = new Set(refusals.flatMap(({ entries }) => entries));
    return [
      ...changedEntriesByRowKey.keys(),
      ...[...previouslyRefused, ...this.refusedEntries].map(getEntryRowKey),
    ];
  }

  private overlayQueue(rowKey: string): SyncRow | undefined {
    let row = this.serverRows.get(rowKey);
    for (const entry of this.entriesByRowKey.get(rowKey) ?? []) {
      // An edit stays invisible until the month that holds its row has loaded.
      if ((row || entry.isCreate) && !this.refusedEntries.has(entry))
        row = mergeMutation(row, entry.mutation, this.userId);
    }
    return row;
  }
}
