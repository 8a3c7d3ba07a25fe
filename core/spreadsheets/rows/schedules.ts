import type { VersionedSchedule } from '../../care/occurrences';
import type { Repeat } from '../../care/options';
import { careDefinitions, checkEndDate } from '../../care/schemas';
import type { CellValue } from '../../csv/writeTable';
import type { ParsedTime } from '../cells/parseDate';
import type { ColumnField } from '../fields';
import type { Vocabulary } from '../vocabulary';
import { readTimeZone } from './instants';
import { RowError } from './rowError';
import type { ImportScope, RowReader } from './rowReader';

/** The part of a schedule that reminders and medicines put in the same columns. */
type Recurrence = Omit<VersionedSchedule, 'times'>;

const { interval: intervalField, pastSchedules: pastSchedulesField } = careDefinitions.medicine.schema.shape;
/** Groups: the word for "every", the interval, the unit. */
const REPEAT_WITH_INTERVAL = /^(every|每)\s*(\d+)\s*(\D+)$/i;

export function writeRecurrence(
  { startDate, repeat, interval, endDate, timeZone, pastSchedules }: Recurrence,
  { choiceNames }: Vocabulary,
): Record<keyof Recurrence, CellValue> {
  return {
    startDate,
    repeat: choiceNames.repeat[repeat],
    interval,
    endDate,
    timeZone,
    pastSchedules: pastSchedules.length > 0 ? JSON.stringify(pastSchedules) : null,
  };
}

/** Reads `Monthly` with an interval column, or `Every 3 months`. */
function readRepeat(
  row: RowReader,
  { choices }: ImportScope,
  defaultRepeat: Repeat,
): Pick<Recurrence, 'repeat' | 'interval'> {
  const [, prefix, intervalText, unit] = REPEAT_WITH_INTERVAL.exec(row.getCell('repeat')) ?? [];
  const repeat = intervalText && choices.findChoice('repeat', `${prefix}${unit}`);
  if (repeat) return { repeat, interval: row.validateValue('repeat', intervalField, Number(intervalText)) };
  return {
    repeat: row.readChoice('repeat') ?? defaultRepeat,
    interval: row.readNumber('interval', intervalField),
  };
}

/** Without these, an occurrence that was answered before a change of time would be due again. */
function readPastSchedules(row: RowReader): Recurrence['pastSchedules'] {
  if (!row.hasValue('pastSchedules')) return [];
  const cell = row.getCell('pastSchedules');
  try {
    return pastSchedulesField.parse(JSON.parse(cell));
  } catch {
    throw new RowError('invalidValue', 'pastSchedules', cell);
  }
}

export function readRecurrence(
  row: RowReader,
  scope: ImportScope,
  { startDate, defaultRepeat }: { startDate: string; defaultRepeat: Repeat },
): Recurrence {
  const endDate = row.readOptionalDate('endDate');
  if (checkEndDate(startDate, endDate).length > 0)
    throw new RowError('dateOrder', 'endDate', row.getCell('endDate'));
  return {
    startDate,
    ...readRepeat(row, scope, defaultRepeat),
    endDate,
    timeZone: readTimeZone(row, scope.context.timeZone),
    pastSchedules: readPastSchedules(row),
  };
}

/** A schedule follows the wall clock of its time zone, so a time with a UTC offset is refused. */
export function toScheduleTime(time: ParsedTime | undefined, field: ColumnField, cell: string): string {
  if (!time || time.utcOffset) throw new RowError('invalidValue', field, cell);
  return time.wallTime;
}
