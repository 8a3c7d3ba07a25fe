import type { Entity } from '../entities/entity';
import { DAY_MS, LIMITS } from '../limits';

export const RETENTION_DAYS = LIMITS.deletedRetentionMs / DAY_MS;

export interface Deletion<Item extends Entity = Entity> {
  entity: Item;
  /** Epoch milliseconds. */
  deletedAt: number;
}

/** Whole or started days until a purge is possible. The server counts from its receipt of the delete, never earlier. */
export function countDaysUntilPurge(deletedAt: number, now: number): number {
  const remainingMs = LIMITS.deletedRetentionMs - Math.max(0, now - deletedAt);
  return Math.max(0, Math.ceil(remainingMs / DAY_MS));
}

/** Pets first, so that an undone import of many entries cannot hide one; then newest first. */
export function compareDeletions(left: Deletion, right: Deletion): number {
  return (
    Number(right.entity.type === 'pet') - Number(left.entity.type === 'pet') ||
    right.deletedAt - left.deletedAt
  );
}
