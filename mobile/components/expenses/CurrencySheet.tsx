import { listUnique } from '@pawmanac/core/collections';
import { COMMON_CURRENCIES } from '@pawmanac/core/money/currencies';
import { currencyField } from '@pawmanac/core/money/fields';
import { normalizeText, searchItems } from '@pawmanac/core/text/search';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCloseSheet } from '@/hooks/useOverlays';
import type { SheetProps } from '@/lib/features';
import { DEVICE_CURRENCY } from '@/lib/money';
import { Sheet } from '../sheets/Sheet';
import { SearchInput } from '../ui/Input';
import { Typography } from '../ui/Typography';
import { CurrencyOption } from './CurrencyOption';

function getCurrencyName(t: TFunction, currency: string): string {
  return t(`expenses.currency.names.${currency}`, { defaultValue: t('expenses.currency.unlisted') });
}

/** Matches `query` against codes and names. A complete code is offered even if it is not a common currency. */
function listMatchingCurrencies(t: TFunction, selected: string, query: string): readonly string[] {
  const currencies = listUnique([selected, DEVICE_CURRENCY, ...COMMON_CURRENCIES]);
  const matches = searchItems(currencies, query, (currency) =>
    normalizeText(`${currency} ${getCurrencyName(t, currency)}`),
  );
  const code = query.trim().toUpperCase();
  return currencyField.safeParse(code).success ? listUnique([...matches, code]) : matches;
}

export function CurrencySheet({ selected, onSelect }: SheetProps['currency']): ReactNode {
  const { t } = useTranslation();
  const closeSheet = useCloseSheet();
  const [query, setQuery] = useState('');

  function selectCurrency(currency: string): void {
    onSelect(currency);
    closeSheet();
  }

  return (
    <Sheet icon="cash-multiple" title={t('expenses.currency.title')}>
      <SearchInput label={t('expenses.currency.search')} value={query} onChange={setQuery} />
      <Typography variant="caption" color="muted">
        {t('expenses.currency.hint')}
      </Typography>
      <View role="radiogroup" aria-label={t('expenses.currency.title')}>
        {listMatchingCurrencies(t, selected, query).map((currency) => (
          <CurrencyOption
            key={currency}
            currency={currency}
            name={getCurrencyName(t, currency)}
            isSelected={currency === selected}
            onPress={() => selectCurrency(currency)}
          />
        ))}
      </View>
    </Sheet>
  );
}
