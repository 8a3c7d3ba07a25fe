import { AppError } from '@pawmanac/core/errors';
import { Router } from 'express';
import type { ServerContext } from '../context';

/** Healthy means that the database answers. The diary keeps syncing without SMTP or the media store. */
export function createHealthRouter({ database }: ServerContext): Router {
  return Router().get('/health', async (_request, response) => {
    response.set('Cache-Control', 'no-store');
    await database
      .readSnapshot(async () => undefined)
      .catch(() => {
        throw new AppError('unavailable', 'the database is unreachable');
      });
    response.json({ status: 'ok' });
  });
}
