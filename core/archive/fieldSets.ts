import type { InputDefinition } from '../entities/definition';
import { ENTITY_POLICIES, ENTITY_TYPES, type EntityType } from '../entities/registry';
import { ENTITY_DEFINITIONS } from '../entities/schemas';
import { createElementPath, parseElementPath } from '../sync/merge';
import type { RowData, SyncRow } from '../sync/protocol';
import { diffFields } from '../sync/writes';

/** The server checks that these exist when another row refers to them. */
const REFERENCED_TYPES: EntityType[] = ['pet', 'recordType'];

/** Every entity type, in an order in which rows can be created. */
export const CREATION_ORDER: readonly EntityType[] = [...new Set([...REFERENCED_TYPES, ...ENTITY_TYPES])];

/** Disables the rules against future dates, which the server applies with its own clock. */
export const NO_DATE_LIMIT = { today: '9999-12-31' };

function expandSetFields(type: EntityType, fields: RowData): RowData {
  const expanded = { ...fields };
  for (const field of ENTITY_POLICIES[type].setFields ?? []) {
    const elements = fields[field];
    if (!Array.isArray(elements)) continue;
    expanded[field] = [];
    for (const element of elements) expanded[createElementPath(field, String(element))] = true;
  }
  return expanded;
}

function expandKeyedLists(type: EntityType, fields: RowData): RowData {
  const expanded = { ...fields };
  for (const { field } of ENTITY_POLICIES[type].keyedLists ?? []) {
    const emptyList = { [field]: [] };
    Object.assign(expanded, emptyList, diffFields(type, emptyList, { [field]: fields[field] }));
  }
  return expanded;
}

function pickFields(fields: RowData, isPicked: (path: string) => boolean): RowData {
  return Object.fromEntries(Object.entries(fields).filter(([path]) => isPicked(path)));
}

/**
 * The field sets that create a row with `fields`, in order. A row merged from concurrent edits can hold
 * what no single mutation may (ten photos, or dates out of order), so it is rebuilt by several.
 */
export function listCreationSets(type: EntityType, fields: RowData): RowData[] {
  const definition: InputDefinition = ENTITY_DEFINITIONS[type];
  const { linkedFields = [] } = ENTITY_POLICIES[type];
  const expanded = expandKeyedLists(type, expandSetFields(type, fields));
  const deferredGroups = (definition.checkRules?.(expanded, NO_DATE_LIMIT) ?? []).map(
    ({ field }) => linkedFields.find((group) => group.includes(field)) ?? [field],
  );
  if (deferredGroups.length === 0) return [expanded];
  return [
    pickFields(expanded, (path) => !deferredGroups.flat().includes(path)),
    ...deferredGroups.map((group) => pickFields(expanded, (path) => group.includes(path))),
  ];
}

function hasEverHeld(row: SyncRow, path: string): boolean {
  if (path in row.data || path in row.stamps) return true;
  const elementPath = parseElementPath(path);
  return elementPath !== undefined && [row.data[elementPath.field]].flat().includes(elementPath.element);
}

/** The fields and list elements that `existing` has never held. Writing them overwrites no edit. */
export function pickMissingFields(type: EntityType, fields: RowData, existing: SyncRow): RowData {
  return pickFields(expandSetFields(type, fields), (path) => !hasEverHeld(existing, path));
}
