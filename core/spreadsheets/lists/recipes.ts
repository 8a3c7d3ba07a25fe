import { listUnique } from '../../collections';
import { toCalendarDate } from '../../dates/calendarDate';
import type { Entity } from '../../entities/entity';
import type { EntityData } from '../../entities/schemas';
import { percentField } from '../../kitchen/composition';
import { rawTargetsFormDefinition } from '../../kitchen/forms';
import { createBlankIngredient } from '../../kitchen/ingredients';
import { KITCHEN_LIMITS } from '../../kitchen/options';
import type { RecipeLine } from '../../kitchen/recipes';
import { gramsField, servingsField } from '../../kitchen/schemas';
import { TARGET_FIELDS, type ColumnField } from '../fields';
import { buildUndoableCreate } from '../importWrites';
import type { ExportContext, ImportEntry, ImportWrite } from '../model';
import { normalizeName, numberRepeatedNames } from '../names';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition, ListReader, NewEntry } from './definition';

type Recipe = EntityData<'recipe'>;

/** Read from a recipe's first row. */
const DETAIL_FIELDS: readonly ColumnField[] = [
  'recipeKind',
  'servings',
  'dietSpecies',
  'lifeStage',
  'isOnShoppingList',
  ...TARGET_FIELDS,
];
const optionalServingsField = servingsField.default(1);

function writeRecipeCells(recipe: Recipe, { vocabulary: { choiceNames } }: ExportContext): ExportRow {
  return {
    recipe: recipe.name,
    recipeKind: choiceNames.recipeKind[recipe.kind],
    servings: recipe.servings,
    dietSpecies: recipe.species && choiceNames.dietSpecies[recipe.species],
    lifeStage: choiceNames.lifeStage[recipe.lifeStage],
    isOnShoppingList: recipe.isOnShoppingList,
    meatTarget: recipe.rawTargets?.meat,
    boneTarget: recipe.rawTargets?.bone,
    liverTarget: recipe.rawTargets?.liver,
    organsTarget: recipe.rawTargets?.organs,
  };
}

/** One row for each line, and one row without an ingredient for a recipe without lines. */
function writeRows(recipes: readonly Entity<'recipe'>[], context: ExportContext): ExportRow[] {
  const ingredients = numberRepeatedNames(context.listEntities('ingredient'));
  const nameById = new Map(ingredients.map(({ id, name }) => [id, name]));
  return recipes.flatMap((recipe) => {
    const recipeCells = writeRecipeCells(recipe, context);
    if (recipe.lines.length === 0) return recipeCells;
    return recipe.lines.map(({ ingredientId, grams }) => ({
      ...recipeCells,
      ingredient: nameById.get(ingredientId) ?? context.getIngredientName(ingredientId),
      lineGrams: grams,
    }));
  });
}

function readRawTargets(row: RowReader, today: string): Recipe['rawTargets'] {
  if (!TARGET_FIELDS.some((field) => row.hasValue(field))) return null;
  const targets = {
    meat: row.readNumber('meatTarget', percentField),
    bone: row.readNumber('boneTarget', percentField),
    liver: row.readNumber('liverTarget', percentField),
    organs: row.readNumber('organsTarget', percentField),
  };
  if (rawTargetsFormDefinition.checkRules?.(targets, { today }).length)
    throw new RowError('targetSum', 'meatTarget', '');
  return targets;
}

/** The recipe without its lines. */
function readRecipe(row: RowReader, { context }: ImportScope): Recipe {
  return {
    name: row.readName('recipe'),
    kind: row.readChoice('recipeKind') ?? 'cooked',
    lines: [],
    servings: row.readNumber('servings', optionalServingsField),
    species: row.readChoice('dietSpecies') ?? null,
    lifeStage: row.readChoice('lifeStage') ?? 'adult',
    rawTargets: readRawTargets(row, toCalendarDate(context.now)),
    isOnShoppingList: row.readBoolean('isOnShoppingList') ?? true,
  };
}

function readLine(row: RowReader, { matchers }: ImportScope): RecipeLine | undefined {
  if (!row.hasValue('ingredient') && !row.hasValue('lineGrams')) return undefined;
  const name = row.readName('ingredient');
  const grams = row.readGrams('lineGrams', gramsField);
  const ingredientId = matchers.ingredient.matchName(name);
  return ingredientId === undefined ? undefined : { ingredientId, grams };
}

function buildIngredientWrites(
  newEntries: readonly NewEntry<'recipe'>[],
  { context, matchers }: ImportScope,
): ImportWrite[] {
  const lines = newEntries.flatMap(({ entry }) => entry.data.lines);
  return listUnique(lines.map(({ ingredientId }) => ingredientId)).flatMap((id) => {
    const name = matchers.ingredient.newNameByValue.get(id);
    return name
      ? buildUndoableCreate({ type: 'ingredient', space: context.userId, id }, createBlankIngredient(name))
      : [];
  });
}

/**
 * A recipe's first row becomes its entry, and its other rows add lines to that entry. A row without a recipe
 * name continues the one above. A recipe with an unreadable row is left out whole, since it would lack food.
 */
function createReader(scope: ImportScope): ListReader<'recipe'> {
  const recipeByKey = new Map<string, Recipe>();
  const incompleteKeys = new Set<string | undefined>();
  let currentKey: string | undefined;

  function updateCurrentKey(row: RowReader): void {
    if (row.getCell('recipe')) currentKey = normalizeName(row.getCell('recipe'));
  }

  function readRow(row: RowReader): ImportEntry<'recipe'>[] {
    updateCurrentKey(row);
    if (currentKey === undefined) throw new RowError('emptyCell', 'recipe', '');
    const line = readLine(row, scope);
    const earlierRecipe = recipeByKey.get(currentKey);
    const recipe = earlierRecipe ?? readRecipe(row, scope);
    if (recipe.lines.length >= KITCHEN_LIMITS.recipeLines)
      throw new RowError('lineLimit', 'recipe', recipe.name);
    if (line) recipe.lines.push(line);
    recipeByKey.set(currentKey, recipe);
    return earlierRecipe ? [] : [{ type: 'recipe', space: scope.context.userId, data: recipe }];
  }

  return {
    readRow,
    onRowError(row) {
      updateCurrentKey(row);
      incompleteKeys.add(currentKey);
    },
    checkNewEntry({ data: { name } }) {
      if (incompleteKeys.has(normalizeName(name))) throw new RowError('incompleteRecipe', 'recipe', name);
    },
    buildRelatedWrites: (newEntries) => buildIngredientWrites(newEntries, scope),
  };
}

export const recipeList: ListDefinition<'recipe'> = {
  fields: ['recipe', 'ingredient', 'lineGrams', 'unit', ...DETAIL_FIELDS],
  exportFields: ['recipe', 'ingredient', 'lineGrams', ...DETAIL_FIELDS],
  requiredFields: [['recipe'], ['ingredient'], ['lineGrams']],
  distinctiveFields: ['recipe'],
  synonyms: { recipe: 'name 名称', ingredient: 'food item 食物' },
  listEntities: ({ listEntities }) => numberRepeatedNames(listEntities('recipe')),
  writeRows,
  createReader,
  listIdentifyingValues: ({ name }) => [normalizeName(name)],
};
