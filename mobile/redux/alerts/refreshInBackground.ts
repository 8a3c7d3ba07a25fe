import type { Credentials } from '@pawmanac/core/accounts/user';
import { SECOND_MS } from '@pawmanac/core/limits';
import { randomUUID } from 'expo-crypto';
import { applyLanguage } from '@/lib/i18n';
import { createApiClient } from '@/services/api/client';
import { loadCredentials } from '@/services/credentials';
import { openMediaFiles } from '@/services/media/openMediaFiles';
import { openStorage } from '@/services/storage/openStorage';
import { selectEntities } from '../selectors/entities';
import type { Session } from '../session';
import { runWithoutSession } from '../sessionLock';
import { createStore } from '../store';
import { LocalDiary } from '../sync/localDiary';
import type { SyncParts } from '../sync/parts';
import { runSyncRound } from '../sync/syncRound';
import { rescheduleAlerts } from './rescheduleAlerts';

/** Short, because opening the app waits for a background sync to end. */
const SYNC_TIMEOUT_MS = 5 * SECOND_MS;

let latestSession: Session | undefined;

/** Names the session that the background task uses for as long as it is open. */
export function setLatestSession(session: Session): void {
  latestSession = session;
}

async function refreshWithoutSession(apiUrl: string, { user, token }: Credentials): Promise<void> {
  const store = createStore(user);
  const storage = await openStorage(user.id);
  const parts: SyncParts = {
    store,
    storage,
    diary: new LocalDiary(store, storage, () => undefined),
    mediaFiles: openMediaFiles({ userId: user.id, apiUrl, token }),
    api: createApiClient({ apiUrl, token }),
    createId: randomUUID,
    getTime: () => Date.now(),
  };
  parts.api.defaults.timeout = SYNC_TIMEOUT_MS;
  try {
    await parts.diary.loadStartupData();
    await parts.diary.loadHistory();
    // Offline, the stored diary still extends the pending alerts.
    await runSyncRound(parts).catch(() => undefined);
    await applyLanguage(selectEntities(store.getState(), 'settings')[0]?.language);
    await rescheduleAlerts(parts);
  } finally {
    await storage.close();
  }
}

/** Syncs, then reschedules the alerts. */
export async function refreshInBackground(apiUrl: string): Promise<void> {
  const credentials = await loadCredentials();
  if (!credentials) return;
  const hasRun = await runWithoutSession(() => refreshWithoutSession(apiUrl, credentials));
  if (hasRun || !latestSession) return;
  await latestSession.syncNow(SYNC_TIMEOUT_MS);
  await rescheduleAlerts(latestSession);
}
