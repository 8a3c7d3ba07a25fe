import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import { ActionTile } from '../ui/ActionTile';

export function RecordQuickAction(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <ActionTile
      label={t('records.quickAction')}
      icon="notebook-edit"
      tone="brand"
      onPress={() => openSheet('record', {})}
    />
  );
}
