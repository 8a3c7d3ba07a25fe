import type { Entity } from '@pawmanac/core/entities/entity';
import { compareMeasuredAt, MEASURES, type Measure } from '@pawmanac/core/health/measurements';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { useUnits } from '@/hooks/useUnits';
import { PageList } from '../../lists/PageList';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { ChipFilter } from '../../ui/Chip';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Column } from '../../ui/Layout';
import { RoundButton } from '../../ui/RoundButton';
import { Section } from '../../ui/Section';
import { BreedRangeCard } from './BreedRangeCard';
import { HealthLinks } from './HealthLinks';
import { MeasurementRow } from './MeasurementRow';
import { MeasureSection } from './MeasureSection';

export function WeightTab({ pet }: { pet: Entity<'pet'> }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const units = useUnits();
  const isHistoryComplete = useIsHistoryComplete();
  const allMeasurements = useEntities('measurement', pet.id);
  const [chosenMeasure, setChosenMeasure] = useState<Measure>();
  const measure =
    chosenMeasure ??
    MEASURES.find((field) => allMeasurements.some((entry) => entry[field] !== null)) ??
    'weightKg';
  const measurements = useMemo(
    () =>
      allMeasurements
        .filter((entry) => entry[measure] !== null)
        .sort((left, right) => compareMeasuredAt(right, left)),
    [allMeasurements, measure],
  );
  const hasMeasurements = measurements.length > 0;
  const addMeasurement = (): void => openSheet('measurement', { petId: pet.id });

  const header = (
    <Column>
      <ChipFilter
        label={t('measurements.measure')}
        options={MEASURES.map((value) => ({ value, label: t(`measurements.measures.${value}`) }))}
        value={measure}
        onChange={setChosenMeasure}
      />
      <HistoryBanner />
      {hasMeasurements && <MeasureSection pet={pet} measure={measure} measurements={measurements} />}
      {!hasMeasurements && isHistoryComplete && (
        <EmptyNotice
          icon={measure === 'weightKg' ? 'scale-bathroom' : 'tape-measure'}
          title={t('measurements.emptyTitle')}
          message={t('measurements.emptyMessage')}
          action={{ label: t('measurements.addFirst'), onPress: addMeasurement }}
        />
      )}
      <HealthLinks pet={pet} />
      {measure === 'weightKg' && <BreedRangeCard pet={pet} />}
      {hasMeasurements && <Section title={t('trends.history')} />}
    </Column>
  );

  return (
    <>
      <PageList
        header={header}
        items={measurements}
        getKey={({ id }) => id}
        renderRow={(measurement) => (
          <MeasurementRow measurement={measurement} measure={measure} units={units} />
        )}
      />
      <RoundButton variant="floating" icon="add" label={t('measurements.add')} onPress={addMeasurement} />
    </>
  );
}
