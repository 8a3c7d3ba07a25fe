import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { ActionTile } from '../ui/ActionTile';

export function ScanQuickAction(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ActionTile
      label={t('drugs.quickAction')}
      icon="barcode-scan"
      tone="medicine"
      onPress={() => navigation.navigate('DrugScan')}
    />
  );
}
