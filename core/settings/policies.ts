import type { EntityPolicies } from '../entities/policy';

export const settingsPolicies = {
  /** One row per user; the row id is the user's id. */
  settings: { spaceKind: 'user', writer: 'author' },
} satisfies EntityPolicies;
