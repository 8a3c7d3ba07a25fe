import { toCalendarDate, toWallTime } from '@pawmanac/core/dates/calendarDate';
import { defineInput } from '@pawmanac/core/entities/definition';
import type { Entity } from '@pawmanac/core/entities/entity';
import { dateField, idField } from '@pawmanac/core/entities/fields';
import type { Attachment } from '@pawmanac/core/media/keys';
import { recordDefinitions } from '@pawmanac/core/records/schemas';
import { z } from 'zod';
import { formatNumberField, parseNumberField } from '../forms/numberField';
import type { RecordTypeOption } from './recordTypes';

export interface RecordFormValues {
  petIds: string[];
  typeId: string;
  date: string;
  time: string;
  text: string;
  value: string;
  diastolic: string;
  unit: string;
  excretion: NonNullable<Entity<'record'>['excretion']>;
  attachments: Attachment[];
}

export const recordFormDefinition = defineInput({
  schema: recordDefinitions.record.schema
    .omit({ at: true, mediaKeys: true })
    .extend({ petIds: z.array(idField).min(1), date: dateField, time: z.iso.time() }),
});

interface RecordDefaults {
  petId: string | undefined;
  typeId: string;
  unit: string;
  date: string | undefined;
}

export function createRecordFormValues(
  record: Entity<'record'> | undefined,
  defaults: RecordDefaults,
): RecordFormValues {
  const petId = record?.space ?? defaults.petId;
  const instant = record?.at ?? Date.now();
  return {
    petIds: petId ? [petId] : [],
    typeId: defaults.typeId,
    date: defaults.date ?? toCalendarDate(instant),
    time: toWallTime(instant),
    text: record?.text ?? '',
    value: formatNumberField(record?.value),
    diastolic: formatNumberField(record?.diastolic),
    unit: defaults.unit,
    excretion: record?.excretion ?? { kind: null, consistency: null, color: null },
    attachments: record?.mediaKeys.map((key) => ({ key, name: record.documentNames?.[key] })) ?? [],
  };
}

function toDocumentNames(attachments: readonly Attachment[]): Record<string, string> | null {
  const entries = attachments.flatMap(({ key, name }) => (name ? [[key, name] as const] : []));
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Drops what was typed into fields that `type` does not have. */
export function toRecordInput(
  values: RecordFormValues,
  type: RecordTypeOption,
): z.input<typeof recordFormDefinition.schema> {
  const value = type.hasValue ? parseNumberField(values.value) : null;
  const diastolic = type.builtInKey === 'bloodPressure' ? parseNumberField(values.diastolic) : null;
  return {
    ...values,
    // NaN marks the systolic field as missing when only the diastolic one is filled.
    value: value === null && diastolic !== null ? NaN : value,
    diastolic,
    unit: value === null ? null : values.unit || type.units[0],
    excretion: type.builtInKey === 'excretion' ? values.excretion : null,
    documentNames: toDocumentNames(values.attachments),
  };
}
