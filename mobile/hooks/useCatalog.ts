import type { CatalogItem, CatalogName } from '@pawmanac/core/catalogs/schemas';
import { useEffect } from 'react';
import { selectIsOffline } from '@/redux/selectors/sync';
import { loadCatalog } from '@/redux/sync/catalogs';
import { useSession, useStoreSelector } from './useSession';

/** The device's copy, revalidated on mount and on reconnect. Undefined until there is one. */
export function useCatalog<Name extends CatalogName>(name: Name): readonly CatalogItem<Name>[] | undefined {
  const session = useSession();
  const isOffline = useStoreSelector(selectIsOffline);
  useEffect(() => {
    // Offline, the stored copy stands.
    loadCatalog(session, name).catch(() => undefined);
  }, [session, name, isOffline]);
  return useStoreSelector((state) => state.catalogs[name]) as CatalogItem<Name>[] | undefined;
}
