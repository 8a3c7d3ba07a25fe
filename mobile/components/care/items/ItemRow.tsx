import { decrementQuantity, getItemStatus } from '@pawmanac/core/care/items';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveItemQuantity } from '@/hooks/care/useSaveItemQuantity';
import { useOverlays } from '@/hooks/useOverlays';
import { describeItem, ITEM_STATUS_TONES, toCategoryOption } from '@/lib/care/itemDisplay';
import { joinDetails } from '@/lib/format';
import { Button } from '../../ui/Button';
import { CareRow } from '../CareRow';
import { ItemStatusLine } from './ItemStatusLine';

export function ItemRow({ item, today }: { item: Entity<'item'>; today: string }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const saveQuantity = useSaveItemQuantity();
  const category = toCategoryOption(item.category);
  const status = getItemStatus(item, today);
  return (
    <CareRow
      icon={category.icon}
      tone={status === 'good' ? category.tone : ITEM_STATUS_TONES[status]}
      title={item.name}
      caption={describeItem(item)}
      status={<ItemStatusLine item={item} today={today} />}
      onPress={() => openSheet('item', { item })}
    >
      {status !== 'usedUp' && (
        <Button
          variant="secondary"
          label={t('items.useOne')}
          accessibilityLabel={joinDetails([t('items.useOne'), item.name])}
          onPress={() => void saveQuantity(item, decrementQuantity(item.qty))}
          isCompact
        />
      )}
    </CareRow>
  );
}
