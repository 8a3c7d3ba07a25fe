import { z } from 'zod';
import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { findKeyField, getElementKey, type ElementEdit, type KeyedElement } from '../sync/keyedLists';
import { parseElementPath, type ElementPath } from '../sync/merge';
import type { RowData } from '../sync/protocol';
import type { InputDefinition, RuleContext } from './definition';
import { ENTITY_POLICIES, type EntityType } from './registry';
import { ENTITY_DEFINITIONS } from './schemas';

const flagField = z.boolean();
const elementEditSchema = z.object({ index: z.int().min(0), element: z.unknown() }).nullable();
export const elementKeyField = z.string().regex(/^[\da-f-]{36}\.\d{1,4}$/, 'must be <UUID>.<ordinal>');

/** Parses `input`, or throws an `invalid` error that names each bad field. */
export function parseInput<Output>(
  schema: z.core.$ZodType<Output>,
  input: unknown,
  fieldName?: string,
): Output {
  const result = z.safeParse(schema, input);
  if (result.success) return result.data;
  const descriptions = result.error.issues.slice(0, 5).map((issue) => {
    const path = fieldName ? [fieldName, ...issue.path] : issue.path;
    return `${path.map(String).join('.') || 'body'}: ${issue.message}`;
  });
  throw new AppError('invalid', descriptions.join('; '));
}

function parseElementEdit(
  listSchema: z.core.$ZodType,
  { field, element: key }: ElementPath,
  keyField: string,
  value: unknown,
): ElementEdit {
  parseInput(elementKeyField, key, field);
  const edit = parseInput(elementEditSchema, value, field);
  if (!edit) return null;
  const [element] = parseInput(listSchema, [edit.element], field) as [KeyedElement];
  if (getElementKey(element, keyField) !== key)
    throw new AppError(
      'invalid',
      `${field}: key ${key} does not match the element's ${keyField} and ordinal`,
    );
  return { index: edit.index, element };
}

function parseField(type: EntityType, path: string, value: unknown): unknown {
  const { shape }: z.ZodObject = ENTITY_DEFINITIONS[type].schema;
  if (path === 'deleted') return parseInput(flagField, value, path);
  if (Object.hasOwn(shape, path)) return parseInput(shape[path], value, path);
  const elementPath = parseElementPath(path);
  const keyField = elementPath && findKeyField(type, elementPath.field);
  if (keyField) return parseElementEdit(shape[elementPath.field], elementPath, keyField, value);
  if (!elementPath || !ENTITY_POLICIES[type].setFields?.includes(elementPath.field)) {
    throw new AppError('invalid', `${path}: not a writable field of ${type}`);
  }
  parseInput(shape[elementPath.field], [elementPath.element], elementPath.field);
  return parseInput(flagField, value, path);
}

function assertLinkedFieldsComplete(type: EntityType, fields: RowData): void {
  for (const linkedFields of ENTITY_POLICIES[type].linkedFields ?? []) {
    const missingFields = linkedFields.filter((field) => !(field in fields));
    if (missingFields.length > 0 && missingFields.length < linkedFields.length) {
      throw new AppError(
        'invalid',
        `${missingFields.join(', ')}: ${linkedFields.join(', ')} must be set together`,
      );
    }
  }
}

/** Merging costs time for each element that a row has ever held, so their number is bounded. */
export function assertElementPathLimit(paths: readonly string[], storedPaths: readonly string[] = []): void {
  if (paths.length + storedPaths.length <= LIMITS.editedElements) return;
  if (new Set([...paths, ...storedPaths].filter(parseElementPath)).size > LIMITS.editedElements)
    throw new AppError('limit_exceeded', `a row is limited to ${LIMITS.editedElements} edited list elements`);
}

/** Returns the cleaned fields of one mutation, with defaults filled in when it creates the row. */
export function validateFields(
  type: EntityType,
  input: RowData,
  context: RuleContext & { isCreate: boolean },
): RowData {
  const definition: InputDefinition = ENTITY_DEFINITIONS[type];
  const paths = new Set([
    ...(context.isCreate ? Object.keys(definition.schema.shape) : []),
    ...Object.keys(input),
  ]);
  const fields: RowData = {};
  for (const path of paths) {
    const value = parseField(type, path, input[path]);
    if (value !== undefined) fields[path] = value;
  }
  if (!context.isCreate) assertLinkedFieldsComplete(type, fields);
  const [violation] = definition.checkRules?.(fields, context) ?? [];
  if (violation) throw new AppError('invalid', `${violation.field}: ${violation.message}`);
  return fields;
}
