import type { EntityPolicies } from '../entities/policy';

export const carePolicies = {} satisfies EntityPolicies;
