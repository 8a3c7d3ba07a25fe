import type { User } from '@pawmanac/core/accounts/user';
import type { RuleViolation } from '@pawmanac/core/entities/definition';
import type { EntityType } from '@pawmanac/core/entities/registry';
import { AppError } from '@pawmanac/core/errors';
import type { RowData, SyncRow, Write } from '@pawmanac/core/sync/protocol';
import type { EntityRef } from '@pawmanac/core/sync/writes';
import type { Stores } from '../db/stores';

export interface RestScope {
  stores: Stores;
  user: User;
  /** The user's private space and the spaces of their pets that are not deleted. */
  spaceIds: string[];
  /** Epoch milliseconds. */
  now: number;
}

export function assertPetVisible({ spaceIds, user }: RestScope, petId: string): void {
  if (petId === user.id || !spaceIds.includes(petId))
    throw new AppError('not_found', `petId: pet ${petId} not found`);
}

export function assertNoViolation([violation]: readonly RuleViolation[]): void {
  if (violation) throw new AppError('invalid', `${violation.field}: ${violation.message}`);
}

/** Translates between a REST resource and its rows, where the two differ. */
export interface RestMapping {
  /** A type that is listed, read-only, with this one, except for projections of the user's own rows. */
  projectedType?: EntityType;
  /** Converts a row of `projectedType` to this type's fields; undefined if the row has no resource. */
  convertProjectedRow?(row: SyncRow): RowData | undefined;
  /** True if the user's own rows match any `petId`, and a row copied to several pets is listed once. */
  appliesToEveryPet?: boolean;
  /** Read-only resources that lead the first page. */
  fixedResources?: readonly RowData[];
  /** Returns the extra fields of each of `rows`, in order. */
  readFields?(rows: readonly SyncRow[], scope: RestScope): Promise<RowData[]> | RowData[];
  /** Splits a request body into the row's own fields and writes to other rows. `current` is absent on create. */
  splitBody?(
    body: RowData,
    target: EntityRef & { current?: SyncRow },
    scope: RestScope,
  ): Promise<SplitBody> | SplitBody;
  /** Replaces the write that `DELETE` makes. */
  buildDeleteWrite?(row: SyncRow, scope: RestScope): Promise<Write> | Write;
  /** True for a live row that lists omit; it can still be read by id. */
  isUnlisted?(row: SyncRow): boolean;
}

interface SplitBody {
  fields: RowData;
  writes: Write[];
}

export type RestMappings = Partial<Record<EntityType, RestMapping>>;
