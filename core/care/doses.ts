import { compareStrings } from '../collections';
import type { Entity } from '../entities/entity';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../limits';
import { findCompletions, type Completion } from './completions';
import { findNearest, listOccurrences, type Occurrence } from './occurrences';
import { isInRange, type TimeRange } from './recurrence';
import { toZonedDate } from './zonedTime';

type Medicine = Entity<'medicine'>;

type DoseTimes = Pick<Completion, 'at' | 'dueAt'>;

/** Without a minimum gap, an unscheduled dose this close to another may be the same dose given twice. */
const DUPLICATE_WINDOW_MS = 30 * MINUTE_MS;

export interface DoseEntry {
  status: 'given' | 'skipped' | 'missed';
  /** When the dose was given or skipped; for a missed dose, when it was due. */
  at: string;
  /** Null for a dose outside the schedule. */
  dueAt: string | null;
  /** Holds the author and the dose text. Absent for a missed dose. */
  completion?: Completion;
  isPossibleDouble: boolean;
}

/** Each new dose is compared with the whole course, and parsing its instants would take most of that time. */
const givenTimeByDose = new WeakMap<DoseTimes, number>();

/** Epoch milliseconds. */
function getGivenTime(dose: DoseTimes): number {
  let time = givenTimeByDose.get(dose);
  if (time === undefined) {
    time = Date.parse(dose.at);
    givenTimeByDose.set(dose, time);
  }
  return time;
}

function toIsoInstant(time: number): string {
  return new Date(time).toISOString();
}

function getMinGapMs({ minGapHours }: Medicine, areScheduled: boolean): number {
  if (minGapHours !== null) return minGapHours * HOUR_MS;
  return areScheduled ? 0 : DUPLICATE_WINDOW_MS;
}

/** True if two doses answer the same occurrence or are closer than the medicine's minimum gap. */
function areDosesInConflict(medicine: Medicine, left: DoseTimes, right: DoseTimes): boolean {
  const areScheduled = left.dueAt !== null && right.dueAt !== null;
  if (areScheduled && left.dueAt === right.dueAt) return true;
  const minGapMs = getMinGapMs(medicine, areScheduled);
  return minGapMs > 0 && Math.abs(getGivenTime(left) - getGivenTime(right)) < minGapMs;
}

export function listGivenDoses(medicine: Medicine, completions: readonly Completion[]): Completion[] {
  return completions.filter(({ taskId, status }) => taskId === medicine.id && status === 'done');
}

/** `completions` is newest first. */
export function findLastDose(medicine: Medicine, completions: readonly Completion[]): Completion | undefined {
  return completions.find(({ taskId, status }) => taskId === medicine.id && status === 'done');
}

/** The latest given dose that a new dose at `at` would conflict with. `completions` is newest first. */
export function findConflictingDose(
  medicine: Medicine,
  completions: readonly Completion[],
  { at, occurrence }: { at: string; occurrence: Occurrence | undefined },
): Completion | undefined {
  const candidates = (occurrence?.aliases.map(toIsoInstant) ?? [null]).map((dueAt) => ({ at, dueAt }));
  return listGivenDoses(medicine, completions).find((dose) =>
    candidates.some((candidate) => areDosesInConflict(medicine, dose, candidate)),
  );
}

/** Maps each instant of an occurrence that a schedule change moved to the occurrence's final instant. */
function mapMovedDueTimes(medicine: Medicine): Map<string, string> {
  const occurrences = medicine.pastSchedules.flatMap(({ until }) =>
    listOccurrences(medicine, { start: Date.parse(until) - DAY_MS, end: Date.parse(until) + DAY_MS }),
  );
  return new Map(
    occurrences.flatMap(({ dueAt, aliases }) =>
      aliases.map((alias) => [toIsoInstant(alias), toIsoInstant(dueAt)]),
    ),
  );
}

/** The ids of the given doses that conflict with another. `completions` is sorted by `at`. */
export function findPossibleDoubleIds(medicine: Medicine, completions: readonly Completion[]): Set<string> {
  const finalDueTimes = mapMovedDueTimes(medicine);
  const doubleIds = new Set<string>();
  const doseByDueTime = new Map<string, Completion>();
  let adjacentDose: Completion | undefined;
  for (const dose of listGivenDoses(medicine, completions)) {
    if (adjacentDose && areDosesInConflict(medicine, adjacentDose, dose))
      doubleIds.add(adjacentDose.id).add(dose.id);
    adjacentDose = dose;
    if (dose.dueAt === null) continue;
    const dueAt = finalDueTimes.get(dose.dueAt) ?? dose.dueAt;
    const duplicate = doseByDueTime.get(dueAt);
    if (duplicate) doubleIds.add(duplicate.id).add(dose.id);
    doseByDueTime.set(dueAt, dose);
  }
  return doubleIds;
}

/** An unanswered dose due before this instant is missed: a later one is nearer, or a day has passed. */
function getMissedCutoff(medicine: Medicine, now: number): number {
  const nearby = listOccurrences(medicine, { start: now - DAY_MS, end: now + DAY_MS });
  return (
    findNearest(
      nearby.map(({ dueAt }) => dueAt),
      now,
    ) ?? now - DAY_MS
  );
}

interface DoseQuery extends TimeRange {
  /** Epoch milliseconds. */
  now: number;
  /** The pet's; no dose is missed from that date on. */
  deathDate: string | null;
}

function listElapsedOccurrences(medicine: Medicine, { start, end, now, deathDate }: DoseQuery): Occurrence[] {
  const { trackedFrom, timeZone } = medicine;
  return listOccurrences(medicine, {
    start: trackedFrom ? Math.max(start, Date.parse(trackedFrom)) : start,
    end: Math.min(end, getMissedCutoff(medicine, now)),
  }).filter(({ dueAt }) => !deathDate || toZonedDate(dueAt, timeZone) < deathDate);
}

/**
 * The medicine's given, skipped and missed doses in a period, newest first.
 * `completions` is all of the pet's, newest first: a dose can be logged outside the period it was due in.
 */
export function listDoses(
  medicine: Medicine,
  completions: readonly Completion[],
  query: DoseQuery,
): DoseEntry[] {
  const ownCompletions = completions.filter(({ taskId }) => taskId === medicine.id);
  const doubleIds = findPossibleDoubleIds(medicine, ownCompletions);
  const loggedDoses = ownCompletions
    .filter(({ at }) => isInRange(Date.parse(at), query))
    .map((completion): DoseEntry => ({
      status: completion.status === 'done' ? 'given' : 'skipped',
      at: completion.at,
      dueAt: completion.dueAt,
      completion,
      isPossibleDouble: doubleIds.has(completion.id),
    }));
  const missedDoses = listElapsedOccurrences(medicine, query)
    .filter((occurrence) => findCompletions([ownCompletions], medicine.id, occurrence).length === 0)
    .map(({ dueAt }): DoseEntry => {
      const at = toIsoInstant(dueAt);
      return { status: 'missed', at, dueAt: at, isPossibleDouble: false };
    });
  return [...loggedDoses, ...missedDoses].sort((left, right) => compareStrings(right.at, left.at));
}
