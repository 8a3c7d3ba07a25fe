import { toCalendarDate, toWallTime } from '@pawmanac/core/dates/calendarDate';
import { defineInput } from '@pawmanac/core/entities/definition';
import type { Entity } from '@pawmanac/core/entities/entity';
import { idField } from '@pawmanac/core/entities/fields';
import {
  checkDateNotFuture,
  checkHasMeasure,
  checkWeightPlausible,
} from '@pawmanac/core/health/measurementRules';
import type { Measure } from '@pawmanac/core/health/measurements';
import { healthDefinitions } from '@pawmanac/core/health/schemas';
import { SPECIES, type Species } from '@pawmanac/core/pets/options';
import { convertLength, convertWeight, type LengthUnit, type WeightUnit } from '@pawmanac/core/units/convert';
import { z } from 'zod';
import { formatNumberField, parseNumberField } from '../forms/numberField';

/** More decimals would show the remainder of a unit conversion. */
const FIELD_FRACTION_DIGITS = 3;

interface FieldUnits {
  weightUnit: WeightUnit;
  lengthUnit: LengthUnit;
}

/** The measures are text in the form's units; they keep their stored names so that errors reach them. */
export interface MeasurementFormValues extends Record<Measure, string>, FieldUnits {
  petId: string;
  date: string;
  time: string;
}

export const measurementFormDefinition = defineInput({
  schema: healthDefinitions.measurement.schema.extend({ petId: idField, species: z.enum(SPECIES) }),
  checkRules: (measurement, context) => [
    ...checkHasMeasure(measurement),
    ...checkWeightPlausible('weightKg', measurement.weightKg, measurement.species ?? 'other'),
    ...checkDateNotFuture(measurement.date, context),
  ],
});

export function parseWeightKg(text: string, unit: WeightUnit): number | null {
  const value = parseNumberField(text);
  return value === null ? null : convertWeight(value, unit, 'kg');
}

function parseMeasure(measure: Measure, text: string, units: FieldUnits): number | null {
  if (measure === 'weightKg') return parseWeightKg(text, units.weightUnit);
  const value = parseNumberField(text);
  return value === null ? null : convertLength(value, units.lengthUnit, 'cm');
}

function formatMeasureField(
  measure: Measure,
  measurement: Entity<'measurement'> | undefined,
  units: FieldUnits,
): string {
  const storedValue = measurement?.[measure];
  if (!storedValue) return '';
  const value =
    measure === 'weightKg'
      ? convertWeight(storedValue, 'kg', units.weightUnit)
      : convertLength(storedValue, 'cm', units.lengthUnit);
  return formatNumberField(Number(value.toFixed(FIELD_FRACTION_DIGITS)));
}

export function createMeasurementFormValues(
  measurement: Entity<'measurement'> | undefined,
  petId: string,
  units: FieldUnits,
): MeasurementFormValues {
  return {
    ...units,
    petId,
    date: measurement?.date ?? toCalendarDate(Date.now()),
    time: measurement ? (measurement.time ?? '') : toWallTime(Date.now()),
    weightKg: formatMeasureField('weightKg', measurement, units),
    lengthCm: formatMeasureField('lengthCm', measurement, units),
    widthCm: formatMeasureField('widthCm', measurement, units),
    shoulderCm: formatMeasureField('shoulderCm', measurement, units),
  };
}

/** A field whose text is unchanged keeps the full precision that `existing` has. */
export function toMeasurementInput(
  values: MeasurementFormValues,
  species: Species,
  existing: Entity<'measurement'> | undefined,
): z.input<typeof measurementFormDefinition.schema> {
  function readMeasure(measure: Measure): number | null {
    const isUnchanged = existing && values[measure] === formatMeasureField(measure, existing, values);
    return isUnchanged ? existing[measure] : parseMeasure(measure, values[measure], values);
  }
  return {
    petId: values.petId,
    species,
    date: values.date,
    time: values.time || null,
    weightKg: readMeasure('weightKg'),
    lengthCm: readMeasure('lengthCm'),
    widthCm: readMeasure('widthCm'),
    shoulderCm: readMeasure('shoulderCm'),
  };
}
