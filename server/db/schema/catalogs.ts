import { sql } from 'drizzle-orm';
import { check, doublePrecision, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

/** The catalogues whose shipped data was loaded, so that a restart never undoes an operator's edit. */
export const seededCatalogs = pgTable('seeded_catalogs', { name: text().primaryKey() });

export const weightRefs = pgTable(
  'weight_refs',
  {
    id: uuid().primaryKey(),
    species: text().notNull(),
    breed: text().notNull(),
    variety: text().notNull(),
    sex: text().notNull(),
    minKg: doublePrecision(),
    maxKg: doublePrecision(),
    typicalKg: doublePrecision(),
    note: text().notNull(),
    source: text().notNull(),
  },
  (table) => [
    unique('weight_refs_key').on(table.species, table.breed, table.variety, table.sex),
    check('weight_refs_range', sql`min_kg <= max_kg`),
  ],
);
