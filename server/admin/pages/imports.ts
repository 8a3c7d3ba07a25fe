import { randomUUID } from 'node:crypto';
import { readFile, rm } from 'node:fs/promises';
import { TableError } from '@pawmanac/core/csv/tableError';
import { idField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import { AppError } from '@pawmanac/core/errors';
import { LIMITS } from '@pawmanac/core/limits';
import { cleanText } from '@pawmanac/core/text/clean';
import type { Request, RequestHandler, Response, Router } from 'express';
import type { ServerContext } from '../../context';
import { createFileReceiver } from '../../http/fileReceiver';
import { commitLoggedChange } from '../log';
import { PAGE_SIZE, readRequestedPage } from '../paging';
import { redirectWithNotice, renderPage } from '../render';
import { getTable, getTablePath, type TableDefinition } from '../tables/definitions';
import { formatCells } from '../tables/fields';
import { lockItems, replaceItems } from '../tables/items';
import { planImport, readCatalogTable } from '../tables/planImport';

const moveFileToMemory: RequestHandler = async ({ file }, _response, next) => {
  if (file) file.buffer = await readFile(file.path).finally(() => rm(file.path));
  next();
};

/** Puts an upload in `request.file.buffer`, so that no temporary file remains if a later check fails. */
export const receiveCsvFile = [createFileReceiver(LIMITS.importBytes), moveFileToMemory];

function renderUploadForm(response: Response, table: TableDefinition, problem?: string): void {
  renderPage(response, 'upload', {
    title: `Import ${table.title.toLowerCase()}`,
    table,
    tablePath: getTablePath(table),
    problem,
  });
}

export function addImportRoutes(router: Router, context: ServerContext): void {
  const { admin, catalogs } = context.database.stores;

  async function getPendingImport(
    request: Request,
    response: Response,
  ): Promise<{ id: string; table: TableDefinition; csv: Buffer }> {
    const table = getTable(request.params.table);
    const id = parseInput(idField, request.params.id, 'id');
    const csv = await admin.findPendingCsv({
      id,
      catalog: table.name,
      tokenHash: response.locals.operator.tokenHash,
    });
    if (csv === undefined) throw new AppError('not_found', 'id: no pending import in this session');
    return { id, table, csv: Buffer.from(csv) };
  }

  router
    .get('/admin/tables/:table/imports', (request, response) =>
      renderUploadForm(response, getTable(request.params.table)),
    )
    .post('/admin/tables/:table/imports', async (request, response) => {
      const table = getTable(request.params.table);
      if (!request.file) return renderUploadForm(response.status(400), table, 'Choose a file.');
      try {
        readCatalogTable(table, request.file.buffer);
      } catch (error) {
        if (!(error instanceof TableError)) throw error;
        return renderUploadForm(response.status(400), table, error.message);
      }
      const id = randomUUID();
      await admin.insertPendingImport({
        id,
        tokenHash: response.locals.operator.tokenHash,
        catalog: table.name,
        csv: cleanText(request.file.buffer.toString()),
      });
      response.redirect(303, `${getTablePath(table)}/imports/${id}`);
    })
    .get('/admin/tables/:table/imports/:id', async (request, response) => {
      const { table, csv } = await getPendingImport(request, response);
      const plan = planImport(table, csv, await catalogs.listItems(table.name));
      renderPage(response, 'preview', {
        title: 'Check the import',
        summary: 'Nothing has been saved yet.',
        table,
        tablePath: getTablePath(table),
        plan,
        sample: plan.changes
          .slice(0, PAGE_SIZE)
          .map((change) => ({ ...change, cells: formatCells(table.fields, change.item) })),
        ...(await readRequestedPage(request, ({ offset, limit }) =>
          plan.errors.slice(offset, offset + limit),
        )),
      });
    })
    .post('/admin/tables/:table/imports/:id', async (request, response) => {
      const { id, table, csv } = await getPendingImport(request, response);
      await commitLoggedChange(context, response, async (stores) => {
        const { changes, errors } = planImport(table, csv, await lockItems(stores, table));
        await replaceItems(
          stores,
          table,
          changes.map(({ item }) => item),
        );
        await stores.admin.deletePendingImport(id);
        const addedCount = changes.filter(({ isNew }) => isNew).length;
        return {
          action: `Imported ${table.title.toLowerCase()}`,
          detail: `${addedCount} added, ${changes.length - addedCount} updated, ${errors.length} skipped`,
        };
      });
      redirectWithNotice(response, getTablePath(table), 'imported');
    });
}
