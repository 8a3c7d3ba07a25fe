import { createSearchIndex, type SearchIndex } from '@pawmanac/core/text/search';
import { formatRecordValue } from '../records/display';
import type { RecordTypes } from '../records/recordTypes';
import type { TimelineEntry } from './entries';

/** Keyed by a month's list, which keeps its identity until one of its entries changes. */
const cache = new WeakMap<
  readonly TimelineEntry[],
  { types: RecordTypes; index: SearchIndex<TimelineEntry> }
>();

function getSearchText(entry: TimelineEntry, { getType }: RecordTypes): string {
  if (entry.type === 'feedLog') return entry.food;
  if (entry.type === 'completion') return `${entry.title} ${entry.dose}`;
  const type = getType(entry.typeId);
  const value = entry.excretion ? formatRecordValue(entry, type) : entry.value;
  const documentNames = entry.documentNames ? Object.values(entry.documentNames).join(' ') : '';
  return `${type.name} ${entry.text} ${value ?? ''} ${documentNames}`;
}

export function getSearchIndex(
  entries: readonly TimelineEntry[],
  types: RecordTypes,
): SearchIndex<TimelineEntry> {
  const cached = cache.get(entries);
  if (cached?.types === types) return cached.index;
  const index = createSearchIndex(entries, (entry) => getSearchText(entry, types));
  cache.set(entries, { types, index });
  return index;
}

/** Indexes unindexed months until `minEntryCount` entries are done, and returns the number of entries indexed. */
export function indexNextMonths(
  monthLists: readonly (readonly TimelineEntry[])[],
  types: RecordTypes,
  minEntryCount: number,
): number {
  let entryCount = 0;
  for (const entries of monthLists.filter((list) => cache.get(list)?.types !== types)) {
    getSearchIndex(entries, types);
    entryCount += entries.length;
    if (entryCount >= minEntryCount) break;
  }
  return entryCount;
}
