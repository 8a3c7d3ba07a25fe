import type { z } from 'zod';
import { careDefinitions } from '../care/schemas';
import { expenseDefinitions } from '../expenses/schemas';
import { healthDefinitions } from '../health/schemas';
import { kitchenDefinitions } from '../kitchen/schemas';
import { petDefinitions } from '../pets/schemas';
import { recordDefinitions } from '../records/schemas';
import { settingsDefinitions } from '../settings/schemas';
import type { InputDefinition } from './definition';
import type { EntityType } from './registry';

export const ENTITY_DEFINITIONS = {
  ...petDefinitions,
  ...recordDefinitions,
  ...healthDefinitions,
  ...careDefinitions,
  ...expenseDefinitions,
  ...kitchenDefinitions,
  ...settingsDefinitions,
} satisfies Record<EntityType, InputDefinition>;

/** The fields that a client writes. */
export type EntityData<Type extends EntityType> = z.output<(typeof ENTITY_DEFINITIONS)[Type]['schema']>;
