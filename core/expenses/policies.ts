import type { EntityPolicies } from '../entities/policy';

export const expensePolicies = {
  expense: {
    spaceKind: 'user',
    writer: 'author',
    linkedFields: [['amount', 'currency']],
    timeField: 'date',
    restPath: 'expenses',
  },
  /** One pet's part of an expense; the row id is the expense's id. */
  expensePortion: { spaceKind: 'pet', writer: 'server', timeField: 'date' },
  budget: { spaceKind: 'user', writer: 'author', linkedFields: [['amount', 'currency']] },
} satisfies EntityPolicies;
