import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { getSyncLabel, useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsTabSelected } from '@/hooks/useIsTabSelected';
import { useStoreSelector } from '@/hooks/useSession';
import { selectSyncSummary, type SyncSummary } from '@/redux/selectors/sync';
import { RoundButton } from '../ui/RoundButton';
import { Tag } from '../ui/Tag';

const STATUS_ICONS = {
  saved: 'cloud-done-outline',
  waiting: 'cloud-upload-outline',
  offline: 'cloud-offline-outline',
  notSaved: 'alert-circle-outline',
  storageFailure: 'alert-circle-outline',
} as const;

const SyncButton = memo(function SyncButton(summary: SyncSummary): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RoundButton
      variant="hero"
      icon={STATUS_ICONS[summary.status]}
      label={getSyncLabel(summary, t)}
      badgeCount={summary.notSavedCount || summary.waitingCount}
      onPress={() => navigation.navigate('Sync')}
    />
  );
});

/** Every tab has a mark, and every save changes it twice, so only the selected tab's is updated. */
export function SyncMark(): ReactNode {
  const isTabSelected = useIsTabSelected();
  const summary = useStoreSelector(
    selectSyncSummary,
    (shown, current) => !isTabSelected || shallowEqual(shown, current),
  );
  return <SyncButton {...summary} />;
}

function SyncStatusTag(): ReactNode {
  const { status, label } = useSyncStatus();
  return <Tag label={label} tone={status === 'offline' ? 'warning' : 'danger'} />;
}

/** Says in words what the mark's icon shows, when something needs the user's attention. */
export function SyncProblemTag(): ReactNode {
  const hasProblem = useStoreSelector(
    (state) => !['saved', 'waiting'].includes(selectSyncSummary(state).status),
  );
  return hasProblem ? <SyncStatusTag /> : null;
}
