import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '@/lib/format';
import { Button } from '../ui/Button';

const INITIAL_ITEM_COUNT = 5;
const PAGE_ITEM_COUNT = 50;

interface ExpandableListProps<Item> {
  items: readonly Item[];
  initialCount?: number;
  /** Must return an element with a key. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** The first few of `items`, and a button that shows more. */
export function ExpandableList<Item>({
  items,
  initialCount = INITIAL_ITEM_COUNT,
  renderItem,
}: ExpandableListProps<Item>): ReactNode {
  const { t } = useTranslation();
  const [pageCount, setPageCount] = useState(0);
  const shownCount = initialCount + pageCount * PAGE_ITEM_COUNT;
  return (
    <>
      {items.slice(0, shownCount).map(renderItem)}
      {items.length > shownCount && (
        <Button
          variant="plain"
          label={t('spreadsheets.preview.showMore', { rowCount: formatNumber(items.length - shownCount) })}
          onPress={() => setPageCount(pageCount + 1)}
          isCompact
        />
      )}
    </>
  );
}
