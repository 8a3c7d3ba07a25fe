import { describe, expect, test } from 'vitest';
import { buildMeasurement } from '../../test/support/health';
import { getRegionUnits } from '../units/preferences';
import { assessWeight, findBreedReference } from './breedWeights';
import { calculateChartLayout } from './chartLayout';
import { calculateDailyGainKg } from './dailyGain';
import { isWeightImplausible } from './measurementRules';
import { findLatestWeightKg } from './measurements';
import { buildMeasureTrend } from './measureTrend';
import { ALL_TIME, getPeriodRange, summarizeLine } from './trend';

function buildWeightTrend(measurements, query = {}) {
  return buildMeasureTrend(measurements, {
    measure: 'weightKg',
    timeRange: ALL_TIME,
    units: getRegionUnits(null),
    ...query,
  });
}

describe('the last weight', () => {
  test('is the latest measured, not the latest typed', () => {
    const measurements = [
      buildMeasurement('2027-01-01', 4.0, { time: '23:00', createdAt: 3 }),
      buildMeasurement('2027-01-02', 4.1, { time: '08:00', createdAt: 2 }),
      buildMeasurement('2027-01-02', 4.2, { time: '20:00', createdAt: 1 }),
    ];
    expect(findLatestWeightKg(measurements)).toBe(4.2);
  });

  test('is not hidden by a later measurement of length alone', () => {
    const measurements = [
      buildMeasurement('2027-01-02', null, { lengthCm: 40 }),
      buildMeasurement('2027-01-01', 4),
    ];
    expect(findLatestWeightKg(measurements)).toBe(4);
  });
});

describe('the weight trend', () => {
  test('places 1, 2 and 31 January with gaps of 1:29', () => {
    const trend = buildWeightTrend(
      ['2027-01-31', '2027-01-01', '2027-01-02'].map((date) => buildMeasurement(date, 4)),
    );
    const [points] = calculateChartLayout(trend, { width: 30, height: 10 }).lines;
    expect(points.map(({ x }) => x)).toEqual([0, 1, 30]);
  });

  test('shows 96 g then 104 g as a change of 8 g', () => {
    const trend = buildWeightTrend([
      buildMeasurement('2027-01-01', 0.096),
      buildMeasurement('2027-01-02', 0.104),
    ]);
    expect([summarizeLine(trend.lines[0]).change, trend.unit]).toEqual([8, 'g']);
  });

  test('of a week covers today and the six days before', () => {
    const measurements = [
      buildMeasurement('2027-01-01', 1),
      buildMeasurement('2027-01-02', 2),
      buildMeasurement('2027-01-08', 3),
    ];
    const trend = buildWeightTrend(measurements, { timeRange: getPeriodRange('week', '2027-01-08') });
    expect(trend.lines[0].points.map(({ value }) => value)).toEqual([2, 3]);
  });

  test('leaves out an adult band that would flatten a newborn’s line', () => {
    const trend = buildWeightTrend([buildMeasurement('2027-01-01', 0.1)], {
      adultRangeKg: { low: 3, high: 5 },
    });
    expect(trend.referenceBand).toBeUndefined();
  });
});

describe('gain per day', () => {
  test('is divided by the days since the last weighing', () => {
    const gainKg = calculateDailyGainKg(buildMeasurement('2027-01-04', 0.13), [
      buildMeasurement('2027-01-01', 0.1),
    ]);
    expect(gainKg).toBeCloseTo(0.01, 6);
  });

  test('compares with the same time of day when pets are weighed twice daily', () => {
    const history = [
      buildMeasurement('2027-01-01', 0.096, { time: '08:00' }),
      buildMeasurement('2027-01-01', 0.1, { time: '20:00' }),
    ];
    const current = buildMeasurement('2027-01-02', 0.104, { time: '08:30' });
    expect(calculateDailyGainKg(current, history)).toBeCloseTo(0.008, 6);
  });

  test('is unknown on the first day', () => {
    const history = [buildMeasurement('2027-01-01', 0.096, { time: '08:00' })];
    expect(
      calculateDailyGainKg(buildMeasurement('2027-01-01', 0.1, { time: '08:05' }), history),
    ).toBeUndefined();
  });
});

test.each([
  [95, 'cat', true],
  [12, 'cat', false],
  [95, 'dog', false],
  [420, 'dog', true],
  [420, 'other', false],
])('%d kg for species %s is implausible: %s', (weightKg, species, expected) => {
  expect(isWeightImplausible(weightKg, species)).toBe(expected);
});

describe('the breed’s adult range', () => {
  const references = [
    { species: 'dog', breed: 'Akita', variety: 'Toy', sex: 'any' },
    { species: 'dog', breed: 'Akita', variety: '', sex: 'any' },
    { species: 'dog', breed: 'Akita', variety: '', sex: 'female' },
  ];

  test.each([
    [{ species: 'dog', breed: 'akita', sex: 'female' }, references[2]],
    [{ species: 'dog', breed: 'Akita', sex: 'unknown' }, references[1]],
    [{ species: 'cat', breed: 'Akita', sex: 'female' }, undefined],
  ])('for %j is %j', (pet, expected) => {
    expect(findBreedReference(references, pet)).toBe(expected);
  });

  test.each([
    ['2026-10-01', 1.2, 'growing'],
    ['2026-02-01', 5.5, 'growing'],
    ['2025-10-01', 2.8, 'growing'],
    ['2025-10-01', 5.5, 'above'],
    ['2020-01-01', 2.8, 'below'],
    ['2020-01-01', 5, 'within'],
    [null, 1.2, 'ageUnknown'],
  ])('judges a pet born %s that weighs %d kg on 2027-01-01 as %s', (birthDate, weightKg, expected) => {
    expect(assessWeight({ date: '2027-01-01', weightKg }, birthDate, { low: 3, high: 5 })).toBe(expected);
  });
});
