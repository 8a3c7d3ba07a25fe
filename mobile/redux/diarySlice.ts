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

function applyBucketChange(
  buckets: DiaryState['buckets'],
  { type, space, bucket, entityById }: BucketChange,
): DiaryState['buckets'] {
  const spaceBuckets = buckets[type]?.[space];
  const entities = (spaceBuckets?.[bucket] ?? []).filter(({ id }) => !entityById.has(id));
  for (const entity of entityById.values()) if (entity) entities.push(entity);
  entities.sort(compareNewestFirst);
  return { ...buckets, [type]: { ...buckets[type], [space]: { ...spaceBuckets, [bucket]: entities } } };
}

/** A plain reducer, because Immer would walk and freeze every loaded row. */
export function reduceDiary(state: DiaryState = INITIAL_STATE, action: UnknownAction): DiaryState {
  if (historyLoaded.match(action)) return { ...state, isHistoryLoaded: true };
  if (diaryChanged.match(action))
    return { ...state, buckets: action.payload.bucketChanges.reduce(applyBucketChange, state.buckets) };
  return state;
}
