import { and, asc, eq, exists, lte, ne, not, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { createUploadStore, type UploadStore } from '../archive/uploadStore';
import { matchesAny, type Connection } from '../db/connection';
import { oneTimeCodes, rateLimits, tokens, users } from '../db/schema/auth';
import { deletedAccountTokens, mediaDeletions } from '../db/schema/cleanup';
import { postMedia } from '../db/schema/community';
import { media, mediaReferences } from '../db/schema/media';
import { syncRows } from '../db/schema/sync';
import type { StoredMedia } from '../media/store';

/** Without either field, it selects every file. */
interface MediaFilter {
  keys?: readonly string[];
  uploaderId?: string;
}

/** Permanent deletion, on the user's request or after a retention period. */
export interface AccountStore extends UploadStore {
  /** Tokens, memberships, invites and community content follow by cascade. */
  deleteUser(userId: string): Promise<void>;
  isDeletedAccountToken(tokenHash: string): Promise<boolean>;
  deleteOtherTokens(userId: string, keptTokenHash: string): Promise<void>;
  /** Deletes expired codes and rate-limit counters, and tokens last used before `idleCutoff`. */
  deleteExpiredCredentials(now: Date, idleCutoff: Date): Promise<void>;
  listSpacesWithDeletions(deletedBefore: Date): Promise<string[]>;
  listDeletedRowIds(spaceId: string, deletedBefore: Date, limit: number): Promise<string[]>;
  /** Deletes the space's rows and media references, and returns the keys that were referred to. */
  deleteSpaceContent(spaceId: string): Promise<string[]>;
  /** Schedules the selected files that nothing refers to. An earlier `dueAt` is kept. */
  scheduleUnreferencedMedia(dueAt: Date, filter: MediaFilter): Promise<void>;
  unscheduleReferencedMedia(): Promise<void>;
  /** Scheduled files that are due and that still nothing refers to. */
  listDueMedia(now: Date, limit: number): Promise<StoredMedia[]>;
  deleteMedia(key: string): Promise<void>;
}

export function createAccountStore(connection: Connection): AccountStore {
  function isReferenced(key: PgColumn): SQL {
    const rowReferences = connection.select().from(mediaReferences).where(eq(mediaReferences.key, key));
    const postReferences = connection.select().from(postMedia).where(eq(postMedia.key, key));
    return sql`(${exists(rowReferences)} or ${exists(postReferences)})`;
  }

  return {
    ...createUploadStore(connection),
    async deleteUser(userId) {
      await connection
        .insert(deletedAccountTokens)
        .select(
          connection.select({ tokenHash: tokens.tokenHash }).from(tokens).where(eq(tokens.userId, userId)),
        )
        .onConflictDoNothing();
      await connection.delete(users).where(eq(users.id, userId));
    },
    async isDeletedAccountToken(tokenHash) {
      return (
        (await connection.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash))) > 0
      );
    },
    async deleteOtherTokens(userId, keptTokenHash) {
      await connection
        .delete(tokens)
        .where(and(eq(tokens.userId, userId), ne(tokens.tokenHash, keptTokenHash)));
    },
    async deleteExpiredCredentials(now, idleCutoff) {
      await connection.delete(oneTimeCodes).where(lte(oneTimeCodes.expiresAt, now));
      await connection.delete(rateLimits).where(lte(rateLimits.expiresAt, now));
      await connection.delete(tokens).where(lte(tokens.lastUsedAt, idleCutoff));
    },
    async listSpacesWithDeletions(deletedBefore) {
      const rows = await connection
        .selectDistinct({ space: syncRows.space })
        .from(syncRows)
        .where(lte(syncRows.deletedAt, deletedBefore));
      return rows.map(({ space }) => space);
    },
    async listDeletedRowIds(spaceId, deletedBefore, limit) {
      const rows = await connection
        .select({ id: syncRows.id })
        .from(syncRows)
        .where(and(eq(syncRows.space, spaceId), lte(syncRows.deletedAt, deletedBefore)))
        .limit(limit);
      return rows.map(({ id }) => id);
    },
    async deleteSpaceContent(spaceId) {
      await connection.delete(syncRows).where(eq(syncRows.space, spaceId));
      const references = await connection
        .delete(mediaReferences)
        .where(eq(mediaReferences.space, spaceId))
        .returning({ key: mediaReferences.key });
      return references.map(({ key }) => key);
    },
    async scheduleUnreferencedMedia(dueAt, { keys, uploaderId }) {
      const unreferenced = connection
        .select({ key: media.key, dueAt: sql<Date>`${dueAt}::timestamptz`.as('due_at') })
        .from(media)
        .where(
          and(
            keys && matchesAny(media.key, keys),
            uploaderId ? eq(media.uploaderId, uploaderId) : undefined,
            not(isReferenced(media.key)),
          ),
        );
      await connection
        .insert(mediaDeletions)
        .select(unreferenced)
        .onConflictDoUpdate({
          target: mediaDeletions.key,
          set: { dueAt },
          setWhere: sql`${mediaDeletions.dueAt} > excluded.due_at`,
        });
    },
    async unscheduleReferencedMedia() {
      await connection.delete(mediaDeletions).where(isReferenced(mediaDeletions.key));
    },
    async listDueMedia(now, limit) {
      const rows = await connection
        .select({ file: media })
        .from(mediaDeletions)
        .innerJoin(media, eq(media.key, mediaDeletions.key))
        .where(and(lte(mediaDeletions.dueAt, now), not(isReferenced(media.key))))
        .orderBy(asc(mediaDeletions.dueAt))
        .limit(limit);
      return rows.map(({ file }) => file);
    },
    async deleteMedia(key) {
      await connection.delete(media).where(eq(media.key, key));
    },
  };
}
