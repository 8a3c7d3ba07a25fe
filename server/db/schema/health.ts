import { sql } from 'drizzle-orm';
import { check, doublePrecision, pgTable, text, uuid } from 'drizzle-orm/pg-core';

export const vitalRefs = pgTable(
  'vital_refs',
  {
    id: uuid().primaryKey(),
    species: text().notNull(),
    measure: text().notNull(),
    lifeStage: text().notNull(),
    minKg: doublePrecision(),
    maxKg: doublePrecision(),
    unit: text().notNull(),
    low: doublePrecision().notNull(),
    high: doublePrecision().notNull(),
    note: text().notNull(),
    source: text().notNull(),
  },
  () => [check('vital_refs_range', sql`low <= high`)],
);
