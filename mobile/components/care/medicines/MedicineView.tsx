import type { Agenda } from '@pawmanac/core/care/agenda';
import { listDoses } from '@pawmanac/core/care/doses';
import type { Entity } from '@pawmanac/core/entities/entity';
import { DAY_MS } from '@pawmanac/core/limits';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAgenda } from '@/hooks/care/useAgenda';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useCurrentMinute } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useCanChange } from '@/hooks/useMembers';
import { useOverlays } from '@/hooks/useOverlays';
import type { ScreenProps } from '@/lib/features';
import { PageList } from '../../lists/PageList';
import { Button } from '../../ui/Button';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { LoadingRows } from '../../ui/LoadingRows';
import { PageScroll, StackPage } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { Section } from '../../ui/Section';
import { Tag } from '../../ui/Tag';
import { DueList } from '../agenda/DueList';
import { DoseRow } from './DoseRow';
import { LowSupplyBanner } from './LowSupplyBanner';
import { MedicineCard } from './MedicineCard';

function MedicinePage({ medicine, agenda }: { medicine: Entity<'medicine'>; agenda: Agenda }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const now = useCurrentMinute();
  const [pet] = useEntities('pet', medicine.space);
  const completions = useEntities('completion', medicine.space);
  const canChange = useCanChange(medicine);
  const deathDate = pet?.deathDate ?? null;
  const doses = useMemo(
    () => listDoses(medicine, completions, { start: 0, end: now + DAY_MS, now, deathDate }),
    [medicine, completions, now, deathDate],
  );

  const header = (
    <>
      <MedicineCard medicine={medicine} />
      {!deathDate && <LowSupplyBanner medicine={medicine} />}
      <DueList entries={agenda.current.filter(({ task }) => task.id === medicine.id)} />
      <Section
        title={t('medicines.history')}
        actions={
          <Button
            variant="secondary"
            icon="add"
            label={t(medicine.times.length === 0 ? 'medicines.logDose' : 'medicines.logExtraDose')}
            onPress={() => openSheet('dose', { medicine })}
            isCompact
          />
        }
      />
    </>
  );

  return (
    <StackPage
      title={medicine.name}
      details={pet && <Tag icon="paw" label={pet.name} />}
      actions={
        canChange && (
          <RoundButton
            variant="hero"
            icon="pencil"
            label={t('medicines.edit')}
            onPress={() => openSheet('medicine', { medicine })}
          />
        )
      }
    >
      <PageList
        items={doses}
        getKey={({ completion, at }) => completion?.id ?? at}
        renderRow={(dose) => <DoseRow medicine={medicine} dose={dose} />}
        header={header}
        emptyNotice={
          <EmptyNotice
            icon="history"
            title={t('medicines.noDosesTitle')}
            message={t('medicines.noDosesMessage')}
          />
        }
      />
    </StackPage>
  );
}

export function MedicineView({ route }: ScreenProps<'Medicine'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const agenda = useAgenda();
  const medicine = useEntities('medicine').find(({ id }) => id === route.params.medicineId);
  if (medicine && agenda) return <MedicinePage medicine={medicine} agenda={agenda} />;
  return (
    <StackPage title={medicine?.name ?? t('medicines.title')}>
      <PageScroll>
        {agenda ? (
          <EmptyNotice
            icon="pill-off"
            title={t('medicines.missingTitle')}
            message={t('errors.not_found')}
            action={{ label: t('medicines.goBack'), onPress: () => navigation.goBack() }}
          />
        ) : (
          <LoadingRows />
        )}
      </PageScroll>
    </StackPage>
  );
}
