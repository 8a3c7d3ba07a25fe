import { CATALOG_SCHEMAS, type CatalogData, type CatalogItem } from '@pawmanac/core/catalogs/schemas';
import type { z } from 'zod';
import type { Stores } from '../../db/stores';
import type { TableDefinition } from './definitions';
import { formatCells, parseCell, type Cells, type Field } from './fields';

type ItemData = CatalogData<TableDefinition['name']>;
export type Item = CatalogItem<TableDefinition['name']>;

/** A sentence for each refused field, by the field's name. */
export type Problems = Record<string, string>;
type ParsedItem = { ok: true; data: ItemData } | { ok: false; problems: Problems };

function describeIssue(issue: z.core.$ZodIssue, field: Field | undefined, text: string | undefined): string {
  if (issue.code === 'custom') return `This ${issue.message}.`;
  if (!text) return field?.options ? 'Choose an option.' : 'Fill this in.';
  if (field?.options) return `Choose from: ${field.options.join(', ')}.`;
  if (field?.kind === 'flag') return 'Enter yes or no.';
  if (field?.kind === 'date') return 'Enter a date as YYYY-MM-DD.';
  if (field?.kind === 'number' && issue.code === 'invalid_type') return 'Enter a number, like 4.25.';
  if (issue.code === 'too_big' && issue.origin === 'string')
    return `Use at most ${issue.maximum} characters.`;
  return `${issue.message}.`;
}

/** A field without a cell keeps its value in `existing`; an empty cell gets the schema's default. */
export function parseItem({ name, fields }: TableDefinition, cells: Cells, existing?: Item): ParsedItem {
  const input: Record<string, unknown> = { ...existing };
  for (const field of fields) {
    const text = cells[field.name];
    if (text !== undefined) input[field.name] = parseCell(field, text);
  }
  const result = CATALOG_SCHEMAS[name].safeParse(input);
  if (result.success) return { ok: true, data: result.data };
  const problems: Problems = {};
  for (const issue of result.error.issues) {
    const fieldName = String(issue.path[0]);
    problems[fieldName] ??= describeIssue(
      issue,
      fields.find((field) => field.name === fieldName),
      cells[fieldName],
    );
  }
  return { ok: false, problems };
}

function listKeyFields({ fields }: TableDefinition): Field[] {
  return fields.filter(({ isKey }) => isKey);
}

/** Equal for two items whose key fields differ only in case. */
export function getItemKey(table: TableDefinition, item: ItemData): string {
  return JSON.stringify(formatCells(listKeyFields(table), item)).toLowerCase();
}

export function describeItem(table: TableDefinition, item: ItemData): string {
  return Object.values(formatCells(listKeyFields(table), item))
    .filter(Boolean)
    .join(' ');
}

export function listUniqueLines({ fields }: TableDefinition, item: ItemData): string[] {
  const cells = formatCells(
    fields.filter(({ hasUniqueLines }) => hasUniqueLines),
    item,
  );
  return Object.values(cells)
    .flatMap((text) => text.split('\n'))
    .filter(Boolean);
}

/** Why `item` and `other` cannot both be in the table, or undefined if they can. */
export function describeConflict(table: TableDefinition, item: Item, other: Item): string | undefined {
  if (item.id === other.id) return undefined;
  if (getItemKey(table, item) === getItemKey(table, other))
    return `This ${table.itemName} is already in the list.`;
  const otherLines = listUniqueLines(table, other);
  const sharedLine = listUniqueLines(table, item).find((line) => otherLines.includes(line));
  return sharedLine && `${sharedLine} already belongs to ${describeItem(table, other)}.`;
}

/** Inserts `items`, replacing those with the same id. Call it in a transaction. */
export async function replaceItems(
  { catalogs }: Stores,
  { name }: TableDefinition,
  items: Item[],
): Promise<void> {
  await catalogs.deleteItems(
    name,
    items.map(({ id }) => id),
  );
  await catalogs.insertItems(name, items);
}

/** Returns the table's items, which no other writer can change until the transaction ends. */
export async function lockItems({ admin, catalogs }: Stores, { name }: TableDefinition): Promise<Item[]> {
  await admin.lockCatalog(name);
  return catalogs.listItems(name);
}
