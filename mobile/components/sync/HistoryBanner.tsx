import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsHistoryComplete } from '@/hooks/sync/useSyncStatus';
import { Banner } from '../ui/Banner';

/** Goes beside a total or a search result, which can lack older entries while they load. */
export function HistoryBanner(): ReactNode {
  const { t } = useTranslation();
  return useIsHistoryComplete() ? null : <Banner message={t('sync.historyLoading')} />;
}
