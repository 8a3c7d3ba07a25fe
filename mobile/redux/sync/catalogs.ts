import type { CatalogName } from '@pawmanac/core/catalogs/schemas';
import { catalogLoaded } from '../catalogSlice';
import type { SyncParts } from './parts';

interface CachedCatalog {
  etag: string;
  items: unknown[];
}

const NOT_MODIFIED = 304;

function getStorageKey(name: CatalogName): string {
  return `catalog:${name}`;
}

/** Stores the server's copy and returns its items, or undefined if `cached` is current. */
async function downloadCatalog(
  { api, storage }: SyncParts,
  name: CatalogName,
  cached: CachedCatalog | undefined,
): Promise<unknown[] | undefined> {
  const response = await api.get<{ items: unknown[] }>(`/${name}`, {
    headers: cached ? { 'If-None-Match': cached.etag } : {},
    validateStatus: (status) => status === 200 || status === NOT_MODIFIED,
  });
  if (response.status === NOT_MODIFIED) return undefined;
  await storage.writeValue(getStorageKey(name), {
    etag: String(response.headers.etag),
    items: response.data.items,
  });
  return response.data.items;
}

/** Shows the device's copy at once, then revalidates it. Rejects if the server cannot be reached. */
export async function loadCatalog(parts: SyncParts, name: CatalogName): Promise<void> {
  const { storage, store } = parts;
  const cached = await storage.readValue<CachedCatalog>(getStorageKey(name));
  if (cached && !store.getState().catalogs[name])
    store.dispatch(catalogLoaded({ name, items: cached.items }));
  const items = await downloadCatalog(parts, name, cached);
  if (items) store.dispatch(catalogLoaded({ name, items }));
}

/** Downloads the catalogues that the device lacks, so that their first use can be offline. */
export async function prefetchCatalogs(parts: SyncParts): Promise<void> {
  const { data } = await parts.api.get<{ items: CatalogName[] }>('/catalogs');
  for (const name of data.items) {
    if (!(await parts.storage.readValue(getStorageKey(name)))) await downloadCatalog(parts, name, undefined);
  }
}
