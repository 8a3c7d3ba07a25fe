import { groupBy } from '@pawmanac/core/collections';
import type { Entity } from '@pawmanac/core/entities/entity';
import { compareNewestFirst } from '@pawmanac/core/entities/history';
import type { EntityType } from '@pawmanac/core/entities/registry';
import type { UnknownAction } from '@reduxjs/toolkit';
import { diaryChanged, historyLoaded, type BucketChange } from './actions';

export const DELETED_BUCKET = 'deleted';

/** By space, then by month or `DELETED_BUCKET`. Each bucket is sorted newest first. */
export type TypeBuckets = Record<string, Record<string, readonly Entity[]>>;

interface DiaryState {
  buckets: Partial<Record<EntityType, TypeBuckets>>;
  isHistoryLoaded: boolean;
}

const INITIAL_STATE: DiaryState = { buckets: {}, isHistoryLoaded: false };

function updateBucket(bucket: readonly Entity[], { entityById }: BucketChange): Entity[] {
  const entities = bucket.filter(({ id }) => !entityById.has(id));
  for (const entity of entityById.values()) if (entity) entities.push(entity);
  return entities.sort(compareNewestFirst);
}

/** Copies each changed record once, however many of its buckets change. */
function applyBucketChanges(
  buckets: DiaryState['buckets'],
  changes: readonly BucketChange[],
): DiaryState['buckets'] {
  let updated = buckets;
  for (const [type, typeChanges] of groupBy(changes, (change) => change.type)) {
    const typeBuckets = { ...buckets[type] };
    for (const [space, spaceChanges] of groupBy(typeChanges, (change) => change.space)) {
      const spaceBuckets = { ...typeBuckets[space] };
      for (const change of spaceChanges)
        spaceBuckets[change.bucket] = updateBucket(spaceBuckets[change.bucket] ?? [], change);
      typeBuckets[space] = spaceBuckets;
    }
    updated = { ...updated, [type]: typeBuckets };
  }
  return updated;
}

/** A plain reducer, because Immer would walk and freeze every loaded row. */
export function reduceDiary(state: DiaryState = INITIAL_STATE, action: UnknownAction): DiaryState {
  if (historyLoaded.match(action)) return { ...state, isHistoryLoaded: true };
  if (diaryChanged.match(action))
    return { ...state, buckets: applyBucketChanges(state.buckets, action.payload.bucketChanges) };
  return state;
}
