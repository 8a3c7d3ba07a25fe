import Database from 'better-sqlite3';

const databaseByName = new Map();

/** The part of expo-sqlite that the app uses, on a real SQLite. */
export async function openDatabaseAsync(name: string) {
  if (!databaseByName.has(name)) databaseByName.set(name, new Database(':memory:'));
  const database = databaseByName.get(name);
  return {
    execAsync: async (source) => void database.exec(source),
    runAsync: async (source, ...parameters) => database.prepare(source).run(parameters.flat()),
    getFirstAsync: async (source, ...parameters) => database.prepare(source).get(parameters.flat()) ?? null,
    getAllAsync: async (source, ...parameters) => database.prepare(source).all(parameters.flat()),
    closeAsync: async () => undefined,
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}

export async function deleteDatabaseAsync(name: string) {
  databaseByName.delete(name);
}
