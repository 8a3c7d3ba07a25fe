import type { EntityType } from '../entities/registry';
import type { Mutation, SyncRow } from './protocol';

export type ProjectedRow = Pick<SyncRow, 'space' | 'id' | 'type' | 'data'>;

/** Derives read-only rows in pets' spaces from a written row, in the same transaction. */
export interface Projection {
  sourceType: EntityType;
  /** Ids to read from all of the writer's spaces. `mutation.set` is not validated yet. */
  listRelatedIds(mutation: Mutation): string[];
  /** Rows for a space that the writer does not belong to are ignored. May throw an `AppError`. */
  projectRows(source: SyncRow, relatedRows: SyncRow[], mutation: Mutation): ProjectedRow[];
}
