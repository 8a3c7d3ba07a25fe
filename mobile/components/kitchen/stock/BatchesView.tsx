import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import type { Entity } from '@pawmanac/core/entities/entity';
import { calculateBill } from '@pawmanac/core/kitchen/prices';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useToday } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { formatRelativeDay, joinDetails } from '@/lib/format';
import { formatBillCost } from '@/lib/kitchen/display';
import { HistoryBanner } from '../../sync/HistoryBanner';
import { ListRow } from '../../ui/ListRow';
import { StackPage } from '../../ui/Page';
import { KitchenList } from '../KitchenList';
import { SyncedEmptyNotice } from '../Notices';

function BatchRow({ batch, today }: { batch: Entity<'batch'>; today: string }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  return (
    <ListRow
      icon="pot-steam"
      tone="food"
      title={batch.name}
      caption={joinDetails([
        formatRelativeDay(toCalendarDate(batch.at), today),
        t('kitchen.days', { count: batch.servings }),
        formatBillCost(calculateBill(batch.lines, batch.servings), 'batchCost', batch.currency),
      ])}
      onPress={() => openSheet('batch', { batch })}
    />
  );
}

export function BatchesView(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  return (
    <StackPage title={t('kitchen.batches.title')}>
      <KitchenList
        items={useEntities('batch')}
        renderRow={(batch) => <BatchRow batch={batch} today={today} />}
        controls={<HistoryBanner />}
        emptyNotice={
          <SyncedEmptyNotice
            icon="pot-steam"
            title={t('kitchen.batches.emptyTitle')}
            message={t('kitchen.batches.emptyMessage')}
            action={{
              label: t('kitchen.batches.emptyAction'),
              onPress: () => navigation.navigate('KitchenRecipes'),
            }}
          />
        }
      />
    </StackPage>
  );
}
