import { findLastDose } from '@pawmanac/core/care/doses';
import { isCourseFinished } from '@pawmanac/core/care/supply';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCompleteTasks } from '@/hooks/care/useCompleteTasks';
import { useSupply } from '@/hooks/care/useDoseStatus';
import { useStaleNotice } from '@/hooks/care/useSyncCheck';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { CARE_APPEARANCE, describeSchedule } from '@/lib/care/display';
import { joinDetails } from '@/lib/format';
import { Button } from '../../ui/Button';
import { ControlIcon } from '../../ui/Icon';
import { CompletionLine } from '../agenda/EntryStatus';
import { CareRow } from '../CareRow';
import { StatusLine } from '../StatusLine';

interface MedicineProps {
  medicine: Entity<'medicine'>;
}

function MedicineStatus({ medicine }: MedicineProps): ReactNode {
  const { t } = useTranslation();
  const lastDose = findLastDose(medicine, useEntities('completion', medicine.space));
  const supply = useSupply(medicine);
  const staleNotice = useStaleNotice();
  return (
    <>
      {lastDose && <CompletionLine completion={lastDose} />}
      {staleNotice ? <StatusLine tone="warning" text={staleNotice} /> : null}
      {supply?.isLow && (
        <StatusLine tone="warning" text={t('medicines.lowSupply', { count: supply.remainingDoseCount })} />
      )}
    </>
  );
}

export function MedicineRow({ medicine }: MedicineProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { completeTasks, isBusy } = useCompleteTasks();
  const [pet] = useEntities('pet', medicine.space);
  const isActive = !isCourseFinished(medicine, useCurrentMinute()) && pet?.status !== 'deceased';
  return (
    <CareRow
      icon={CARE_APPEARANCE.medicine.icon}
      tone={isActive ? 'medicine' : 'neutral'}
      title={medicine.name}
      caption={joinDetails([pet?.name, medicine.dose, describeSchedule(medicine)])}
      status={isActive && <MedicineStatus medicine={medicine} />}
      onPress={() => navigation.navigate('Medicine', { medicineId: medicine.id })}
    >
      {isActive && medicine.times.length === 0 ? (
        <Button
          variant="secondary"
          label={t('medicines.give')}
          accessibilityLabel={t('medicines.giveLabel', { name: joinDetails([medicine.name, pet?.name]) })}
          onPress={() => void completeTasks([{ task: medicine, occurrence: undefined }], 'done')}
          isDisabled={isBusy}
          isCompact
        />
      ) : (
        <ControlIcon name="chevron-forward" color="muted" size={18} />
      )}
    </CareRow>
  );
}
