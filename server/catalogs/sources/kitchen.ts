import { foods, nutrientProfiles, taboos } from '../../db/schema/kitchen';
import { FIELD_BY_COLUMN, readFoods } from '../../kitchen/readFoods';
import { parseNumberCell, readDataFile, type CatalogSource } from '../source';

function parseListCell(cell: string | undefined): string[] {
  return cell ? cell.split(';') : [];
}

export const kitchenCatalogSources = {
  taboos: {
    table: taboos,
    isKeptOnDevice: true,
    async readSeedItems() {
      const rows = await readDataFile('toxic-foods.csv');
      return rows.map((row) => ({
        ...row,
        key: row.id,
        foodZh: row.food_zh,
        species: parseListCell(row.species),
        appliesWhen: row.applies_when,
        reasonZh: row.reason_zh,
        aliases: parseListCell(row.aliases),
        aliasesZh: parseListCell(row.aliases_zh),
        exceptions: parseListCell(row.exceptions),
      }));
    },
  },
  foods: { table: foods, isKeptOnDevice: true, readSeedItems: readFoods },
  'nutrient-profiles': {
    table: nutrientProfiles,
    isKeptOnDevice: true,
    async readSeedItems() {
      const rows = await readDataFile('nutrient-profiles.csv');
      return rows.map((row) => ({
        ...row,
        lifeStage: row.life_stage,
        unit: row.unit?.replace('/1000kcal', '').toLowerCase(),
        min: parseNumberCell(row.min),
        max: parseNumberCell(row.max),
        // A nutrient that the food tables lack can still come from a label that the user enters.
        fields: row.ingredient_columns
          ? row.ingredient_columns.split(/[+/]/).map((column) => FIELD_BY_COLUMN.get(column))
          : [row.nutrient],
        factor: parseNumberCell(row.multiply_by) ?? 1,
      }));
    },
  },
} satisfies Record<string, CatalogSource>;
