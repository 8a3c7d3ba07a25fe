import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectIsHistoryComplete, selectSyncSummary, type SyncSummary } from '@/redux/selectors/sync';
import { useStoreSelector } from '../useSession';

export function useSyncStatus(): SyncSummary & { label: string; explanation: string } {
  const { t } = useTranslation();
  const summary = useStoreSelector(selectSyncSummary, shallowEqual);
  if (summary.status === 'storageFailure')
    return {
      ...summary,
      label: t('recovery.failingStore.status'),
      explanation: t('recovery.failingStore.explanation'),
    };
  return {
    ...summary,
    explanation: t(`sync.explanation.${summary.status}`),
    label: t(`sync.status.${summary.status}`, { count: summary.notSavedCount || summary.waitingCount }),
  };
}

export function useIsHistoryComplete(): boolean {
  return useStoreSelector(selectIsHistoryComplete);
}
