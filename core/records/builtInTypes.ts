const UNITS_BY_KEY = {
  vaccine: [],
  checkUp: [],
  medical: [],
  deworming: [],
  care: [],
  pregnancy: [],
  note: [],
  majorEvent: [],
  excretion: [],
  bloodGlucose: ['mmol/L', 'mg/dL'],
  heartRate: ['bpm'],
  bloodOxygen: ['%'],
  temperature: ['°C', '°F'],
  bloodPressure: ['mmHg'],
  respiratoryRate: ['/min'],
} as const;

export type BuiltInTypeKey = keyof typeof UNITS_BY_KEY;

export interface BuiltInType {
  id: string;
  key: BuiltInTypeKey;
  /** The name in the REST API; the app translates `key` instead. */
  name: string;
  /** The units that a value can be entered in, default first; empty for a type without a value. */
  units: readonly string[];
}

/** `ordinal` becomes part of the stored type id and must never change. */
function defineType(ordinal: number, key: BuiltInTypeKey, name: string): BuiltInType {
  return {
    id: `00000000-0000-4000-8000-${String(ordinal).padStart(12, '0')}`,
    key,
    name,
    units: UNITS_BY_KEY[key],
  };
}

export const BUILT_IN_TYPES: readonly BuiltInType[] = [
  defineType(1, 'vaccine', 'Vaccine'),
  defineType(2, 'checkUp', 'Check-up'),
  defineType(3, 'medical', 'Medical record'),
  defineType(4, 'deworming', 'Deworming'),
  defineType(5, 'care', 'Care'),
  defineType(6, 'pregnancy', 'Pregnancy'),
  defineType(7, 'note', 'Handy note'),
  defineType(8, 'majorEvent', 'Major event'),
  defineType(9, 'excretion', 'Urine and feces'),
  defineType(10, 'bloodGlucose', 'Blood glucose'),
  defineType(11, 'heartRate', 'Heart rate'),
  defineType(12, 'bloodOxygen', 'Blood oxygen'),
  defineType(13, 'temperature', 'Body temperature'),
  defineType(14, 'bloodPressure', 'Blood pressure'),
  defineType(15, 'respiratoryRate', 'Respiratory rate'),
];

export const BUILT_IN_TYPE_IDS = Object.fromEntries(BUILT_IN_TYPES.map(({ key, id }) => [key, id])) as Record<
  BuiltInTypeKey,
  string
>;

export function findBuiltInType(typeId: unknown): BuiltInType | undefined {
  return BUILT_IN_TYPES.find(({ id }) => id === typeId);
}
