import { expect, test } from 'vitest';
import { buildPurchaseWrites } from './purchase';

const CHICKEN = {
  type: 'ingredient',
  space: 'user',
  id: 'chicken',
  name: 'Chicken',
  pricePerKg: '20.00',
  currency: 'CNY',
};
const PURCHASE = { grams: 1500, amount: '24.00', addsExpense: true, petIds: ['miso'], date: '2027-01-01' };

function buildWrites(purchase) {
  const ids = ['movement', 'expense'];
  const context = {
    at: '2027-01-01T00:00:00.000Z',
    currency: 'GBP',
    pets: [{ id: 'miso', name: 'Miso' }],
    createId: () => ids.shift(),
  };
  return buildPurchaseWrites(CHICKEN, purchase, context);
}

test('a purchase without an amount only adds stock', () => {
  const { writes } = buildWrites({ ...PURCHASE, amount: null, addsExpense: false });
  expect(writes).toMatchObject([{ type: 'stockMovement', set: { kind: 'purchase', grams: 1500 } }]);
});

test('undo deletes the movement and the expense and restores the previous price', () => {
  expect(buildWrites(PURCHASE).undoWrites).toMatchObject([
    { row: 'movement', set: { deleted: true } },
    { row: 'chicken', set: { pricePerKg: '20.00', currency: 'CNY' } },
    { row: 'expense', set: { deleted: true } },
  ]);
});
