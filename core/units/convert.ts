import { dropFloatError } from '../numbers/arithmetic';

export type WeightUnit = 'kg' | 'lb' | 'g';
export type LengthUnit = 'cm' | 'in';

/** A value in this unit equals `(value - offset) * factor` in `baseUnit`. */
interface UnitScale {
  baseUnit: string;
  factor: number;
  offset: number;
}

const SCALE_BY_UNIT = {
  kg: { baseUnit: 'kg', factor: 1, offset: 0 },
  lb: { baseUnit: 'kg', factor: 0.45359237, offset: 0 },
  g: { baseUnit: 'kg', factor: 0.001, offset: 0 },
  cm: { baseUnit: 'cm', factor: 1, offset: 0 },
  in: { baseUnit: 'cm', factor: 2.54, offset: 0 },
  '°C': { baseUnit: '°C', factor: 1, offset: 0 },
  '°F': { baseUnit: '°C', factor: 5 / 9, offset: 32 },
  'mmol/L': { baseUnit: 'mmol/L', factor: 1, offset: 0 },
  'mg/dL': { baseUnit: 'mmol/L', factor: 1 / 18, offset: 0 },
} satisfies Record<string, UnitScale>;

type KnownUnit = keyof typeof SCALE_BY_UNIT;

function isKnownUnit(unit: string): unit is KnownUnit {
  return Object.hasOwn(SCALE_BY_UNIT, unit);
}

function convertValue(value: number, fromUnit: KnownUnit, toUnit: KnownUnit): number {
  if (fromUnit === toUnit) return value;
  const source = SCALE_BY_UNIT[fromUnit];
  const target = SCALE_BY_UNIT[toUnit];
  const converted = ((value - source.offset) * source.factor) / target.factor + target.offset;
  return dropFloatError(converted);
}

export function convertWeight(value: number, fromUnit: WeightUnit, toUnit: WeightUnit): number {
  return convertValue(value, fromUnit, toUnit);
}

export function convertLength(value: number, fromUnit: LengthUnit, toUnit: LengthUnit): number {
  return convertValue(value, fromUnit, toUnit);
}

/** For a record's unit, which is free text. Undefined if `fromUnit` has no conversion to `toUnit`. */
export function convertReading(value: number, fromUnit: string, toUnit: string): number | undefined {
  if (fromUnit === toUnit) return value;
  if (!isKnownUnit(fromUnit) || !isKnownUnit(toUnit)) return undefined;
  if (SCALE_BY_UNIT[fromUnit].baseUnit !== SCALE_BY_UNIT[toUnit].baseUnit) return undefined;
  return convertValue(value, fromUnit, toUnit);
}
