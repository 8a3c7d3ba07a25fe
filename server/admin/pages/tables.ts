import { randomUUID } from 'node:crypto';
import { CATALOG_SCHEMAS } from '@pawmanac/core/catalogs/schemas';
import { writeTable } from '@pawmanac/core/csv/writeTable';
import { idField, textField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import { normalizeText, searchItems } from '@pawmanac/core/text/search';
import type { Request, Response, Router } from 'express';
import type { ServerContext } from '../../context';
import { commitLoggedChange } from '../log';
import { positiveIntegerField, readRequestedPage } from '../paging';
import { redirectWithNotice, renderPage } from '../render';
import { getTable, getTablePath, type TableDefinition } from '../tables/definitions';
import { formatCells, readFormCells, type Cells } from '../tables/fields';
import {
  describeConflict,
  describeItem,
  lockItems,
  parseItem,
  replaceItems,
  type Item,
  type Problems,
} from '../tables/items';

const collator = new Intl.Collator('en');

function getItem(items: readonly Item[], id: unknown): Item {
  const item = items.find((candidate) => candidate.id === id);
  if (!item) throw new AppError('not_found', 'id: item not found');
  return item;
}

function renderForm(
  response: Response,
  table: TableDefinition,
  form: { id?: string; cells: Cells; problems?: Problems; conflict?: string },
): void {
  renderPage(response, 'item', {
    title: `${form.id ? 'Edit' : 'Add'} ${table.itemName}`,
    table,
    tablePath: getTablePath(table),
    ...form,
  });
}

export function addTableRoutes(router: Router, context: ServerContext): void {
  const { admin, catalogs } = context.database.stores;

  /** Saves `item` and shows it in the list, or throws `conflict` if it duplicates another item. */
  async function saveItem(
    response: Response,
    table: TableDefinition,
    item: Item,
    verb: string,
  ): Promise<void> {
    const detail = describeItem(table, item);
    await commitLoggedChange(context, response, async (stores) => {
      const items = await lockItems(stores, table);
      const conflict = items.map((other) => describeConflict(table, item, other)).find(Boolean);
      if (conflict) throw new AppError('conflict', conflict);
      await replaceItems(stores, table, [item]);
      return { action: `${verb} a ${table.itemName}`, detail };
    });
    redirectWithNotice(response, getTablePath(table), 'saved', { q: detail });
  }

  async function handleSubmit(request: Request, response: Response): Promise<void> {
    const table = getTable(request.params.table);
    const existing = request.params.id
      ? getItem(await catalogs.listItems(table.name), request.params.id)
      : undefined;
    const form = { id: existing?.id, cells: readFormCells(table.fields, request.body) };
    const parsed = parseItem(table, form.cells, existing);
    if (!parsed.ok) return renderForm(response.status(400), table, { ...form, problems: parsed.problems });
    try {
      await saveItem(
        response,
        table,
        { ...parsed.data, id: form.id ?? randomUUID() },
        existing ? 'Edited' : 'Added',
      );
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      renderForm(response.status(409), table, { ...form, conflict: error.message });
    }
  }

  router
    .get('/admin/tables/:table', async (request, response) => {
      const table = getTable(request.params.table);
      const query = parseInput(textField.default(''), request.query.q, 'q');
      const rows = (await catalogs.listItems(table.name))
        .map((item) => ({
          id: item.id,
          name: describeItem(table, item),
          cells: formatCells(table.fields, item),
        }))
        .sort((left, right) => collator.compare(left.name, right.name));
      const matches = searchItems(rows, query, ({ cells }) => normalizeText(Object.values(cells).join(' ')));
      renderPage(response, 'table', {
        title: table.title,
        summary: table.summary,
        table,
        tablePath: getTablePath(table),
        query,
        matchCount: matches.length,
        totalCount: rows.length,
        undoEntryId: parseInput(positiveIntegerField.optional(), request.query.undo, 'undo'),
        ...(await readRequestedPage(request, ({ offset, limit }) => matches.slice(offset, offset + limit))),
      });
    })
    .get('/admin/tables/:table/export', async (request, response) => {
      const { name, fields } = getTable(request.params.table);
      const rows = (await catalogs.listItems(name)).map((item) => Object.values(formatCells(fields, item)));
      response.attachment(`${name}.csv`).send(
        writeTable(
          fields.map((field) => field.name),
          rows,
        ),
      );
    })
    .get('/admin/tables/:table/new', (request, response) => {
      const table = getTable(request.params.table);
      renderForm(response, table, { cells: readFormCells(table.fields, request.query) });
    })
    .get('/admin/tables/:table/items/:id', async (request, response) => {
      const table = getTable(request.params.table);
      const item = getItem(await catalogs.listItems(table.name), request.params.id);
      renderForm(response, table, { id: item.id, cells: formatCells(table.fields, item) });
    })
    .post('/admin/tables/:table/new', handleSubmit)
    .post('/admin/tables/:table/items/:id', handleSubmit)
    .post('/admin/tables/:table/items/:id/delete', async (request, response) => {
      const table = getTable(request.params.table);
      const entryId = await commitLoggedChange(context, response, async (stores) => {
        const item = getItem(await lockItems(stores, table), request.params.id);
        await stores.catalogs.deleteItems(table.name, [item.id]);
        return {
          action: `Deleted a ${table.itemName}`,
          detail: describeItem(table, item),
          catalog: table.name,
          deletedItem: item,
        };
      });
      redirectWithNotice(response, getTablePath(table), 'deleted', { undo: String(entryId) });
    })
    .post('/admin/log/:id/undo', async (request, response) => {
      const entry = await admin.findLogEntry(parseInput(positiveIntegerField, request.params.id, 'id'));
      if (!entry?.deletedItem) throw new AppError('not_found', 'id: not the log entry of a deletion');
      const table = getTable(entry.catalog);
      const item = {
        ...CATALOG_SCHEMAS[table.name].parse(entry.deletedItem),
        id: idField.parse(entry.deletedItem.id),
      };
      // The item was restored before and may have been edited since.
      if ((await catalogs.listItems(table.name)).some(({ id }) => id === item.id))
        throw new AppError('conflict', `This ${table.itemName} is already back in the list.`);
      await saveItem(response, table, item, 'Restored');
    });
}
