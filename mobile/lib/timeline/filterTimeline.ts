import { addCalendarDays, toLocalDate } from '@pawmanac/core/dates/calendarDate';
import { compareNewestFirst } from '@pawmanac/core/entities/history';
import { searchIndexes, type SearchIndex } from '@pawmanac/core/text/search';
import { addMonths } from 'date-fns/addMonths';
import type { RecordTypes } from '../records/recordTypes';
import { getCareKind, type TimelineEntry } from './entries';
import { getSearchIndex } from './searchIndex';

export interface TimelineFilter {
  petId: string | undefined;
  typeId: string | undefined;
  query: string;
  /** The local `YYYY-MM` while the calendar shows. */
  month: string | undefined;
  limit: number;
}

type EntryLists = readonly (readonly TimelineEntry[])[];

/** UTC instants; `end` is exclusive. */
interface InstantRange {
  start: string;
  end: string;
}

function getMonthRange(month: string): InstantRange {
  const firstDay = toLocalDate(`${month}-01`);
  return { start: firstDay.toISOString(), end: addMonths(firstDay, 1).toISOString() };
}

function overlapsRange(newestFirst: readonly TimelineEntry[], { start, end }: InstantRange): boolean {
  const newest = newestFirst[0];
  const oldest = newestFirst.at(-1);
  return newest !== undefined && oldest !== undefined && newest.at >= start && oldest.at < end;
}

function getFilterTypeId(entry: TimelineEntry): string {
  return entry.type === 'record' ? entry.typeId : getCareKind(entry);
}

function* iterateEntries(monthLists: EntryLists): Generator<TimelineEntry> {
  for (const entries of monthLists) yield* entries;
}

function* iterateIndexes(monthLists: EntryLists, types: RecordTypes): Generator<SearchIndex<TimelineEntry>> {
  for (const entries of monthLists) yield getSearchIndex(entries, types);
}

/** The first `limit` matching entries, in the order of `monthLists`; with a query, word-start matches lead. */
export function filterTimeline(
  monthLists: EntryLists,
  { petId, typeId, query, month, limit }: TimelineFilter,
  types: RecordTypes,
): TimelineEntry[] {
  const range = month === undefined ? undefined : getMonthRange(month);
  const lists = range ? monthLists.filter((entries) => overlapsRange(entries, range)) : monthLists;
  const candidates = query.trim()
    ? searchIndexes(iterateIndexes(lists, types), query)
    : iterateEntries(lists);
  const matches: TimelineEntry[] = [];
  for (const entry of candidates) {
    if (range && (entry.at < range.start || entry.at >= range.end)) continue;
    if (petId && entry.space !== petId) continue;
    if (typeId && getFilterTypeId(entry) !== typeId) continue;
    matches.push(entry);
    if (matches.length === limit) break;
  }
  return matches;
}

/** The `entries` of a local day, newest first. */
export function listDayEntries(entries: readonly TimelineEntry[], calendarDate: string): TimelineEntry[] {
  const start = toLocalDate(calendarDate).toISOString();
  const end = toLocalDate(addCalendarDays(calendarDate, 1)).toISOString();
  return entries.filter(({ at }) => at >= start && at < end).sort(compareNewestFirst);
}
