import type { EntityPolicies } from '../entities/policy';

export const expensePolicies = {} satisfies EntityPolicies;
