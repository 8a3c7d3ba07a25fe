import type { TimeRange } from '@pawmanac/core/care/recurrence';
import { listUnique } from '@pawmanac/core/collections';
import { toCalendarDate, toLocalDate } from '@pawmanac/core/dates/calendarDate';
import type { Measure, Weighing } from '@pawmanac/core/health/measurements';
import { summarizeLine, type Trend, type TrendLine, type ValueRange } from '@pawmanac/core/health/trend';
import type { VitalRanges } from '@pawmanac/core/health/vitals';
import { convertLength, convertWeight } from '@pawmanac/core/units/convert';
import type { UnitPreferences } from '@pawmanac/core/units/preferences';
import { chooseWeightUnit, toDisplayWeight } from '@pawmanac/core/units/weight';
import type { Tone } from '@/constants/themes';
import {
  formatCalendarDate,
  formatInstant,
  formatNumber,
  formatQuantity,
  formatRelativeDay,
  joinDetails,
} from '../format';
import { i18n } from '../i18n';

export function formatMeasure(measure: Measure, value: number | null, units: UnitPreferences): string {
  if (value === null) return '';
  if (measure === 'weightKg') return formatQuantity(toDisplayWeight(value, units.weightUnit));
  return formatQuantity({ value: convertLength(value, 'cm', units.lengthUnit), unit: units.lengthUnit });
}

export function formatMeasuredAt({ date, time }: Pick<Weighing, 'date' | 'time'>): string {
  return time ? formatInstant(toLocalDate(date, time), 'dateTime') : formatCalendarDate(date);
}

export function describeWeighing(
  weighing: Weighing | undefined,
  units: UnitPreferences,
  today: string,
): string {
  if (!weighing) return i18n.t('litter.neverWeighed');
  return joinDetails([
    formatMeasure('weightKg', weighing.weightKg, units),
    formatRelativeDay(weighing.date, today),
  ]);
}

/** With its sign, such as "+8 g"; a change that rounds to zero has none. */
export function formatChange(change: number, unit: string): string {
  const magnitude = formatQuantity({ value: Math.abs(change), unit });
  if (magnitude === formatQuantity({ value: 0, unit })) return magnitude;
  return `${change > 0 ? '+' : '−'}${magnitude}`;
}

export function formatDailyGain(gainKg: number, units: UnitPreferences): string {
  const unit = chooseWeightUnit(Math.abs(gainKg), units.weightUnit);
  const gain = Number(convertWeight(gainKg, 'kg', unit).toFixed(1));
  return i18n.t('litter.dailyGain', { change: formatChange(gain, unit) });
}

export function formatRange({ low, high }: ValueRange, unit: string, fractionDigits?: number): string {
  const formatBound = (value: number): string => formatQuantity({ value, unit }, fractionDigits);
  if (low !== null && high !== null) return `${formatNumber(low, fractionDigits)}–${formatBound(high)}`;
  if (low !== null) return i18n.t('trends.atLeast', { value: formatBound(low) });
  return high === null ? '' : i18n.t('trends.upTo', { value: formatBound(high) });
}

export function formatVitalRanges({ value, diastolic }: VitalRanges, unit: string): string {
  if (!diastolic) return value ? formatRange(value, unit) : '';
  return [value, diastolic]
    .flatMap((range, index) => (range ? `${getPressureLineName(index)} ${formatRange(range, unit)}` : []))
    .join('\n');
}

export function formatStartDate(startDate: string): string {
  return i18n.t('vetReport.since', { date: formatCalendarDate(startDate) });
}

export function getLineTone(lineIndex: number): Tone {
  return lineIndex === 0 ? 'measure' : 'care';
}

export function getPressureLineName(lineIndex: number): string {
  return i18n.t(lineIndex === 0 ? 'records.fields.systolic' : 'records.fields.diastolic');
}

function describeLine(line: TrendLine, unit: string): string {
  const summary = summarizeLine(line);
  if (!summary) return '';
  const formatValue = ({ value }: { value: number }): string =>
    formatQuantity(
      unit === 'kg' || unit === 'lb'
        ? toDisplayWeight(convertWeight(value, unit, 'kg'), unit)
        : { value, unit },
    );
  const sentence = i18n.t('trends.summary', {
    count: line.points.length,
    total: formatNumber(line.points.length),
    first: formatValue(summary.first),
    firstDate: formatInstant(summary.first.time, 'date'),
    last: formatValue(summary.last),
    lastDate: formatInstant(summary.last.time, 'date'),
    lowest: formatValue(summary.lowest),
    highest: formatValue(summary.highest),
  });
  const { outsideCount } = summary;
  if (outsideCount === 0) return sentence;
  return `${sentence} ${i18n.t('trends.outsideCount', { count: outsideCount, total: formatNumber(outsideCount) })}`;
}

/** The chart as text. */
export function describeTrend({ lines, unit }: Trend): string {
  if (lines.length === 1) return describeLine(lines[0], unit);
  return lines
    .flatMap((line, index) =>
      line.points.length === 0
        ? []
        : i18n.t('trends.namedSummary', {
            name: getPressureLineName(index),
            summary: describeLine(line, unit),
          }),
    )
    .join('\n');
}

/** Labels for evenly spaced instants from the start of the time axis to its end. */
export function listTimeLabels({ start, end }: TimeRange, isDayAxis = false): string[] {
  if (start === end) return [formatInstant(start, 'date')];
  const instants = [start, (start + end) / 2, end];
  const isOneDay = isDayAxis || toCalendarDate(start) === toCalendarDate(end);
  if (isOneDay) return instants.map((instant) => formatInstant(instant, 'time'));
  const isOneYear = new Date(start).getFullYear() === new Date(end).getFullYear();
  // Three dates with their years do not fit on a small phone.
  if (!isOneYear) return [formatInstant(start, 'date'), formatInstant(end, 'date')];
  return listUnique(instants.map((instant) => formatInstant(instant, 'dayAndMonth')));
}
