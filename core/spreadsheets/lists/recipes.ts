import { toCalendarDate } from '../../dates/calendarDate';
import type { Entity } from '../../entities/entity';
import type { EntityData } from '../../entities/schemas';
import { percentField } from '../../kitchen/composition';
import { rawTargetsFormDefinition } from '../../kitchen/forms';
import { servingsField } from '../../kitchen/schemas';
import { TARGET_FIELDS, type ColumnField } from '../fields';
import type { ExportContext } from '../model';
import { normalizeName, numberRepeatedNames } from '../names';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition } from './definition';
import { createLineReader } from './lineReader';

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
export const optionalServingsField = servingsField.default(1);

/** Returns a function that gives an ingredient's name in the ingredients file; undefined if it is deleted. */
export function createIngredientLabeler({
  listEntities,
}: ExportContext): (ingredientId: string) => string | undefined {
  const nameById = new Map(numberRepeatedNames(listEntities('ingredient')).map(({ id, name }) => [id, name]));
  return (ingredientId) => nameById.get(ingredientId);
}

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
  const getIngredientLabel = createIngredientLabeler(context);
  return recipes.flatMap((recipe) => {
    const recipeCells = writeRecipeCells(recipe, context);
    if (recipe.lines.length === 0) return recipeCells;
    return recipe.lines.map(({ ingredientId, grams }) => ({
      ...recipeCells,
      ingredient: getIngredientLabel(ingredientId) ?? context.getIngredientName(ingredientId),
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

export const recipeList: ListDefinition<'recipe'> = {
  fields: ['recipe', 'ingredient', 'lineGrams', 'unit', ...DETAIL_FIELDS],
  exportFields: ['recipe', 'ingredient', 'lineGrams', ...DETAIL_FIELDS],
  requiredFields: [['recipe'], ['ingredient'], ['lineGrams']],
  distinctiveFields: ['recipe'],
  synonyms: { recipe: 'name 名称', ingredient: 'food item 食物' },
  listEntities: ({ listEntities }) => numberRepeatedNames(listEntities('recipe')),
  writeRows,
  createReader: (scope) =>
    createLineReader<'recipe'>(scope, {
      keyFields: ['recipe'],
      readEntry: (row) => ({ type: 'recipe', space: scope.context.userId, data: readRecipe(row, scope) }),
      addLine: (recipe, line) => recipe.lines.push(line),
    }),
  listIdentifyingValues: ({ name }) => [normalizeName(name)],
};
