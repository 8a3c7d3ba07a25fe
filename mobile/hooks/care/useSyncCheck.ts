import { MINUTE_MS } from '@pawmanac/core/limits';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDayAndTime } from '@/lib/care/display';
import { selectIsOffline } from '@/redux/selectors/sync';
import { useCurrentMinute, useToday } from '../useClock';
import { useSession, useStoreSelector } from '../useSession';

/** A connected device completes a waiting pull more often than this. */
const MAX_SYNC_AGE_MS = MINUTE_MS;

/** While the device is out of sync, the time of its last sync: it knows nothing that others did after that. */
export function useStaleSince(isCheckFailed = false): number | undefined {
  const now = useCurrentMinute();
  return useStoreSelector((state) => {
    const lastSyncedAt = state.sync.lastSyncedAt ?? 0;
    const isStale = isCheckFailed || selectIsOffline(state) || now - lastSyncedAt > MAX_SYNC_AGE_MS;
    return isStale ? lastSyncedAt : undefined;
  });
}

/** The sentence that replaces "not done yet" while the device cannot sync. */
export function useStaleNotice(isCheckFailed = false): string | undefined {
  const { t } = useTranslation();
  const today = useToday();
  const staleSince = useStaleSince(isCheckFailed);
  if (staleSince === undefined) return undefined;
  return staleSince === 0
    ? t('agenda.neverSynced')
    : t('agenda.cannotCheck', { time: formatDayAndTime(staleSince, today) });
}

/** Syncs once on mount. A failed check turns into `synced` when a later sync succeeds. */
export function useSyncCheck(timeoutMs: number): 'checking' | 'synced' | 'failed' {
  const session = useSession();
  const [startedAt] = useState(session.getTime);
  const [hasSucceeded, setHasSucceeded] = useState<boolean>();
  const hasSyncedSince = useStoreSelector((state) => (state.sync.lastSyncedAt ?? 0) > startedAt);
  useEffect(() => void session.syncNow(timeoutMs).then(setHasSucceeded), [session, timeoutMs]);
  if (hasSucceeded === undefined) return 'checking';
  return hasSucceeded || hasSyncedSince ? 'synced' : 'failed';
}
