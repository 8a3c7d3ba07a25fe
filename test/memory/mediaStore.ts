import type { MediaStore } from '@pawmanac/server/media/store';
import type { Tables } from './tables';

export function createMediaStore(tables: Tables): MediaStore {
  return {
    findMedia: async (key) => tables.getTable('media').get(key),
    insertMedia: async (file) => tables.insertRow('media', file.key, file),
    sumUploadedBytes: async (uploaderId) =>
      tables
        .listRows('media')
        .filter((file) => file.uploaderId === uploaderId)
        .reduce((total, file) => total + file.byteCount, 0),
    replaceReferences: async (rows) =>
      rows.forEach((row) => tables.getTable('mediaReferences').set(`${row.space}/${row.rowId}`, row)),
    async listKeysVisibleTo(userId, keys) {
      const visibleRows = tables
        .listRows('mediaReferences')
        .filter(({ space }) => tables.getTable('members').get(`${space}/${userId}`)?.leftAt === null);
      return keys.filter((key) => visibleRows.some((row) => row.keys.includes(key)));
    },
  };
}
