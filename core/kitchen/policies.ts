import type { EntityPolicies } from '../entities/policy';

export const kitchenPolicies = {} satisfies EntityPolicies;
