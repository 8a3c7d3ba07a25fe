import type { ReactNode } from 'react';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { i18n } from '@/lib/i18n';
import { Banner } from '../ui/Banner';

/** Goes beside a total or a search result, which can lack older entries while they load. */
export function HistoryBanner(): ReactNode {
  return useIsHistoryComplete() ? null : <Banner message={i18n.t('sync.historyLoading')} />;
}
