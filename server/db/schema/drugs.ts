import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../connection';

export const drugs = pgTable(
  'drugs',
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    maker: text().notNull(),
    ingredient: text().notNull(),
    species: text().notNull(),
    dosage: text().notNull(),
    approvalNo: text().notNull(),
    form: text().notNull(),
    isPrescription: boolean().notNull(),
    codes: text().array().notNull(),
    source: text().notNull(),
  },
  (table) => [
    index('drugs_codes').using('gin', table.codes),
    index('drugs_approval_no').on(table.approvalNo),
  ],
);

/** Look-ups that matched no drug. Who made them is not stored. */
export const drugMisses = pgTable('drug_misses', {
  code: text().primaryKey(),
  description: text().notNull(),
  missCount: integer().notNull(),
  lastMissedAt: createInstantColumn().notNull(),
});
