import { listUnique } from '@pawmanac/core/collections';
import { COMMON_CURRENCIES } from '@pawmanac/core/money/currencies';
import { currencyField } from '@pawmanac/core/money/fields';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCloseSheet } from '@/hooks/useOverlays';
import type { SheetProps } from '@/lib/features';
import { DEVICE_CURRENCY } from '@/lib/money';
import { Sheet } from '../sheets/Sheet';
import { Chip, ChipGroup } from '../ui/Chip';
import { SearchInput } from '../ui/Input';
import { Typography } from '../ui/Typography';

/** A complete code is offered even if it is not a common currency. */
function listMatchingCurrencies(selected: string, query: string): string[] {
  const code = query.trim().toUpperCase();
  if (currencyField.safeParse(code).success) return [code];
  return listUnique([selected, DEVICE_CURRENCY, ...COMMON_CURRENCIES]).filter((currency) =>
    currency.startsWith(code.slice(0, 3)),
  );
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
      <ChipGroup role="radiogroup" label={t('expenses.currency.title')}>
        {listMatchingCurrencies(selected, query).map((currency) => (
          <Chip
            key={currency}
            role="radio"
            label={currency}
            isSelected={currency === selected}
            onPress={() => selectCurrency(currency)}
          />
        ))}
      </ChipGroup>
      <Typography variant="caption" color="muted">
        {t('expenses.currency.hint')}
      </Typography>
    </Sheet>
  );
}
