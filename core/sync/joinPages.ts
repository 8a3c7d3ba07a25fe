import { getRowKey, type PullReply, type SyncRow } from './protocol';

/** One page with the effect of storing `earlierPages` in order and then `lastPage`. */
export function joinPages<Page extends PullReply>(earlierPages: readonly Page[], lastPage: Page): Page {
  const pages = [...earlierPages, lastPage];
  const rowByKey = new Map<string, SyncRow>();
  for (const { rows, removed } of pages) {
    for (const space of removed) {
      for (const [rowKey, row] of rowByKey) if (row.space === space) rowByKey.delete(rowKey);
    }
    for (const row of rows) rowByKey.set(getRowKey(row.space, row.id), row);
  }
  return { ...lastPage, rows: [...rowByKey.values()], removed: pages.flatMap(({ removed }) => removed) };
}
