import { boolean, doublePrecision, jsonb, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

export const taboos = pgTable('taboos', {
  id: uuid().primaryKey(),
  food: text().notNull(),
  foodZh: text().notNull(),
  species: text().array().notNull(),
  severity: text().notNull(),
  appliesWhen: text().notNull(),
  reason: text().notNull(),
  reasonZh: text().notNull(),
  aliases: text().array().notNull(),
  aliasesZh: text().array().notNull(),
  exceptions: text().array().notNull(),
  key: text().notNull(),
  source: text().notNull(),
});

export const foods = pgTable('foods', {
  id: uuid().primaryKey(),
  key: text().notNull().unique(),
  name: text().notNull(),
  nameZh: text().notNull(),
  group: text().notNull(),
  tabooKey: text(),
  kcalPer100g: doublePrecision(),
  proteinPer100g: doublePrecision(),
  fatPer100g: doublePrecision(),
  carbPer100g: doublePrecision(),
  nutrients: jsonb().notNull(),
  bonePercent: doublePrecision(),
  isMeasuredBoneless: boolean().notNull(),
  source: text().notNull(),
});

export const nutrientProfiles = pgTable(
  'nutrient_profiles',
  {
    id: uuid().primaryKey(),
    species: text().notNull(),
    lifeStage: text().notNull(),
    nutrient: text().notNull(),
    unit: text().notNull(),
    min: doublePrecision(),
    max: doublePrecision(),
    fields: text().array().notNull(),
    factor: doublePrecision().notNull(),
    source: text().notNull(),
  },
  (table) => [unique('nutrient_profiles_key').on(table.species, table.lifeStage, table.nutrient)],
);
