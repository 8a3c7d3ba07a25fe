import type { Entity } from '@pawmanac/core/entities/entity';
import type { Measure } from '@pawmanac/core/health/measurements';
import { buildMeasureTrend } from '@pawmanac/core/health/measureTrend';
import { getPeriodRange, TREND_PERIODS, type TrendPeriod } from '@pawmanac/core/health/trend';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBreedRange } from '@/hooks/health/useBreedRange';
import { useToday } from '@/hooks/useClock';
import { useUnits } from '@/hooks/useUnits';
import { formatMeasure, formatMeasuredAt } from '@/lib/health/display';
import { Segments } from '../../ui/Segments';
import { TrendCard, type PointDescription } from '../charts/TrendCard';

interface MeasureSectionProps {
  pet: Entity<'pet'>;
  measure: Measure;
  measurements: readonly Entity<'measurement'>[];
}

export function MeasureSection({ pet, measure, measurements }: MeasureSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const units = useUnits();
  const { adultRangeKg } = useBreedRange(pet);
  const [period, setPeriod] = useState<TrendPeriod>('all');
  const trend = useMemo(
    () =>
      buildMeasureTrend(measurements, {
        measure,
        timeRange: getPeriodRange(period, today),
        units,
        adultRangeKg,
      }),
    [measurements, measure, period, today, units, adultRangeKg],
  );

  function describePoint(pointId: string): PointDescription | undefined {
    const measurement = measurements.find(({ id }) => id === pointId);
    if (!measurement) return undefined;
    return {
      value: formatMeasure(measure, measurement[measure], units),
      caption: formatMeasuredAt(measurement),
    };
  }

  return (
    <TrendCard
      title={t(`measurements.measures.${measure}`)}
      trend={trend}
      bandLabel={t('breedWeights.adultRange')}
      describePoint={describePoint}
    >
      <Segments
        label={t('trends.period')}
        options={TREND_PERIODS.map((value) => ({ value, label: t(`trends.periods.${value}`) }))}
        value={period}
        onChange={setPeriod}
      />
    </TrendCard>
  );
}
