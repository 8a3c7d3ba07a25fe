import type { Repeat } from '@pawmanac/core/care/options';
import type { Schedule } from '@pawmanac/core/care/recurrence';
import { formatNumberField, parseNumberField } from '../forms/numberField';

/** The fields that the reminder and medicine forms share. */
export interface ScheduleFormValues {
  timeZone: string;
  startDate: string;
  repeat: Repeat;
  interval: string;
  endDate: string;
}

export function createScheduleFormValues(schedule: Schedule): ScheduleFormValues {
  const { timeZone, startDate, repeat, interval, endDate } = schedule;
  return { timeZone, startDate, repeat, interval: formatNumberField(interval), endDate: endDate ?? '' };
}

export function toRepeatInput({ interval, endDate }: ScheduleFormValues): object {
  return { interval: parseNumberField(interval), endDate: endDate || null };
}
