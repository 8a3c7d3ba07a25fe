import {
  MACRO_FIELDS,
  MICRONUTRIENT_UNITS,
  MICRONUTRIENTS,
  type NutrientField,
} from '@pawmanac/core/kitchen/nutrients';
import { readDataFile } from '../catalogs/source';

type CsvRow = Record<string, string>;

export const FIELD_BY_COLUMN = new Map<string, NutrientField>([
  ['kcal', 'kcalPer100g'],
  ['protein_g', 'proteinPer100g'],
  ['fat_g', 'fatPer100g'],
  ['carbohydrate_g', 'carbPer100g'],
  ...MICRONUTRIENTS.map((field) => [`${field}_${MICRONUTRIENT_UNITS[field]}`, field] as const),
]);

/** Omits empty cells, which mean unknown. */
function pickFigures(row: CsvRow, fields: readonly NutrientField[]): Record<string, number> {
  return Object.fromEntries(
    [...FIELD_BY_COLUMN]
      .filter(([column, field]) => fields.includes(field) && row[column])
      .map(([column, field]) => [field, Number(row[column])]),
  );
}

function readFigures(row: CsvRow = {}): object {
  return { ...pickFigures(row, MACRO_FIELDS), nutrients: pickFigures(row, MICRONUTRIENTS) };
}

/** The USDA foods, then foods measured with their bone, then bone-in forms of USDA's boneless cuts. */
export async function readFoods(): Promise<unknown[]> {
  const usdaRows = await readDataFile('ingredients.csv');
  const measuredBoneRows = await readDataFile('bone-and-calcium.csv');
  const boneShareRows = await readDataFile('bone-share.csv');
  const usdaRowByNumber = new Map(usdaRows.map((row) => [row.usda_ndb_no, row]));
  return [
    ...usdaRows.map((row) => ({
      ...row,
      ...readFigures(row),
      key: `usda:${row.usda_ndb_no}`,
      nameZh: row.name_zh,
      tabooKey: row.toxic_food_id || null,
    })),
    ...measuredBoneRows.map((row) => ({
      ...row,
      ...readFigures(row),
      key: `measured:${row.name}`,
      nameZh: row.name_zh,
    })),
    ...boneShareRows.map((row) => ({
      ...row,
      ...readFigures(usdaRowByNumber.get(row.usda_ndb_no)),
      key: `bone-in:${row.usda_ndb_no}`,
      name: `${row.name?.replace(', bone in', '')}, bone in (raw)`,
      nameZh: row.name_zh,
      group: 'meaty-bone',
      bonePercent: Number(row.bone_percent),
      isMeasuredBoneless: true,
    })),
  ];
}
