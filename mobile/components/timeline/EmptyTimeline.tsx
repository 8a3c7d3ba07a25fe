import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreSelector } from '@/hooks/useSession';
import { EmptyNotice } from '../ui/EmptyNotice';
import { LoadingRows } from '../ui/LoadingRows';

interface EmptyTimelineProps {
  isDay: boolean;
  /** Defined while a filter or a search is active. */
  onClearFilters: (() => void) | undefined;
  onAdd: () => void;
}

export function EmptyTimeline({ isDay, onClearFilters, onAdd }: EmptyTimelineProps): ReactNode {
  const { t } = useTranslation();
  const isHistoryLoaded = useStoreSelector((state) => state.diary.isHistoryLoaded);
  if (!isHistoryLoaded) return <LoadingRows />;
  if (isDay)
    return (
      <EmptyNotice
        icon="calendar-blank"
        title={t('records.emptyDayTitle')}
        message={t('records.emptyDayMessage')}
      />
    );
  if (onClearFilters)
    return (
      <EmptyNotice
        icon="magnify"
        title={t('records.noMatchTitle')}
        message={t('records.noMatchMessage')}
        action={{ label: t('records.clearFilters'), onPress: onClearFilters }}
      />
    );
  return (
    <EmptyNotice
      icon="notebook-edit"
      title={t('records.emptyTitle')}
      message={t('records.emptyMessage')}
      action={{ label: t('records.addFirst'), onPress: onAdd }}
    />
  );
}
