import { countDaysUntilPurge, RETENTION_DAYS } from '@pawmanac/core/deletion/retention';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SPACING } from '@/constants/tokens';
import { useRecentlyDeleted, useRestoreEntity } from '@/hooks/ownership/useRecentlyDeleted';
import { useDescribeDeleted } from '@/hooks/ownership/useDescribeDeleted';
import { useCurrentMinute } from '@/hooks/useClock';
import { PageList } from '../lists/PageList';
import { HistoryBanner } from '../sync/HistoryBanner';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Column } from '../ui/Layout';
import { StackPage } from '../ui/Page';
import { Typography } from '../ui/Typography';
import { DeletedRow } from './DeletedRow';

export function RecentlyDeletedView(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const deletions = useRecentlyDeleted();
  const describeEntity = useDescribeDeleted();
  const restoreEntity = useRestoreEntity();
  const explanation = t('recentlyDeleted.explanation', { days: RETENTION_DAYS });
  return (
    <StackPage title={t('recentlyDeleted.title')}>
      <PageList
        items={deletions}
        getKey={({ entity }) => getRowKey(entity.space, entity.id)}
        renderRow={({ entity, deletedAt }) => {
          const description = describeEntity(entity);
          return (
            <DeletedRow
              description={description}
              remainingDayCount={countDaysUntilPurge(deletedAt, now)}
              onRestore={() => void restoreEntity(entity, description.title)}
            />
          );
        }}
        header={
          <Column>
            <HistoryBanner />
            {deletions.length > 0 && <Typography color="muted">{explanation}</Typography>}
          </Column>
        }
        emptyNotice={
          <EmptyNotice icon="delete-empty" title={t('recentlyDeleted.emptyTitle')} message={explanation} />
        }
        headerGap={SPACING.md}
      />
    </StackPage>
  );
}
