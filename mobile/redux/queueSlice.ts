import type { UnknownAction } from '@reduxjs/toolkit';
import { diaryChanged, type DiaryChange } from './actions';

type QueueState = Pick<DiaryChange, 'pending' | 'refusals' | 'uploads'>;

const INITIAL_STATE: QueueState = { pending: [], refusals: [], uploads: [] };

/** A plain reducer, because an import can queue 100,000 entries for Immer to walk. */
export function reduceQueue(state: QueueState = INITIAL_STATE, action: UnknownAction): QueueState {
  if (!diaryChanged.match(action)) return state;
  const { pending, refusals, uploads } = action.payload;
  return { pending, refusals, uploads };
}
