import { listUnique } from '@pawmanac/core/collections';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import {
  getDateRange,
  getPeriodRange,
  listPointsById,
  TREND_PERIODS,
  type TrendPeriod,
} from '@pawmanac/core/health/trend';
import { buildVitalTrend, listReadings, type VitalRanges } from '@pawmanac/core/health/vitals';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayEvents, type DayEvent } from '@/hooks/health/useDayEvents';
import { useToday } from '@/hooks/useClock';
import { formatInstant, formatNumber } from '@/lib/format';
import type { RecordTypeOption } from '@/lib/records/recordTypes';
import { Card } from '../../ui/Card';
import { IconBadge } from '../../ui/IconBadge';
import { Column, Row } from '../../ui/Layout';
import { Segments } from '../../ui/Segments';
import { Typography } from '../../ui/Typography';
import { TrendCard, type PointDescription } from '../charts/TrendCard';
import { DayStepper } from './DayStepper';

type VitalPeriod = TrendPeriod | 'day';

const GLUCOSE_PERIODS: readonly VitalPeriod[] = ['day', 'week', 'month', 'year', 'all'];

function DayEventsCard({ events }: { events: readonly DayEvent[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Typography variant="overline" color="muted">
        {t('vitals.dayEvents')}
      </Typography>
      {events.length === 0 && <Typography color="muted">{t('vitals.noDayEvents')}</Typography>}
      {events.map(({ id, time, label, icon, tone }) => (
        <Row key={id}>
          <IconBadge icon={icon} tone={tone} size={28} isRound />
          <Column isFlexible>
            <Typography>{label}</Typography>
          </Column>
          <Typography variant="label" color="muted">
            {formatInstant(time, 'time')}
          </Typography>
        </Row>
      ))}
    </Card>
  );
}

interface VitalChartSectionProps {
  petId: string;
  type: RecordTypeOption;
  /** Newest first. */
  readings: readonly Entity<'record'>[];
  ranges: VitalRanges | undefined;
}

export function VitalChartSection({ petId, type, readings, ranges }: VitalChartSectionProps): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [period, setPeriod] = useState<VitalPeriod>('all');
  const [chosenDate, setChosenDate] = useState<string>();
  const isDayCurve = period === 'day';
  const dates = useMemo(
    () => (isDayCurve ? listUnique(readings.map(({ at }) => toCalendarDate(at))) : []),
    [isDayCurve, readings],
  );
  const date = dates.find((candidate) => candidate === chosenDate) ?? dates[0] ?? today;
  const timeRange = useMemo(
    () => (period === 'day' ? getDateRange(date, date) : getPeriodRange(period, today)),
    [period, date, today],
  );
  const trend = useMemo(
    () => buildVitalTrend(listReadings(readings, type.id, timeRange), type, ranges),
    [readings, type, timeRange, ranges],
  );
  const events = useDayEvents(petId, isDayCurve ? timeRange : undefined);
  const periods = type.builtInKey === 'bloodGlucose' ? GLUCOSE_PERIODS : TREND_PERIODS;

  function describePoint(pointId: string): PointDescription | undefined {
    const points = listPointsById(trend, pointId);
    const [firstPoint] = points;
    if (!firstPoint) return undefined;
    return {
      value: `${points.map(({ value }) => formatNumber(value)).join('/')} ${trend.unit}`.trim(),
      caption: formatInstant(firstPoint.time, 'dateTime'),
    };
  }

  return (
    <>
      <TrendCard
        title={type.name}
        trend={trend}
        bandLabel={t(`vitals.range.sources.${ranges?.source ?? 'species'}`)}
        day={isDayCurve ? { range: timeRange, events } : undefined}
        describePoint={describePoint}
      >
        <Segments
          label={t('trends.period')}
          options={periods.map((value) => ({ value, label: t(`trends.periods.${value}`) }))}
          value={period}
          onChange={setPeriod}
        />
        {isDayCurve && <DayStepper dates={dates} date={date} onChange={setChosenDate} />}
      </TrendCard>
      {isDayCurve && <DayEventsCard events={events} />}
    </>
  );
}
