import { isPaused } from '@pawmanac/core/care/careState';
import { isCourseFinished } from '@pawmanac/core/care/supply';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '@/hooks/care/useAgenda';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMinute, useToday } from '@/hooks/useClock';
import { useEntities, usePets } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { CARE_APPEARANCE } from '@/lib/care/display';
import { Button } from '../../ui/Button';
import { ListRow } from '../../ui/ListRow';
import { LoadingRows } from '../../ui/LoadingRows';
import { Section } from '../../ui/Section';
import { LowSupplyBanner } from '../medicines/LowSupplyBanner';
import { MedicineRow } from '../medicines/MedicineRow';
import { DueList } from './DueList';

function TodayRows(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const agenda = useAgenda();
  const now = useCurrentMinute();
  const today = useToday();
  const pets = usePets();
  const medicines = useEntities('medicine').filter(
    (medicine) => !isPaused({ pets }, medicine) && !isCourseFinished(medicine, now),
  );
  if (!agenda) return <LoadingRows rowCount={1} />;

  const entries = agenda.current.filter(({ task }) => task.type !== 'item');
  const itemNames = agenda.current.flatMap(({ task, completions }) =>
    task.type === 'item' && completions.length === 0 ? task.name : [],
  );
  const asNeededMedicines = medicines.filter(
    ({ times, startDate }) => times.length === 0 && startDate <= today,
  );
  const isEmpty = entries.length + itemNames.length + asNeededMedicines.length === 0;
  return (
    <>
      {isEmpty && (
        <ListRow icon="check-circle" title={t('agenda.emptyTitle')} caption={t('agenda.emptyMessage')} />
      )}
      <DueList entries={entries} />
      {asNeededMedicines.map((medicine) => (
        <MedicineRow key={medicine.id} medicine={medicine} />
      ))}
      {itemNames.length > 0 && (
        <ListRow
          icon={CARE_APPEARANCE.item.icon}
          tone="warning"
          title={t('items.toCheck', { count: itemNames.length })}
          caption={itemNames.join(', ')}
          onPress={() => navigation.navigate('Items')}
        />
      )}
      {medicines
        .filter(({ times }) => times.length > 0)
        .map((medicine) => (
          <LowSupplyBanner key={medicine.id} medicine={medicine} showsNames />
        ))}
    </>
  );
}

export function TodaySection(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <Section
      title={t('labels.today')}
      actions={
        <Button
          variant="secondary"
          icon="add"
          label={t('reminders.add')}
          onPress={() => openSheet('reminder', {})}
          isCompact
        />
      }
    >
      <TodayRows />
    </Section>
  );
}
