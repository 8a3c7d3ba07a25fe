import { listUnique } from '../../collections';
import type { EntityData } from '../../entities/schemas';
import { createBlankIngredient } from '../../kitchen/ingredients';
import { KITCHEN_LIMITS } from '../../kitchen/options';
import type { RecipeLine } from '../../kitchen/recipes';
import { gramsField } from '../../kitchen/schemas';
import type { ColumnField } from '../fields';
import { buildUndoableCreate } from '../importWrites';
import type { ImportEntry, ImportWrite } from '../model';
import { normalizeName } from '../names';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ListReader } from './definition';

type TypeWithLines = 'recipe' | 'batch';

interface LineFormat<Type extends TypeWithLines> {
  /** Rows that agree in these columns belong to one entry. */
  keyFields: readonly ColumnField[];
  /** The entry without its lines, from its first row. */
  readEntry: (row: RowReader) => ImportEntry<Type>;
  addLine: (data: EntityData<Type>, line: RecipeLine, row: RowReader) => void;
}

function readLine(row: RowReader, { matchers }: ImportScope): RecipeLine | undefined {
  if (!row.hasValue('ingredient') && !row.hasValue('lineGrams')) return undefined;
  const name = row.readName('ingredient');
  const grams = row.readGrams('lineGrams', gramsField);
  const ingredientId = matchers.ingredient.matchName(name);
  return ingredientId === undefined ? undefined : { ingredientId, grams };
}

function buildIngredientWrites(
  lines: readonly RecipeLine[],
  { context, matchers }: ImportScope,
): ImportWrite[] {
  return listUnique(lines.map(({ ingredientId }) => ingredientId)).flatMap((id) => {
    const name = matchers.ingredient.newNameByValue.get(id);
    return name
      ? buildUndoableCreate({ type: 'ingredient', space: context.userId, id }, createBlankIngredient(name))
      : [];
  });
}

/**
 * Reads entries that have one row for each ingredient. A row whose key columns are empty continues the entry
 * above. An entry with an unreadable row is left out whole, since it would lack food.
 */
export function createLineReader<Type extends TypeWithLines>(
  scope: ImportScope,
  { keyFields, readEntry, addLine }: LineFormat<Type>,
): ListReader<Type> {
  const entryByKey = new Map<string, ImportEntry<Type>>();
  const keyByEntry = new Map<ImportEntry<Type>, string>();
  const incompleteKeys = new Set<string | undefined>();
  let currentKey: string | undefined;

  function updateCurrentKey(row: RowReader): void {
    const cells = keyFields.map((field) => row.getCell(field));
    if (cells.some(Boolean)) currentKey = JSON.stringify(cells.map(normalizeName));
  }

  function readRow(row: RowReader): ImportEntry<Type>[] {
    updateCurrentKey(row);
    if (currentKey === undefined) throw new RowError('emptyCell', 'recipe', '');
    const line = readLine(row, scope);
    const earlierEntry = entryByKey.get(currentKey);
    const entry = earlierEntry ?? readEntry(row);
    if (entry.data.lines.length >= KITCHEN_LIMITS.recipeLines)
      throw new RowError('lineLimit', 'recipe', entry.data.name);
    if (line) addLine(entry.data, line, row);
    entryByKey.set(currentKey, entry);
    keyByEntry.set(entry, currentKey);
    return earlierEntry ? [] : [entry];
  }

  return {
    readRow,
    onRowError(row) {
      updateCurrentKey(row);
      incompleteKeys.add(currentKey);
    },
    checkNewEntry(entry) {
      if (incompleteKeys.has(keyByEntry.get(entry)))
        throw new RowError('incompleteRecipe', 'recipe', entry.data.name);
    },
    buildRelatedWrites: (newEntries) =>
      buildIngredientWrites(
        newEntries.flatMap(({ entry }) => entry.data.lines),
        scope,
      ),
  };
}
