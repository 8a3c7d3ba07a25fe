import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { TimelineEntry } from '@/lib/timeline/entries';
import type { RootState } from '../store';
import { selectMonthLists, type MonthLists } from './entities';

/** The month lists of records, then of completions, then of feed logs. */
export const selectTimelineLists = createSelector(
  [
    (state: RootState) => selectMonthLists(state, 'record'),
    (state: RootState) => selectMonthLists(state, 'completion'),
    (state: RootState) => selectMonthLists(state, 'feedLog'),
  ],
  (records, completions, feedLogs): MonthLists<TimelineEntry> => [...records, ...completions, ...feedLogs],
  { memoize: lruMemoize },
);
