import { createSerialExecutor } from '@pawmanac/core/async';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { CHECKPOINT_KEY, getRowMonth, NO_MONTH, type OpenStorage, type StorageChange } from './contract';
import { NewerStorageError } from './errors';

/** The format version is the number of migrations applied. Append; never edit. */
const MIGRATIONS = [
  `CREATE TABLE sync_rows (
     space TEXT NOT NULL, id TEXT NOT NULL, month TEXT NOT NULL, json TEXT NOT NULL, PRIMARY KEY (space, id)
   );
   CREATE INDEX sync_rows_month ON sync_rows (month);
   CREATE TABLE queue (key TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE uploads (key TEXT PRIMARY KEY, json TEXT NOT NULL);
   CREATE TABLE local_values (key TEXT PRIMARY KEY, json TEXT NOT NULL);`,
];

/**
 * expo-sqlite gives every opener of a file the same connection, and a statement issued during
 * withTransactionAsync joins that transaction. So the calls of all openers run one at a time.
 */
const runSerially = createSerialExecutor();

async function migrateDatabase(database: SQLiteDatabase): Promise<void> {
  const version =
    (await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version'))?.user_version ?? 0;
  if (version > MIGRATIONS.length) throw new NewerStorageError(MIGRATIONS.length);
  await database.execAsync('PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL');
  if (version === MIGRATIONS.length) return;
  await database.withTransactionAsync(() =>
    database.execAsync(`${MIGRATIONS.slice(version).join('\n')} PRAGMA user_version = ${MIGRATIONS.length}`),
  );
}

async function writeValue(database: SQLiteDatabase, key: string, value: unknown): Promise<void> {
  await database.runAsync('REPLACE INTO local_values VALUES (?, ?)', key, JSON.stringify(value));
}

async function writeChange(database: SQLiteDatabase, change: StorageChange): Promise<void> {
  // Each list is bound as one JSON parameter, so that a page costs one native call rather than one per row.
  const statements: [string, unknown[] | undefined][] = [
    ['DELETE FROM sync_rows WHERE space IN (SELECT value FROM json_each(?))', change.removedSpaces],
    [
      'REPLACE INTO sync_rows SELECT value ->> 0, value ->> 1, value ->> 2, value -> 3 FROM json_each(?)',
      change.rows?.map((row) => [row.space, row.id, getRowMonth(row), row]),
    ],
    ["REPLACE INTO queue SELECT value ->> '$.mutation.id', value FROM json_each(?)", change.putEntries],
    ['DELETE FROM queue WHERE key IN (SELECT value FROM json_each(?))', change.deleteEntryIds],
    ["REPLACE INTO uploads SELECT value ->> '$.key', value FROM json_each(?)", change.putUploads],
    ['DELETE FROM uploads WHERE key IN (SELECT value FROM json_each(?))', change.deleteUploadKeys],
  ];
  for (const [statement, items] of statements) {
    if (items?.length) await database.runAsync(statement, JSON.stringify(items));
  }
  if (change.checkpoint) await writeValue(database, CHECKPOINT_KEY, change.checkpoint);
}

export const openStorage: OpenStorage = async (userId) => {
  const databaseName = `diary-${userId}.db`;
  const database = await openDatabaseAsync(databaseName);
  let closing: Promise<void> | undefined;
  // The connection counts its openers, so each may close it only once.
  const closeDatabase = (): Promise<void> => (closing ??= runSerially(() => database.closeAsync()));

  try {
    await runSerially(() => migrateDatabase(database));
  } catch (error) {
    await closeDatabase();
    throw error;
  }

  async function selectJson<Value>(query: string, ...parameters: string[]): Promise<Value[]> {
    const rows = await runSerially(() => database.getAllAsync<{ json: string }>(query, parameters));
    return rows.map(({ json }) => JSON.parse(json) as Value);
  }

  async function readValue<Value>(key: string): Promise<Value | undefined> {
    const [value] = await selectJson<Value>('SELECT json FROM local_values WHERE key = ?', key);
    return value;
  }

  return {
    readStartupData: async () => ({
      rows: await selectJson('SELECT json FROM sync_rows WHERE month = ?', NO_MONTH),
      queue: await selectJson('SELECT json FROM queue'),
      uploads: await selectJson('SELECT json FROM uploads'),
      checkpoint: await readValue(CHECKPOINT_KEY),
    }),
    async readMonthBefore(month) {
      // The stored month is used, because this version cannot derive one for a newer version's row type.
      const newest = await runSerially(() =>
        database.getFirstAsync<{ month: string | null }>(
          'SELECT max(month) AS month FROM sync_rows WHERE month < ?',
          month,
        ),
      );
      if (!newest?.month) return undefined;
      return {
        month: newest.month,
        rows: await selectJson<SyncRow>('SELECT json FROM sync_rows WHERE month = ?', newest.month),
      };
    },
    commit: (change) => runSerially(() => database.withTransactionAsync(() => writeChange(database, change))),
    readValue,
    writeValue: (key, value) => runSerially(() => writeValue(database, key, value)),
    close: closeDatabase,
    async destroy() {
      await closeDatabase();
      await deleteDatabaseAsync(databaseName);
    },
  };
};
