import { carePolicies } from '../care/policies';
import { expensePolicies } from '../expenses/policies';
import { healthPolicies } from '../health/policies';
import { kitchenPolicies } from '../kitchen/policies';
import { petPolicies } from '../pets/policies';
import { recordPolicies } from '../records/policies';
import { settingsPolicies } from '../settings/policies';
import type { EntityPolicy } from './policy';

const policies = {
  ...petPolicies,
  ...recordPolicies,
  ...healthPolicies,
  ...carePolicies,
  ...expensePolicies,
  ...kitchenPolicies,
  ...settingsPolicies,
};

export type EntityType = keyof typeof policies;

export const ENTITY_POLICIES: Record<EntityType, EntityPolicy> = policies;
export const ENTITY_TYPES = Object.keys(policies) as EntityType[];

const entityTypeSet = new Set<string>(ENTITY_TYPES);

/** False for a type that only a newer version knows. */
export function isEntityType(type: string): type is EntityType {
  return entityTypeSet.has(type);
}
