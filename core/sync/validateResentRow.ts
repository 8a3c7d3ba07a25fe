import { z } from 'zod';
import type { InputDefinition, RuleContext } from '../entities/definition';
import { idField } from '../entities/fields';
import { ENTITY_POLICIES, type EntityType } from '../entities/registry';
import { ENTITY_DEFINITIONS } from '../entities/schemas';
import { assertElementPathLimit, elementKeyField, parseInput } from '../entities/validate';
import { AppError } from '../errors';
import { findKeyField } from './keyedLists';
import { parseElementPath } from './merge';
import { CREATION_STAMP, type RowData, type SyncRow } from './protocol';

const metadataSchema = z.object({
  authorId: idField,
  deleted: z.boolean().optional(),
  purged: z.literal(true).optional(),
});
const elementsSchema = z.array(z.unknown());
const entriesSchema = z.record(z.string(), z.unknown());

/** Checks elements one at a time, because concurrent additions can exceed the list's length limit. */
function parseElements(listSchema: z.ZodType, value: unknown, field: string): unknown[] {
  return parseInput(elementsSchema, value, field).flatMap((element) =>
    parseInput(listSchema, [element], field),
  );
}

/** Like `parseElements`, for an object. */
function parseEntries(objectSchema: z.ZodType, value: unknown, field: string): RowData {
  const entries = Object.entries(parseInput(entriesSchema, value, field)).flatMap(([key, entry]) =>
    Object.entries(parseInput(objectSchema, { [key]: entry }, field) as RowData),
  );
  return Object.fromEntries(entries);
}

function parseFields(type: EntityType, data: RowData, context: RuleContext): RowData {
  const definition: InputDefinition = ENTITY_DEFINITIONS[type];
  const { setFields = [], linkedFields = [], elementNames } = ENTITY_POLICIES[type];
  const fields: RowData = {};
  for (const [field, schema] of Object.entries(definition.schema.shape)) {
    const isMergedList = setFields.includes(field) || findKeyField(type, field) !== undefined;
    const parseValue = isMergedList && field in data ? parseElements : parseInput;
    const isMergedObject = field === elementNames?.field && Boolean(data[field]);
    const value = (isMergedObject ? parseEntries : parseValue)(schema, data[field], field);
    if (value !== undefined) fields[field] = value;
  }
  // Two valid edits can break a rule between unlinked fields, so only linked ones are checked together.
  for (const linked of linkedFields) {
    const linkedData = Object.fromEntries(linked.map((field) => [field, fields[field]]));
    const [violation] = definition.checkRules?.(linkedData, context) ?? [];
    if (violation) throw new AppError('invalid', `${violation.field}: ${violation.message}`);
  }
  return fields;
}

function isStampablePath(type: EntityType, data: RowData, path: string): boolean {
  const elementPath = parseElementPath(path);
  if (!elementPath) return path === CREATION_STAMP || Object.hasOwn(data, path);
  if (findKeyField(type, elementPath.field)) return elementKeyField.safeParse(elementPath.element).success;
  const { shape }: z.ZodObject = ENTITY_DEFINITIONS[type].schema;
  const { setFields = [] } = ENTITY_POLICIES[type];
  return (
    setFields.includes(elementPath.field) &&
    z.safeParse(shape[elementPath.field], [elementPath.element]).success
  );
}

/** Returns the cleaned row, with no stamp later than `context.now`. Throws an `AppError` to refuse it. */
export function validateResentRow(
  type: EntityType,
  row: SyncRow,
  context: RuleContext & { now: number },
): SyncRow {
  assertElementPathLimit(Object.keys(row.stamps));
  const metadata = parseInput(metadataSchema, row.data, 'data');
  const isErased = metadata.purged || (metadata.deleted && ENTITY_POLICIES[type].writer === 'server');
  const data = isErased
    ? { ...metadata, deleted: true }
    : { ...parseFields(type, row.data, context), ...metadata };
  const stamps: SyncRow['stamps'] = { [CREATION_STAMP]: 0 };
  for (const [path, stamp] of Object.entries(row.stamps)) {
    if (isStampablePath(type, data, path)) stamps[path] = Math.min(stamp, context.now);
  }
  return { ...row, data, stamps };
}
