import { compareStrings } from '@pawmanac/core/collections';
import type { PullStore } from '@pawmanac/server/sync/pullStore';
import { listMembers } from './syncStores';
import type { Tables } from './tables';

function listUserSpaces(tables: Tables, userId: string, cursor) {
  return tables
    .listRows('members')
    .filter((member) => member.userId === userId)
    .map(({ space, role, leftAt }) => ({
      ...tables.getTable('spaces').get(space),
      isOwner: role === 'owner',
      isMember: !leftAt,
    }))
    .map((space) => {
      const { tag } = cursor.get(space.id) ?? space;
      const isTagKnown = tag === space.tag || tables.getTable('spaceCommits').has(`${space.id}/${tag}`);
      return { ...space, isTagUnknown: !isTagKnown };
    })
    .sort((left, right) => compareStrings(left.id, right.id));
}

function readSnapshot(tables: Tables, tokenHash: string, cursor, limit: number) {
  const user = tables.getTable('users').get(tables.getTable('tokens').get(tokenHash)?.userId);
  if (!user) return undefined;
  const userSpaces = listUserSpaces(tables, user.id, cursor);
  const memberSpaces = userSpaces.filter(({ isMember }) => isMember);
  const spaceIds = memberSpaces.map(({ id }) => id);
  const storedRows = tables.listRows('rows').filter(({ space }) => spaceIds.includes(space));
  const rows = memberSpaces
    .filter(({ isTagUnknown }) => !isTagUnknown)
    .flatMap(({ id }) =>
      storedRows
        .filter(({ space, version }) => space === id && version > (cursor.get(id)?.version ?? 0))
        .sort((left, right) => left.version - right.version),
    )
    .slice(0, limit);
  const petIds = spaceIds.filter((id) => id !== user.id);
  return {
    user,
    userSpaces,
    missingSpaceIds: [...cursor.keys()].filter((id) => !tables.getTable('spaces').has(id)),
    members: listMembers(tables, petIds),
    rootRows: storedRows.filter(({ id, space }) => id === space && !cursor.has(space)),
    rowsJson: JSON.stringify(rows).slice(1, -1),
    rowCount: rows.length,
    lastVersionBySpace: Object.fromEntries(rows.map(({ space, version }) => [space, version])),
  };
}

/** `runSerially` keeps a read from seeing half of a transaction. */
export function createPullStore(tables: Tables, runSerially): PullStore {
  return {
    readSnapshot: (tokenHash, cursor, limit) =>
      runSerially(async () => readSnapshot(tables, tokenHash, cursor, limit)),
  };
}
