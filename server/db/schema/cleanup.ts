import { pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';
import { media } from './media';

/** Files that nothing referred to when last checked. A new reference cancels the deletion. */
export const mediaDeletions = pgTable('media_deletions', {
  key: text()
    .primaryKey()
    .references(() => media.key, { onDelete: 'cascade' }),
  dueAt: createInstantColumn().notNull(),
});

/** Lets a deleted account's devices learn that they must wipe their copy. A row identifies no user. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', { tokenHash: text().primaryKey() });
