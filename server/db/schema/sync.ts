import type { RowData } from '@pawmanac/core/sync/protocol';
import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';
import { users } from './auth';

/** A space is never deleted, so that its id can never be claimed again. */
export const spaces = pgTable('spaces', {
  id: uuid().primaryKey(),
  version: integer().notNull().default(0),
  tag: bigint({ mode: 'number' }).notNull().default(0),
  /** The key of a user's private space signs their cursors. It never leaves the server. */
  signingKey: uuid().notNull().defaultRandom(),
});

/** Every tag that a space has had. A cursor with another tag comes from before a restore. */
export const spaceCommits = pgTable(
  'space_commits',
  {
    space: uuid()
      .notNull()
      .references(() => spaces.id),
    tag: bigint({ mode: 'number' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.space, table.tag] })],
);

export const memberRole = pgEnum('member_role', ['owner', 'carer']);

export const members = pgTable(
  'members',
  {
    space: uuid()
      .notNull()
      .references(() => spaces.id),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: memberRole().notNull(),
    joinedAt: createInstantColumn().notNull(),
    leftAt: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.space, table.userId] }),
    index('members_user').on(table.userId),
    uniqueIndex('members_one_owner')
      .on(table.space)
      .where(sql`role = 'owner' and left_at is null`),
  ],
);

export const syncRows = pgTable(
  'sync_rows',
  {
    space: uuid()
      .notNull()
      .references(() => spaces.id),
    id: uuid().notNull(),
    type: text().notNull(),
    version: integer().notNull(),
    data: jsonb().$type<RowData>().notNull(),
    stamps: jsonb().$type<Record<string, number>>().notNull(),
    /** When the server received the delete; null for a live row and for a tombstone. */
    deletedAt: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.space, table.id] }),
    uniqueIndex('sync_rows_paging').on(table.space, table.version),
    index('sync_rows_deleted')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
  ],
);

export const acceptedMutations = pgTable(
  'accepted_mutations',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    id: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.id] })],
);
