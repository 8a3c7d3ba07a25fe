import type { Credentials } from '@pawmanac/core/accounts/user';
import { randomUUID } from 'expo-crypto';
import { revokeToken } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';
import { clearCredentials } from '@/services/credentials';
import { openInstanceChannel } from '@/services/instances/openInstanceChannel';
import { openMediaFiles } from '@/services/media/openMediaFiles';
import type { StorageChange } from '@/services/storage/contract';
import { openStorage } from '@/services/storage/openStorage';
import { subscribeToSyncTriggers } from '@/services/syncTriggers';
import { createStore, type DiaryStore } from './store';
import { startLeader, type Leader } from './sync/leader';
import { LocalDiary } from './sync/localDiary';
import type { SyncParts } from './sync/parts';
import { leadershipAcquired, syncAttempted, type SyncAttempt } from './syncSlice';

export type SessionEndReason = 'signedOut' | 'expired';

/** One signed-in account on this device. */
export interface Session extends SyncParts {
  credentials: Credentials;
  /** Starts a sync round. Resolves to false if it fails or takes longer than `timeoutMs`. */
  syncNow(timeoutMs: number): Promise<boolean>;
  /** Deletes the account's data from the device, unsent writes included. */
  signOut(): Promise<void>;
}

interface SessionOptions {
  apiUrl: string;
  credentials: Credentials;
  onEnd: (reason: SessionEndReason) => void;
  /** Called if the history cannot be read after the session has opened. */
  onFailure: (error: unknown) => void;
}

type InstanceMessage =
  | { kind: 'changed'; change: StorageChange }
  | { kind: 'syncRequested' }
  | { kind: 'syncAttempted'; attempt: SyncAttempt }
  | { kind: 'ended'; reason: SessionEndReason };

function waitForNextAttempt(store: DiaryStore, timeoutMs: number): Promise<boolean> {
  const requestedAt = Date.now();
  return new Promise((resolve) => {
    const timer = setTimeout(() => settleWait(false), timeoutMs);
    const unsubscribe = store.subscribe(() => {
      const { lastAttempt } = store.getState().sync;
      if (lastAttempt && lastAttempt.startedAt >= requestedAt) settleWait(lastAttempt.succeeded);
    });
    function settleWait(succeeded: boolean): void {
      clearTimeout(timer);
      unsubscribe();
      resolve(succeeded);
    }
  });
}

/** Resolves once Home can be shown from the device. History and sync follow in the background. */
export async function openSession({
  apiUrl,
  credentials,
  onEnd,
  onFailure,
}: SessionOptions): Promise<Session> {
  const { token, user } = credentials;
  let leader: Leader | undefined;
  let isEnded = false;

  const store = createStore(user);
  const storage = await openStorage(user.id);
  const mediaFiles = openMediaFiles({ userId: user.id, apiUrl, token });
  const api = createApiClient({ apiUrl, token, onUnauthorized: () => void endSession('expired') });
  const channel = openInstanceChannel<InstanceMessage>(user.id, handleMessage);
  const diary = new LocalDiary(store, storage, (change) => {
    channel.postMessage({ kind: 'changed', change });
    leader?.handleChange(change);
  });
  const parts: SyncParts = {
    store,
    diary,
    storage,
    mediaFiles,
    api,
    createId: randomUUID,
    getTime: () => Date.now(),
  };
  const unsubscribeFromTriggers = subscribeToSyncTriggers(requestSync);

  function handleMessage(message: InstanceMessage): void {
    if (message.kind === 'changed')
      void diary.receiveChange(message.change).then(() => leader?.handleChange(message.change));
    if (message.kind === 'syncRequested') leader?.requestSync();
    if (message.kind === 'syncAttempted') store.dispatch(syncAttempted(message.attempt));
    if (message.kind === 'ended') void endSession(message.reason);
  }

  function requestSync(): void {
    if (leader) leader.requestSync();
    else channel.postMessage({ kind: 'syncRequested' });
  }

  function becomeLeader(): void {
    if (isEnded) return;
    store.dispatch(leadershipAcquired());
    leader = startLeader(parts, (attempt) => {
      store.dispatch(syncAttempted(attempt));
      channel.postMessage({ kind: 'syncAttempted', attempt });
    });
  }

  /** An expired session keeps its database, so that the queue is sent after the next sign-in. */
  async function endSession(reason: SessionEndReason): Promise<void> {
    if (isEnded) return;
    isEnded = true;
    leader?.stop();
    unsubscribeFromTriggers();
    channel.postMessage({ kind: 'ended', reason });
    channel.close();
    try {
      await clearCredentials();
      await (reason === 'signedOut'
        ? Promise.all([storage.destroy(), mediaFiles.destroy()])
        : storage.close());
    } finally {
      onEnd(reason);
    }
  }

  await diary.loadStartupData();
  diary.loadHistory().then(
    () => {
      requestSync();
      channel.requestLeadership(becomeLeader);
    },
    (error: unknown) => {
      if (!isEnded) onFailure(error);
    },
  );

  return {
    ...parts,
    credentials,
    syncNow(timeoutMs) {
      const attempt = waitForNextAttempt(store, timeoutMs);
      requestSync();
      return attempt;
    },
    signOut() {
      // Offline, the token stays valid on the server until it expires, but no device holds it.
      revokeToken(api).catch(() => undefined);
      return endSession('signedOut');
    },
  };
}
