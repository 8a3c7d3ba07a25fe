import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { toLocalDate } from '../dates/calendarDate';
import { findLatestWeighing, hasWeight, type Weighing, type WeightMeasurement } from './measurements';

type CurrentWeight = Omit<Weighing, 'createdAt'>;

/** The weighing of the last earlier date that is nearest to the time of day of `current`. */
function findBaseline(
  current: CurrentWeight,
  measurements: readonly WeightMeasurement[],
): Weighing | undefined {
  const baselineDate = findLatestWeighing(measurements.filter(({ date }) => date < current.date))?.date;
  if (!baselineDate) return undefined;
  const getTime = ({ time }: CurrentWeight): number => toLocalDate(baselineDate, time ?? undefined).getTime();
  const getDistanceMs = (weighing: Weighing): number => Math.abs(getTime(weighing) - getTime(current));
  return measurements
    .filter(hasWeight)
    .filter(({ date }) => date === baselineDate)
    .sort((left, right) => getDistanceMs(left) - getDistanceMs(right))[0];
}

/** Kilograms gained per calendar day up to `current`. Undefined if no earlier date has a weight. */
export function calculateDailyGainKg(
  current: CurrentWeight,
  measurements: readonly WeightMeasurement[],
): number | undefined {
  const baseline = findBaseline(current, measurements);
  if (!baseline) return undefined;
  const dayCount = differenceInCalendarDays(toLocalDate(current.date), toLocalDate(baseline.date));
  return (current.weightKg - baseline.weightKg) / dayCount;
}
