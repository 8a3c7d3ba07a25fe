import { isWeightImplausible } from '../../health/measurementRules';
import { healthDefinitions } from '../../health/schemas';
import { findCentimetersPerUnit, findKilogramsPerUnit } from '../cells/units';
import type { ColumnField } from '../columns';
import type { ImportEntry, ImportOptions } from '../model';
import { readPets } from './readPets';
import { RowError } from './rowError';
import type { ImportScope, RowReader } from './rowReader';

/** All four measures have the same bounds. */
const measureField = healthDefinitions.measurement.schema.shape.weightKg;
/** Drops the floating-point error of a unit conversion. */
const SIGNIFICANT_DIGITS = 12;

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
  if (!measureField.safeParse(value).success) throw new RowError('invalidValue', field, row.getCell(field));
  return value;
}

export function readMeasurement(row: RowReader, scope: ImportScope): ImportEntry[] {
  const { units } = scope.options;
  const pets = readPets(row, scope);
  const date = row.readDate();
  if (date > scope.context.today) throw new RowError('futureDate', 'date', row.getCell('date'));
  const measures = {
    weightKg: readMeasure(row, 'weight', units),
    lengthCm: readMeasure(row, 'length', units),
    widthCm: readMeasure(row, 'width', units),
    shoulderCm: readMeasure(row, 'shoulder', units),
  };
  if (!Object.values(measures).some(Boolean)) throw new RowError('emptyCell', 'weight', '');
  if (pets.some(({ species }) => isWeightImplausible(measures.weightKg ?? 0, species)))
    throw new RowError('implausibleWeight', 'weight', row.getCell('weight'));
  const data = { date, time: row.readTime()?.wallTime ?? null, ...measures };
  return pets.map(({ id }) => ({ type: 'measurement', space: id, data }));
}
