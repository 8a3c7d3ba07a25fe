import type { ReactNode } from 'react';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector } from '@/hooks/useSession';
import { selectSyncSummary } from '@/redux/selectors/sync';
import { RoundButton } from '../ui/RoundButton';
import { Tag } from '../ui/Tag';

const STATUS_ICONS = {
  saved: 'cloud-done-outline',
  waiting: 'cloud-upload-outline',
  offline: 'cloud-offline-outline',
  notSaved: 'alert-circle-outline',
  storageFailure: 'alert-circle-outline',
} as const;

export function SyncMark(): ReactNode {
  const navigation = useAppNavigation();
  const { status, label, notSavedCount, waitingCount } = useSyncStatus();
  return (
    <RoundButton
      variant="hero"
      icon={STATUS_ICONS[status]}
      label={label}
      badgeCount={notSavedCount || waitingCount}
      onPress={() => navigation.navigate('Sync')}
    />
  );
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
