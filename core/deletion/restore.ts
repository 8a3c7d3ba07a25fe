import type { Entity } from '../entities/entity';
import type { Write } from '../sync/protocol';
import { buildRestore } from '../sync/writes';

function listIngredientIds(entity: Entity): string[] {
  if (entity.type === 'recipe') return entity.lines.map(({ ingredientId }) => ingredientId);
  return entity.type === 'stockMovement' ? [entity.ingredientId] : [];
}

/** Restores `entity` together with the deleted ingredients that it cannot be read without. */
export function buildRestoreWrites(
  entity: Entity,
  deletedIngredients: readonly Entity<'ingredient'>[],
): Write[] {
  const ingredientIds = listIngredientIds(entity);
  return [...deletedIngredients.filter(({ id }) => ingredientIds.includes(id)), entity].map(buildRestore);
}
