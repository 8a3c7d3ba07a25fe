import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeError } from '@/lib/errors';
import { Banner } from '../ui/Banner';
import { EmptyNotice } from '../ui/EmptyNotice';
import { LoadingRows } from '../ui/LoadingRows';

/** The part of an RTK Query hook's result that describes its request. */
export interface RequestState {
  isFetching: boolean;
  error?: { code?: string };
  refetch: () => Promise<unknown>;
}

/** Shown in place of content that has not arrived: progress, or the failure with a retry. */
export function RequestNotice({
  request: { isFetching, error, refetch },
}: {
  request: RequestState;
}): ReactNode {
  const { t } = useTranslation();
  if (isFetching || !error) return <LoadingRows />;
  const isOffline = error.code === 'offline';
  return (
    <EmptyNotice
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'community.offline' : 'community.loadFailed')}
      message={describeError(error)}
      action={{ label: t('actions.retry'), onPress: () => void refetch() }}
    />
  );
}

/** Shown above content that could not be refreshed or extended. */
export function StaleContentBanner({ request: { error, refetch } }: { request: RequestState }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      message={error?.code === 'offline' ? t('community.offlineWithContent') : describeError(error)}
      action={{ label: t('actions.retry'), onPress: () => void refetch() }}
    />
  );
}
