import { toCalendarDate } from '@pawmanac/core/dates/calendarDate';
import { getEntryKey, type TimelineEntry } from './entries';

export interface TimelineItem {
  key: string;
  entry: TimelineEntry;
  /** The local date of the entry. */
  date: string;
  isFirstOfDay: boolean;
}

const itemByEntry = new WeakMap<TimelineEntry, TimelineItem>();

function getItem(entry: TimelineEntry, date: string, isFirstOfDay: boolean): TimelineItem {
  const cached = itemByEntry.get(entry);
  if (cached?.date === date && cached.isFirstOfDay === isFirstOfDay) return cached;
  const item = { key: getEntryKey(entry), entry, date, isFirstOfDay };
  itemByEntry.set(entry, item);
  return item;
}

/** An unchanged item keeps its identity, so that the list does not render its row again. */
export function toTimelineItems(entries: readonly TimelineEntry[]): TimelineItem[] {
  const items: TimelineItem[] = [];
  for (const entry of entries) {
    const date = toCalendarDate(entry.at);
    items.push(getItem(entry, date, date !== items.at(-1)?.date));
  }
  return items;
}

export function getItemKey({ key }: TimelineItem): string {
  return key;
}
