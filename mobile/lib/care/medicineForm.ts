import { buildPastSchedules } from '@pawmanac/core/care/occurrences';
import type { Schedule } from '@pawmanac/core/care/recurrence';
import { careDefinitions, checkEndDate } from '@pawmanac/core/care/schemas';
import { listUnique } from '@pawmanac/core/collections';
import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { defineInput } from '@pawmanac/core/entities/definition';
import { idField } from '@pawmanac/core/entities/fields';
import type { EntityData } from '@pawmanac/core/entities/schemas';
import { z } from 'zod';
import { formatNumberField, parseNumberField } from '../forms/numberField';
import { getDeviceTimeZone } from './deviceTimeZone';
import { createScheduleFormValues, toRepeatInput, type ScheduleFormValues } from './scheduleForm';

type Medicine = EntityData<'medicine'>;

export interface MedicineFormValues extends ScheduleFormValues {
  petIds: string[];
  name: string;
  dose: string;
  instructions: string;
  isAsNeeded: boolean;
  times: string[];
  minGapHours: string;
  supply: string;
}

const FIRST_DOSE_TIME = '08:00';

export const medicineFormDefinition = defineInput({
  schema: careDefinitions.medicine.schema.extend({ petIds: z.array(idField).min(1) }),
  checkRules: ({ startDate, endDate }) => checkEndDate(startDate, endDate),
});

interface MedicineDefaults {
  petId: string | undefined;
  name: string | undefined;
  remainingDoseCount: number | null;
}

export function createMedicineFormValues(
  medicine: Medicine | undefined,
  { petId, name = '', remainingDoseCount }: MedicineDefaults,
): MedicineFormValues {
  const schedule: Schedule = medicine ?? {
    timeZone: getDeviceTimeZone(),
    startDate: toCalendarDate(Date.now()),
    times: [FIRST_DOSE_TIME],
    repeat: 'daily',
    interval: 1,
    endDate: null,
  };
  const isAsNeeded = schedule.times.length === 0;
  return {
    ...createScheduleFormValues(schedule),
    petIds: petId ? [petId] : [],
    name: medicine?.name ?? name,
    dose: medicine?.dose ?? '',
    instructions: medicine?.instructions ?? '',
    isAsNeeded,
    times: isAsNeeded ? [FIRST_DOSE_TIME] : schedule.times,
    minGapHours: formatNumberField(medicine?.minGapHours),
    supply: formatNumberField(remainingDoseCount),
  };
}

export function toMedicineInput(values: MedicineFormValues): object {
  return {
    ...values,
    ...toRepeatInput(values),
    times: values.repeat === 'hourly' ? values.times.slice(0, 1) : values.times,
    ...(values.isAsNeeded && { times: [], interval: 1 }),
    minGapHours: parseNumberField(values.minGapHours),
    supply: parseNumberField(values.supply),
  };
}

/** The form shows the remaining doses, so a supply equal to `shownDoseCount` keeps the stored count. */
export function toMedicineData(
  fields: Medicine,
  existing: Medicine | undefined,
  shownDoseCount: number | null,
): Medicine {
  const now = new Date();
  const data = { ...fields, times: listUnique(fields.times).sort(), supplyCountedAt: now.toISOString() };
  if (!existing) return { ...data, trackedFrom: now.toISOString() };
  return {
    ...data,
    ...(fields.supply === shownDoseCount && {
      supply: existing.supply,
      supplyCountedAt: existing.supplyCountedAt,
    }),
    trackedFrom: existing.trackedFrom,
    pastSchedules: buildPastSchedules(existing, data, now.getTime()),
  };
}
