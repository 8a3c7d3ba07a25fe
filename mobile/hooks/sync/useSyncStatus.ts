import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { selectIsHistoryComplete, selectSyncSummary, type SyncSummary } from '@/redux/selectors/sync';
import { useStoreSelector } from '../useSession';

export function useSyncStatus(): SyncSummary & { label: string } {
  const { t } = useTranslation();
  const summary = useStoreSelector(selectSyncSummary, shallowEqual);
  return {
    ...summary,
    label: t(`sync.status.${summary.status}`, { count: summary.notSavedCount || summary.waitingCount }),
  };
}

export function useIsHistoryComplete(): boolean {
  return useStoreSelector(selectIsHistoryComplete);
}
