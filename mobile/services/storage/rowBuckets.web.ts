import { getRowKey, type SyncRow } from '@pawmanac/core/sync/protocol';
import type { DBSchema, IDBPObjectStore } from 'idb';
import { getRowMonth, NO_MONTH, type StorageChange } from './contract';

type BucketKey = [month: string, space: string];
/** JSON by row id. */
type Bucket = Map<string, string>;
/** JSON by row id; undefined deletes the row. */
type BucketEdits = Map<string, string | undefined>;

export interface RowsSchema extends DBSchema {
  rows: { key: BucketKey; value: Bucket };
}

type RowsStore<Mode extends IDBTransactionMode> = Pick<
  IDBPObjectStore<RowsSchema, ['rows'], 'rows', Mode>,
  'get' | 'getAll' | 'getAllKeys' | 'put' | 'delete'
>;

async function editBucket(store: RowsStore<'readwrite'>, key: BucketKey, edits: BucketEdits): Promise<void> {
  const bucket: Bucket = (await store.get(key)) ?? new Map();
  for (const [id, json] of edits) {
    if (json === undefined) bucket.delete(id);
    else bucket.set(id, json);
  }
  await (bucket.size > 0 ? store.put(bucket, key) : store.delete(key));
}

async function deleteSpaces(store: RowsStore<'readwrite'>, spaceIds: readonly string[]): Promise<void> {
  const keys = (await store.getAllKeys()).filter(([, space]) => spaceIds.includes(space));
  await Promise.all(keys.map((key) => store.delete(key)));
}

/** The keys of the months after `NO_MONTH` and before `month`. An array sorts after every string. */
export function createHistoryRange(month: string): IDBKeyRange {
  return IDBKeyRange.bound([NO_MONTH, []], [month]);
}

/** Keeps one IndexedDB record for each month of a space, because a record costs far more than its bytes. */
export class RowBuckets {
  /** By row key, for rows stored by a version of the app that derived another month for their type. */
  private readonly foreignMonths = new Map<string, string>();

  async readMonth(store: RowsStore<'readonly'>, month: string): Promise<SyncRow[]> {
    const buckets = await store.getAll(IDBKeyRange.bound([month], [month, []]));
    const rows = buckets.flatMap((bucket) =>
      Array.from(bucket.values(), (json) => JSON.parse(json) as SyncRow),
    );
    for (const row of rows) {
      if (getRowMonth(row) !== month) this.foreignMonths.set(getRowKey(row.space, row.id), month);
    }
    return rows;
  }

  async writeChange(store: RowsStore<'readwrite'>, change: StorageChange): Promise<void> {
    if (change.removedSpaces?.length) await deleteSpaces(store, change.removedSpaces);
    await Promise.all(this.listBucketEdits(change).map(({ key, edits }) => editBucket(store, key, edits)));
  }

  private listBucketEdits({
    rows = [],
    replacedRows = [],
  }: StorageChange): { key: BucketKey; edits: BucketEdits }[] {
    const editsByBucket = new Map<string, { key: BucketKey; edits: BucketEdits }>();
    function addEdit(month: string, { space, id }: SyncRow, json: string | undefined): void {
      const bucket = editsByBucket.get(month + space) ?? { key: [month, space], edits: new Map() };
      editsByBucket.set(month + space, bucket);
      bucket.edits.set(id, json);
    }

    for (const row of replacedRows) addEdit(getRowMonth(row), row, undefined);
    for (const row of rows) {
      const foreignMonth = this.foreignMonths.get(getRowKey(row.space, row.id));
      if (foreignMonth !== undefined) addEdit(foreignMonth, row, undefined);
      addEdit(getRowMonth(row), row, JSON.stringify(row));
    }
    return [...editsByBucket.values()];
  }
}
