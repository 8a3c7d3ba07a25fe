import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrency } from '@/hooks/useCurrency';
import { useOverlays } from '@/hooks/useOverlays';
import { useUpdateSettings } from '@/hooks/useSettings';
import { ListRow } from '../ui/ListRow';

export function CurrencyRow(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const selected = useCurrency();
  const updateSettings = useUpdateSettings();
  return (
    <ListRow
      icon="cash-multiple"
      title={t('expenses.currency.title')}
      caption={t('expenses.currency.caption', { currency: selected })}
      onPress={() =>
        openSheet('currency', { selected, onSelect: (currency) => updateSettings({ currency }) })
      }
    />
  );
}
