import { textField } from '@pawmanac/core/entities/fields';
import { parseInput } from '@pawmanac/core/entities/validate';
import type { Router } from 'express';
import type { ServerContext } from '../../context';
import { listOpenMisses } from '../../drugs/misses';
import { commitLoggedChange } from '../log';
import { readRequestedPage } from '../paging';
import { redirectWithNotice, renderPage } from '../render';

export function addMissedScanRoutes(router: Router, context: ServerContext): void {
  router
    .get('/admin/missed-scans', async (request, response) => {
      const misses = await listOpenMisses(context.database.stores);
      renderPage(response, 'missedScans', {
        title: 'Missed scans',
        summary: 'The codes most often scanned without a match. A code leaves this list once a drug has it.',
        ...(await readRequestedPage(request, ({ offset, limit }) => misses.slice(offset, offset + limit))),
      });
    })
    .post('/admin/missed-scans/dismiss', async (request, response) => {
      const code = parseInput(textField, request.body.code, 'code');
      await commitLoggedChange(context, response, async ({ drugs }) => {
        await drugs.deleteMiss(code);
        return { action: 'Dismissed a missed scan', detail: code };
      });
      redirectWithNotice(response, '/admin/missed-scans', 'dismissed');
    });
}
