import { CATALOG_NAMES } from '@pawmanac/core/catalogs/schemas';
import { Router } from 'express';
import type { ServerContext } from '../context';
import { hashText } from '../hash';
import { CATALOG_SOURCES } from './sources';

export function createCatalogRouter({ database }: ServerContext): Router {
  const names = CATALOG_NAMES.filter((name) => CATALOG_SOURCES[name].isKeptOnDevice);
  const router = Router().get('/catalogs', (_request, response) => response.json({ items: names }));
  for (const name of names) {
    router.get(`/${name}`, async (request, response) => {
      const body = JSON.stringify({ items: await database.stores.catalogs.listItems(name) });
      const etag = `W/"${hashText(body)}"`;
      response.set('ETag', etag);
      // Compared here because Express ignores If-None-Match beside the no-cache header that fetch adds to it.
      if (request.get('If-None-Match') === etag) response.status(304).end();
      else response.type('json').send(body);
    });
  }
  return router;
}
