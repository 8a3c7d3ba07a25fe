import type { EntityPolicies } from '../entities/policy';

export const kitchenPolicies = {
  ingredient: {
    spaceKind: 'user',
    writer: 'author',
    linkedFields: [['pricePerKg', 'currency']],
    restPath: 'ingredients',
  },
  recipe: {
    spaceKind: 'user',
    writer: 'author',
    keyedLists: [{ field: 'lines', keyField: 'ingredientId' }],
    restPath: 'recipes',
  },
  stockMovement: { spaceKind: 'user', writer: 'author', timeField: 'at' },
  /** A cooked batch. It takes its lines from stock itself, so deleting it puts them back. */
  batch: { spaceKind: 'user', writer: 'author', timeField: 'at' },
} satisfies EntityPolicies;
