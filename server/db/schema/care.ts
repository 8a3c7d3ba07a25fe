import { index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';
import { users } from './auth';
import { spaces } from './sync';

export const invites = pgTable(
  'invites',
  {
    code: text().primaryKey(),
    petId: uuid()
      .notNull()
      .references(() => spaces.id),
    createdBy: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: createInstantColumn().notNull(),
    usedBy: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  (table) => [index('invites_pet').on(table.petId)],
);

export const careIntervals = pgTable('care_intervals', {
  id: uuid().primaryKey(),
  species: text().notNull(),
  kind: text().notNull(),
  item: text().notNull(),
  phase: text().notNull(),
  startAgeWeeks: integer(),
  untilAgeWeeks: integer(),
  intervalMin: integer(),
  intervalMax: integer(),
  intervalUnit: text().notNull(),
  note: text().notNull(),
  source: text().notNull(),
});
