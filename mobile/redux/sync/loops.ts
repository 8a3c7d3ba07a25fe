import { waitForDelay } from '@pawmanac/core/async';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@pawmanac/core/limits';
import { StorageWriteError } from '@/services/storage/errors';
import type { SyncAttempt } from '../syncSlice';
import type { SyncParts } from './parts';
import { listSendableEntries } from './pushPending';
import { runSyncRound, waitForChanges } from './syncRound';
import { listWaitingUploads, runUploadRound } from './uploads';

interface Loop {
  /** Ends the current wait, or runs the loop once more if it is busy. */
  wake(): void;
  stop(): void;
}

/** Exponential, with jitter so that devices do not all return at once after an outage. */
export function calculateBackoffMs(failureCount: number, maxDelayMs: number): number {
  return Math.min(maxDelayMs, SECOND_MS * 2 ** (failureCount - 1)) * (0.5 + Math.random() / 2);
}

/** `runStep` returns the delay before its next run, and must not reject. */
function startLoop(runStep: (wakeSignal: AbortSignal) => Promise<number>): Loop {
  let isStopped = false;
  let wakeController = new AbortController();
  async function runSteps(): Promise<void> {
    while (!isStopped) {
      const { signal } = wakeController;
      const delayMs = await runStep(signal);
      if (delayMs > 0) await waitForDelay(delayMs, signal);
      wakeController = new AbortController();
    }
  }
  void runSteps();
  return {
    wake: () => wakeController.abort(),
    stop() {
      isStopped = true;
      wakeController.abort();
    },
  };
}

export function startSyncLoop(parts: SyncParts, onAttempt: (attempt: SyncAttempt) => void): Loop {
  let failureCount = 0;
  let needsRound = true;
  return startLoop(async (wakeSignal) => {
    const startedAt = parts.getTime();
    const isRound = needsRound || listSendableEntries(parts).length > 0;
    needsRound = false;
    wakeSignal.addEventListener('abort', () => (needsRound = true));
    try {
      await (isRound ? runSyncRound(parts) : waitForChanges(parts, wakeSignal));
      if (isRound) onAttempt({ startedAt, succeeded: true });
      failureCount = 0;
      return 0;
    } catch (error) {
      needsRound = true;
      failureCount += 1;
      onAttempt({ startedAt, succeeded: false, isStorageFailure: error instanceof StorageWriteError });
      return calculateBackoffMs(failureCount, 30 * SECOND_MS);
    }
  });
}

/** Separate from the sync loop, so that a slow file never delays a row. */
export function startUploadLoop(parts: SyncParts): Loop {
  return startLoop(async () => {
    try {
      await runUploadRound(parts);
    } catch {
      // The device store failed; the uploads are still queued.
      return MINUTE_MS;
    }
    const [upload] = listWaitingUploads(parts);
    return upload ? calculateBackoffMs(upload.attemptCount, 5 * MINUTE_MS) : HOUR_MS;
  });
}
