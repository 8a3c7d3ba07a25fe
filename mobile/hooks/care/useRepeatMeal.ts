import type { Entity } from '@pawmanac/core/entities/entity';
import { buildCreate, buildDelete, type EntityRef } from '@pawmanac/core/sync/writes';
import { useTranslation } from 'react-i18next';
import { playTapFeedback } from '@/services/haptics/playTapFeedback';
import { useUndoToast } from '../useUndoToast';
import { useWrites } from '../useWrites';
import { useSingleTap } from './useSingleTap';

/** Returns a function that logs the same food and amount now, with Undo. */
export function useRepeatMeal({ space, food, grams }: Entity<'feedLog'>): () => void {
  const { t } = useTranslation();
  const { createId, trySaveWrites } = useWrites();
  const showUndoToast = useUndoToast();

  async function repeatMeal(): Promise<void> {
    playTapFeedback();
    const ref: EntityRef<'feedLog'> = { type: 'feedLog', space, id: createId() };
    if (!(await trySaveWrites([buildCreate(ref, { food, grams, at: new Date().toISOString() })]))) return;
    showUndoToast(t('feedLogs.saved'), [buildDelete(ref)]);
  }

  return useSingleTap(() => void repeatMeal());
}
