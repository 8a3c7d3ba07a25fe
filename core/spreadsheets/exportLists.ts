import { writeTable, type CellValue } from '../csv/writeTable';
import { toCalendarDate, toWallTime } from '../dates/calendarDate';
import type { Entity } from '../entities/entity';
import { normalizeCategory } from '../expenses/categories';
import { parseNumber } from '../numbers/parseNumber';
import { convertLength, convertWeight } from '../units/convert';
import type { UnitPreferences } from '../units/preferences';
import { FIELDS_BY_LIST_TYPE, LENGTH_FIELDS, type ColumnField } from './columns';
import { PET_SEPARATOR } from './names';

/** The user's names and units. */
export interface ExportContext {
  currency: string;
  units: UnitPreferences;
  getColumnName: (field: ColumnField) => string;
  getPetLabel: (petId: string) => string;
  getCategoryName: (category: string) => string;
  getRecordType: (typeId: string) => { name: string; defaultUnit: string };
}

type ExportRow = Partial<Record<ColumnField, CellValue>>;

/** Pads a number such as `4.125`, which an import could also read as 4125, to `4.1250`. */
function toNumberCell(value: number | null): CellValue {
  if (value === null) return null;
  const parsed = parseNumber(String(value));
  return !parsed.ok && parsed.reason === 'ambiguous' ? `${value}0` : value;
}

function writeRows(
  fields: readonly ColumnField[],
  rows: readonly ExportRow[],
  getColumnName: ExportContext['getColumnName'],
): string {
  return writeTable(
    fields.map(getColumnName),
    rows.map((row) => fields.map((field) => row[field])),
  );
}

export function exportExpenses(expenses: readonly Entity<'expense'>[], context: ExportContext): string {
  const rows = expenses.map(({ date, amount, currency, category, petIds, note }) => ({
    date,
    amount,
    currency: currency ?? context.currency,
    category: context.getCategoryName(normalizeCategory(category)),
    pet: petIds.map(context.getPetLabel).join(`${PET_SEPARATOR} `),
    note,
  }));
  return writeRows(FIELDS_BY_LIST_TYPE.expense, rows, context.getColumnName);
}

export function exportMeasurements(
  measurements: readonly Entity<'measurement'>[],
  context: ExportContext,
): string {
  const { weightUnit, lengthUnit } = context.units;
  const toLengthCell = (valueCm: number | null): CellValue =>
    toNumberCell(valueCm && convertLength(valueCm, 'cm', lengthUnit));

  function getColumnNameWithUnit(field: ColumnField): string {
    const name = context.getColumnName(field);
    if (field === 'weight') return `${name} (${weightUnit})`;
    return LENGTH_FIELDS.includes(field) ? `${name} (${lengthUnit})` : name;
  }

  const rows = measurements.map(({ date, time, space, weightKg, lengthCm, widthCm, shoulderCm }) => ({
    date,
    time,
    pet: context.getPetLabel(space),
    weight: toNumberCell(weightKg && convertWeight(weightKg, 'kg', weightUnit)),
    length: toLengthCell(lengthCm),
    width: toLengthCell(widthCm),
    shoulder: toLengthCell(shoulderCm),
  }));
  return writeRows(
    FIELDS_BY_LIST_TYPE.measurement.filter((field) => field !== 'unit'),
    rows,
    getColumnNameWithUnit,
  );
}

export function exportRecords(records: readonly Entity<'record'>[], context: ExportContext): string {
  const rows = records.map(({ at, space, typeId, text, value, diastolic, unit, excretion }) => {
    const { name, defaultUnit } = context.getRecordType(typeId);
    return {
      date: toCalendarDate(at),
      time: toWallTime(at),
      pet: context.getPetLabel(space),
      recordType: name,
      note: text,
      value: toNumberCell(value),
      diastolic: toNumberCell(diastolic),
      unit: value === null ? null : (unit ?? defaultUnit),
      excretionKind: excretion?.kind,
      consistency: excretion?.consistency,
      color: excretion?.color,
    };
  });
  return writeRows(FIELDS_BY_LIST_TYPE.record, rows, context.getColumnName);
}
