import type { Write } from '@pawmanac/core/sync/protocol';
import { useTranslation } from 'react-i18next';
import { useOverlays } from './useOverlays';
import { useWrites } from './useWrites';

/** Returns a function that shows `message` with an Undo action that saves `undoWrites`. */
export function useUndoToast(): (message: string, undoWrites: readonly Write[]) => void {
  const { t } = useTranslation();
  const { showToast } = useOverlays();
  const { trySaveWrites } = useWrites();
  return (message, undoWrites) =>
    showToast({
      message,
      action: { label: t('actions.undo'), onPress: () => void trySaveWrites(undoWrites, { isAtomic: true }) },
    });
}
