import fc from 'fast-check';
import { expect, test } from 'vitest';
import { PRICE_UNITS } from './options';
import {
  calculateBill,
  calculatePricePerKg,
  getPriceInCurrency,
  GRAMS_PER_UNIT,
  toDecimalPrice,
  toUnitPrice,
} from './prices';

test('500 g at 20 per kg over 4 servings costs 10.00, or 2.50 a day', () => {
  expect(calculateBill([{ grams: 500, pricePerKg: '20.00' }], 4)).toMatchObject({
    batchCost: 1000,
    dailyCost: 250,
  });
});

test.each([
  [1000, 100],
  [1005, 101],
])('%d g at 1.00 per kg costs %d hundredths', (grams, expected) => {
  expect(calculateBill([{ grams, pricePerKg: '1.00' }], 1).batchCost).toBe(expected);
});

test('a missing price is reported, and a zero price is free', () => {
  const lines = [
    { grams: 100, pricePerKg: null },
    { grams: 100, pricePerKg: '0.00' },
  ];
  expect(calculateBill(lines, 1)).toMatchObject({ lineCosts: [null, 0], missingPriceCount: 1 });
});

test('a price in another currency counts as missing', () => {
  expect(getPriceInCurrency({ pricePerKg: '20.00', currency: 'CNY' }, 'GBP')).toBeNull();
});

test('a price per 斤 is half the price per kilogram', () => {
  expect(toUnitPrice('24.00', 'jin')).toBe(12);
});

test('the batch cost equals exact integer arithmetic rounded once', () => {
  const lineArbitrary = fc.record({
    grams: fc.integer({ min: 1, max: 20_000 }),
    hundredths: fc.nat(100_000),
  });
  fc.assert(
    fc.property(fc.array(lineArbitrary, { maxLength: 30 }), (inputs) => {
      const exactTotal = inputs.reduce(
        (total, { grams, hundredths }) => total + BigInt(grams * hundredths),
        0n,
      );
      const lines = inputs.map(({ grams, hundredths }) => ({
        grams,
        pricePerKg: toDecimalPrice(hundredths / 100),
      }));
      expect(calculateBill(lines, 1).batchCost).toBe(Number((exactTotal + 500n) / 1000n));
    }),
  );
});

test('a price entered in any unit reads back unchanged', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000), fc.constantFrom(...PRICE_UNITS), (hundredths, unit) => {
      const stored = toDecimalPrice(calculatePricePerKg(hundredths / 100, GRAMS_PER_UNIT[unit]));
      expect(toUnitPrice(stored, unit)).toBe(hundredths / 100);
    }),
  );
});
