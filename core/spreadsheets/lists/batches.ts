import { toCalendarDate } from '../../dates/calendarDate';
import type { Entity } from '../../entities/entity';
import type { EntityData } from '../../entities/schemas';
import type { RecipeLine } from '../../kitchen/recipes';
import type { ColumnField } from '../fields';
import type { ExportContext, ImportEntry } from '../model';
import { normalizeName } from '../names';
import { chooseExportZone, readInstant, toEpochMinute, writeInstant } from '../rows/instants';
import { readCurrency } from '../rows/readCurrency';
import { readPrice } from '../rows/readPrice';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition } from './definition';
import { createLineReader } from './lineReader';
import { createIngredientLabeler, optionalServingsField } from './recipes';

type Batch = EntityData<'batch'>;

const EXPORT_FIELDS: readonly ColumnField[] = [
  'batchNumber',
  'date',
  'time',
  'recipe',
  'ingredient',
  'lineGrams',
  'price',
  'currency',
  'servings',
  'timeZone',
];

/** One row for each line. The number tells apart two batches of one recipe that were cooked in the same minute. */
function writeRows(batches: readonly Entity<'batch'>[], context: ExportContext): ExportRow[] {
  const getIngredientLabel = createIngredientLabeler(context);
  return batches.flatMap(({ at, name, servings, currency, lines }, index): ExportRow | ExportRow[] => {
    const batchCells = {
      batchNumber: batches.length - index,
      ...writeInstant(at, chooseExportZone([at], context.timeZone)),
      recipe: name,
      currency,
      servings,
    };
    if (lines.length === 0) return batchCells;
    return lines.map((line) => ({
      ...batchCells,
      ingredient: getIngredientLabel(line.ingredientId) ?? line.name,
      lineGrams: line.grams,
      price: line.pricePerKg && Number(line.pricePerKg),
    }));
  });
}

function readEntry(row: RowReader, { options, context }: ImportScope): ImportEntry<'batch'> {
  const name = row.readName('recipe');
  const at = readInstant(row, 'date', context.timeZone);
  // A planned batch would take its lines from today's stock.
  if (toCalendarDate(at) > toCalendarDate(context.now))
    throw new RowError('futureDate', 'date', row.getCell('date'));
  const data: Batch = {
    recipeId: context.listEntities('recipe').find((recipe) => recipe.name === name)?.id ?? context.createId(),
    name,
    at,
    servings: row.readNumber('servings', optionalServingsField),
    currency:
      readPrice(row, options).currency ??
      readCurrency(row, { cellSign: '', headerSign: '' }, options.currency),
    lines: [],
  };
  return { type: 'batch', space: context.userId, data };
}

function addLine(batch: Batch, line: RecipeLine, row: RowReader, { options }: ImportScope): void {
  const { pricePerKg, currency } = readPrice(row, { ...options, currency: batch.currency });
  if (currency && currency !== batch.currency) {
    // A batch has one currency, which its first price sets.
    if (batch.lines.some((other) => other.pricePerKg !== null))
      throw new RowError('mixedCurrencies', 'price', batch.name);
    batch.currency = currency;
  }
  batch.lines.push({ ...line, name: row.readName('ingredient'), pricePerKg });
}

export const batchList: ListDefinition<'batch'> = {
  fields: [...EXPORT_FIELDS, 'unit'],
  exportFields: EXPORT_FIELDS,
  requiredFields: [['date'], ['recipe'], ['ingredient'], ['lineGrams']],
  distinctiveFields: ['recipe'],
  synonyms: { ingredient: 'food item 食物' },
  writeRows,
  createReader: (scope) =>
    createLineReader(scope, {
      keyFields: ['batchNumber', 'date', 'time', 'recipe'],
      readEntry: (row) => readEntry(row, scope),
      addLine: (batch, line, row) => addLine(batch, line, row, scope),
    }),
  listIdentifyingValues: ({ at, name }) => [toEpochMinute(at), normalizeName(name)],
  listTieBreakValues: ({ lines }) => lines.map(({ grams }) => grams),
};
