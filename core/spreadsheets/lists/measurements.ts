import { toCalendarDate } from '../../dates/calendarDate';
import type { Entity } from '../../entities/entity';
import { isWeightImplausible } from '../../health/measurementRules';
import { healthDefinitions } from '../../health/schemas';
import { convertLength, convertWeight } from '../../units/convert';
import { findCentimetersPerUnit, findKilogramsPerUnit } from '../cells/units';
import { LENGTH_FIELDS, type ColumnField } from '../fields';
import type { ExportContext, ImportEntry, ImportOptions } from '../model';
import { readPets } from '../rows/readPets';
import { RowError } from '../rows/rowError';
import type { ImportScope, RowReader } from '../rows/rowReader';
import type { ExportRow, ListDefinition } from './definition';

const MEASURE_FIELDS: readonly ColumnField[] = ['weight', ...LENGTH_FIELDS];
/** All four measures have the same bounds. */
const measureField = healthDefinitions.measurement.schema.shape.weightKg;
/** Drops the floating-point error of a unit conversion. */
const SIGNIFICANT_DIGITS = 12;
/** Coarse enough to survive an export in other units. */
const IDENTIFYING_DIGITS = 6;

function writeRows(measurements: readonly Entity<'measurement'>[], context: ExportContext): ExportRow[] {
  const { weightUnit, lengthUnit } = context.units;
  const toLength = (valueCm: number | null): number | null =>
    valueCm && convertLength(valueCm, 'cm', lengthUnit);
  return measurements.map(({ date, time, space, weightKg, lengthCm, widthCm, shoulderCm }) => ({
    date,
    time,
    pet: context.getPetLabel(space),
    weight: weightKg && convertWeight(weightKg, 'kg', weightUnit),
    length: toLength(lengthCm),
    width: toLength(widthCm),
    shoulder: toLength(shoulderCm),
  }));
}

/** In kilograms or centimetres. The unit comes from the cell, the unit column, the header or `units`, in that order. */
function readMeasure(row: RowReader, field: ColumnField, units: ImportOptions['units']): number | null {
  const quantity = row.readQuantity(field);
  if (!quantity) return null;
  const isWeight = field === 'weight';
  const unit = isWeight
    ? quantity.unit || row.getCell('unit') || row.getHeaderUnit(field) || units.weightUnit
    : quantity.unit || row.getHeaderUnit(field) || units.lengthUnit;
  const factor = isWeight ? findKilogramsPerUnit(unit) : findCentimetersPerUnit(unit);
  if (!factor) throw new RowError('unknownUnit', field, unit);
  const value = Number((quantity.value * factor).toPrecision(SIGNIFICANT_DIGITS));
  return row.validateValue(field, measureField, value);
}

function readRow(row: RowReader, scope: ImportScope): ImportEntry<'measurement'>[] {
  const { units } = scope.options;
  const pets = readPets(row, scope);
  const date = row.readDate('date');
  if (date > toCalendarDate(scope.context.now)) throw new RowError('futureDate', 'date', row.getCell('date'));
  const measures = {
    weightKg: readMeasure(row, 'weight', units),
    lengthCm: readMeasure(row, 'length', units),
    widthCm: readMeasure(row, 'width', units),
    shoulderCm: readMeasure(row, 'shoulder', units),
  };
  if (!Object.values(measures).some(Boolean)) throw new RowError('emptyCell', 'weight', '');
  if (pets.some(({ species }) => isWeightImplausible(measures.weightKg ?? 0, species)))
    throw new RowError('implausibleWeight', 'weight', row.getCell('weight'));
  const data = { date, time: row.readTime('date', 'time')?.wallTime ?? null, ...measures };
  return pets.map(({ id }) => ({ type: 'measurement', space: id, data }));
}

export const measurementList: ListDefinition<'measurement'> = {
  fields: ['date', 'time', 'pet', 'weight', 'unit', ...LENGTH_FIELDS],
  exportFields: ['date', 'time', 'pet', ...MEASURE_FIELDS],
  requiredFields: [['date'], MEASURE_FIELDS],
  distinctiveFields: MEASURE_FIELDS,
  writeRows,
  createReader: (scope) => ({ readRow: (row) => readRow(row, scope) }),
  listIdentifyingValues: ({ date, time, weightKg, lengthCm, widthCm, shoulderCm }) => [
    date,
    time,
    [weightKg, lengthCm, widthCm, shoulderCm].map((value) => value?.toPrecision(IDENTIFYING_DIGITS)),
  ],
};
