import { CREATION_STAMP, type Mutation, type RowData, type SyncRow } from './protocol';

const ELEMENT_SEPARATOR = ':';

/** The path whose value adds (`true`) or removes (`false`) one element of a list field. */
export function createElementPath(field: string, element: string): string {
  return `${field}${ELEMENT_SEPARATOR}${element}`;
}

export function parseElementPath(path: string): { field: string; element: string } | undefined {
  const index = path.indexOf(ELEMENT_SEPARATOR);
  return index < 0 ? undefined : { field: path.slice(0, index), element: path.slice(index + 1) };
}

/** The stamp that a write to `path` must reach; 0 for a field that was never written. */
export function getFieldStamp(row: SyncRow, path: string): number {
  return row.stamps[path] ?? (path in row.data ? (row.stamps[CREATION_STAMP] ?? 0) : 0);
}

/** A stamp that beats everything the device has seen of the changed fields, whatever its clock says. */
export function createStamp(row: SyncRow | undefined, set: RowData, serverTimeEstimate: number): number {
  const knownStamps = row ? Object.keys(set).map((path) => getFieldStamp(row, path) + 1) : [];
  return Math.max(Math.round(serverTimeEstimate), 0, ...knownStamps);
}

function assignField(data: RowData, path: string, value: unknown): void {
  const elementPath = parseElementPath(path);
  if (!elementPath) {
    data[path] = value;
    return;
  }
  const { field, element } = elementPath;
  const elements: unknown[] = Array.isArray(data[field]) ? data[field] : [];
  if (!value) data[field] = elements.filter((existing) => existing !== element);
  else if (!elements.includes(element)) data[field] = [...elements, element];
}

/** Last write wins per field, and the later arrival wins a tie. A tombstone beats every stamp. */
export function mergeMutation(row: SyncRow | undefined, mutation: Mutation, authorId: string): SyncRow {
  if (!row) {
    const data: RowData = { authorId };
    for (const [path, value] of Object.entries(mutation.set)) assignField(data, path, value);
    return {
      space: mutation.space,
      id: mutation.row,
      type: mutation.type,
      version: 0,
      data,
      stamps: { [CREATION_STAMP]: mutation.at },
    };
  }
  if (row.data.purged) return row;
  const merged = { ...row, data: { ...row.data }, stamps: { ...row.stamps } };
  for (const [path, value] of Object.entries(mutation.set)) {
    if (mutation.at < getFieldStamp(row, path)) continue;
    assignField(merged.data, path, value);
    merged.stamps[path] = mutation.at;
  }
  return merged;
}
