import type { EntityData } from '@pawmanac/core/entities/schemas';
import { formatNumber, joinDetails } from '../format';
import { i18n } from '../i18n';
import type { RecordTypeOption } from './recordTypes';

const READING_FRACTION_DIGITS = 6;

/** The record's reading or observations, such as "120/80 mmHg"; empty if it has none. */
export function formatRecordValue(
  { value, diastolic, unit, excretion }: EntityData<'record'>,
  type: RecordTypeOption,
): string {
  if (excretion)
    return joinDetails(
      [excretion.kind, excretion.consistency, excretion.color].map(
        (option) => option && i18n.t(`records.excretion.${option}`),
      ),
    );
  if (value === null) return '';
  const readings = diastolic === null ? [value] : [value, diastolic];
  return `${readings.map((reading) => formatNumber(reading, READING_FRACTION_DIGITS)).join('/')} ${unit ?? type.defaultUnit}`.trim();
}
