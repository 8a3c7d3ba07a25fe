import type { Completion } from '../care/completions';
import { listDoses, type DoseEntry } from '../care/doses';
import { findFollowUpKind } from '../care/nextDue';
import { findNextOccurrence } from '../care/occurrences';
import { isInRange } from '../care/recurrence';
import { getReminderSchedule } from '../care/tasks';
import { groupBy, listUnique } from '../collections';
import type { Entity } from '../entities/entity';
import { BUILT_IN_TYPE_IDS } from '../records/builtInTypes';
import { normalizeText } from '../text/search';
import { getDateRange } from './trend';

/** One pet's rows; every list is newest first. */
export interface PetDiary {
  pet: Entity<'pet'>;
  records: readonly Entity<'record'>[];
  measurements: readonly Entity<'measurement'>[];
  medicines: readonly Entity<'medicine'>[];
  reminders: readonly Entity<'reminder'>[];
  completions: readonly Completion[];
}

/** Both dates are included. */
export interface ReportOptions {
  startDate: string;
  endDate: string;
  includesNotes: boolean;
}

export interface MedicineSummary {
  name: string;
  /** Undefined for a deleted medicine, of which only the logged doses remain. */
  medicine: Entity<'medicine'> | undefined;
  givenCount: number;
  skippedCount: number;
  /** The distinct dose texts that were given, newest first. */
  givenDoses: string[];
  /** Instants, newest first. */
  missedTimes: string[];
  possibleDoubleTimes: string[];
}

function summarizeDoses(
  name: string,
  medicine: Entity<'medicine'> | undefined,
  doses: readonly DoseEntry[],
): MedicineSummary {
  const given = doses.filter(({ status }) => status === 'given');
  return {
    name,
    medicine,
    givenCount: given.length,
    skippedCount: doses.filter(({ status }) => status === 'skipped').length,
    givenDoses: listUnique(given.flatMap(({ completion }) => completion?.dose || [])),
    missedTimes: doses.filter(({ status }) => status === 'missed').map(({ at }) => at),
    possibleDoubleTimes: doses.filter(({ isPossibleDouble }) => isPossibleDouble).map(({ at }) => at),
  };
}

function summarizeDeletedMedicines(
  { medicines, completions }: PetDiary,
  options: ReportOptions,
): MedicineSummary[] {
  const timeRange = getDateRange(options.startDate, options.endDate);
  const medicineIds = new Set(medicines.map(({ id }) => id));
  const orphanedDoses = completions.filter(
    ({ taskType, taskId, at }) =>
      taskType === 'medicine' && !medicineIds.has(taskId) && isInRange(Date.parse(at), timeRange),
  );
  return [...groupBy(orphanedDoses, ({ title }) => title)].map(([name, group]) => {
    const doses = group.map((completion): DoseEntry => ({
      status: completion.status === 'done' ? 'given' : 'skipped',
      at: completion.at,
      dueAt: completion.dueAt,
      completion,
      isPossibleDouble: false,
    }));
    return summarizeDoses(name, undefined, doses);
  });
}

/** The medicines whose course overlaps the period, or that have a dose in it. */
export function summarizeMedicines(diary: PetDiary, options: ReportOptions, now: number): MedicineSummary[] {
  const { startDate, endDate } = options;
  const query = { ...getDateRange(startDate, endDate), now, deathDate: diary.pet.deathDate };
  const summaries = diary.medicines.flatMap((medicine) => {
    const doses = listDoses(medicine, diary.completions, query);
    const overlapsPeriod = medicine.startDate <= endDate && (medicine.endDate ?? endDate) >= startDate;
    return overlapsPeriod || doses.length > 0 ? summarizeDoses(medicine.name, medicine, doses) : [];
  });
  return [...summaries, ...summarizeDeletedMedicines(diary, options)];
}

export interface Treatment {
  record: Entity<'record'>;
  /** Epoch milliseconds. */
  nextDueAt: number | undefined;
}

/** The first occurrence of the record's follow-up reminder after the last one that was answered. */
function findNextDueAt(record: Entity<'record'>, { reminders, completions }: PetDiary): number | undefined {
  const reminder = reminders.find(({ recordId }) => recordId === record.id);
  if (!reminder) return undefined;
  const answeredTimes = completions.flatMap(({ taskId, dueAt }) =>
    taskId === reminder.id && dueAt ? Date.parse(dueAt) : [],
  );
  const searchStart = Math.max(0, ...answeredTimes) + 1;
  return findNextOccurrence(getReminderSchedule(reminder), searchStart)?.dueAt;
}

/** Vaccines and deworming in the period, and the latest of each name whatever its date. Newest first. */
export function listTreatments(diary: PetDiary, { startDate, endDate }: ReportOptions): Treatment[] {
  const timeRange = getDateRange(startDate, endDate);
  const records = diary.records.filter(({ typeId }) => findFollowUpKind(typeId));
  const recordsByName = groupBy(records, ({ typeId, text }) => `${typeId}/${normalizeText(text)}`);
  const latestRecords = new Set([...recordsByName.values()].map(([latest]) => latest));
  return records
    .filter((record) => latestRecords.has(record) || isInRange(Date.parse(record.at), timeRange))
    .map((record) => ({
      record,
      nextDueAt: latestRecords.has(record) ? findNextDueAt(record, diary) : undefined,
    }));
}

const EVERYDAY_TYPE_IDS = [BUILT_IN_TYPE_IDS.note, BUILT_IN_TYPE_IDS.care];

/** The period's records, less the readings without notes, which the charts already show. */
export function listTimelineRecords({ records }: PetDiary, options: ReportOptions): Entity<'record'>[] {
  const timeRange = getDateRange(options.startDate, options.endDate);
  return records
    .filter(({ at }) => isInRange(Date.parse(at), timeRange))
    .filter(({ typeId }) => options.includesNotes || !EVERYDAY_TYPE_IDS.includes(typeId))
    .filter(({ value, text }) => value === null || text !== '');
}
