import { getItemStatus } from '@pawmanac/core/care/items';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeExpiry, ITEM_STATUS_TONES } from '@/lib/care/itemDisplay';
import { joinDetails } from '@/lib/format';
import { StatusLine } from '../StatusLine';

export function ItemStatusLine({ item, today }: { item: Entity<'item'>; today: string }): ReactNode {
  const { t } = useTranslation();
  const status = getItemStatus(item, today);
  const text =
    status === 'usedUp'
      ? t('items.statuses.usedUp')
      : joinDetails([status === 'dueSoon' && t('items.statuses.dueSoon'), describeExpiry(item, today)]);
  return text ? <StatusLine tone={ITEM_STATUS_TONES[status]} text={text} /> : null;
}
