import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSupply } from '@/hooks/care/useDoseStatus';
import { useEntities } from '@/hooks/useEntities';
import { useCanChange } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import { joinDetails } from '@/lib/format';
import { Banner } from '../../ui/Banner';

interface LowSupplyBannerProps {
  medicine: Entity<'medicine'>;
  /** Names the medicine and its pet, for a screen that is not about this medicine. */
  showsNames?: boolean;
}

export function LowSupplyBanner({ medicine, showsNames }: LowSupplyBannerProps): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const [pet] = useEntities('pet', medicine.space);
  const supply = useSupply(medicine);
  const canChange = useCanChange(medicine);
  if (!supply?.isLow) return null;
  return (
    <Banner
      tone="warning"
      message={joinDetails([
        showsNames && joinDetails([medicine.name, pet?.name]),
        t('medicines.lowSupply', { count: supply.remainingDoseCount }),
      ])}
      action={
        canChange
          ? { label: t('medicines.refill'), onPress: () => openSheet('medicine', { medicine }) }
          : undefined
      }
    />
  );
}
