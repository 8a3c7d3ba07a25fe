import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useOverlays } from '@/hooks/useOverlays';
import type { SlotProps } from '@/lib/features';
import { Button } from '../../ui/Button';

export function ShowChartButton({ record }: SlotProps['recordDetail']): ReactNode {
  const { t } = useTranslation();
  const { closeAllSheets } = useOverlays();
  const navigation = useAppNavigation();
  if (record.value === null) return null;

  function showChart(): void {
    closeAllSheets();
    navigation.navigate('Vitals', { petId: record.space, typeId: record.typeId });
  }

  return <Button variant="secondary" icon="analytics" label={t('vitals.showChart')} onPress={showChart} />;
}
