import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import { ActionTile } from '../ui/ActionTile';

export function ExpenseQuickAction(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <ActionTile
      label={t('expenses.quickAction')}
      icon="wallet"
      tone="care"
      onPress={() => openSheet('expense', {})}
    />
  );
}
