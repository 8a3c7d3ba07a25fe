import { getRowKey, type SyncRow } from '@pawmanac/core/sync/protocol';
import type { DBSchema, IDBPObjectStore } from 'idb';
import { getRowMonth, NO_MONTH, type StorageChange } from './contract';

type BucketKey = [month: string, space: string];
/** The rows lately added to a bucket, kept apart so that adding one does not rewrite the others. */
type AdditionsKey = [...BucketKey, 'additions'];
/** JSON by row id. */
type Bucket = Map<string, string>;

interface BucketEdit {
  key: BucketKey;
  /** The stored rows to delete. `additions` can hold their replacements. */
  deletedIds: string[];
  additions: Bucket;
}

export interface RowsSchema extends DBSchema {
  rows: { key: BucketKey | AdditionsKey; value: Bucket };
}

type RowsStore<Mode extends IDBTransactionMode> = Pick<
  IDBPObjectStore<RowsSchema, ['rows'], 'rows', Mode>,
  'get' | 'getAll' | 'getAllKeys' | 'put' | 'delete'
>;

const MAX_UNMERGED_ADDITIONS = 32;

async function editBucket(
  store: RowsStore<'readwrite'>,
  { key, deletedIds, additions }: BucketEdit,
): Promise<void> {
  const additionsKey: AdditionsKey = [...key, 'additions'];
  const unmerged: Bucket = new Map([...((await store.get(additionsKey)) ?? []), ...additions]);
  if (deletedIds.length === 0 && unmerged.size <= MAX_UNMERGED_ADDITIONS) {
    await store.put(unmerged, additionsKey);
    return;
  }
  const bucket: Bucket = new Map([...((await store.get(key)) ?? []), ...unmerged]);
  for (const id of deletedIds) if (!additions.has(id)) bucket.delete(id);
  await Promise.all([
    store.delete(additionsKey),
    bucket.size > 0 ? store.put(bucket, key) : store.delete(key),
  ]);
}

async function deleteSpaces(store: RowsStore<'readwrite'>, spaceIds: readonly string[]): Promise<void> {
  const keys = (await store.getAllKeys()).filter(([, space]) => spaceIds.includes(space));
  await Promise.all(keys.map((key) => store.delete(key)));
}

/** The keys of the months after `NO_MONTH` and before `month`. An array sorts after every string. */
export function createHistoryRange(month: string): IDBKeyRange {
  return IDBKeyRange.bound([NO_MONTH, []], [month]);
}

/** Keeps a bucket for each month of a space, because an IndexedDB record costs far more than its bytes. */
export class RowBuckets {
  /** By row key, for rows stored by a version of the app that derived another month for their type. */
  private readonly foreignMonths = new Map<string, string>();

  async readMonth(store: RowsStore<'readonly'>, month: string): Promise<SyncRow[]> {
    const buckets = await store.getAll(IDBKeyRange.bound([month], [month, []]));
    // A row that was pulled twice can be in a bucket and in its additions, which are newer and sort later.
    const rowByKey = new Map<string, SyncRow>();
    for (const json of buckets.flatMap((bucket) => [...bucket.values()])) {
      const row = JSON.parse(json) as SyncRow;
      const rowKey = getRowKey(row.space, row.id);
      rowByKey.set(rowKey, row);
      if (getRowMonth(row) !== month) this.foreignMonths.set(rowKey, month);
    }
    return [...rowByKey.values()];
  }

  async writeChange(store: RowsStore<'readwrite'>, change: StorageChange): Promise<void> {
    if (change.removedSpaces?.length) await deleteSpaces(store, change.removedSpaces);
    await Promise.all(this.listBucketEdits(change).map((edit) => editBucket(store, edit)));
  }

  private listBucketEdits({ rows = [], replacedRows = [] }: StorageChange): BucketEdit[] {
    const editByBucket = new Map<string, BucketEdit>();
    function getEdit(month: string, space: string): BucketEdit {
      const edit = editByBucket.get(month + space) ?? {
        key: [month, space],
        deletedIds: [],
        additions: new Map(),
      };
      editByBucket.set(month + space, edit);
      return edit;
    }

    for (const row of replacedRows) getEdit(getRowMonth(row), row.space).deletedIds.push(row.id);
    for (const row of rows) {
      const foreignMonth = this.foreignMonths.get(getRowKey(row.space, row.id));
      if (foreignMonth !== undefined) getEdit(foreignMonth, row.space).deletedIds.push(row.id);
      getEdit(getRowMonth(row), row.space).additions.set(row.id, JSON.stringify(row));
    }
    return [...editByBucket.values()];
  }
}
