import type { Entity } from '@pawmanac/core/entities/entity';
import { isCountedVital } from '@pawmanac/core/health/tapCounter';
import { ALL_TIME } from '@pawmanac/core/health/trend';
import { findVitalRanges, getChartUnit, listReadings } from '@pawmanac/core/health/vitals';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRangeContext } from '@/hooks/health/useRangeContext';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { formatVitalRanges } from '@/lib/health/display';
import { translateCatalogText } from '@/lib/i18n';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { PageList } from '../../lists/PageList';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { Button } from '../../ui/Button';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { Column } from '../../ui/Layout';
import { RoundButton } from '../../ui/RoundButton';
import { Section } from '../../ui/Section';
import { RangeCard } from '../RangeCard';
import { ReadingRow } from './ReadingRow';
import { VitalChartSection } from './VitalChartSection';

/** One record type's chart, range and readings. */
export function VitalHistory({ pet, type }: { pet: Entity<'pet'>; type: RecordTypeOption }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const isHistoryComplete = useIsHistoryComplete();
  const records = useEntities('record', pet.id);
  const rangeContext = useRangeContext(pet);
  const readings = useMemo(() => listReadings(records, type.id, ALL_TIME), [records, type.id]);
  const ranges = useMemo(() => findVitalRanges(type, rangeContext), [type, rangeContext]);
  const hasReadings = readings.length > 0;
  const vital = type.builtInKey;
  const addReading = (): void => openSheet('record', { petId: pet.id, typeId: type.id });

  const header = (
    <Column>
      <HistoryBanner />
      {hasReadings && <VitalChartSection petId={pet.id} type={type} readings={readings} ranges={ranges} />}
      {!hasReadings && isHistoryComplete && (
        <EmptyNotice
          icon={type.icon}
          title={t('vitals.emptyTitle')}
          message={t('vitals.emptyMessage')}
          action={{ label: t('measurements.addFirst'), onPress: addReading }}
        />
      )}
      {isCountedVital(vital) && (
        <Button
          variant="secondary"
          icon="finger-print"
          label={t(`vitals.counter.${vital}.title`)}
          onPress={() => openSheet('tapCounter', { petId: pet.id, vital })}
        />
      )}
      <RangeCard
        icon={ranges?.source === 'vet' ? 'stethoscope' : 'arrow-expand-vertical'}
        label={t(`vitals.range.sources.${ranges?.source ?? 'species'}`)}
        range={ranges ? formatVitalRanges(ranges, getChartUnit(type)) : t('vitals.range.none')}
        notes={[
          ranges?.note && translateCatalogText('vitalNotes', ranges.note),
          ranges?.source === 'species' ? t('vitals.range.disclaimer') : undefined,
        ]}
      >
        <Button
          variant="secondary"
          label={t(ranges?.source === 'vet' ? 'vitals.range.edit' : 'vitals.range.set')}
          onPress={() => openSheet('vetRange', { pet, type })}
          isCompact
        />
      </RangeCard>
      {hasReadings && <Section title={t('trends.history')} />}
    </Column>
  );

  return (
    <>
      <PageList
        header={header}
        items={readings}
        getKey={({ id }) => id}
        renderRow={(reading) => <ReadingRow reading={reading} type={type} ranges={ranges} />}
      />
      {!type.isArchived && (
        <RoundButton variant="floating" icon="add" label={t('vitals.add')} onPress={addReading} />
      )}
    </>
  );
}
