import { and, eq, gt, lte } from 'drizzle-orm';
import type { Connection } from '../../db/connection';
import { operatorSessions } from '../../db/schema/operators';

export type OperatorSession = typeof operatorSessions.$inferSelect;

export interface SessionStore {
  insertSession(session: OperatorSession): Promise<void>;
  findActiveSession(tokenHash: string, now: Date): Promise<OperatorSession | undefined>;
  deleteSession(tokenHash: string): Promise<void>;
  deleteExpiredSessions(now: Date): Promise<void>;
}

export function createSessionStore(connection: Connection): SessionStore {
  return {
    async insertSession(session) {
      await connection.insert(operatorSessions).values(session);
    },
    async findActiveSession(tokenHash, now) {
      const [session] = await connection
        .select()
        .from(operatorSessions)
        .where(and(eq(operatorSessions.tokenHash, tokenHash), gt(operatorSessions.expiresAt, now)));
      return session;
    },
    async deleteSession(tokenHash) {
      await connection.delete(operatorSessions).where(eq(operatorSessions.tokenHash, tokenHash));
    },
    async deleteExpiredSessions(now) {
      await connection.delete(operatorSessions).where(lte(operatorSessions.expiresAt, now));
    },
  };
}
