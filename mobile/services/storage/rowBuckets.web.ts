import { groupBy, listUnique } from '@pawmanac/core/collections';
import { getRowKey, parseRowKey, type SyncRow } from '@pawmanac/core/sync/protocol';
import type { DBSchema, IDBPObjectStore } from 'idb';
import { getRowMonth, NO_MONTH, type StorageChange } from './contract';

/** JSON by row id. In a month's additions, JSON by row key. */
type Bucket = Map<string, string>;

interface MonthEdit {
  /** The stored rows to delete. `additions` can hold their replacements. */
  deletedRows: Pick<SyncRow, 'space' | 'id'>[];
  additions: Bucket;
}

export interface RowsSchema extends DBSchema {
  rows: { key: [month: string, space: string]; value: Bucket };
}

type RowsStore<Mode extends IDBTransactionMode> = Pick<
  IDBPObjectStore<RowsSchema, ['rows'], 'rows', Mode>,
  'get' | 'getAll' | 'getAllKeys' | 'put' | 'delete'
>;

/**
 * Takes the place of the space in the key of the rows lately added to a month, and sorts after every space id.
 * They are kept apart so that adding rows rewrites one small record, whatever their spaces.
 */
const ADDITIONS = 'unmerged';
const MAX_UNMERGED_ADDITIONS = 100;
/** This many new rows of one space go directly into its bucket, so that they are not written twice. */
const MIN_DIRECT_ADDITIONS = 10;

async function writeBucket(
  store: RowsStore<'readwrite'>,
  key: RowsSchema['rows']['key'],
  bucket: Bucket,
): Promise<void> {
  await (bucket.size > 0 ? store.put(bucket, key) : store.delete(key));
}

/** Deletes the rows of `space` from `additions`, and returns them by id. */
function extractSpace(additions: Bucket, space: string): Bucket {
  const extracted: Bucket = new Map();
  for (const [rowKey, json] of additions) {
    const row = parseRowKey(rowKey);
    if (row.space !== space) continue;
    extracted.set(row.id, json);
    additions.delete(rowKey);
  }
  return extracted;
}

/** The spaces whose buckets `edit` rewrites. `additions` includes those of `edit`. */
function listSpacesToMerge(edit: MonthEdit, additions: Bucket): string[] {
  const isFull = additions.size > MAX_UNMERGED_ADDITIONS;
  const keysBySpace = groupBy((isFull ? additions : edit.additions).keys(), (key) => parseRowKey(key).space);
  const grownSpaces = [...keysBySpace]
    .filter(([, keys]) => isFull || keys.length >= MIN_DIRECT_ADDITIONS)
    .map(([space]) => space);
  return listUnique([...edit.deletedRows.map(({ space }) => space), ...grownSpaces]);
}

async function editMonth(store: RowsStore<'readwrite'>, month: string, edit: MonthEdit): Promise<void> {
  const additions: Bucket = (await store.get([month, ADDITIONS])) ?? new Map();
  const hadAdditions = additions.size > 0;
  for (const { space, id } of edit.deletedRows) additions.delete(getRowKey(space, id));
  for (const [rowKey, json] of edit.additions) additions.set(rowKey, json);

  async function mergeIntoBucket(space: string, addedRows: Bucket): Promise<void> {
    const bucket: Bucket = (await store.get([month, space])) ?? new Map();
    for (const row of edit.deletedRows) if (row.space === space) bucket.delete(row.id);
    for (const [id, json] of addedRows) bucket.set(id, json);
    await writeBucket(store, [month, space], bucket);
  }

  const writes = listSpacesToMerge(edit, additions).map((space) =>
    mergeIntoBucket(space, extractSpace(additions, space)),
  );
  if (hadAdditions || additions.size > 0) writes.push(writeBucket(store, [month, ADDITIONS], additions));
  await Promise.all(writes);
}

async function deleteSpaces(store: RowsStore<'readwrite'>, spaceIds: readonly string[]): Promise<void> {
  async function deleteAdditions(month: string): Promise<void> {
    const additions = [...((await store.get([month, ADDITIONS])) ?? [])];
    const remaining = additions.filter(([rowKey]) => !spaceIds.includes(parseRowKey(rowKey).space));
    if (remaining.length < additions.length) await writeBucket(store, [month, ADDITIONS], new Map(remaining));
  }

  const keys = await store.getAllKeys();
  await Promise.all([
    ...keys.filter(([, space]) => spaceIds.includes(space)).map((key) => store.delete(key)),
    ...keys.filter(([, space]) => space === ADDITIONS).map(([month]) => deleteAdditions(month)),
  ]);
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
    // A row that was pulled twice can be in a bucket and in the additions, which are newer and sort later.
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
    await Promise.all([...this.groupEdits(change)].map(([month, edit]) => editMonth(store, month, edit)));
  }

  private groupEdits({ rows = [], replacedRows = [] }: StorageChange): Map<string, MonthEdit> {
    const editByMonth = new Map<string, MonthEdit>();
    function getEdit(month: string): MonthEdit {
      const edit = editByMonth.get(month) ?? { deletedRows: [], additions: new Map() };
      editByMonth.set(month, edit);
      return edit;
    }

    for (const row of replacedRows) getEdit(getRowMonth(row)).deletedRows.push(row);
    for (const row of rows) {
      const rowKey = getRowKey(row.space, row.id);
      const foreignMonth = this.foreignMonths.get(rowKey);
      if (foreignMonth !== undefined) getEdit(foreignMonth).deletedRows.push(row);
      getEdit(getRowMonth(row)).additions.set(rowKey, JSON.stringify(row));
    }
    return editByMonth;
  }
}
