import { getRowKey, type SyncRow } from '@pawmanac/core/sync/protocol';
import type { QueueEntry } from '@pawmanac/core/sync/queue';
import { deleteDB, openDB, unwrap, type DBSchema, type IDBPDatabase } from 'idb';
import {
  CHECKPOINT_KEY,
  getRowMonth,
  NO_MONTH,
  type OpenStorage,
  type StorageChange,
  type SyncCheckpoint,
  type Upload,
} from './contract';
import { NewerStorageError } from './errors';

interface DiarySchema extends DBSchema {
  rows: { key: string; value: { month: string; row: SyncRow }; indexes: { month: string } };
  queue: { key: string; value: QueueEntry };
  uploads: { key: string; value: Upload };
  values: { key: string; value: unknown };
}

const STORE_NAMES = ['rows', 'queue', 'uploads', 'values'] as const;

/** The format version is the number of migrations applied. Append; never edit. */
const MIGRATIONS: ((database: IDBPDatabase<DiarySchema>) => void)[] = [
  (database) => {
    database.createObjectStore('rows').createIndex('month', 'month');
    database.createObjectStore('queue');
    database.createObjectStore('uploads');
    database.createObjectStore('values');
  },
];

function writeChange(transaction: IDBTransaction, change: StorageChange): void {
  const rows = transaction.objectStore('rows');
  const queue = transaction.objectStore('queue');
  const uploads = transaction.objectStore('uploads');
  for (const space of change.removedSpaces ?? [])
    rows.delete(IDBKeyRange.bound(getRowKey(space, ''), getRowKey(space, '\uffff')));
  for (const row of change.rows ?? [])
    rows.put({ month: getRowMonth(row), row }, getRowKey(row.space, row.id));
  for (const entry of change.putEntries ?? []) queue.put(entry, entry.mutation.id);
  for (const id of change.deleteEntryIds ?? []) queue.delete(id);
  for (const upload of change.putUploads ?? []) uploads.put(upload, upload.key);
  for (const key of change.deleteUploadKeys ?? []) uploads.delete(key);
  if (change.checkpoint) transaction.objectStore('values').put(change.checkpoint, CHECKPOINT_KEY);
}

export const openStorage: OpenStorage = async (userId) => {
  const databaseName = `diary-${userId}`;
  const database: IDBPDatabase<DiarySchema> = await openDB<DiarySchema>(databaseName, MIGRATIONS.length, {
    upgrade: (upgraded, oldVersion) => MIGRATIONS.slice(oldVersion).forEach((migrate) => migrate(upgraded)),
    blocking: () => database.close(),
  }).catch((error: unknown) => {
    throw error instanceof DOMException && error.name === 'VersionError'
      ? new NewerStorageError(MIGRATIONS.length)
      : error;
  });

  return {
    async readStartupData() {
      const transaction = database.transaction(STORE_NAMES);
      const [storedRows, queue, uploads, checkpoint] = await Promise.all([
        transaction.objectStore('rows').index('month').getAll(NO_MONTH),
        transaction.objectStore('queue').getAll(),
        transaction.objectStore('uploads').getAll(),
        transaction.objectStore('values').get(CHECKPOINT_KEY),
      ]);
      return {
        rows: storedRows.map(({ row }) => row),
        queue,
        uploads,
        checkpoint: checkpoint as SyncCheckpoint | undefined,
      };
    },
    async readMonthBefore(month) {
      const index = database.transaction('rows').store.index('month');
      const newest = await index.openKeyCursor(IDBKeyRange.bound(NO_MONTH, month, true, true), 'prev');
      return newest
        ? { month: newest.key, rows: (await index.getAll(newest.key)).map(({ row }) => row) }
        : undefined;
    },
    async commit(change) {
      // A lost page is pulled again, but a lost queue entry is gone, so only the latter waits for the disk.
      const transaction = database.transaction(STORE_NAMES, 'readwrite', {
        durability: change.putEntries ? 'strict' : 'relaxed',
      });
      try {
        // The native transaction avoids allocating a promise for each row.
        writeChange(unwrap(transaction) as IDBTransaction, change);
      } catch {
        // IndexedDB would commit the requests made so far. Aborting also rejects `done`.
        transaction.abort();
      }
      await transaction.done;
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
