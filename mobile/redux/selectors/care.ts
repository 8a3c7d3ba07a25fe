import { buildAgenda } from '@pawmanac/core/care/agenda';
import type { CareState } from '@pawmanac/core/care/careState';
import type { Completion, CompletionBatches } from '@pawmanac/core/care/completions';
import { compareStrings } from '@pawmanac/core/collections';
import { createSelectorCreator, lruMemoize } from '@reduxjs/toolkit';
import { DELETED_BUCKET, type TypeBuckets } from '../diarySlice';
import type { RootState } from '../store';
import { selectEntities, selectPets } from './entities';
import { selectIsHistoryComplete, selectIsOffline } from './sync';

/** The default cache would keep one result for every minute that the app has been open. */
const createSingleEntrySelector = createSelectorCreator({ memoize: lruMemoize, argsMemoize: lruMemoize });

function listMonthBuckets(buckets: TypeBuckets[string]): CompletionBatches {
  return Object.entries(buckets)
    .filter(([bucket]) => bucket !== DELETED_BUCKET)
    .sort(([leftMonth], [rightMonth]) => compareStrings(rightMonth, leftMonth))
    .map(([, completions]) => completions as readonly Completion[]);
}

/** False while a completion that has not loaded yet could make a task look due. */
export function selectIsCareLoaded(state: RootState): boolean {
  return selectIsHistoryComplete(state) || (state.diary.isHistoryLoaded && selectIsOffline(state));
}

export const selectCareState = createSingleEntrySelector(
  [
    (state: RootState) => selectEntities(state, 'medicine'),
    (state: RootState) => selectEntities(state, 'reminder'),
    (state: RootState) => selectEntities(state, 'item'),
    (state: RootState) => selectEntities(state, 'snooze'),
    (state: RootState) => selectEntities(state, 'mute'),
    (state: RootState) => selectPets(state),
    (_state: RootState, timeZone: string) => timeZone,
    (state: RootState) => state.diary.buckets.completion,
  ],
  (medicines, reminders, items, snoozes, mutes, pets, timeZone, completionBuckets = {}): CareState => ({
    tasks: [...medicines, ...reminders, ...items],
    pets,
    snoozes,
    mutes,
    timeZone,
    completions: Object.fromEntries(
      Object.entries(completionBuckets).map(([space, buckets]) => [space, listMonthBuckets(buckets)]),
    ),
  }),
);

export const selectAgenda = createSingleEntrySelector(
  [
    (state: RootState, timeZone: string) => selectCareState(state, timeZone),
    (_state: RootState, _timeZone: string, now: number) => now,
  ],
  buildAgenda,
);
