import type { EntityPolicies } from '../entities/policy';

export const healthPolicies = {
  measurement: { spaceKind: 'pet', writer: 'author', timeField: 'date', restPath: 'measurements' },
} satisfies EntityPolicies;
