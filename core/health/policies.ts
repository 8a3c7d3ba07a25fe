import type { EntityPolicies } from '../entities/policy';

export const healthPolicies = {
  measurement: {
    spaceKind: 'pet',
    writer: 'author',
    timeField: 'date',
    restPath: 'measurements',
  },
  vitalRange: {
    spaceKind: 'pet',
    writer: 'member',
    linkedFields: [['unit', 'low', 'high', 'diastolicLow', 'diastolicHigh']],
  },
  cardDetails: { spaceKind: 'pet', writer: 'member' },
} satisfies EntityPolicies;
