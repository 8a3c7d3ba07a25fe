import { currencyField } from '../../money/fields';
import { findCurrency } from '../cells/units';
import { RowError } from './rowError';
import type { RowReader } from './rowReader';

function resolveSign(sign: string, defaultCurrency: string): string {
  const currency = sign ? findCurrency(sign, defaultCurrency) : defaultCurrency;
  if (!currency) throw new RowError('unknownCurrency', 'currency', sign);
  return currency;
}

/** The currency column may hold any ISO code. */
function readCurrencyColumn(row: RowReader, defaultCurrency: string): string | undefined {
  const cell = row.getCell('currency');
  if (!cell) return undefined;
  const currency = findCurrency(cell, defaultCurrency) ?? currencyField.safeParse(cell).data;
  if (!currency) throw new RowError('unknownCurrency', 'currency', cell);
  return currency;
}

/** From the sign in a sum's cell, the currency column, the sign in the sum's header or `defaultCurrency`, in that order. */
export function readCurrency(
  row: RowReader,
  { cellSign, headerSign }: { cellSign: string; headerSign: string },
  defaultCurrency: string,
): string {
  return resolveSign(
    cellSign,
    readCurrencyColumn(row, defaultCurrency) ?? resolveSign(headerSign, defaultCurrency),
  );
}
