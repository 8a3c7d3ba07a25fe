import { compareStrings } from '@pawmanac/core/collections';
import type { CatalogStore } from '@pawmanac/server/catalogs/store';
import type { Tables } from './tables';

export function createCatalogStore(tables: Tables): CatalogStore {
  return {
    markSeeded: async (name) => tables.insertRow('seededCatalogs', name, { name }),
    listItems: async (name) => tables.listRows(name).sort((left, right) => compareStrings(left.id, right.id)),
    insertItems: async (name, items) => items.forEach((item) => tables.insertRow(name, item.id, item)),
    deleteItems: async (name, ids) => ids.forEach((id) => tables.getTable(name).delete(id)),
  };
}
