import { countDaysUntilPurge, RETENTION_DAYS } from '@pawmanac/core/deletion/retention';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '@/constants/tokens';
import { useRecentlyDeleted, useRestoreEntity } from '@/hooks/ownership/useRecentlyDeleted';
import { useDescribeDeleted } from '@/hooks/ownership/useDescribeDeleted';
import { useCurrentMinute } from '@/hooks/useClock';
import { usePagedItems } from '@/hooks/usePagedItems';
import { HistoryBanner } from '../sync/HistoryBanner';
import { EmptyNotice } from '../ui/EmptyNotice';
import { Column } from '../ui/Layout';
import { PAGE_LIST_PADDING, StackPage } from '../ui/Page';
import { Typography } from '../ui/Typography';
import { DeletedRow } from './DeletedRow';

function RowSeparator(): ReactNode {
  return <View style={styles.separator} />;
}

export function RecentlyDeletedView(): ReactNode {
  const { t } = useTranslation();
  const now = useCurrentMinute();
  const { pagedItems, loadNextPage } = usePagedItems(useRecentlyDeleted());
  const describeEntity = useDescribeDeleted();
  const restoreEntity = useRestoreEntity();
  const explanation = t('recentlyDeleted.explanation', { days: RETENTION_DAYS });
  return (
    <StackPage title={t('recentlyDeleted.title')}>
      <FlashList
        data={pagedItems}
        keyExtractor={({ entity }) => getRowKey(entity.space, entity.id)}
        renderItem={({ item: { entity, deletedAt } }) => {
          const description = describeEntity(entity);
          return (
            <DeletedRow
              description={description}
              remainingDayCount={countDaysUntilPurge(deletedAt, now)}
              onRestore={() => void restoreEntity(entity, description.title)}
            />
          );
        }}
        onEndReached={loadNextPage}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={{ disabled: true }}
        ItemSeparatorComponent={RowSeparator}
        ListHeaderComponent={
          <Column style={styles.header}>
            <HistoryBanner />
            {pagedItems.length > 0 && <Typography color="muted">{explanation}</Typography>}
          </Column>
        }
        ListEmptyComponent={
          <EmptyNotice icon="delete-empty" title={t('recentlyDeleted.emptyTitle')} message={explanation} />
        }
        contentContainerStyle={PAGE_LIST_PADDING}
      />
    </StackPage>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: SPACING.md }, separator: { height: SPACING.sm } });
