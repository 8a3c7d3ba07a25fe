import { getItemStatus, sortItems, type ItemStatus } from '@pawmanac/core/care/items';
import { listUnique } from '@pawmanac/core/collections';
import { normalizeText, searchItems } from '@pawmanac/core/text/search';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useArePetsLoading } from '@/hooks/pets/usePetActions';
import { useToday } from '@/hooks/useClock';
import { useEntities } from '@/hooks/useEntities';
import { useOverlays } from '@/hooks/useOverlays';
import { toCategoryOption } from '@/lib/care/itemDisplay';
import { PageList } from '../../lists/PageList';
import { ChipFilter } from '../../ui/Chip';
import { EmptyNotice } from '../../ui/EmptyNotice';
import { SearchInput } from '../../ui/Input';
import { LoadingRows } from '../../ui/LoadingRows';
import { StackPage } from '../../ui/Page';
import { RoundButton } from '../../ui/RoundButton';
import { Segments } from '../../ui/Segments';
import { ItemRow } from './ItemRow';

interface ItemFilter {
  query: string;
  status?: ItemStatus;
  category?: string;
}

const NO_FILTER: ItemFilter = { query: '' };
const FILTER_STATUSES = ['dueSoon', 'expired', 'usedUp'] as const;

export function ItemsView(): ReactNode {
  const { t } = useTranslation();
  const { openSheet } = useOverlays();
  const today = useToday();
  const isFirstSync = useArePetsLoading();
  const items = useEntities('item');
  const [filter, setFilter] = useState(NO_FILTER);
  const sortedItems = useMemo(() => sortItems(items), [items]);

  const categoryOptions = listUnique(items.map(({ category }) => category))
    .map(toCategoryOption)
    .sort((left, right) => left.label.localeCompare(right.label));
  const labelByCategory = new Map(categoryOptions.map(({ value, label }) => [value, label]));
  const visibleItems = searchItems(sortedItems, filter.query, ({ name, category }) =>
    normalizeText(`${name} ${labelByCategory.get(category)}`),
  )
    .filter((item) => filter.category === undefined || item.category === filter.category)
    .filter((item) => filter.status === undefined || getItemStatus(item, today) === filter.status);

  const header = items.length > 0 && (
    <>
      <SearchInput
        label={t('items.search')}
        value={filter.query}
        onChange={(query) => setFilter({ ...filter, query })}
      />
      <Segments<ItemStatus | undefined>
        label={t('items.status')}
        value={filter.status}
        onChange={(status) => setFilter({ ...filter, status })}
        options={[
          { value: undefined, label: t('labels.all') },
          ...FILTER_STATUSES.map((value) => ({ value, label: t(`items.statuses.${value}`) })),
        ]}
      />
      <ChipFilter
        label={t('items.category')}
        value={filter.category}
        onChange={(category) => setFilter({ ...filter, category })}
        options={[{ value: undefined, label: t('items.allCategories') }, ...categoryOptions]}
      />
    </>
  );
  const emptyNotice =
    items.length === 0 ? (
      <EmptyNotice icon="package-variant" title={t('items.emptyTitle')} message={t('items.emptyMessage')} />
    ) : (
      <EmptyNotice
        icon="magnify"
        title={t('items.noMatchTitle')}
        message={t('items.noMatchMessage')}
        action={{ label: t('records.clearFilters'), onPress: () => setFilter(NO_FILTER) }}
      />
    );

  return (
    <StackPage title={t('items.title')}>
      <PageList
        items={visibleItems}
        getKey={({ id }) => id}
        renderRow={(item) => <ItemRow item={item} today={today} />}
        header={header}
        emptyNotice={isFirstSync ? <LoadingRows /> : emptyNotice}
      />
      <RoundButton
        variant="floating"
        icon="add"
        label={t('items.add')}
        onPress={() => openSheet('item', {})}
      />
    </StackPage>
  );
}
