import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';
import { users } from './auth';

/** `operatorHash` is the hash of an address in OPERATOR_EMAILS, so that no address is stored here. */
export const operatorSessions = pgTable('operator_sessions', {
  tokenHash: text().primaryKey(),
  operatorHash: text().notNull(),
  expiresAt: createInstantColumn().notNull(),
});

/** An uploaded CSV file between its preview and its confirmation. */
export const pendingImports = pgTable('pending_imports', {
  id: uuid().primaryKey(),
  tokenHash: text()
    .notNull()
    .references(() => operatorSessions.tokenHash, { onDelete: 'cascade' }),
  catalog: text().notNull(),
  csv: text().notNull(),
});

export const operatorLog = pgTable(
  'operator_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    operatorHash: text().notNull(),
    action: text().notNull(),
    detail: text().notNull().default(''),
    /** The account that the action concerned. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    catalog: text(),
    /** A deleted catalogue item, kept for Undo. */
    deletedItem: jsonb().$type<Record<string, unknown>>(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('operator_log_user').on(table.userId)],
);
