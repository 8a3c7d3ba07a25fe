import { listUnique } from '@pawmanac/core/collections';
import type { Entity } from '@pawmanac/core/entities/entity';
import { compareNewestFirst } from '@pawmanac/core/entities/history';
import type { EntityType } from '@pawmanac/core/entities/registry';
import { sortPets } from '@pawmanac/core/pets/order';
import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { NO_MONTH } from '@/services/storage/contract';
import { DELETED_BUCKET, type TypeBuckets } from '../diarySlice';
import type { RootState } from '../store';

/** A list for each month, newest first. A month's list keeps its identity until one of its entities changes. */
export type MonthLists<Item> = readonly (readonly Item[])[];

interface Collection<Item> {
  monthLists: MonthLists<Item>;
  /** Joins the months on the first call. */
  getEntities: () => readonly Item[];
}

const NO_ENTITIES: readonly never[] = [];
const EMPTY_COLLECTION: Collection<never> = { monthLists: [], getEntities: () => NO_ENTITIES };

/** Memoized by bucket identity, so that a save re-sorts one month. */
const mergeBuckets = weakMapMemoize((...buckets: (readonly Entity[])[]): readonly Entity[] =>
  ([] as Entity[]).concat(...buckets).sort(compareNewestFirst),
);

function collectEntities(typeBuckets: TypeBuckets, spaceIds: readonly string[]): Collection<Entity> {
  const spaces = spaceIds.map((spaceId) => typeBuckets[spaceId] ?? {});
  const months = listUnique(spaces.flatMap(Object.keys))
    .filter((bucket) => bucket !== DELETED_BUCKET)
    .sort()
    .reverse();
  const monthLists = months.map((month) =>
    mergeBuckets(...spaces.map((buckets) => buckets[month] ?? NO_ENTITIES)),
  );
  return { monthLists, getEntities: lruMemoize(() => ([] as Entity[]).concat(...monthLists)) };
}

/** The user's private space and the space of each pet that is not deleted. */
const selectVisibleSpaceIds = createSelector(
  [(state: RootState) => state.diary.buckets.pet, (state: RootState) => state.account.user.id],
  (petBuckets = {}, userId) => [
    userId,
    ...Object.keys(petBuckets).filter((petId) => petBuckets[petId]?.[NO_MONTH]?.length),
  ],
);

/** One single-entry cache for each query, so that superseded lists can be garbage-collected. */
const getCollector = weakMapMemoize(
  (visibleSpaceIds: readonly string[], _type: EntityType, spaceId: string | undefined) =>
    lruMemoize((typeBuckets: TypeBuckets) =>
      collectEntities(typeBuckets, spaceId ? [spaceId] : visibleSpaceIds),
    ),
);

function selectCollection<Type extends EntityType>(
  state: RootState,
  type: Type,
  spaceId: string | undefined,
): Collection<Entity<Type>> {
  const typeBuckets = state.diary.buckets[type];
  if (!typeBuckets) return EMPTY_COLLECTION;
  return getCollector(selectVisibleSpaceIds(state), type, spaceId)(typeBuckets) as Collection<Entity<Type>>;
}

/** The live entities of all visible spaces, by month. */
export function selectMonthLists<Type extends EntityType>(
  state: RootState,
  type: Type,
): MonthLists<Entity<Type>> {
  return selectCollection(state, type, undefined).monthLists;
}

/** Live entities, newest first, of one space or all visible ones. The list keeps its identity until they change. */
export function selectEntities<Type extends EntityType>(
  state: RootState,
  type: Type,
  spaceId?: string,
): readonly Entity<Type>[] {
  return selectCollection(state, type, spaceId).getEntities();
}

export function selectDeletedEntities<Type extends EntityType>(
  state: RootState,
  type: Type,
  spaceId: string,
): readonly Entity<Type>[] {
  return (state.diary.buckets[type]?.[spaceId]?.[DELETED_BUCKET] ?? NO_ENTITIES) as readonly Entity<Type>[];
}

/** Pets in the user's own order. */
export const selectPets = createSelector(
  [
    (state: RootState) => selectEntities(state, 'pet'),
    (state: RootState) => selectEntities(state, 'petOrder'),
  ],
  sortPets,
);
