import { describe, expect, test } from 'vitest';
import { buildEntity } from '../../test/support/care';
import { buildBuiltInRecord } from '../../test/support/health';
import { BUILT_IN_TYPES } from '../records/builtInTypes';
import { healthCatalogSchemas } from './catalogs';
import { buildVitalTrend, classifyReading, findVitalRanges } from './vitals';

const REFERENCES = [
  { measure: 'heartRate', unit: 'bpm', lifeStage: 'adult', low: 60, high: 140 },
  { measure: 'heartRate', unit: 'bpm', lifeStage: 'adult', maxKg: 13.6, low: 100, high: 140 },
  { measure: 'heartRate', unit: 'bpm', lifeStage: 'adult', minKg: 13.6, low: 60, high: 100 },
  { measure: 'heartRate', unit: 'bpm', lifeStage: 'young', low: 120, high: 160 },
  { measure: 'temperature', unit: '°C', low: 37.8, high: 38.9 },
].map((row) => healthCatalogSchemas['vital-refs'].parse({ species: 'dog', ...row }));
const DOG_CONTEXT = {
  species: 'dog',
  lifeStage: 'adult',
  weightKg: undefined,
  references: REFERENCES,
  vetRanges: [],
};

function getType(builtInKey: string, preferredUnit?: string) {
  const { id, units } = BUILT_IN_TYPES.find(({ key }) => key === builtInKey);
  return { id, builtInKey, units: [preferredUnit ?? units[0]], defaultUnit: units[0] };
}

function buildReading(type, fields) {
  return buildBuiltInRecord(type.builtInKey, '2027-01-01 08:00', fields);
}

function listChartValues(type, readings) {
  const { lines } = buildVitalTrend(
    readings.map((fields) => buildReading(type, fields)),
    type,
    undefined,
  );
  return lines.map(({ points }) => points.map(({ value }) => value));
}

describe('the chart', () => {
  test.each([
    ['mmol/L', 5.5],
    ['mg/dL', 99],
  ])('in %s has 5.5 mmol/L and 99 mg/dL at the same height', (unit, expected) => {
    const readings = [
      { value: 5.5, unit: 'mmol/L' },
      { value: 99, unit: 'mg/dL' },
    ];
    expect(listChartValues(getType('bloodGlucose', unit), readings)).toEqual([[expected, expected]]);
  });

  test('reads a value without a unit in the type’s default unit, not the preferred one', () => {
    expect(listChartValues(getType('temperature', '°F'), [{ value: 38.5 }])).toEqual([[101.3]]);
  });

  test('has a second line of the diastolic values that exist', () => {
    const readings = [{ value: 150 }, { value: 140, diastolic: 85 }];
    expect(listChartValues(getType('bloodPressure'), readings)).toEqual([[140, 150], [85]]);
  });
});

describe('the range', () => {
  const heartRate = getType('heartRate');
  const buildVetRanges = (bounds) => [
    buildEntity('vitalRange', { typeId: heartRate.id, unit: 'bpm', ...bounds }),
  ];

  test.each([
    ['an adult of unknown weight', {}, { low: 60, high: 140 }],
    ['a small adult', { weightKg: 5 }, { low: 100, high: 140 }],
    ['a large adult', { weightKg: 30 }, { low: 60, high: 100 }],
    ['a puppy', { lifeStage: 'young', weightKg: 5 }, { low: 120, high: 160 }],
    ['another species', { species: 'other' }, undefined],
    ['a pet with the vet’s range', { vetRanges: buildVetRanges({ high: 90 }) }, { low: null, high: 90 }],
    ['a pet whose vet’s range was removed', { vetRanges: buildVetRanges({}) }, { low: 60, high: 140 }],
  ])('of heart rate for %s', (_description, overrides, expected) => {
    expect(findVitalRanges(heartRate, { ...DOG_CONTEXT, ...overrides })?.value).toEqual(expected);
  });

  test.each([
    [38.9, '°C', 'within'],
    [100, '°F', 'within'],
    [39, '°C', 'above'],
    [99.9, '°F', 'below'],
    [311, 'K', 'incomparable'],
  ])('of 37.8–38.9 °C, shown in °F, has %d %s %s', (value, unit, expected) => {
    const type = getType('temperature', '°F');
    expect(
      classifyReading(buildReading(type, { value, unit }), type, findVitalRanges(type, DOG_CONTEXT)),
    ).toBe(expected);
  });

  test('marks a pressure of which only the diastolic value is high', () => {
    const type = getType('bloodPressure');
    const ranges = { value: { low: 90, high: 159 }, diastolic: { low: 55, high: 90 } };
    expect(classifyReading(buildReading(type, { value: 140, diastolic: 100 }), type, ranges)).toBe('above');
  });
});
