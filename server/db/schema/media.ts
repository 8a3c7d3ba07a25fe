import { customType, index, integer, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';
import { spaces } from './sync';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const media = pgTable(
  'media',
  {
    key: text().primaryKey(),
    /** Not a foreign key: a file on another user's pet outlives its uploader's account. */
    uploaderId: uuid().notNull(),
    contentType: text().notNull(),
    blobId: uuid().notNull(),
    byteCount: integer().notNull(),
    thumbnailBlobId: uuid(),
    thumbnailByteCount: integer(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('media_uploader').on(table.uploaderId)],
);

/** `key` is not a foreign key, because a row can arrive before its upload. */
export const mediaReferences = pgTable(
  'media_references',
  {
    key: text().notNull(),
    space: uuid()
      .notNull()
      .references(() => spaces.id),
    rowId: uuid().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.space, table.rowId, table.key] }),
    index('media_references_key').on(table.key),
  ],
);

export const blobChunks = pgTable(
  'blob_chunks',
  {
    blobId: uuid().notNull(),
    chunkIndex: integer().notNull(),
    bytes: bytea().notNull(),
  },
  (table) => [primaryKey({ columns: [table.blobId, table.chunkIndex] })],
);
