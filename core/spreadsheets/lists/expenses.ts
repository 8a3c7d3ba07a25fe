import type { Entity } from '../../entities/entity';
import { isBuiltInCategory, normalizeCategory } from '../../expenses/categories';
import { toPetFields } from '../../expenses/writes';
import { LIMITS } from '../../limits';
import { amountField } from '../../money/fields';
import type { ExportContext, ImportEntry } from '../model';
import { PET_SEPARATOR } from '../names';
import { readCurrency } from '../rows/readCurrency';
import { readPets } from '../rows/readPets';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition } from './definition';

function writeRows(expenses: readonly Entity<'expense'>[], context: ExportContext): ExportRow[] {
  return expenses.map(({ date, amount, currency, category, petIds, note }) => {
    const categoryKey = normalizeCategory(category);
    return {
      date,
      amount,
      currency: currency ?? context.currency,
      category: isBuiltInCategory(categoryKey)
        ? context.vocabulary.choiceNames.category[categoryKey]
        : category,
      pet: petIds.map(context.getPetLabel).join(`${PET_SEPARATOR} `),
      note,
    };
  });
}

function readRow(row: RowReader, scope: ImportScope): ImportEntry<'expense'>[] {
  const category = scope.matchers.category.matchName(row.readText('category')) ?? 'other';
  const pets = readPets(row, scope);
  const date = row.readDate('date');
  const quantity = row.readQuantity('amount');
  if (!quantity) throw new RowError('emptyCell', 'amount', '');
  const amount = amountField.safeParse(quantity.value).data;
  if (!amount) throw new RowError('invalidAmount', 'amount', row.getCell('amount'));
  const signs = { cellSign: quantity.unit, headerSign: row.getHeaderUnit('amount') };
  const currency = readCurrency(row, signs, scope.options.currency);
  const note = row.readText('note', LIMITS.textLength);
  const data = { amount, currency, date, category, note, ...toPetFields(pets) };
  return [{ type: 'expense', space: scope.context.userId, data }];
}

export const expenseList: ListDefinition<'expense'> = {
  fields: ['date', 'amount', 'currency', 'category', 'pet', 'note'],
  requiredFields: [['date'], ['amount']],
  distinctiveFields: ['amount'],
  petCardinality: 'oneOrMore',
  writeRows,
  createReader: (scope) => ({ readRow: (row) => readRow(row, scope) }),
  listIdentifyingValues: ({ date, amount, currency, category, petIds, note }, options) => [
    date,
    amount,
    currency ?? options.currency,
    normalizeCategory(category),
    [...petIds].sort(),
    note.split(/\s+/),
  ],
};
