import { isInRange, type TimeRange } from '../care/recurrence';
import type { CatalogData } from '../catalogs/schemas';
import type { Entity } from '../entities/entity';
import type { EntityData } from '../entities/schemas';
import type { Species } from '../pets/options';
import type { BuiltInTypeKey } from '../records/builtInTypes';
import { convertReading } from '../units/convert';
import {
  classifyValue,
  createRange,
  mapRange,
  type RangePosition,
  type Trend,
  type TrendPoint,
  type ValueRange,
} from './trend';

type VitalReference = CatalogData<'vital-refs'>;

export interface VitalType {
  id: string;
  builtInKey?: BuiltInTypeKey;
  /** The first is the unit of the chart. */
  units: readonly string[];
  /** The unit of a record whose `unit` is null. */
  defaultUnit: string;
}

export interface RangeContext {
  species: Species;
  lifeStage: 'young' | 'adult';
  weightKg: number | undefined;
  references: readonly VitalReference[];
  vetRanges: readonly EntityData<'vitalRange'>[];
}

/** In the unit of the chart. */
export interface VitalRanges {
  source: 'vet' | 'species';
  value?: ValueRange;
  diastolic?: ValueRange;
  note?: string;
}

export function getChartUnit(type: VitalType): string {
  return type.units[0] ?? '';
}

/** Readings and bounds are rounded alike, so that a reading on a bound stays inside the range. */
function convertToChartUnit(value: number, unit: string, type: VitalType): number | undefined {
  const chartUnit = getChartUnit(type);
  if (unit === chartUnit) return value;
  const converted = convertReading(value, unit, chartUnit);
  // A custom type can be in any unit, such as kg, for which one decimal is too coarse.
  if (converted === undefined || !type.builtInKey) return converted;
  return Number(converted.toFixed(chartUnit === 'mg/dL' ? 0 : 1));
}

function hasWeightCondition({ minKg, maxKg }: VitalReference): boolean {
  return minKg !== null || maxKg !== null;
}

function matchesPet(reference: VitalReference, { species, lifeStage, weightKg }: RangeContext): boolean {
  if (reference.species !== species) return false;
  if (reference.lifeStage !== 'any' && reference.lifeStage !== lifeStage) return false;
  if (weightKg === undefined) return !hasWeightCondition(reference);
  return weightKg >= (reference.minKg ?? 0) && weightKg < (reference.maxKg ?? Infinity);
}

/** Prefers a row for the pet's size, then one that needs no conversion. */
function findReference(
  measure: string | undefined,
  type: VitalType,
  context: RangeContext,
): VitalReference | undefined {
  const rows = context.references.filter((row) => row.measure === measure && matchesPet(row, context));
  return rows.find(hasWeightCondition) ?? rows.find(({ unit }) => unit === getChartUnit(type)) ?? rows[0];
}

function findSpeciesRanges(type: VitalType, context: RangeContext): VitalRanges | undefined {
  const reference = findReference(type.builtInKey, type, context);
  if (!reference) return undefined;
  const diastolicReference =
    type.builtInKey === 'bloodPressure' ? findReference('diastolicPressure', type, context) : undefined;
  const convertRow = (row: VitalReference): ValueRange | undefined =>
    mapRange(row, (bound) => convertToChartUnit(bound, row.unit, type));
  return {
    source: 'species',
    value: convertRow(reference),
    diastolic: diastolicReference && convertRow(diastolicReference),
    note: reference.note,
  };
}

function findVetRanges(type: VitalType, { vetRanges }: RangeContext): VitalRanges | undefined {
  const row = vetRanges.find(({ typeId }) => typeId === type.id);
  if (!row) return undefined;
  const convertBound = (bound: number): number | undefined => convertToChartUnit(bound, row.unit, type);
  const value = mapRange(row, convertBound);
  const diastolic = mapRange(createRange(row.diastolicLow, row.diastolicHigh), convertBound);
  return value || diastolic ? { source: 'vet', value, diastolic } : undefined;
}

/** The vet's range if one is set, else the species' usual one. */
export function findVitalRanges(type: VitalType, context: RangeContext): VitalRanges | undefined {
  return findVetRanges(type, context) ?? findSpeciesRanges(type, context);
}

/** Undefined if the field is empty, or if the record's unit has no conversion to the chart's. */
function getChartValue(
  record: Entity<'record'>,
  field: 'value' | 'diastolic',
  type: VitalType,
): number | undefined {
  const value = record[field];
  return value === null ? undefined : convertToChartUnit(value, record.unit || type.defaultUnit, type);
}

/** A reading is `incomparable`, and left off the chart, if its unit has no conversion to the chart's. */
export function classifyReading(
  record: Entity<'record'>,
  type: VitalType,
  ranges: VitalRanges | undefined,
): RangePosition | 'incomparable' {
  const value = getChartValue(record, 'value', type);
  if (value === undefined) return 'incomparable';
  const position = classifyValue(value, ranges?.value);
  const diastolic = getChartValue(record, 'diastolic', type);
  return position === 'within' && diastolic !== undefined
    ? classifyValue(diastolic, ranges?.diastolic)
    : position;
}

/** The records of `typeId` in `timeRange` that have a value, in the order of `records`. */
export function listReadings(
  records: readonly Entity<'record'>[],
  typeId: string,
  timeRange: TimeRange,
): Entity<'record'>[] {
  return records.filter(
    (record) =>
      record.typeId === typeId && record.value !== null && isInRange(Date.parse(record.at), timeRange),
  );
}

/** `readings` is newest first. */
export function buildVitalTrend(
  readings: readonly Entity<'record'>[],
  type: VitalType,
  ranges: VitalRanges | undefined,
): Trend {
  function listPoints(field: 'value' | 'diastolic'): TrendPoint[] {
    const points: TrendPoint[] = [];
    for (const record of readings) {
      const value = getChartValue(record, field, type);
      if (value !== undefined) points.push({ id: record.id, time: Date.parse(record.at), value });
    }
    return points.reverse();
  }
  const unit = getChartUnit(type);
  const valueLine = { points: listPoints('value'), range: ranges?.value };
  if (type.builtInKey !== 'bloodPressure') return { unit, lines: [valueLine] };
  return { unit, lines: [valueLine, { points: listPoints('diastolic'), range: ranges?.diastolic }] };
}
