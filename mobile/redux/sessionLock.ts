import { createSerialExecutor } from '@pawmanac/core/async';

// Two replicas that sync one database could store an older page over a newer one.
const runSerially = createSerialExecutor();
let openSessionCount = 0;

/** Waits for a running background task, and keeps later ones out until the returned function is called. */
export async function acquireSessionLock(): Promise<() => void> {
  await runSerially(async () => void (openSessionCount += 1));
  return () => void (openSessionCount -= 1);
}

/** Runs `task` unless a session is open. Returns whether it ran. */
export function runWithoutSession(task: () => Promise<void>): Promise<boolean> {
  return runSerially(async () => {
    if (openSessionCount > 0) return false;
    await task();
    return true;
  });
}
