import { randomUUID } from 'node:crypto';
import { isJsonEqual } from '@pawmanac/core/collections';
import { findColumnIndex } from '@pawmanac/core/csv/headers';
import { readTable, type Table, type TableRow } from '@pawmanac/core/csv/readTable';
import type { TableDefinition } from './definitions';
import type { Cells, Field } from './fields';
import { describeConflict, getItemKey, listUniqueLines, parseItem, type Item, type Problems } from './items';

interface ImportPlan {
  changes: { lineNumber: number; item: Item; isNew: boolean }[];
  errors: { lineNumber: number; message: string }[];
  unchangedCount: number;
  ignoredColumns: string[];
}

type MatchedRow =
  { ok: true; key: string; item: Item; existing: Item | undefined } | { ok: false; problems: Problems };

function findField({ fields }: TableDefinition, columnName: string): Field | undefined {
  return fields.find(({ name, label }) => findColumnIndex([name, label], columnName) >= 0);
}

/** Throws a `TableError` if `csv` is not a table. */
export function readCatalogTable(table: TableDefinition, csv: Uint8Array): Table {
  return readTable(csv, (columnName) => findField(table, columnName) !== undefined);
}

/** Parses twice: once for the key, then over the item with that key, whose other fields are kept. */
function matchRow(table: TableDefinition, cells: Cells, itemsByKey: ReadonlyMap<string, Item>): MatchedRow {
  const parsed = parseItem(table, cells);
  if (!parsed.ok) return parsed;
  const key = getItemKey(table, parsed.data);
  const existing = itemsByKey.get(key);
  const merged = existing ? parseItem(table, cells, existing) : parsed;
  return merged.ok
    ? { ok: true, key, existing, item: { ...merged.data, id: existing?.id ?? randomUUID() } }
    : merged;
}

/** What importing `csv` would do to `items`. */
export function planImport(table: TableDefinition, csv: Uint8Array, items: readonly Item[]): ImportPlan {
  const { header, rows } = readCatalogTable(table, csv);
  const columnFields = header.map((columnName) => findField(table, columnName));
  const itemsByKey = new Map(items.map((item) => [getItemKey(table, item), item]));
  const itemsByUniqueLine = new Map(
    items.flatMap((item) => listUniqueLines(table, item).map((line) => [line, item] as const)),
  );
  const lineNumbersByKey = new Map<string, number>();
  const plan: ImportPlan = {
    changes: [],
    errors: [],
    unchangedCount: 0,
    ignoredColumns: header.filter((_name, index) => !columnFields[index]),
  };

  /** Adds the row to the plan, or returns why it must be skipped. */
  function planRow({ lineNumber, cells }: TableRow): string | undefined {
    if (cells.length > header.length) return 'This row has more cells than the header.';
    const namedCells = columnFields.flatMap((field, index) =>
      field ? [[field.name, cells[index] ?? '']] : [],
    );
    const row = matchRow(table, Object.fromEntries(namedCells), itemsByKey);
    if (!row.ok)
      return Object.entries(row.problems)
        .map(([name, problem]) => `${name}: ${problem}`)
        .join(' ');

    const { key, item, existing } = row;
    if (lineNumbersByKey.has(key))
      return `This is the same ${table.itemName} as on line ${lineNumbersByKey.get(key)}.`;
    const uniqueLines = listUniqueLines(table, item);
    const otherItems = uniqueLines.flatMap((line) => itemsByUniqueLine.get(line) ?? []);
    const conflict = otherItems.map((other) => describeConflict(table, item, other)).find(Boolean);
    if (conflict) return conflict;

    lineNumbersByKey.set(key, lineNumber);
    for (const line of uniqueLines) itemsByUniqueLine.set(line, item);
    if (isJsonEqual(item, existing)) plan.unchangedCount++;
    else plan.changes.push({ lineNumber, item, isNew: !existing });
    return undefined;
  }

  for (const row of rows) {
    const message = planRow(row);
    if (message) plan.errors.push({ lineNumber: row.lineNumber, message });
  }
  return plan;
}
