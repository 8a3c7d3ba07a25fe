import type { ApiClient } from '@/services/api/client';
import type { MediaFiles } from '@/services/media/contract';
import type { DeviceStorage } from '@/services/storage/contract';
import type { DiaryStore } from '../store';
import type { LocalDiary } from './localDiary';

/** What the write queue and the sync loops work on. None of it is tied to a platform. */
export interface SyncParts {
  store: DiaryStore;
  diary: LocalDiary;
  storage: DeviceStorage;
  mediaFiles: MediaFiles;
  api: ApiClient;
  createId: () => string;
  /** Device time in epoch milliseconds. */
  getTime: () => number;
}
