import { groupBy, listUnique } from '../collections';
import { diffKeyedLists, findKeyField, type KeyedElement } from './keyedLists';
import { getFieldStamp, mergeMutation, parseElementPath } from './merge';
import { CREATION_STAMP, type RowData, type SyncRow } from './protocol';

function getPathValue({ type, data }: SyncRow, path: string): unknown {
  const elementPath = parseElementPath(path);
  if (!elementPath) return data[path];
  const elements = data[elementPath.field];
  const keyField = findKeyField(type, elementPath.field);
  if (keyField)
    return diffKeyedLists([], elements as KeyedElement[], keyField).get(elementPath.element) ?? null;
  return Array.isArray(elements) && elements.includes(elementPath.element);
}

/**
 * Replays on `stored` the edits of `resent` that have a newer stamp and that `isAllowed` accepts.
 * Returns `stored` itself if there are none.
 */
export function mergeRows(
  stored: SyncRow,
  resent: SyncRow,
  isAllowed: (before: RowData, after: RowData) => boolean,
): SyncRow {
  const newerPaths = listUnique([...Object.keys(resent.data), ...Object.keys(resent.stamps)])
    .filter((path) => path !== CREATION_STAMP && path !== 'authorId')
    .filter((path) => getFieldStamp(resent, path) > getFieldStamp(stored, path));
  // The paths that share a stamp were one edit, so linked fields stay together.
  const edits = [...groupBy(newerPaths, (path) => getFieldStamp(resent, path))];

  let merged = stored;
  for (const [at, paths] of edits.sort(([left], [right]) => left - right)) {
    const set = Object.fromEntries(paths.map((path) => [path, getPathValue(resent, path)]));
    const { id, space, type } = stored;
    const edited = mergeMutation(merged, { id, space, type, row: id, at, set }, String(stored.data.authorId));
    if (isAllowed(merged.data, edited.data)) merged = edited;
  }
  return merged;
}
