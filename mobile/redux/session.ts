import type { Credentials } from '@pawmanac/core/accounts/user';
import { createSerialExecutor } from '@pawmanac/core/async';
import { randomUUID } from 'expo-crypto';
import { waitForFrame } from '@/lib/frames';
import { revokeToken } from '@/services/api/auth';
import { createApiClient } from '@/services/api/client';
import { clearCredentials } from '@/services/credentials';
import { addExpiredAccount, removeExpiredAccount } from '@/services/expiredAccounts';
import { openInstanceChannel } from '@/services/instances/openInstanceChannel';
import { openMediaFiles } from '@/services/media/openMediaFiles';
import type { StorageChange } from '@/services/storage/contract';
import { openStorage } from '@/services/storage/openStorage';
import { subscribeToSyncTriggers } from '@/services/syncTriggers';
import { acquireSessionLock } from './sessionLock';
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
  /** Stops this instance's work. The user stays signed in. */
  close(): Promise<void>;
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
  let isClosed = false;
  let hasPeers = false;
  let endReason: SessionEndReason | undefined;
  const runSerially = createSerialExecutor();

  const store = createStore(user);
  const storage = await openStorage(user.id);
  const releaseLock = await acquireSessionLock();
  const mediaFiles = openMediaFiles({ userId: user.id, apiUrl, token });
  const api = createApiClient({
    apiUrl,
    token,
    onUnauthorized: () => void endSession('expired'),
    onAccountDeleted: () => void endSession('signedOut'),
  });
  const channel = openInstanceChannel<InstanceMessage>(user.id, handleMessage);
  const diary = new LocalDiary(store, storage, (change) => {
    channel.postMessage({ kind: 'changed', change });
    // The change is drawn before its request is prepared.
    void waitForFrame().then(() => leader?.handleChange(change));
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
  const unsubscribeFromTriggers = subscribeToSyncTriggers(() => {
    requestSync();
    loadPeerWrites();
  });

  function handleMessage(message: InstanceMessage): void {
    hasPeers = true;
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

  function loadPeerWrites(): void {
    // After a failure the writes stay on disk for the next trigger.
    if (hasPeers && leader) diary.reloadQueue().then(requestSync, () => undefined);
  }

  function becomeLeader(): void {
    if (isClosed) return;
    store.dispatch(leadershipAcquired());
    leader = startLeader(parts, (attempt) => {
      store.dispatch(syncAttempted(attempt));
      channel.postMessage({ kind: 'syncAttempted', attempt });
    });
    loadPeerWrites();
  }

  async function closeSession(): Promise<void> {
    if (isClosed) return;
    isClosed = true;
    leader?.stop();
    unsubscribeFromTriggers();
    channel.close();
    await storage.close().finally(releaseLock);
  }

  /** The queue is sent after the next sign-in. A restore ends every token, so the server can also lack files. */
  async function keepAccountData(): Promise<void> {
    await addExpiredAccount(store.getState().account.user);
    // A failing database must not keep the user from signing in again.
    await diary.updateCheckpoint({ needsMediaCheck: true }).catch(() => undefined);
    await closeSession();
  }

  async function deleteAccountData(): Promise<void> {
    await closeSession();
    await Promise.all([storage.destroy(), mediaFiles.destroy(), removeExpiredAccount(user.id)]);
  }

  /** Signing out can follow an expiry: deleting the account also ends its token. */
  async function endSession(reason: SessionEndReason): Promise<void> {
    if (endReason === reason || endReason === 'signedOut') return;
    endReason = reason;
    leader?.stop();
    channel.postMessage({ kind: 'ended', reason });
    await runSerially(async () => {
      try {
        await clearCredentials();
        await (reason === 'signedOut' ? deleteAccountData() : keepAccountData());
      } finally {
        onEnd(reason);
      }
    });
  }

  try {
    await diary.loadStartupData();
  } catch (error) {
    await closeSession();
    throw error;
  }
  diary.loadHistory().then(
    () => {
      requestSync();
      channel.requestLeadership(becomeLeader);
    },
    (error: unknown) => {
      if (!isClosed) onFailure(error);
    },
  );

  return {
    ...parts,
    credentials,
    close: closeSession,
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
