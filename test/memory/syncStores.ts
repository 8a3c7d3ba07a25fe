import { randomUUID } from 'node:crypto';
import { compareStrings } from '@pawmanac/core/collections';
import { getRowKey } from '@pawmanac/core/sync/protocol';
import type { SpaceStore } from '@pawmanac/server/spaces/store';
import type { RowStore } from '@pawmanac/server/sync/store';
import type { WriteStore } from '@pawmanac/server/sync/writeStore';
import type { Tables } from './tables';

const getKey = ({ space, id }) => getRowKey(space, id);

export function listMembers(tables: Tables, spaceIds: readonly string[]) {
  return tables
    .listRows('members')
    .filter(({ space }) => spaceIds.includes(space))
    .map(({ space, userId, role, joinedAt, leftAt }) => ({
      petId: space,
      userId,
      displayName: tables.getTable('users').get(userId).displayName,
      role,
      joinedAt: joinedAt.toISOString(),
      leftAt: leftAt?.toISOString() ?? null,
    }));
}

export function createSpaceStore(tables: Tables): SpaceStore {
  const listSpaces = async (ids) =>
    tables
      .listRows('spaces')
      .filter(({ id }) => ids.includes(id))
      .sort((left, right) => compareStrings(left.id, right.id));
  return {
    insertSpace: async (id) =>
      tables.insertRow('spaces', id, { id, version: 0, tag: 0, signingKey: randomUUID() }),
    listSpaces,
    lockSpaces: listSpaces,
    lockMemberSpaces: (userId, ids) =>
      listSpaces(
        tables
          .listRows('members')
          .filter((member) => member.userId === userId && !member.leftAt)
          .map(({ space }) => space)
          .filter((space) => !ids || ids.includes(space)),
      ),
    listMemberships: async (userId) =>
      tables.listRows('members').filter((member) => member.userId === userId),
    listMembers: async (spaceIds) => listMembers(tables, spaceIds),
    putMember: async (member) =>
      void tables.getTable('members').set(`${member.space}/${member.userId}`, member),
  };
}

export function createRowStore(tables: Tables): RowStore {
  const listSpaceRows = (spaceIds) => tables.listRows('rows').filter(({ space }) => spaceIds.includes(space));
  return {
    findRows: async (spaceIds, ids) => listSpaceRows(spaceIds).filter(({ id }) => ids.includes(id)),
    findRootRows: async (spaceIds) => listSpaceRows(spaceIds).filter(({ id, space }) => id === space),
    listLiveRows: async ({ spaceIds, type, after, limit }) =>
      listSpaceRows(spaceIds)
        .filter((row) => row.type === type && !row.data.deleted && (!after || getKey(row) > getKey(after)))
        .sort((left, right) => compareStrings(getKey(left), getKey(right)))
        .slice(0, limit),
    listMissingMediaKeys: async (keys) => keys.filter((key) => !tables.getTable('media').has(key)),
  };
}

export function createWriteStore(tables: Tables): WriteStore {
  return {
    readSnapshot: async (userId, addresses, mutationIds) => ({
      roleBySpace: Object.fromEntries(
        tables
          .listRows('members')
          .filter((member) => member.userId === userId && !member.leftAt)
          .map(({ space, role }) => [space, role]),
      ),
      rows: addresses.flatMap((address) => tables.getTable('rows').get(getKey(address)) ?? []),
      acceptedIds: mutationIds.filter((id) => tables.getTable('acceptedMutations').has(`${userId}/${id}`)),
    }),
    async saveCommits(commits, { rows = [], now, accepted: { userId, mutationIds = [] } = {} } = {}) {
      for (const commit of commits) {
        tables.updateRow('spaces', commit.id, commit);
        tables.insertRow('spaceCommits', `${commit.id}/${commit.tag}`, commit);
      }
      for (const row of rows) {
        tables.getTable('rows').set(getKey(row), JSON.parse(JSON.stringify(row)));
        if (row.data.deleted && !row.data.purged)
          tables.insertRow('deletions', getKey(row), { space: row.space, id: row.id, deletedAt: now });
        else tables.getTable('deletions').delete(getKey(row));
      }
      for (const id of mutationIds) tables.insertRow('acceptedMutations', `${userId}/${id}`, { userId, id });
    },
  };
}
