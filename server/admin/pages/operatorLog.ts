import { parseInput } from '@pawmanac/core/entities/validate';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { PAGE_SIZE, positiveIntegerField } from '../paging';
import { renderPage } from '../render';
import { findOperatorEmail } from '../session';

export function addLogRoutes(router: Router, context: ServerContext): void {
  router.get('/admin/log', async (request, response) => {
    const beforeId = parseInput(positiveIntegerField.optional(), request.query.before, 'before');
    const rows = await context.database.stores.admin.listLogEntries(beforeId, PAGE_SIZE + 1);
    const entries = rows.slice(0, PAGE_SIZE).map((entry) => ({
      ...entry,
      operatorName:
        findOperatorEmail(context, entry.operatorHash) ??
        `Former operator (${entry.operatorHash.slice(0, 8)})`,
    }));
    renderPage(response, 'log', {
      title: 'Log',
      summary: 'What operators did, newest first.',
      entries,
      nextBeforeId: rows.length > PAGE_SIZE ? entries.at(-1)?.id : undefined,
    });
  });
}
