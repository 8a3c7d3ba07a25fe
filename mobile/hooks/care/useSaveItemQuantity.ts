import type { Entity } from '@pawmanac/core/entities/entity';
import { buildEdit } from '@pawmanac/core/sync/writes';
import { useTranslation } from 'react-i18next';
import { formatQuantity } from '@/lib/format';
import { useUndoToast } from '../useUndoToast';
import { useWrites } from '../useWrites';

/** Returns a function that sets an item's quantity, with Undo. */
export function useSaveItemQuantity(): (item: Entity<'item'>, qty: number) => Promise<void> {
  const { t } = useTranslation();
  const { trySaveWrites } = useWrites();
  const showUndoToast = useUndoToast();
  return async (item, qty) => {
    if (!(await trySaveWrites([buildEdit(item, { qty })]))) return;
    const undoWrite = buildEdit({ ...item, qty }, { qty: item.qty });
    showUndoToast(
      qty === 0
        ? t('items.usedUpMessage', { name: item.name })
        : t('items.remainingMessage', {
            name: item.name,
            quantity: formatQuantity({ value: qty, unit: item.unit }),
          }),
      [undoWrite],
    );
  };
}
