import type { Entity } from '@pawmanac/core/entities/entity';
import { buildCreate, buildDelete, type EntityRef } from '@pawmanac/core/sync/writes';
import { useTranslation } from 'react-i18next';
import { playTapFeedback } from '@/services/haptics/playTapFeedback';
import { useOverlays } from '../useOverlays';
import { useWrites } from '../useWrites';
import { useSingleTap } from './useSingleTap';

/** Returns a function that logs the same food and amount now, with Undo. */
export function useRepeatMeal({ space, food, grams }: Entity<'feedLog'>): () => void {
  const { t } = useTranslation();
  const { createId, trySaveWrites } = useWrites();
  const { showToast } = useOverlays();

  async function repeatMeal(): Promise<void> {
    playTapFeedback();
    const ref: EntityRef<'feedLog'> = { type: 'feedLog', space, id: createId() };
    if (!(await trySaveWrites([buildCreate(ref, { food, grams, at: new Date().toISOString() })]))) return;
    showToast({
      message: t('feedLogs.saved'),
      action: { label: t('actions.undo'), onPress: () => void trySaveWrites([buildDelete(ref)]) },
    });
  }

  return useSingleTap(() => void repeatMeal());
}
