import { compareStrings } from '@pawmanac/core/collections';
import type { DrugStore } from '@pawmanac/server/drugs/store';
import type { Tables } from './tables';

export function createDrugStore(tables: Tables): DrugStore {
  return {
    listDrugsByKeys: async (keys) =>
      tables
        .listRows('drugs')
        .filter(({ approvalNo, codes }) => [approvalNo, ...codes].some((key) => keys.includes(key)))
        .sort((left, right) => compareStrings(left.id, right.id)),
    async incrementMiss(miss) {
      tables.insertRow('drugMisses', miss.code, { ...miss, missCount: 0 });
      const { missCount } = tables.getTable('drugMisses').get(miss.code);
      tables.updateRow('drugMisses', miss.code, {
        missCount: missCount + 1,
        lastMissedAt: miss.lastMissedAt,
      });
    },
    listMisses: async (limit) =>
      tables
        .listRows('drugMisses')
        .sort((left, right) => right.missCount - left.missCount || right.lastMissedAt - left.lastMissedAt)
        .slice(0, limit),
    deleteMiss: async (code) => void tables.getTable('drugMisses').delete(code),
  };
}
