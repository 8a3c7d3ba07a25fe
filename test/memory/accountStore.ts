import { listUnique } from '@pawmanac/core/collections';
import type { AccountStore } from '@pawmanac/server/account/store';
import type { Tables } from './tables';

export function createAccountStore(tables: Tables): AccountStore {
  function deleteRows(tableName: string, isMatch) {
    const table = tables.getTable(tableName);
    const matches = [...table].filter(([, row]) => isMatch(row));
    for (const [key] of matches) table.delete(key);
    return matches.map(([, row]) => row);
  }
  const listDeletions = (deletedBefore: Date) =>
    tables.listRows('deletions').filter(({ deletedAt }) => deletedAt <= deletedBefore);
  const isReferenced = ({ key }) =>
    tables.listRows('mediaReferences').some(({ keys }) => keys.includes(key)) ||
    tables
      .listRows('posts')
      .some((post) => tables.getTable('users').has(post.authorId) && post.mediaKeys.includes(key));

  return {
    insertUpload: async (upload) => void tables.insertRow('archiveUploads', upload.id, upload),
    renewUpload: async (userId, id, usedAt) =>
      tables.getTable('archiveUploads').get(id)?.userId === userId
        ? tables.updateRow('archiveUploads', id, { usedAt })
        : undefined,
    listUploads: async (filter) =>
      tables
        .listRows('archiveUploads')
        .filter(({ userId, usedAt }) =>
          'userId' in filter ? userId === filter.userId : usedAt < filter.usedBefore,
        ),
    deleteUpload: async (id) => void tables.getTable('archiveUploads').delete(id),
    async deleteUser(userId) {
      tables.getTable('users').delete(userId);
      for (const { tokenHash } of deleteRows('tokens', (token) => token.userId === userId))
        tables.insertRow('deletedAccountTokens', tokenHash, { tokenHash });
      for (const tableName of ['members', 'acceptedMutations'])
        deleteRows(tableName, (row) => row.userId === userId);
    },
    isDeletedAccountToken: async (tokenHash) => tables.getTable('deletedAccountTokens').has(tokenHash),
    async deleteOtherTokens(userId, keptTokenHash) {
      deleteRows('tokens', (token) => token.userId === userId && token.tokenHash !== keptTokenHash);
    },
    async deleteExpiredCredentials(now, idleCutoff) {
      for (const tableName of ['codes', 'rateLimits'])
        deleteRows(tableName, ({ expiresAt }) => expiresAt <= now);
      deleteRows('tokens', ({ lastUsedAt }) => lastUsedAt <= idleCutoff);
    },
    listSpacesWithDeletions: async (deletedBefore) =>
      listUnique(listDeletions(deletedBefore).map(({ space }) => space)),
    listDeletedRowIds: async (spaceId, deletedBefore, limit) =>
      listDeletions(deletedBefore)
        .filter(({ space }) => space === spaceId)
        .map(({ id }) => id)
        .slice(0, limit),
    async deleteSpaceContent(spaceId) {
      const isInSpace = ({ space }) => space === spaceId;
      for (const tableName of ['rows', 'deletions']) deleteRows(tableName, isInSpace);
      return deleteRows('mediaReferences', isInSpace).flatMap(({ keys }) => keys);
    },
    async scheduleUnreferencedMedia(dueAt, { keys, uploaderId }) {
      const schedule = tables.getTable('mediaDeletions');
      for (const file of tables.listRows('media')) {
        const isSelected =
          (!keys || keys.includes(file.key)) && (!uploaderId || file.uploaderId === uploaderId);
        const isDueEarlier = schedule.get(file.key)?.dueAt <= dueAt;
        if (isSelected && !isDueEarlier && !isReferenced(file))
          schedule.set(file.key, { key: file.key, dueAt });
      }
    },
    unscheduleReferencedMedia: async () => void deleteRows('mediaDeletions', isReferenced),
    listDueMedia: async (now, limit) =>
      tables
        .listRows('mediaDeletions')
        .filter((deletion) => deletion.dueAt <= now && !isReferenced(deletion))
        .map(({ key }) => tables.getTable('media').get(key))
        .slice(0, limit),
    async deleteMedia(key) {
      for (const tableName of ['media', 'mediaDeletions']) tables.getTable(tableName).delete(key);
    },
  };
}
