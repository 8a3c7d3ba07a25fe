import type { QueueEntry } from '@pawmanac/core/sync/queue';
import { deleteDB, openDB, unwrap, type IDBPDatabase, type IDBPObjectStore } from 'idb';
import {
  CHECKPOINT_KEY,
  NO_MONTH,
  type OpenStorage,
  type StorageChange,
  type SyncCheckpoint,
  type Upload,
} from './contract';
import { NewerStorageError } from './errors';
import { createHistoryRange, RowBuckets, type RowsSchema } from './rowBuckets.web';

interface DiarySchema extends RowsSchema {
  queue: { key: string; value: QueueEntry };
  uploads: { key: string; value: Upload };
  values: { key: string; value: unknown };
}

const STORE_NAMES = ['rows', 'queue', 'uploads', 'values'] as const;

/** Version 2 keyed additions `[month, space, 'additions']`. Version 3 has one such record for each month. */
function mergeBucketAdditions(transaction: IDBTransaction): void {
  type Rows = Map<string, string>;
  const store = transaction.objectStore('rows');
  const request = store.openCursor();
  // A bucket's key sorts directly before that of its additions.
  let previous: { key: IDBValidKey; rows: Rows } | undefined;
  request.onsuccess = () => {
    const cursor = request.result;
    if (!cursor) return;
    const key = cursor.key as string[];
    const rows = cursor.value as Rows;
    if (key.at(-1) === 'additions') {
      const bucketKey = key.slice(0, -1);
      const bucketRows = previous && indexedDB.cmp(previous.key, bucketKey) === 0 ? previous.rows : [];
      store.put(new Map([...bucketRows, ...rows]), bucketKey);
      cursor.delete();
    }
    previous = { key, rows };
    cursor.continue();
  };
}

/** The format version is the number of migrations applied. Append; never edit. */
const MIGRATIONS: ((database: IDBPDatabase<DiarySchema>, transaction: IDBTransaction) => void)[] = [
  (database) => {
    database.createObjectStore('rows');
    database.createObjectStore('queue');
    database.createObjectStore('uploads');
    database.createObjectStore('values');
  },
  // Version 2 adds a record of additions beside each bucket. Version 1 would not update it, so must not open it.
  () => undefined,
  (_database, transaction) => mergeBucketAdditions(transaction),
];

/** Issuing a request blocks the main thread, and a round of a large import deletes thousands of entries. */
const MAX_DELETES_PER_TASK = 500;

type QueueStore = IDBPObjectStore<DiarySchema, typeof STORE_NAMES, 'queue', 'readwrite'>;

/** A round usually empties the queue, which takes one request instead of one for each entry. */
async function deleteEntries(queue: QueueStore, ids: ReadonlySet<string>): Promise<void> {
  if (ids.size === 0) return;
  const storedIds = await queue.getAllKeys(undefined, ids.size + 1);
  if (storedIds.every((id) => ids.has(id))) return queue.clear();
  const remainingIds = [...ids];
  while (remainingIds.length > 0)
    await Promise.all(remainingIds.splice(0, MAX_DELETES_PER_TASK).map((id) => queue.delete(id)));
}

/** Takes the native transaction, which allocates no promise for each entry of a large import. */
function writeQueueAndCheckpoint(transaction: IDBTransaction, change: StorageChange): void {
  const queue = transaction.objectStore('queue');
  const uploads = transaction.objectStore('uploads');
  for (const entry of change.putEntries ?? []) queue.put(entry, entry.mutation.id);
  for (const upload of change.putUploads ?? []) uploads.put(upload, upload.key);
  for (const key of change.deleteUploadKeys ?? []) uploads.delete(key);
  if (change.checkpoint) transaction.objectStore('values').put(change.checkpoint, CHECKPOINT_KEY);
}

export const openStorage: OpenStorage = async (userId) => {
  const databaseName = `diary-${userId}`;
  const database: IDBPDatabase<DiarySchema> = await openDB<DiarySchema>(databaseName, MIGRATIONS.length, {
    upgrade(upgraded, oldVersion, _newVersion, transaction) {
      for (const migrate of MIGRATIONS.slice(oldVersion))
        migrate(upgraded, unwrap(transaction) as IDBTransaction);
    },
    blocking: () => database.close(),
  }).catch((error: unknown) => {
    throw error instanceof DOMException && error.name === 'VersionError'
      ? new NewerStorageError(MIGRATIONS.length)
      : error;
  });
  const buckets = new RowBuckets();

  return {
    async readStartupData() {
      const transaction = database.transaction(STORE_NAMES);
      const [rows, queue, uploads, checkpoint] = await Promise.all([
        buckets.readMonth(transaction.objectStore('rows'), NO_MONTH),
        transaction.objectStore('queue').getAll(),
        transaction.objectStore('uploads').getAll(),
        transaction.objectStore('values').get(CHECKPOINT_KEY),
      ]);
      return { rows, queue, uploads, checkpoint: checkpoint as SyncCheckpoint | undefined };
    },
    async readMonthBefore(month) {
      const { store } = database.transaction('rows');
      const newest = await store.openKeyCursor(createHistoryRange(month), 'prev');
      if (!newest) return undefined;
      const [newestMonth] = newest.key;
      return { month: newestMonth, rows: await buckets.readMonth(store, newestMonth) };
    },
    async commit(change) {
      // A lost page is pulled again, but a lost queue entry is gone, so only the latter waits for the disk.
      const transaction = database.transaction(STORE_NAMES, 'readwrite', {
        durability: change.putEntries ? 'strict' : 'relaxed',
      });
      async function writeChange(): Promise<void> {
        try {
          await buckets.writeChange(transaction.objectStore('rows'), change);
          writeQueueAndCheckpoint(unwrap(transaction) as IDBTransaction, change);
          await deleteEntries(transaction.objectStore('queue'), new Set(change.deleteEntryIds));
        } catch (error) {
          // After a failed request IndexedDB aborts by itself; after a throw it would commit half the change.
          if (!transaction.error) transaction.abort();
          throw error;
        }
      }
      await Promise.all([writeChange(), transaction.done]);
    },
    readValue: async <Value>(key: string) => (await database.get('values', key)) as Value | undefined,
    async writeValue(key, value) {
      await database.put('values', value, key);
    },
    close: async () => database.close(),
    async destroy() {
      database.close();
      await deleteDB(databaseName);
    },
  };
};
