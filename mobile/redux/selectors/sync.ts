import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../store';

export interface SyncSummary {
  status: 'saved' | 'waiting' | 'offline' | 'notSaved' | 'storageFailure';
  waitingCount: number;
  notSavedCount: number;
}

function selectIsStorageFailing(state: RootState): boolean {
  return state.sync.lastAttempt?.isStorageFailure === true;
}

export function selectIsOffline(state: RootState): boolean {
  return state.sync.lastAttempt?.succeeded === false && !selectIsStorageFailing(state);
}

/** False while totals and searches could be missing older entries. */
export function selectIsHistoryComplete(state: RootState): boolean {
  return state.diary.isHistoryLoaded && state.sync.lastSyncedAt !== null;
}

export const selectSyncSummary = createSelector(
  [(state: RootState) => state.queue, selectIsOffline, selectIsStorageFailing],
  ({ pending, refusals, uploads }, isOffline, isStorageFailing): SyncSummary => {
    const counts = {
      waitingCount: pending.length + uploads.filter(({ isUploaded, error }) => !isUploaded && !error).length,
      notSavedCount: refusals.length + uploads.filter(({ error }) => error).length,
    };
    if (isStorageFailing) return { status: 'storageFailure', ...counts };
    if (counts.notSavedCount > 0) return { status: 'notSaved', ...counts };
    if (isOffline) return { status: 'offline', ...counts };
    return { status: counts.waitingCount > 0 ? 'waiting' : 'saved', ...counts };
  },
);
