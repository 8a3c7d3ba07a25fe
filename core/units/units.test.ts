import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertLength, convertReading, convertWeight } from './convert';
import { getRegionUnits } from './preferences';
import { toDisplayWeight } from './weight';

const typedValue = fc.integer({ min: 1, max: 99_999 }).map((hundredths) => hundredths / 100);

test('a weight typed in pounds or grams reads back as typed', () => {
  fc.assert(
    fc.property(typedValue, fc.constantFrom('lb', 'g'), (value, unit) => {
      expect(convertWeight(convertWeight(value, unit, 'kg'), 'kg', unit)).toBe(value);
    }),
    { examples: [[9.4, 'lb']] },
  );
});

test('a length typed in inches reads back as typed', () => {
  fc.assert(
    fc.property(typedValue, (value) => {
      expect(convertLength(convertLength(value, 'in', 'cm'), 'cm', 'in')).toBe(value);
    }),
  );
});

test.each([
  [99, 'mg/dL', 'mmol/L', 5.5],
  [5.5, 'mmol/L', 'mg/dL', 99],
  [38.5, '°C', '°F', 101.3],
  [104, '°F', '°C', 40],
  [1, 'lb', 'g', 453.59237],
  [3, 'drops', 'drops', 3],
  [3, 'drops', 'ml', undefined],
  [3, 'kg', 'cm', undefined],
  [3, 'constructor', 'toString', undefined],
])('%d %s in %s is %s', (value, fromUnit, toUnit, expected) => {
  expect(convertReading(value, fromUnit, toUnit)).toBe(expected);
});

test.each(['kg', 'lb'])('under 1 kg a weight shows in grams when %s is preferred', (unit) => {
  expect(toDisplayWeight(0.096, unit)).toEqual({ value: 96, unit: 'g' });
});

test.each([
  ['US', ['lb', 'in', '°F', 'mg/dL']],
  ['DE', ['kg', 'cm', '°C', 'mg/dL']],
  ['CN', ['kg', 'cm', '°C', 'mmol/L']],
  [null, ['kg', 'cm', '°C', 'mmol/L']],
])('region %s defaults to %j', (regionCode, expected) => {
  expect(Object.values(getRegionUnits(regionCode))).toEqual(expected);
});
