import { waitForDelay } from '@pawmanac/core/async';
import { useEffect } from 'react';
import { useStoreSelector } from '@/hooks/useSession';
import type { RecordTypes } from '@/lib/records/recordTypes';
import type { TimelineEntry } from '@/lib/timeline/entries';
import { getSearchIndex, hasSearchIndex } from '@/lib/timeline/searchIndex';
import type { MonthLists } from '@/redux/selectors/entities';
import { selectTimelineLists } from '@/redux/selectors/timeline';

const ENTRIES_PER_TASK = 1000;
const TASK_INTERVAL_MS = 20;

async function buildIndexes(
  monthLists: MonthLists<TimelineEntry>,
  types: RecordTypes,
  signal: AbortSignal,
): Promise<void> {
  let taskEntryCount = ENTRIES_PER_TASK;
  for (const entries of monthLists.filter((list) => !hasSearchIndex(list, types))) {
    if (taskEntryCount >= ENTRIES_PER_TASK) {
      await waitForDelay(TASK_INTERVAL_MS, signal);
      if (signal.aborted) return;
      taskEntryCount = 0;
    }
    getSearchIndex(entries, types);
    taskEntryCount += entries.length;
  }
}

/** Indexes the timeline in the background. A search that comes sooner indexes the remaining months itself. */
export function SearchIndexer({ types }: { types: RecordTypes }): null {
  const monthLists = useStoreSelector(selectTimelineLists);
  useEffect(() => {
    const controller = new AbortController();
    void buildIndexes(monthLists, types, controller.signal);
    return () => controller.abort();
  }, [monthLists, types]);
  return null;
}
