import { toPetFields } from '../../expenses/writes';
import { LIMITS } from '../../limits';
import { amountField, currencyField } from '../../money/fields';
import { findCurrency } from '../cells/units';
import type { ImportEntry } from '../model';
import { readPets } from './readPets';
import { RowError } from './rowError';
import type { ImportScope, RowReader } from './rowReader';

function resolveCurrency(sign: string, defaultCurrency: string): string {
  const currency = sign ? findCurrency(sign, defaultCurrency) : defaultCurrency;
  if (!currency) throw new RowError('unknownCurrency', 'currency', sign);
  return currency;
}

/** From the currency column, which may hold any ISO code, else from the amount's header. */
function readRowCurrency(row: RowReader, defaultCurrency: string): string {
  const cell = row.getCell('currency');
  if (!cell) return resolveCurrency(row.getHeaderUnit('amount'), defaultCurrency);
  const currency = findCurrency(cell, defaultCurrency) ?? currencyField.safeParse(cell).data;
  if (!currency) throw new RowError('unknownCurrency', 'currency', cell);
  return currency;
}

export function readExpense(row: RowReader, scope: ImportScope): ImportEntry[] {
  const category = scope.matchers.category.matchName(row.readText('category', LIMITS.nameLength)) ?? 'other';
  const pets = readPets(row, scope);
  const date = row.readDate();
  const quantity = row.readQuantity('amount');
  if (!quantity) throw new RowError('emptyCell', 'amount', '');
  const amount = amountField.safeParse(quantity.value).data;
  if (!amount) throw new RowError('invalidAmount', 'amount', row.getCell('amount'));
  const currency = resolveCurrency(quantity.unit, readRowCurrency(row, scope.options.currency));
  const note = row.readText('note', LIMITS.textLength);
  return [
    {
      type: 'expense',
      space: scope.context.userId,
      data: { amount, currency, date, category, note, ...toPetFields(pets) },
    },
  ];
}
