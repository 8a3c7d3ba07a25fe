import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';

export const users = pgTable('users', {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  isPremium: boolean().notNull().default(false),
  createdAt: createInstantColumn().notNull(),
});

export const tokens = pgTable(
  'tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    lastUsedAt: createInstantColumn().notNull(),
  },
  (table) => [index('tokens_user').on(table.userId)],
);

export const oneTimeCodes = pgTable('one_time_codes', {
  /** The hash of the code's purpose and e-mail address. */
  subjectHash: text().primaryKey(),
  codeHash: text().notNull(),
  expiresAt: createInstantColumn().notNull(),
  guessCount: integer().notNull(),
});

export const rateLimits = pgTable('rate_limits', {
  keyHash: text().primaryKey(),
  hitCount: integer().notNull(),
  expiresAt: createInstantColumn().notNull(),
});
