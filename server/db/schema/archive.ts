import { bigint, pgTable, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';

/** Archives that wait in the blob store for their import. */
export const archiveUploads = pgTable('archive_uploads', {
  id: uuid().primaryKey(),
  /** Not a foreign key: the row is what finds the blobs, also after its account is deleted. */
  userId: uuid().notNull(),
  byteCount: bigint({ mode: 'number' }).notNull(),
  usedAt: createInstantColumn().notNull(),
});
