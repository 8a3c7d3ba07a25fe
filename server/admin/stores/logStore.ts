import { desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { getOnlyRow, type Connection } from '../../db/connection';
import { users } from '../../db/schema/auth';
import { operatorLog } from '../../db/schema/operators';

type LogEntry = typeof operatorLog.$inferSelect;

export interface LogStore {
  /** Returns the entry's id. */
  insertLogEntry(entry: typeof operatorLog.$inferInsert): Promise<number>;
  findLogEntry(id: number): Promise<LogEntry | undefined>;
  /** Newest first. */
  listLogEntries(
    beforeId: number | undefined,
    limit: number,
  ): Promise<(LogEntry & { displayName: string | null })[]>;
}

export function createLogStore(connection: Connection): LogStore {
  return {
    insertLogEntry: async (entry) =>
      getOnlyRow(await connection.insert(operatorLog).values(entry).returning()).id,
    async findLogEntry(id) {
      const [entry] = await connection.select().from(operatorLog).where(eq(operatorLog.id, id));
      return entry;
    },
    listLogEntries: (beforeId, limit) =>
      connection
        .select({ ...getTableColumns(operatorLog), displayName: users.displayName })
        .from(operatorLog)
        .leftJoin(users, eq(users.id, operatorLog.userId))
        .where(beforeId ? lt(operatorLog.id, beforeId) : undefined)
        .orderBy(desc(operatorLog.id))
        .limit(limit),
  };
}
