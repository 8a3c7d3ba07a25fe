import type { Member, User } from '@pawmanac/core/accounts/user';
import { getRowTime } from '@pawmanac/core/entities/entity';
import type { ErrorBody } from '@pawmanac/core/errors';
import type { SyncRow } from '@pawmanac/core/sync/protocol';
import type { QueueEntry } from '@pawmanac/core/sync/queue';

/** What the latest pulled page said, apart from its rows. */
export interface SyncCheckpoint {
  cursor: string;
  user: User;
  members: Member[];
  /** Server time minus device time. */
  clockOffsetMs: number;
  /** Device time at which a pull last reached the end; null until the first sync completes. */
  lastSyncedAt: number | null;
  /** Spaces whose membership a restored server lacks. */
  suspended?: string[];
  /** True while the server could lack files that this device has uploaded. */
  needsMediaCheck?: boolean;
}

export interface Upload {
  key: string;
  attemptCount: number;
  /** The file stays on the device until no queued write refers to it either. */
  isUploaded: boolean;
  error?: ErrorBody;
}

/** Applied in one transaction. */
export interface StorageChange {
  removedSpaces?: string[];
  rows?: SyncRow[];
  /** The stored rows that `rows` replace, which can lie in another month. */
  replacedRows?: SyncRow[];
  putEntries?: QueueEntry[];
  deleteEntryIds?: string[];
  putUploads?: Upload[];
  deleteUploadKeys?: string[];
  checkpoint?: SyncCheckpoint;
}

interface StartupData {
  /** Rows that are not history. */
  rows: SyncRow[];
  queue: QueueEntry[];
  uploads: Upload[];
  checkpoint: SyncCheckpoint | undefined;
}

/** One account's database on this device. */
export interface DeviceStorage {
  readStartupData(): Promise<StartupData>;
  /** The rows of the newest month before `month` that has any; undefined when there is none. */
  readMonthBefore(month: string): Promise<{ month: string; rows: SyncRow[] } | undefined>;
  commit(change: StorageChange): Promise<void>;
  /** JSON values that are not synced, such as cached catalogues. */
  readValue<Value>(key: string): Promise<Value | undefined>;
  writeValue(key: string, value: unknown): Promise<void>;
  close(): Promise<void>;
  /** Closes and deletes the database. */
  destroy(): Promise<void>;
}

export type OpenStorage = (userId: string) => Promise<DeviceStorage>;

export const CHECKPOINT_KEY = 'checkpoint';
export const NO_MONTH = '';
export const AFTER_ALL_MONTHS = '9999';

export function createUpload(key: string): Upload {
  return { key, attemptCount: 0, isUploaded: false };
}

/** `YYYY-MM` of a history row's date or UTC instant, or `NO_MONTH`. */
export function getRowMonth({ type, data }: SyncRow): string {
  return getRowTime(type, data)?.slice(0, 7) ?? NO_MONTH;
}
