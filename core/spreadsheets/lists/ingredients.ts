import { isJsonEqual } from '../../collections';
import type { Entity } from '../../entities/entity';
import { createBlankIngredient, type Ingredient } from '../../kitchen/ingredients';
import { MICRONUTRIENTS, NUTRIENT_FIELDS } from '../../kitchen/nutrients';
import { kitchenDefinitions, stockField } from '../../kitchen/schemas';
import { calculateStock, getNextEventTime, type StockEvent } from '../../kitchen/stock';
import type { ColumnField } from '../fields';
import { buildUndoableCreate } from '../importWrites';
import type { DiarySnapshot, ExportContext, ImportContext, ImportEntry, ImportWrite } from '../model';
import { normalizeName, numberRepeatedNames } from '../names';
import { readPrice } from '../rows/readPrice';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition, ListReader, NewEntry } from './definition';

const { shape } = kitchenDefinitions.ingredient.schema;
const micronutrientField = shape.nutrients.unwrap().valueType.optional();
const optionalStockField = stockField.default(0);

const EXPORT_FIELDS: readonly ColumnField[] = [
  'ingredient',
  'group',
  'price',
  'currency',
  'stock',
  ...NUTRIENT_FIELDS,
  'bonePercent',
  'isMeasuredBoneless',
  'archived',
  'foodKey',
  'tabooKey',
];

function listIngredients({ listEntities }: DiarySnapshot): Entity<'ingredient'>[] {
  return numberRepeatedNames(listEntities('ingredient'));
}

function listStockEvents({ listEntities }: DiarySnapshot): StockEvent[] {
  return [...listEntities('stockMovement'), ...listEntities('batch')];
}

function writeRows(ingredients: readonly Entity<'ingredient'>[], context: ExportContext): ExportRow[] {
  const stock = calculateStock(listStockEvents(context));
  return ingredients.map(({ id, name, group, pricePerKg, currency, nutrients, ...otherFields }) => ({
    ...otherFields,
    ...nutrients,
    ingredient: name,
    group: context.vocabulary.choiceNames.group[group],
    price: pricePerKg && Number(pricePerKg),
    currency: pricePerKg && (currency ?? context.currency),
    stock: stock.get(id) ?? 0,
  }));
}

/** An empty cell leaves its figure unknown, which differs from zero. */
function readMicronutrients(row: RowReader): Ingredient['nutrients'] {
  const entries = MICRONUTRIENTS.map((nutrient) => [nutrient, row.readNumber(nutrient, micronutrientField)]);
  return Object.fromEntries(entries.filter(([, value]) => value !== undefined));
}

function readRow(row: RowReader, { options, context }: ImportScope): ImportEntry<'ingredient'>[] {
  const data: Ingredient = {
    name: row.readName('ingredient'),
    group: row.readChoice('group') ?? 'other',
    ...readPrice(row, options),
    kcalPer100g: row.readNumber('kcalPer100g', shape.kcalPer100g),
    proteinPer100g: row.readNumber('proteinPer100g', shape.proteinPer100g),
    fatPer100g: row.readNumber('fatPer100g', shape.fatPer100g),
    carbPer100g: row.readNumber('carbPer100g', shape.carbPer100g),
    nutrients: readMicronutrients(row),
    bonePercent: row.readNumber('bonePercent', shape.bonePercent),
    isMeasuredBoneless: row.readBoolean('isMeasuredBoneless') ?? false,
    archived: row.readBoolean('archived') ?? false,
    foodKey: row.hasValue('foodKey') ? row.readText('foodKey') : null,
    tabooKey: row.hasValue('tabooKey') ? row.readText('tabooKey') : null,
  };
  return [
    {
      type: 'ingredient',
      space: context.userId,
      data,
      stockGrams: row.readGrams('stock', optionalStockField),
    },
  ];
}

/** True if only the name is known, as for an ingredient that the import of a recipe created. */
function isBlank(ingredient: Ingredient, stockGrams: number | undefined): boolean {
  return !stockGrams && isJsonEqual(ingredient, { ...ingredient, ...createBlankIngredient(ingredient.name) });
}

function buildCountWrites(
  newEntries: readonly NewEntry<'ingredient'>[],
  context: ImportContext,
): ImportWrite[] {
  const at = getNextEventTime(listStockEvents(context), context.now);
  return newEntries.flatMap(({ id: ingredientId, entry: { space, stockGrams } }) =>
    stockGrams
      ? buildUndoableCreate(
          { type: 'stockMovement', space, id: context.createId() },
          { ingredientId, at, kind: 'count', grams: stockGrams },
        )
      : [],
  );
}

function createReader(scope: ImportScope): ListReader<'ingredient'> {
  const stock = calculateStock(listStockEvents(scope.context));
  const blankIngredientByName = new Map(
    listIngredients(scope.context)
      .filter((ingredient) => isBlank(ingredient, stock.get(ingredient.id)))
      .map((ingredient) => [normalizeName(ingredient.name), ingredient]),
  );
  return {
    readRow: (row) => readRow(row, scope),
    claimPlaceholder({ data, stockGrams }) {
      if (isBlank(data, stockGrams)) return undefined;
      const placeholder = blankIngredientByName.get(normalizeName(data.name));
      blankIngredientByName.delete(normalizeName(data.name));
      return placeholder;
    },
    buildRelatedWrites: (newEntries) => buildCountWrites(newEntries, scope.context),
  };
}

export const ingredientList: ListDefinition<'ingredient'> = {
  fields: [...EXPORT_FIELDS, 'unit'],
  exportFields: EXPORT_FIELDS,
  requiredFields: [['ingredient']],
  distinctiveFields: ['ingredient', 'stock', ...NUTRIENT_FIELDS],
  synonyms: { ingredient: 'name food 名称 食物' },
  listEntities: listIngredients,
  writeRows,
  createReader,
  listIdentifyingValues: ({ name }) => [normalizeName(name)],
};
