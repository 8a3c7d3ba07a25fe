import { compareStrings } from '../collections';
import type { Entity } from '../entities/entity';

type MeasuredAt = Pick<Entity<'measurement'>, 'date' | 'time' | 'createdAt'>;

/** By date, then time, then creation. A measurement without `time` counts as the start of its date. */
export function compareMeasuredAt(left: MeasuredAt, right: MeasuredAt): number {
  return (
    compareStrings(left.date, right.date) ||
    compareStrings(left.time ?? '', right.time ?? '') ||
    left.createdAt - right.createdAt
  );
}

/** The latest measured weight, whatever the order of entry or of `measurements`. */
export function findLatestWeightKg(
  measurements: readonly (MeasuredAt & { weightKg: number | null })[],
): number | undefined {
  let latest: (typeof measurements)[number] | undefined;
  for (const measurement of measurements) {
    if (measurement.weightKg === null) continue;
    if (!latest || compareMeasuredAt(measurement, latest) > 0) latest = measurement;
  }
  return latest?.weightKg ?? undefined;
}
