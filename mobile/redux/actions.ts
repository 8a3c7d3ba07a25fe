import type { Entity } from '@pawmanac/core/entities/entity';
import type { EntityType } from '@pawmanac/core/entities/registry';
import type { QueueEntry, Refusal } from '@pawmanac/core/sync/queue';
import { createAction } from '@reduxjs/toolkit';
import type { SyncCheckpoint, Upload } from '@/services/storage/contract';

/** The changes to one bucket; an undefined entity leaves it. */
export interface BucketChange {
  type: EntityType;
  space: string;
  bucket: string;
  entityById: Map<string, Entity | undefined>;
}

export interface DiaryChange {
  bucketChanges: BucketChange[];
  pending: readonly QueueEntry[];
  refusals: readonly Refusal[];
  uploads: readonly Upload[];
  checkpoint?: SyncCheckpoint;
}

/** One action for each storage transaction, so that screens never see half of one. */
export const diaryChanged = createAction<DiaryChange>('diary/changed');
export const historyLoaded = createAction('diary/historyLoaded');
