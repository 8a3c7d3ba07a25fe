import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOverlays } from '@/hooks/useOverlays';
import { ActionTile } from '../../ui/ActionTile';

export function WeightQuickAction(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <ActionTile
      label={t('measurements.title')}
      icon="scale-bathroom"
      tone="measure"
      onPress={() => openSheet('measurement', {})}
    />
  );
}
