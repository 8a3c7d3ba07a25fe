import { POST_KINDS, type PostContent } from '@pawmanac/core/community/post';
import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  customType,
  date,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
  type AnyPgColumn,
} from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';
import { users } from './auth';

const tsvector = customType<{ data: string }>({ dataType: () => 'tsvector' });

const createUserColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
const createPostColumn = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' });

export const postKind = pgEnum('post_kind', POST_KINDS);

export const posts = pgTable(
  'posts',
  {
    id: uuid().primaryKey(),
    /** The order of publication, and the paging cursor. */
    sequence: bigint({ mode: 'number' }).generatedAlwaysAsIdentity().unique(),
    authorId: createUserColumn(),
    kind: postKind().notNull(),
    parentId: uuid().references((): AnyPgColumn => posts.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    hidden: boolean().notNull().default(false),
    isAccepted: boolean().notNull().default(false),
    isSeenByAsker: boolean().notNull().default(false),
    createdAt: createInstantColumn().notNull(),
    editedAt: createInstantColumn(),
    /** Set by the author. */
    deletedAt: createInstantColumn(),
    /** Set by an operator. */
    removedAt: createInstantColumn(),
  },
  (table) => [
    index('posts_feed').on(table.kind, table.sequence),
    index('posts_author').on(table.authorId, table.kind, table.sequence),
    index('posts_answers')
      .on(table.parentId, table.sequence)
      .where(sql`parent_id is not null`),
    uniqueIndex('posts_one_accepted_answer')
      .on(table.parentId)
      .where(sql`is_accepted`),
    index('posts_deleted')
      .on(table.deletedAt)
      .where(sql`deleted_at is not null`),
    index('posts_removed')
      .on(table.removedAt)
      .where(sql`removed_at is not null`),
    check('posts_answer_has_parent', sql`(kind = 'answer') = (parent_id is not null)`),
  ],
);

export const postMedia = pgTable(
  'post_media',
  { key: text().primaryKey(), postId: createPostColumn(), sortIndex: integer().notNull() },
  (table) => [index('post_media_post').on(table.postId)],
);

/** Separate from `posts`, so that a search for a common word reads few pages. */
export const questionTerms = pgTable(
  'question_terms',
  {
    postSequence: bigint({ mode: 'number' })
      .primaryKey()
      .references(() => posts.sequence, { onDelete: 'cascade' }),
    terms: tsvector().notNull(),
  },
  (table) => [index('question_terms_search').using('gin', table.terms)],
);

export const postLikes = pgTable(
  'post_likes',
  { postId: createPostColumn(), userId: createUserColumn() },
  (table) => [
    primaryKey({ columns: [table.postId, table.userId] }),
    index('post_likes_user').on(table.userId),
  ],
);

export const postReports = pgTable(
  'post_reports',
  {
    postId: createPostColumn(),
    reporterId: createUserColumn(),
    reason: text().notNull(),
    /** False once an operator has reviewed the post. Only open reports count towards hiding it. */
    isOpen: boolean().notNull().default(true),
    /** The post as it was reported; null until its author edits it. */
    reportedContent: jsonb().$type<PostContent>(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.postId, table.reporterId] }),
    index('post_reports_reporter').on(table.reporterId),
    index('post_reports_open')
      .on(table.postId)
      .where(sql`is_open`),
  ],
);

export const blocks = pgTable(
  'blocks',
  { blockerId: createUserColumn(), blockedId: createUserColumn() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked').on(table.blockedId),
  ],
);

export const guidelineAcceptances = pgTable('guideline_acceptances', {
  userId: createUserColumn().primaryKey(),
  createdAt: createInstantColumn().notNull(),
});

export const suspensions = pgTable('suspensions', {
  userId: createUserColumn().primaryKey(),
  createdAt: createInstantColumn().notNull(),
});

export const coupons = pgTable(
  'coupons',
  { id: uuid().primaryKey(), title: text().notNull(), code: text().notNull(), validTo: date().notNull() },
  (table) => [unique('coupons_key').on(table.title, table.code)],
);
