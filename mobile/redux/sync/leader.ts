import type { StorageChange } from '@/services/storage/contract';
import type { SyncAttempt } from '../syncSlice';
import { prefetchCatalogs } from './catalogs';
import { startSyncLoop, startUploadLoop } from './loops';
import type { SyncParts } from './parts';

export interface Leader {
  handleChange(change: StorageChange): void;
  requestSync(): void;
  stop(): void;
}

/** Starts the network work that only one instance of the app does. */
export function startLeader(parts: SyncParts, onAttempt: (attempt: SyncAttempt) => void): Leader {
  let isConnected = false;
  const uploadLoop = startUploadLoop(parts);
  const syncLoop = startSyncLoop(parts, (attempt) => {
    if (attempt.succeeded && !isConnected) {
      uploadLoop.wake();
      // A failed prefetch is repeated on the next reconnect, and by the screen that needs the catalogue.
      prefetchCatalogs(parts).catch(() => undefined);
    }
    isConnected = attempt.succeeded;
    onAttempt(attempt);
  });

  return {
    handleChange({ putEntries = [], deleteEntryIds = [], putUploads = [] }) {
      if (putEntries.some(({ error }) => !error)) syncLoop.wake();
      if (
        deleteEntryIds.length > 0 ||
        putUploads.some(({ attemptCount, isUploaded }) => attemptCount === 0 && !isUploaded)
      )
        uploadLoop.wake();
    },
    requestSync() {
      syncLoop.wake();
      uploadLoop.wake();
    },
    stop() {
      syncLoop.stop();
      uploadLoop.stop();
    },
  };
}
