import fc from 'fast-check';
import { expect, test } from 'vitest';
import { calculateStock, getNextEventTime, listRequirements, listShoppingItems } from './stock';

const toInstant = (minute) => new Date(Date.UTC(2027, 0, 1, 0, minute)).toISOString();
const createLines = (...weights) => weights.map((grams) => ({ ingredientId: 'chicken', grams }));
const createBatch = (minute, ...weights) => ({
  id: `batch-${minute}`,
  at: toInstant(minute),
  lines: createLines(...weights),
});
const createMovement = (kind, minute, grams) => ({
  id: `${kind}-${minute}`,
  at: toInstant(minute),
  ingredientId: 'chicken',
  kind,
  grams,
});
const getStockGrams = (events) => calculateStock(events).get('chicken');

test('two batches after one count are both subtracted', () => {
  expect(getStockGrams([createMovement('count', 0, 1000), createBatch(1, 300), createBatch(2, 300)])).toBe(
    400,
  );
});

test('a count overrides every earlier event', () => {
  expect(
    getStockGrams([createMovement('purchase', 0, 900), createBatch(1, 300), createMovement('count', 2, 50)]),
  ).toBe(50);
});

test('two 300 g lines against 500 g of stock are 100 g short', () => {
  expect(listRequirements(createLines(300, 300), new Map([['chicken', 500]]))).toEqual([
    { ingredientId: 'chicken', requiredGrams: 600, stockGrams: 500, shortGrams: 100 },
  ]);
});

test('stock stops at zero, so a later purchase counts in full', () => {
  expect(
    getStockGrams([
      createMovement('count', 0, 500),
      createBatch(1, 300, 300),
      createMovement('purchase', 2, 200),
    ]),
  ).toBe(200);
});

test('0.3 g less 0.1 g three times is exactly zero', () => {
  expect(
    getStockGrams([createMovement('count', 0, 0.3), ...[1, 2, 3].map((minute) => createBatch(minute, 0.1))]),
  ).toBe(0);
});

test('the third 0.1 g out of 0.3 g is not short', () => {
  const stock = calculateStock([createMovement('count', 0, 0.3), createBatch(1, 0.1), createBatch(2, 0.1)]);
  expect(listRequirements(createLines(0.1), stock)[0].shortGrams).toBe(0);
});

test('a batch counts after a count from a device whose clock is an hour fast', () => {
  const count = createMovement('count', 60, 500);
  const batch = { ...createBatch(0, 200), at: getNextEventTime([count], Date.parse(toInstant(1))) };
  expect(getStockGrams([count, batch])).toBe(300);
});

test('the shopping list sums the recipes that are on it', () => {
  const recipes = [true, true, false].map((isOnShoppingList) => ({
    isOnShoppingList,
    lines: createLines(400),
  }));
  expect(listShoppingItems(recipes, new Map([['chicken', 500]]))).toMatchObject([{ shortGrams: 300 }]);
});

test('stock does not depend on the order in which events sync', () => {
  const eventArbitrary = fc.tuple(fc.constantFrom('count', 'purchase', 'batch'), fc.nat(5), fc.nat(1000));
  fc.assert(
    fc.property(fc.array(eventArbitrary), (inputs) => {
      const events = inputs.map(([kind, minute, grams], index) => ({
        ...(kind === 'batch' ? createBatch(minute, grams) : createMovement(kind, minute, grams)),
        id: String(index),
      }));
      expect(getStockGrams([...events].reverse())).toBe(getStockGrams(events));
    }),
  );
});
