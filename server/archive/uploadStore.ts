import { and, eq, lt } from 'drizzle-orm';
import type { Connection } from '../db/connection';
import { archiveUploads } from '../db/schema/archive';

export type StoredUpload = typeof archiveUploads.$inferSelect;

export type UploadFilter = { userId: string } | { usedBefore: Date };

export interface UploadStore {
  insertUpload(upload: StoredUpload): Promise<void>;
  /** Sets `usedAt`. Undefined if the user has no such upload. */
  renewUpload(userId: string, id: string, usedAt: Date): Promise<StoredUpload | undefined>;
  listUploads(filter: UploadFilter): Promise<StoredUpload[]>;
  deleteUpload(id: string): Promise<void>;
}

export function createUploadStore(connection: Connection): UploadStore {
  return {
    async insertUpload(upload) {
      await connection.insert(archiveUploads).values(upload);
    },
    async renewUpload(userId, id, usedAt) {
      const [upload] = await connection
        .update(archiveUploads)
        .set({ usedAt })
        .where(and(eq(archiveUploads.id, id), eq(archiveUploads.userId, userId)))
        .returning();
      return upload;
    },
    listUploads: (filter) =>
      connection
        .select()
        .from(archiveUploads)
        .where(
          'userId' in filter
            ? eq(archiveUploads.userId, filter.userId)
            : lt(archiveUploads.usedAt, filter.usedBefore),
        ),
    async deleteUpload(id) {
      await connection.delete(archiveUploads).where(eq(archiveUploads.id, id));
    },
  };
}
