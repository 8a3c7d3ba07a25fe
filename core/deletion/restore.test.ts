import { expect, test } from 'vitest';
import { buildRestoreWrites } from './restore';

const deletedIngredients = ['liver', 'egg'].map((id) => ({ type: 'ingredient', space: 'user', id }));

test.each([
  [{ type: 'recipe', lines: [{ ingredientId: 'liver' }, { ingredientId: 'beef' }] }, ['liver', 'entry']],
  [{ type: 'stockMovement', ingredientId: 'egg' }, ['egg', 'entry']],
  [{ type: 'item' }, ['entry']],
])('restoring %j restores %j', (fields, expectedIds) => {
  const writes = buildRestoreWrites({ space: 'user', id: 'entry', ...fields }, deletedIngredients);
  expect(writes.map(({ row }) => row)).toEqual(expectedIds);
});
