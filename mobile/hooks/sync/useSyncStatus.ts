import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectIsHistoryComplete, selectSyncSummary, type SyncSummary } from '@/redux/selectors/sync';
import { useStoreSelector } from '../useSession';

export function getSyncLabel({ status, notSavedCount, waitingCount }: SyncSummary, t: TFunction): string {
  if (status === 'storageFailure') return t('recovery.failingStore.status');
  return t(`sync.status.${status}`, { count: notSavedCount || waitingCount });
}

export function useSyncStatus(): SyncSummary & { label: string; explanation: string } {
  const { t } = useTranslation();
  const summary = useStoreSelector(selectSyncSummary, shallowEqual);
  const explanation = t(
    summary.status === 'storageFailure'
      ? 'recovery.failingStore.explanation'
      : `sync.explanation.${summary.status}`,
  );
  return { ...summary, label: getSyncLabel(summary, t), explanation };
}

export function useIsHistoryComplete(): boolean {
  return useStoreSelector(selectIsHistoryComplete);
}
