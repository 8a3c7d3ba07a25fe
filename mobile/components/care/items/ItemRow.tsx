import { decrementQuantity, getItemStatus } from '@pawmanac/core/care/items';
import type { Entity } from '@pawmanac/core/entities/entity';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSaveItemQuantity } from '@/hooks/care/useSaveItemQuantity';
import { useOverlays } from '@/hooks/useOverlays';
import { describeExpiry, toCategoryOption } from '@/lib/care/itemDisplay';
import { formatCalendarDate, formatQuantity, joinDetails } from '@/lib/format';
import { Button } from '../../ui/Button';
import { StatusLine } from '../agenda/EntryStatus';
import { CareRow } from '../CareRow';

const STATUS_TONES = { good: 'neutral', usedUp: 'neutral', dueSoon: 'warning', expired: 'danger' } as const;

export function ItemRow({ item, today }: { item: Entity<'item'>; today: string }): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const saveQuantity = useSaveItemQuantity();
  const category = toCategoryOption(item.category);
  const status = getItemStatus(item, today);
  const statusText =
    status === 'usedUp'
      ? t('items.statuses.usedUp')
      : joinDetails([status === 'dueSoon' && t('items.statuses.dueSoon'), describeExpiry(item, today)]);
  const caption = joinDetails([
    formatQuantity({ value: item.qty, unit: item.unit }),
    category.label,
    item.openedAt && t('items.openedOn', { date: formatCalendarDate(item.openedAt, 'dayAndMonth') }),
  ]);
  return (
    <CareRow
      icon={category.icon}
      tone={status === 'good' ? category.tone : STATUS_TONES[status]}
      title={item.name}
      caption={caption}
      status={statusText ? <StatusLine tone={STATUS_TONES[status]} text={statusText} /> : null}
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
