import type { EntityType } from '../entities/registry';
import { isImportedType } from './remap';

const UNCOUNTED_TYPES: readonly EntityType[] = ['pet', 'petOrder', 'settings', 'mute', 'snooze'];

/** True for a type whose rows users would call entries: neither pets, preferences nor projected rows. */
export function isCountedType(type: EntityType): boolean {
  return isImportedType(type) && !UNCOUNTED_TYPES.includes(type);
}
