import { ENTITY_POLICIES, isEntityType } from '../entities/registry';
import { applyElementEdits, findKeyField, type ElementEdit, type KeyedElement } from './keyedLists';
import { CREATION_STAMP, type Mutation, type RowData, type SyncRow } from './protocol';

const ELEMENT_SEPARATOR = ':';

export interface ElementPath {
  field: string;
  /** The element itself in a set field, and its key in a keyed list. */
  element: string;
}

/** The path of one element of a list. Its value is a membership flag in a set field, else an `ElementEdit`. */
export function createElementPath(field: string, element: string): string {
  return `${field}${ELEMENT_SEPARATOR}${element}`;
}

export function parseElementPath(path: string): ElementPath | undefined {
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

function assignFields(type: string, data: RowData, entries: readonly [string, unknown][]): void {
  // The edits of a keyed list are applied together, because each index refers to the edited list.
  const listEdits = new Map<string, { keyField: string; editByKey: Map<string, ElementEdit> }>();
  for (const [path, value] of entries) {
    const elementPath = parseElementPath(path);
    const keyField = elementPath && findKeyField(type, elementPath.field);
    if (!keyField) {
      assignField(data, path, value);
      continue;
    }
    const edits = listEdits.get(elementPath.field) ?? { keyField, editByKey: new Map<string, ElementEdit>() };
    edits.editByKey.set(elementPath.element, value as ElementEdit);
    listEdits.set(elementPath.field, edits);
  }
  for (const [field, { keyField, editByKey }] of listEdits)
    data[field] = applyElementEdits((data[field] ?? []) as KeyedElement[], editByKey, keyField);
}

/** Gives `merged` the names that the losing side has for its elements. */
function mergeElementNames(merged: SyncRow, stored: RowData, written: RowData): void {
  const elementNames = isEntityType(merged.type) ? ENTITY_POLICIES[merged.type].elementNames : undefined;
  if (!elementNames || !(elementNames.field in written)) return;
  const { field, setField } = elementNames;
  const elements = (merged.data[setField] ?? []) as string[];
  const entries = [stored, written, merged.data]
    .flatMap((data) => Object.entries(data[field] ?? {}))
    .filter(([element]) => elements.includes(element));
  merged.data[field] = entries.length > 0 ? Object.fromEntries(entries) : null;
}

/** Last write wins per field, and the later arrival wins a tie. A tombstone beats every stamp. */
export function mergeMutation(row: SyncRow | undefined, mutation: Mutation, authorId: string): SyncRow {
  if (!row) {
    const data: RowData = { authorId };
    assignFields(mutation.type, data, Object.entries(mutation.set));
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
  const newerEntries = Object.entries(mutation.set).filter(
    ([path]) => mutation.at >= getFieldStamp(row, path),
  );
  assignFields(row.type, merged.data, newerEntries);
  mergeElementNames(merged, row.data, mutation.set);
  for (const [path] of newerEntries) merged.stamps[path] = mutation.at;
  return merged;
}
