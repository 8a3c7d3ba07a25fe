import { compareStrings } from '../collections';
import type { Entity } from '../entities/entity';

export const MEASURES = ['weightKg', 'lengthCm', 'widthCm', 'shoulderCm'] as const;
export type Measure = (typeof MEASURES)[number];

type MeasuredAt = Pick<Entity<'measurement'>, 'date' | 'time' | 'createdAt'>;
export type WeightMeasurement = MeasuredAt & { weightKg: number | null };
export type Weighing = MeasuredAt & { weightKg: number };

/** By date, then time, then creation. A measurement without `time` counts as the start of its date. */
export function compareMeasuredAt(left: MeasuredAt, right: MeasuredAt): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.time ?? '', right.time ?? '') ||
    left.createdAt - right.createdAt
  );
}

export function hasWeight(measurement: WeightMeasurement): measurement is Weighing {
  return measurement.weightKg !== null;
}

/** The latest measured, whatever the order of entry or of `measurements`. */
export function findLatestWeighing(measurements: readonly WeightMeasurement[]): Weighing | undefined {
  let latest: Weighing | undefined;
  for (const measurement of measurements) {
    if (!hasWeight(measurement)) continue;
    if (!latest || compareMeasuredAt(measurement, latest) > 0) latest = measurement;
  }
  return latest;
}

export function findLatestWeightKg(measurements: readonly WeightMeasurement[]): number | undefined {
  return findLatestWeighing(measurements)?.weightKg;
}
