import { isInRange, type TimeRange } from '../care/recurrence';
import { toLocalDate } from '../dates/calendarDate';
import type { Entity } from '../entities/entity';
import { convertLength, convertWeight } from '../units/convert';
import type { UnitPreferences } from '../units/preferences';
import { chooseWeightUnit } from '../units/weight';
import { compareMeasuredAt, type Measure } from './measurements';
import { mapRange, summarizeLine, type Trend, type TrendPoint, type ValueRange } from './trend';

/** A band that starts this many times above the highest weight would flatten a newborn's line. */
const MAX_BAND_RATIO = 4;

interface MeasureQuery {
  measure: Measure;
  timeRange: TimeRange;
  units: UnitPreferences;
  adultRangeKg?: ValueRange;
}

function buildWeightTrend(pointsKg: readonly TrendPoint[], { units, adultRangeKg }: MeasureQuery): Trend {
  const highestKg = summarizeLine({ points: pointsKg })?.highest.value ?? 0;
  const unit = chooseWeightUnit(highestKg, units.weightUnit);
  const convertValue = (weightKg: number): number => convertWeight(weightKg, 'kg', unit);
  const bandStartKg = adultRangeKg?.low ?? adultRangeKg?.high ?? 0;
  return {
    unit,
    lines: [{ points: pointsKg.map(({ id, time, value }) => ({ id, time, value: convertValue(value) })) }],
    referenceBand:
      bandStartKg <= highestKg * MAX_BAND_RATIO ? mapRange(adultRangeKg, convertValue) : undefined,
  };
}

/** One measure over time, in the user's units. */
export function buildMeasureTrend(
  measurements: readonly Entity<'measurement'>[],
  query: MeasureQuery,
): Trend {
  const points: TrendPoint[] = [];
  for (const measurement of [...measurements].sort(compareMeasuredAt)) {
    const value = measurement[query.measure];
    if (value === null) continue;
    const time = toLocalDate(measurement.date, measurement.time ?? undefined).getTime();
    if (isInRange(time, query.timeRange)) points.push({ id: measurement.id, time, value });
  }
  if (query.measure === 'weightKg') return buildWeightTrend(points, query);
  const unit = query.units.lengthUnit;
  return {
    unit,
    lines: [
      {
        points: points.map(({ id, time, value }) => ({ id, time, value: convertLength(value, 'cm', unit) })),
      },
    ],
  };
}
