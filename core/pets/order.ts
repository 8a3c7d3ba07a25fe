import { compareStrings } from '../collections';
import type { Entity } from '../entities/entity';

/** Pets in the user's saved order, followed by unordered pets, oldest first. */
export function sortPets(
  pets: readonly Entity<'pet'>[],
  orders: readonly Entity<'petOrder'>[],
): Entity<'pet'>[] {
  const sortIndexByPetId = new Map(orders.map((order) => [order.id, order.sortIndex]));
  const getSortIndex = (pet: Entity<'pet'>): number =>
    sortIndexByPetId.get(pet.id) ?? Number.MAX_SAFE_INTEGER;
  return [...pets].sort(
    (left, right) =>
      getSortIndex(left) - getSortIndex(right) ||
      left.createdAt - right.createdAt ||
      compareStrings(left.id, right.id),
  );
}
