import type { User } from '@pawmanac/core/accounts/user';
import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, type Connection } from '../db/connection';
import { oneTimeCodes, tokens, users } from '../db/schema/auth';

type StoredCode = typeof oneTimeCodes.$inferSelect;

export interface AuthStore {
  /** Replaces the subject's earlier code. */
  putCode(code: StoredCode): Promise<void>;
  /** Atomically counts a guess and returns the code with its new count. */
  incrementGuesses(subjectHash: string): Promise<StoredCode | undefined>;
  /** Returns false if the code does not match or a concurrent request deleted it first. */
  deleteCode(subjectHash: string, codeHash: string): Promise<boolean>;
  findUser(id: string): Promise<User | undefined>;
  findUserByEmail(email: string): Promise<User | undefined>;
  insertUser(user: { id: string; email: string; createdAt: Date }): Promise<User>;
  updateUser(id: string, changes: Partial<Pick<User, 'displayName' | 'isPremium' | 'email'>>): Promise<User>;
  insertToken(token: typeof tokens.$inferSelect): Promise<void>;
  findToken(tokenHash: string): Promise<{ user: User; lastUsedAt: Date } | undefined>;
  updateTokenUse(tokenHash: string, lastUsedAt: Date): Promise<void>;
  deleteToken(tokenHash: string): Promise<void>;
}

export function toUser({ id, email, displayName, isPremium, createdAt }: typeof users.$inferSelect): User {
  return { id, email, displayName, isPremium, createdAt: createdAt.toISOString() };
}

export function createAuthStore(connection: Connection): AuthStore {
  // Prepared, because every request runs it.
  const findTokenStatement = connection
    .select({ user: users, lastUsedAt: tokens.lastUsedAt })
    .from(tokens)
    .innerJoin(users, eq(users.id, tokens.userId))
    .where(eq(tokens.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_token');
  return {
    async putCode(code) {
      await connection
        .insert(oneTimeCodes)
        .values(code)
        .onConflictDoUpdate({ target: oneTimeCodes.subjectHash, set: code });
    },
    async incrementGuesses(subjectHash) {
      const [code] = await connection
        .update(oneTimeCodes)
        .set({ guessCount: sql`${oneTimeCodes.guessCount} + 1` })
        .where(eq(oneTimeCodes.subjectHash, subjectHash))
        .returning();
      return code;
    },
    async deleteCode(subjectHash, codeHash) {
      const deleted = await connection
        .delete(oneTimeCodes)
        .where(and(eq(oneTimeCodes.subjectHash, subjectHash), eq(oneTimeCodes.codeHash, codeHash)))
        .returning();
      return deleted.length > 0;
    },
    async findUser(id) {
      const [user] = await connection.select().from(users).where(eq(users.id, id));
      return user && toUser(user);
    },
    async findUserByEmail(email) {
      const [user] = await connection.select().from(users).where(eq(users.email, email));
      return user && toUser(user);
    },
    async insertUser(user) {
      return toUser(getOnlyRow(await connection.insert(users).values(user).returning()));
    },
    async updateUser(id, changes) {
      return toUser(
        getOnlyRow(await connection.update(users).set(changes).where(eq(users.id, id)).returning()),
      );
    },
    async insertToken(token) {
      await connection.insert(tokens).values(token);
    },
    async findToken(tokenHash) {
      const [match] = await findTokenStatement.execute({ tokenHash });
      return match && { user: toUser(match.user), lastUsedAt: match.lastUsedAt };
    },
    async updateTokenUse(tokenHash, lastUsedAt) {
      await connection.update(tokens).set({ lastUsedAt }).where(eq(tokens.tokenHash, tokenHash));
    },
    async deleteToken(tokenHash) {
      await connection.delete(tokens).where(eq(tokens.tokenHash, tokenHash));
    },
  };
}
