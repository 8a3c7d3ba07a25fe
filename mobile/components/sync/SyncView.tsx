import { SECOND_MS } from '@pawmanac/core/limits';
import { useTransition, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotSavedItems } from '@/hooks/sync/useNotSavedItems';
import { useSyncStatus } from '@/hooks/sync/useSyncStatus';
import { useSession, useStoreSelector } from '@/hooks/useSession';
import { formatInstant } from '@/lib/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { IconBadge } from '../ui/IconBadge';
import { Column, Row } from '../ui/Layout';
import { PageScroll, StackPage } from '../ui/Page';
import { Section } from '../ui/Section';
import { Typography } from '../ui/Typography';
import { NotSavedCard } from './NotSavedCard';

const MANUAL_SYNC_TIMEOUT_MS = 15 * SECOND_MS;

const STATUS_BADGES = {
  saved: { icon: 'cloud-check', tone: 'brand' },
  waiting: { icon: 'cloud-upload', tone: 'measure' },
  offline: { icon: 'cloud-off-outline', tone: 'warning' },
  notSaved: { icon: 'cloud-alert', tone: 'danger' },
  storageFailure: { icon: 'database-alert', tone: 'danger' },
} as const;

export function SyncView(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const { status, label, explanation, waitingCount } = useSyncStatus();
  const lastSyncedAt = useStoreSelector((state) => state.sync.lastSyncedAt);
  const notSavedItems = useNotSavedItems();
  const [isSyncing, startSync] = useTransition();

  return (
    <StackPage title={t('sync.title')}>
      <PageScroll>
        <Card>
          <Row>
            <IconBadge {...STATUS_BADGES[status]} size={48} />
            <Column gap={0} isFlexible>
              <Typography variant="heading">{label}</Typography>
              {lastSyncedAt !== null && (
                <Typography variant="caption" color="muted">
                  {t('sync.lastSynced', { time: formatInstant(lastSyncedAt, 'dateTime') })}
                </Typography>
              )}
            </Column>
          </Row>
          <Typography>{explanation}</Typography>
          {waitingCount > 0 && (
            <Typography variant="strong">{t('sync.waitingCount', { count: waitingCount })}</Typography>
          )}
          <Button
            variant="secondary"
            icon="sync"
            label={t('sync.syncNow')}
            isBusy={isSyncing}
            onPress={() => startSync(async () => void (await session.syncNow(MANUAL_SYNC_TIMEOUT_MS)))}
          />
        </Card>
        {notSavedItems.length > 0 && (
          <Section title={t('sync.notSaved')}>
            {notSavedItems.map((item) => (
              <NotSavedCard key={item.id} item={item} />
            ))}
          </Section>
        )}
      </PageScroll>
    </StackPage>
  );
}
