import { useEffect } from 'react';
import type { RecordTypes } from '@/lib/records/recordTypes';
import { indexNextMonths } from '@/lib/timeline/searchIndex';
import { selectTimelineLists } from '@/redux/selectors/timeline';
import { useSession } from '../useSession';

const ENTRIES_PER_TASK = 1000;
const TASK_INTERVAL_MS = 20;
const DELAY_AFTER_CHANGE_MS = 200;

/** Indexes the timeline in the background. A search that comes sooner indexes the remaining months itself. */
export function useSearchIndexing(types: RecordTypes): void {
  const { store } = useSession();
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function scheduleTask(delayMs: number): void {
      clearTimeout(timer);
      timer = setTimeout(() => {
        const entryCount = indexNextMonths(selectTimelineLists(store.getState()), types, ENTRIES_PER_TASK);
        if (entryCount > 0) scheduleTask(TASK_INTERVAL_MS);
      }, delayMs);
    }
    scheduleTask(TASK_INTERVAL_MS);
    const unsubscribe = store.subscribe(() => scheduleTask(DELAY_AFTER_CHANGE_MS));
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, [store, types]);
}
