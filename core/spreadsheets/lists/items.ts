import { ITEM_CATEGORIES } from '../../care/options';
import { careDefinitions } from '../../care/schemas';
import type { Entity } from '../../entities/entity';
import type { ExportContext, ImportEntry } from '../model';
import { normalizeName } from '../names';
import type { ImportScope, RowReader } from '../rows/rowReader';
import { buildRelinkWrites } from '../taskLinker';
import type { ExportRow, ListDefinition } from './definition';

const { shape } = careDefinitions.item.schema;

function writeRows(items: readonly Entity<'item'>[], { vocabulary }: ExportContext): ExportRow[] {
  return items.map(({ name, category, qty, unit, openedAt, expiresAt, useWithinDays, remindDaysBefore }) => {
    const builtInCategory = ITEM_CATEGORIES.find((key) => key === (category || 'other'));
    return {
      item: name,
      itemCategory: builtInCategory ? vocabulary.choiceNames.itemCategory[builtInCategory] : category,
      quantity: qty,
      unit,
      expiresAt,
      openedAt,
      useWithinDays,
      remindDaysBefore,
    };
  });
}

function readRow(row: RowReader, { context, matchers }: ImportScope): ImportEntry<'item'>[] {
  const quantity = row.readQuantity('quantity');
  const data = {
    name: row.readName('item'),
    category: matchers.itemCategory.matchName(row.readText('itemCategory')) ?? 'other',
    qty: row.validateValue('quantity', shape.qty, quantity?.value),
    unit: quantity?.unit || row.readText('unit') || row.getHeaderUnit('quantity'),
    expiresAt: row.readOptionalDate('expiresAt'),
    openedAt: row.readOptionalDate('openedAt'),
    useWithinDays: row.readNumber('useWithinDays', shape.useWithinDays),
    remindDaysBefore: row.readNumber('remindDaysBefore', shape.remindDaysBefore),
  };
  return [{ type: 'item', space: context.userId, data }];
}

export const itemList: ListDefinition<'item'> = {
  fields: [
    'item',
    'itemCategory',
    'quantity',
    'unit',
    'expiresAt',
    'openedAt',
    'useWithinDays',
    'remindDaysBefore',
  ],
  requiredFields: [['item']],
  distinctiveFields: ['quantity', 'expiresAt', 'openedAt'],
  synonyms: { item: 'name 名称' },
  writeRows,
  createReader: (scope) => ({
    readRow: (row) => readRow(row, scope),
    buildRelatedWrites: (newEntries) => buildRelinkWrites(newEntries, scope.context),
  }),
  // An item that was opened or partly used after the export is still the same item.
  listIdentifyingValues: ({ name, expiresAt }) => [normalizeName(name), expiresAt],
  listTieBreakValues: ({ qty, unit, openedAt }) => [qty, unit, openedAt],
};
